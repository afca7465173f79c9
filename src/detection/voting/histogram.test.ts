import { getSum } from '../math/statistics';
import {
  addVote,
  BIN_ANGLES_DEG,
  createHistogram,
  findPeakDeg,
  readHistogram,
  smoothHistogram,
} from './histogram';

function createVote(angleDeg: number) {
  const histogram = createHistogram();
  addVote(histogram, angleDeg, 1);
  return histogram;
}

test('splits a vote between the two nearest bins', () => {
  const histogram = createVote(2.05);
  expect([readHistogram(histogram, 2), readHistogram(histogram, 2.25)]).toEqual([
    expect.closeTo(0.8),
    expect.closeTo(0.2),
  ]);
});

test('ignores a vote outside its range', () => {
  expect(getSum(createVote(60))).toBe(0);
});

test('smoothing keeps a peak at its angle', () => {
  const histogram = createVote(-7);
  smoothHistogram(histogram, 3);
  expect(findPeakDeg(histogram)).toBeCloseTo(-7);
});

test('the bandwidth is the standard deviation of a smoothed vote', () => {
  const histogram = createVote(0);
  smoothHistogram(histogram, 3);
  const variance =
    getSum(histogram.map((votes, bin) => votes * BIN_ANGLES_DEG[bin] ** 2)) / getSum(histogram);
  expect(Math.sqrt(variance)).toBeCloseTo(3, 1);
});
