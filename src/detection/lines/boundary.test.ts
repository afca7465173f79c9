import { COLUMN_COUNT } from '../regions/cells';
import { classifyBoundary } from './boundary';

/** It is certain of open water when its one feature is 1, and certain of nothing else. */
const NETWORK = [{ weights: [[100], [0], [0], [0]], biases: [-50, -50, -50, -50] }];

const HALF_OPEN_SAMPLES = Array.from({ length: COLUMN_COUNT }, (_, column) => ({
  x: column,
  y: 0,
  coverage: 0.2,
  features: [column % 2],
}));

test('gives the fraction of the width that is open water', () => {
  expect(classifyBoundary(NETWORK, HALF_OPEN_SAMPLES).openWater).toBeCloseTo(0.5);
});

test('counts open water as sharp only where the line has edge points', () => {
  expect(classifyBoundary(NETWORK, HALF_OPEN_SAMPLES).sharpOpenWater).toBeCloseTo(0.1);
});
