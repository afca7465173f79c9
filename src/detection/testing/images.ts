import type { Size } from '@/domain/photo/photoSize';
import type { PixelImage } from '@/domain/photo/pixelImage';
import { clamp } from '@/utils/clamp';

import { packImage } from '../image/packedImage';
import { createStrips, type Strips } from '../image/strips';
import { toRadians } from '../math/scalar';

/** A grey level, or red, green and blue. */
export type Color = number | readonly [number, number, number];

export const SKY: Color = [135, 190, 235];
export const SEA: Color = [20, 60, 110];
const DEFAULT_SIZE = { width: 320, height: 240 };

/** Calls `getColor` at each pixel centre, with the origin at the image centre and y down. */
export function createImage(
  getColor: (x: number, y: number) => Color,
  { width, height }: Size = DEFAULT_SIZE,
): PixelImage {
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const color = getColor(column + 0.5 - width / 2, row + 0.5 - height / 2);
      for (let channel = 0; channel < 3; channel++) {
        pixels[(row * width + column) * 4 + channel] = getChannel(color, channel);
      }
    }
  }
  return { data: new Uint8Array(pixels.buffer), width, height };
}

/** As `createImage`, with the content rotated counter-clockwise by `angleDeg`. */
export function createTiltedImage(
  angleDeg: number,
  getColor: (x: number, y: number) => Color,
  size?: Size,
): PixelImage {
  const sine = Math.sin(toRadians(angleDeg));
  const cosine = Math.cos(toRadians(angleDeg));
  return createImage((x, y) => getColor(x * cosine - y * sine, x * sine + y * cosine), size);
}

/** Draws each element of `rows` as a square block. */
export function createBlockImage(rows: Color[][], blockSizePx: number): PixelImage {
  const size = { width: rows[0]!.length * blockSizePx, height: rows.length * blockSizePx };
  return createImage((x, y) => {
    const row = rows[Math.floor((y + size.height / 2) / blockSizePx)]!;
    return row[Math.floor((x + size.width / 2) / blockSizePx)]!;
  }, size);
}

/** Returns the colour of a pixel that is `distancePx` past an antialiased edge. */
export function blendAtEdge(before: Color, after: Color, distancePx: number): Color {
  const fraction = clamp(distancePx + 0.5, 0, 1);
  const blendChannel = (channel: number): number =>
    (1 - fraction) * getChannel(before, channel) + fraction * getChannel(after, channel);
  return [blendChannel(0), blendChannel(1), blendChannel(2)];
}

/** Surrounds `image` with flat bars. */
export function addBars(
  image: PixelImage,
  color: Color,
  { top = 0, bottom = 0, side = 0 },
): PixelImage {
  const size = { width: image.width + 2 * side, height: image.height + top + bottom };
  const framed = createImage(() => color, size);
  for (let row = 0; row < image.height; row++) {
    const pixels = image.data.subarray(4 * row * image.width, 4 * (row + 1) * image.width);
    framed.data.set(pixels, 4 * ((top + row) * size.width + side));
  }
  return framed;
}

export function toStrips(image: PixelImage): Strips {
  return createStrips(packImage(image));
}

function getChannel(color: Color, channel: number): number {
  return typeof color === 'number' ? color : color[channel]!;
}
