import { getSliceFrame } from '@/domain/montage/composition';
import { readPixels } from '@/rendering/skiaImage';

import { createRandomGenerator } from '../../../dev/scenes/random';
import {
  createMonthRequest,
  getContextEntries,
  launchAppContext,
  NEVER_ABORTED,
  writeMatchingScenes,
} from '../../../tests/support/montage';
import { measureHorizonOffset, readLuma } from '../../../tests/support/montagePixels';
import { renderMontage } from './renderMontage';

const MONTH = '2026-03';
const SCREEN_SIZE = { width: 1170, height: 900 };
const LANDSCAPE = { photoWidth: 640, photoHeight: 480 };
const PORTRAIT = { photoWidth: 480, photoHeight: 640 };
const PANORAMA = { photoWidth: 1500, photoHeight: 420 };
/** The luma of `colors.surface`. */
const GAP_LUMA = 23;

async function renderMonth(context, size = SCREEN_SIZE, options = {}) {
  const { composition } = createMonthRequest(context, MONTH, size);
  const renderOptions = { quality: 'high', signal: NEVER_ABORTED, ...options };
  const montage = await renderMontage(context, composition, renderOptions);
  const [strip] = composition.strips;
  const getFrames = (slices) => slices.map((slice) => getSliceFrame(strip, slice));
  return {
    ...montage,
    image: montage && readPixels(montage.jpegBytes),
    photoFrames: getFrames(strip.slices.filter(({ entry }) => entry)),
    gapFrames: getFrames(strip.slices.filter(({ entry }) => !entry)),
  };
}

async function launchScenes(fieldSets) {
  const context = await launchAppContext(
    fieldSets.map((fields, index) => ({
      entryDate: `${MONTH}-${String(index + 1).padStart(2, '0')}`,
      ...fields,
    })),
  );
  await writeMatchingScenes(context);
  return context;
}

/** Measures at both ends of every slice, so that a remaining tilt counts too. */
function measureMaxOffset({ image, photoFrames }) {
  const columns = photoFrames.flatMap(({ x, width }) => [x + 2, x + width - 14]);
  return Math.max(...columns.map((x) => Math.abs(measureHorizonOffset(image, x))));
}

describe("every slice's horizon is within 1 px of the middle row", () => {
  test.each(['high', 'draft'])('with random tilts and heights, at %s quality', async (quality) => {
    const getRandom = createRandomGenerator(16);
    const context = await launchScenes(
      Array.from({ length: 12 }, (_, index) => ({
        ...[LANDSCAPE, PORTRAIT, LANDSCAPE][index % 3],
        angleDeg: getRandom(-12, 12),
        horizonY: getRandom(0.25, 0.75),
        horizonVisibleX: getRandom(0.1, 0.9),
      })),
    );
    expect(measureMaxOffset(await renderMonth(context, SCREEN_SIZE, { quality }))).toBeLessThan(1);
  });

  test.each([
    ['a portrait photo', { ...PORTRAIT, angleDeg: 4, horizonY: 0.6 }],
    ['a panorama', { ...PANORAMA, angleDeg: -1.5, horizonY: 0.45, horizonVisibleX: 0.9 }],
    ['a 30° tilt', { ...LANDSCAPE, angleDeg: 30, horizonY: 0.5, horizonVisibleX: 0.1 }],
    ['a horizon near the edge', { ...LANDSCAPE, angleDeg: -2, horizonY: 0.06 }],
  ])('with only %s', async (_name, fields) => {
    const context = await launchScenes([fields]);
    const montage = await renderMonth(context, { width: 600, height: 400 });
    expect(measureMaxOffset(montage)).toBeLessThan(1);
  });
});

test('a horizon near the edge leaves no empty corner', async () => {
  const context = await launchScenes([{ ...LANDSCAPE, angleDeg: 20, horizonY: 0.04 }]);
  const { image, photoFrames } = await renderMonth(context);
  const [{ x, width }] = photoFrames;
  expect(readLuma(image, x, 0)).toBeGreaterThan(2 * GAP_LUMA);
  expect(readLuma(image, x + width - 2, 0)).toBeGreaterThan(2 * GAP_LUMA);
});

test('the line crosses a missed day', async () => {
  const context = await launchAppContext([{}]);
  const { image, gapFrames } = await renderMonth(context, { width: 1200, height: 101 });
  const x = gapFrames[20].x + 4;
  expect(readLuma(image, x, 20)).toBeCloseTo(GAP_LUMA, -1);
  expect(readLuma(image, x, 50)).toBeGreaterThan(5 * GAP_LUMA);
});

test('the thumbnail stands in for a missing photo', async () => {
  const context = await launchScenes([{ ...LANDSCAPE, horizonY: 0.5 }]);
  await context.services.files.deleteFile(getContextEntries(context)[0].photoPath);
  const { image } = await renderMonth(context);
  expect(readLuma(image, 100, 100)).toBeGreaterThan(2 * GAP_LUMA);
});

test('an entry with two unreadable files is drawn as a gap', async () => {
  const context = await launchAppContext([{ entryDate: `${MONTH}-01` }]);
  const [{ photoPath, thumbPath }] = getContextEntries(context);
  await context.services.files.deleteFile(photoPath);
  await context.services.files.writeBytes(thumbPath, new Uint8Array(10));
  const { image } = await renderMonth(context);
  expect(readLuma(image, 100, 100)).toBeCloseTo(GAP_LUMA, -1);
});

test('an abort stops after the photo in progress', async () => {
  const context = await launchAppContext([
    { entryDate: `${MONTH}-01` },
    { entryDate: `${MONTH}-02` },
  ]);
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  await renderMonth(context, SCREEN_SIZE, { signal: controller.signal, onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});
