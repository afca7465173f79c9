import { renderScene } from '../../dev/scenes/renderScene';
import { locateHorizon } from './locateHorizon';
import { createImage } from './testing/images';

const SEA = renderScene({
  kind: 'sea',
  angleDeg: 4,
  horizonY: 0.3,
  width: 400,
  height: 300,
  seed: 1,
});

test.each([4, 3])('finds the height of a 4° sea, given a tilt of %d°', async (angleDeg) => {
  expect((await locateHorizon(SEA, angleDeg)).horizonY).toBeCloseTo(0.3, 2);
});

test('gives a position inside an image that has no horizon', async () => {
  const { horizonY } = await locateHorizon(
    createImage(() => 128),
    0,
  );
  expect(Math.abs(horizonY - 0.5)).toBeLessThanOrEqual(0.5);
});

test('gives the centre of an image that is too small to measure', async () => {
  const image = createImage(() => 128, { width: 1, height: 1 });
  expect(await locateHorizon(image, 0)).toEqual({ horizonY: 0.5, horizonVisibleX: 0.5 });
});
