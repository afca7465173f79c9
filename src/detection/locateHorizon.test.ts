import { renderScene } from '../../dev/scenes/renderScene';
import { locateHorizon } from './locateHorizon';
import { blendAtEdge, createImage, SEA, SKY } from './testing/images';

const TILTED_SEA = renderScene({
  kind: 'sea',
  angleDeg: 4,
  horizonY: 0.3,
  width: 400,
  height: 300,
  seed: 1,
});

test.each([4, 3])('finds the height of a 4° sea, given a tilt of %d°', async (angleDeg) => {
  expect((await locateHorizon(TILTED_SEA, angleDeg)).horizonY).toBeCloseTo(0.3, 2);
});

test.each([0.1, 0.8])('finds a level horizon between flat regions at %d', async (horizonY) => {
  const image = createImage((_, y) => blendAtEdge(SKY, SEA, y + 120 - 240 * horizonY));
  expect((await locateHorizon(image, 0)).horizonY).toBeCloseTo(horizonY, 2);
});

test.each([64, 120])('finds the horizon of a sea that is %i px wide', async (width) => {
  const image = renderScene({ kind: 'sea', angleDeg: -2.3, width, height: 0.75 * width, seed: 1 });
  expect((await locateHorizon(image, -2.3)).horizonY).toBeCloseTo(0.5, 1);
});

test('gives a finite height in an image that has no horizon', async () => {
  const { horizonY } = await locateHorizon(
    createImage(() => 128),
    0,
  );
  expect(Number.isFinite(horizonY)).toBe(true);
});

test('gives the centre of an image that is too small to measure', async () => {
  const image = createImage(() => 128, { width: 1, height: 1 });
  expect(await locateHorizon(image, 0)).toEqual({ horizonY: 0.5, horizonVisibleX: 0.5 });
});
