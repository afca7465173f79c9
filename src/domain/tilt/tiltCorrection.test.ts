import { getCorrectionRange, stepAngle } from './tiltCorrection';

test('a step changes the displayed tilt by exactly 0.1°', () => {
  expect(stepAngle(-2.35, 1, 10)).toBe(-2.3);
});

test('steps stop at the end of the range', () => {
  expect(stepAngle(44.9, 5, 45)).toBe(45);
});

test.each([
  [2, 10],
  [-8, 25],
  [44, 45],
])('a detected angle of %d° gets a range of %d°', (detectedAngleDeg, expectedRange) => {
  expect(getCorrectionRange(detectedAngleDeg)).toBe(expectedRange);
});
