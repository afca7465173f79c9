import { rankLines } from './rankLines';

/** Its logit falls with a line's distance from the tilt, and rises with the line's one feature. */
const NETWORK = [{ weights: [[-1, 1]], biases: [0] }];

test('equal lines share the probability with there being no horizon line', () => {
  const line = { angleDeg: 2, features: [0] };
  expect(rankLines(NETWORK, [line, line, line], 2)).toEqual([0.25, 0.25, 0.25]);
});

test('the line at the tilt outranks one that differs from it', () => {
  const lines = [5, 2].map((angleDeg) => ({ angleDeg, features: [0] }));
  const [distant, aligned] = rankLines(NETWORK, lines, 2);
  expect(aligned / distant).toBeCloseTo(10);
});
