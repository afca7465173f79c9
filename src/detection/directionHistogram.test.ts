import {
  createDirectionHistogram,
  findModeAngleDeg,
  getDirectionShare,
} from './directionHistogram';

function createHistogram(anglesDeg: number[]): Float64Array {
  return createDirectionHistogram(anglesDeg.map((angleDeg) => ({ angleDeg })));
}

test('the mode is the centre of the largest cluster', () => {
  expect(findModeAngleDeg(createHistogram([-30, 2, 4, 6, 40]))).toBeCloseTo(4);
});

test('a direction outside the bandwidth has no share', () => {
  expect(getDirectionShare(createHistogram([10, 10, 10]), 7, 2)).toBe(0);
});
