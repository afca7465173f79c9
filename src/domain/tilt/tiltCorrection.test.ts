import { correctLine, stepAngle } from './tiltCorrection';

test.each([
  [-2.34, 1, -2.2],
  [-2.34, -1, -2.4],
  [-0.1, 1, 0],
  [44.9, 5, 45],
  [-44.9, -5, -45],
])('%d° moved by %d steps is %d°', (angleDeg, stepCount, expectedAngleDeg) => {
  expect(stepAngle(angleDeg, stepCount)).toBe(expectedAngleDeg);
});

describe('correctLine', () => {
  const line = { angleDeg: 5, detectedAngleDeg: -2.32, horizonY: 0.5 };

  test('keeps the detected angle beside the correction', () => {
    expect(correctLine(line, { angleDeg: 1 })).toMatchObject({
      angleDeg: 1,
      detectedAngleDeg: -2.32,
    });
  });

  test('gives the detected angle for one that reads the same', () => {
    expect(correctLine(line, { angleDeg: -2.3 }).angleDeg).toBe(-2.32);
  });
});
