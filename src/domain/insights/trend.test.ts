import { createEntry } from '../../../tests/support/createEntry';
import { getTrend } from './trend';

const SMALL_ANGLES_DEG = [0.1, -0.4, 0.5, -0.6, 0.9];
const LARGE_ANGLES_DEG = [1.5, -1.8, 2, -2.6, 3];

function createEntries(anglesDeg, fields = {}) {
  return anglesDeg.map((angleDeg) => createEntry({ angleDeg, ...fields }));
}

test('smaller recent tilts are a steadier trend', () => {
  expect(getTrend(createEntries([...SMALL_ANGLES_DEG, ...LARGE_ANGLES_DEG]))).toEqual({
    type: 'decreasing',
    earlierTiltDeg: 2,
    recentTiltDeg: 0.5,
  });
});

test('larger recent tilts are a wilder trend', () => {
  expect(getTrend(createEntries([...LARGE_ANGLES_DEG, ...SMALL_ANGLES_DEG])).type).toBe(
    'increasing',
  );
});

test('a difference that chance explains is no change', () => {
  expect(getTrend(createEntries([1, 3, 5, 7, 9, 2, 4, 6, 8, 10])).type).toBe('unchanged');
});

test('a difference too small to display is no change', () => {
  const anglesDeg = [...Array(10).fill(1.01), ...Array(10).fill(1.02)];

  expect(getTrend(createEntries(anglesDeg)).type).toBe('unchanged');
});

test('estimates do not count towards a trend', () => {
  const estimates = createEntries(LARGE_ANGLES_DEG, { confidence: 0.31 });

  expect(getTrend([...createEntries(SMALL_ANGLES_DEG), ...estimates])).toEqual({
    type: 'tooFewEntries',
    missingCount: 5,
  });
});
