import { toRadians } from '../math/scalar';
import { findZenith, type VerticalSegment } from './zenith';

const LONG_SIDE_PX = 640;

/** Returns segments, all right of the centre, that meet `distancePx` above it at the given tilt. */
function createVerticals(angleDeg: number, distancePx: number): VerticalSegment[] {
  const zenithX = -distancePx * Math.sin(toRadians(angleDeg));
  const zenithY = -distancePx * Math.cos(toRadians(angleDeg));
  return [20, 70, 120, 170, 220, 270].map((intercept) => ({
    slope: (zenithX - intercept) / zenithY,
    intercept,
    lengthPx: 200,
  }));
}

test('parallel verticals give their tilt', () => {
  expect(findZenith(createVerticals(-7, 1e9), LONG_SIDE_PX)?.angleDeg).toBeCloseTo(-7);
});

test('converging verticals give the tilt and not their mean direction', () => {
  const zenith = findZenith(createVerticals(3, 2000), LONG_SIDE_PX);
  expect(Math.abs(zenith!.angleDeg - 3)).toBeLessThan(0.2);
});

test('a long diagonal does not change the tilt', () => {
  const segments = [{ slope: 0.6, intercept: -200, lengthPx: 400 }, ...createVerticals(2, 1e9)];
  expect(findZenith(segments, LONG_SIDE_PX)).toMatchObject({
    angleDeg: expect.closeTo(2),
    inlierFraction: expect.closeTo(0.75),
  });
});

test('no segments give no zenith', () => {
  expect(findZenith([], LONG_SIDE_PX)).toBeNull();
});
