import path from 'node:path';

import sharp from 'sharp';

import { ARTWORK } from './artwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../images');

async function renderArtwork(): Promise<void> {
  for (const [fileName, svg] of Object.entries(ARTWORK)) {
    const image = sharp(Buffer.from(svg));
    const { isOpaque } = await image.stats();
    // The App Store rejects an icon with an alpha channel, even an opaque one.
    if (isOpaque) image.removeAlpha();
    await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void renderArtwork();
