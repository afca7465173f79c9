import { convertToAngleDeg, formatShortTiltLabel, formatTiltLabel, roundAngleDeg } from './tilt';

test.each([
  [0, 'Level'],
  [0.04, 'Level'],
  [-0.04, 'Level'],
  [0.05, 'Tilted 0.1 degrees counter-clockwise'],
  [-1.15, 'Tilted 1.2 degrees clockwise'],
  [-2.3, 'Tilted 2.3 degrees clockwise'],
  [45, 'Tilted 45.0 degrees counter-clockwise'],
])('formatTiltLabel(%d) is "%s"', (angleDeg, expectedLabel) => {
  expect(formatTiltLabel(angleDeg)).toBe(expectedLabel);
});

test.each([
  [-0.04, 'Level'],
  [-2.3, '2.3°'],
])('formatShortTiltLabel(%d) is "%s"', (angleDeg, expectedLabel) => {
  expect(formatShortTiltLabel(angleDeg)).toBe(expectedLabel);
});

test('convertToAngleDeg keeps two decimals', () => {
  expect(convertToAngleDeg(-0.1)).toBe(-5.73);
});

test('roundAngleDeg never returns negative zero', () => {
  expect(roundAngleDeg(-0.001)).toBe(0);
});
