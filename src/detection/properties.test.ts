import * as fc from 'fast-check';

import type { PixelImage } from '@/domain/photo/pixelImage';

import { createRandomGenerator } from '../../dev/scenes/random';
import { renderScene } from '../../dev/scenes/renderScene';
import { detectHorizon } from './detectHorizon';
import { packImage } from './image/packedImage';
import { toDegrees } from './math/scalar';
import { blendAtEdge, createImage, createTiltedImage } from './testing/images';

const SEED = 20_231;
const SCENE_SIZE = { width: 320, height: 240 };

const scenes = fc.record({
  kind: fc.constantFrom('sea', 'ridge', 'skyline'),
  seed: fc.nat(1000),
  angleDeg: createAngles(22),
});
const colors = fc.tuple(fc.nat(255), fc.nat(255), fc.nat(255));
const sides = fc.integer({ min: 1, max: 240 });
const sizes = fc.record({ width: sides, height: sides });

function createAngles(maxDeg: number): fc.Arbitrary<number> {
  return fc.integer({ min: -100 * maxDeg, max: 100 * maxDeg }).map((value) => value / 100);
}

/** Returns NaN, which fails every comparison, when there is no angle. */
async function measureAngleDeg(image: PixelImage): Promise<number> {
  return toDegrees((await detectHorizon(image)).angleRad ?? NaN);
}

function mirrorImage(image: PixelImage): PixelImage {
  const pixels = packImage(image).pixels.slice();
  for (let start = 0; start < pixels.length; start += image.width) {
    pixels.subarray(start, start + image.width).reverse();
  }
  return { ...image, data: new Uint8Array(pixels.buffer) };
}

function createNoise(seed: number, size: { width: number; height: number }): PixelImage {
  const getRandom = createRandomGenerator(seed);
  return createImage(() => [getRandom(0, 255), getRandom(0, 255), getRandom(0, 255)], size);
}

test('rotating a scene shifts the result by that angle', async () => {
  const property = fc.asyncProperty(scenes, createAngles(22), async (scene, rotationDeg) => {
    const original = await measureAngleDeg(renderScene({ ...scene, ...SCENE_SIZE }));
    const angleDeg = scene.angleDeg + rotationDeg;
    const rotated = await measureAngleDeg(renderScene({ ...scene, ...SCENE_SIZE, angleDeg }));
    expect(Math.abs(rotated - original - rotationDeg)).toBeLessThan(0.03);
  });
  await fc.assert(property, { seed: SEED, numRuns: 12 });
});

test('mirroring a scene negates the result', async () => {
  const property = fc.asyncProperty(scenes, async (scene) => {
    const image = renderScene({ ...scene, ...SCENE_SIZE });
    const sum = (await measureAngleDeg(image)) + (await measureAngleDeg(mirrorImage(image)));
    expect(Math.abs(sum)).toBeLessThan(0.01);
  });
  await fc.assert(property, { seed: SEED, numRuns: 12 });
});

test('a line between any two distinct colours is measured', async () => {
  const property = fc.asyncProperty(
    colors,
    colors,
    createAngles(44),
    async (above, below, angleDeg) => {
      fc.pre(above.some((level, channel) => Math.abs(level - below[channel]!) >= 40));
      const image = createTiltedImage(angleDeg, (_, y) => blendAtEdge(above, below, y));
      expect(Math.abs((await measureAngleDeg(image)) - angleDeg)).toBeLessThan(0.03);
    },
  );
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

test('noise of any size has no horizon', async () => {
  const property = fc.asyncProperty(fc.nat(1000), sizes, async (seed, size) => {
    expect((await detectHorizon(createNoise(seed, size))).status).toBe('none');
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

test('a flat colour of any size has no horizon', async () => {
  const property = fc.asyncProperty(colors, sizes, async (color, size) => {
    expect((await detectHorizon(createImage(() => color, size))).status).toBe('none');
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

test.each([
  { width: 1, height: 1 },
  { width: 640, height: 1 },
  { width: 1, height: 640 },
])('a $width x $height image has no horizon', async (size) => {
  expect((await detectHorizon(createNoise(1, size))).status).toBe('none');
});
