import path from 'node:path';

import sharp from 'sharp';

import { SAMPLE_PHOTO } from '@/domain/browsing/samplePhoto';

import { renderScene } from '../../dev/scenes/renderScene';
import { ARTWORK } from './artwork';
import { renderSampleMontage } from './renderSampleMontage';

const OUTPUT_DIRECTORY = path.join(__dirname, '../images');
/** A dawn whose violet water sets off the amber of a clockwise gauge. */
const SAMPLE_SEED = 49;

async function renderArtwork(): Promise<void> {
  for (const [fileName, svg] of Object.entries(ARTWORK)) {
    const image = sharp(Buffer.from(svg));
    const { isOpaque } = await image.stats();
    // The App Store rejects an icon with an alpha channel, even an opaque one.
    if (isOpaque) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

async function renderSamplePhoto(): Promise<void> {
  const { photoWidth: width, photoHeight: height, angleDeg, horizonY } = SAMPLE_PHOTO;
  const { data } = renderScene({
    kind: 'sea',
    seed: SAMPLE_SEED,
    width,
    height,
    angleDeg,
    horizonY,
  });
  await sharp(data, { raw: { width, height, channels: 4 } })
    .jpeg({ quality: 88 })
    .toFile(path.join(OUTPUT_DIRECTORY, 'sample-horizon.jpg'));
}

void renderArtwork();
void renderSamplePhoto();
void renderSampleMontage(path.join(OUTPUT_DIRECTORY, 'sample-montage.jpg'));
