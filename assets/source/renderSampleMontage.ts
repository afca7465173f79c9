import sharp, { type OverlayOptions } from 'sharp';

import { renderScene, type SceneKind } from '../../dev/scenes/renderScene';
import { colors } from '../../src/theme/tokens';

const SCENE_WIDTH = 900;
const SLICE_WIDTH = 120;
const HEIGHT = 720;

const SCENES: [SceneKind, number][] = [
  ['sea', 12],
  ['ridge', 11],
  ['sea', 2],
  ['skyline', 4],
  ['sea', 5],
  ['ridge', 6],
  ['sea', 7],
  ['sea', 9],
  ['ridge', 1],
  ['sea', 13],
];

async function renderSlice(
  [kind, seed]: [SceneKind, number],
  index: number,
): Promise<OverlayOptions> {
  const { data, width, height } = renderScene({
    kind,
    seed,
    width: SCENE_WIDTH,
    height: HEIGHT,
    angleDeg: 0,
  });
  const input = await sharp(data, { raw: { width, height, channels: 4 } })
    .extract({ left: (width - SLICE_WIDTH) / 2, top: 0, width: SLICE_WIDTH, height })
    .png()
    .toBuffer();
  return { input, left: index * SLICE_WIDTH, top: 0 };
}

/** Writes the montage that the Paywall shows for an empty journal. */
export async function renderSampleMontage(outputPath: string): Promise<void> {
  const width = SCENES.length * SLICE_WIDTH;
  await sharp({ create: { width, height: HEIGHT, channels: 3, background: colors.surface } })
    .composite(await Promise.all(SCENES.map(renderSlice)))
    .jpeg({ quality: 85 })
    .toFile(outputPath);
}
