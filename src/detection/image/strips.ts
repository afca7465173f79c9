import type { PackedImage } from './packedImage';

/** Summing five columns more than halves the noise, and keeps the full vertical resolution. */
export const STRIP_WIDTH_PX = 5;

/** The image as vertical strips. Row `y` of strip `s` is at `s * height + y`. */
export interface Strips {
  count: number;
  /** Image size in pixels. */
  width: number;
  height: number;
  /** The x of each strip's centre, relative to the image centre. */
  centers: Float64Array;
  /** Each value is the sum of `STRIP_WIDTH_PX` pixels. */
  red: Int16Array;
  green: Int16Array;
  blue: Int16Array;
}

/** Red and blue are 16 bits apart, so one addition sums both. */
const RED_BLUE_MASK = 0xff00ff;
/** What remains of the pixels' sum is green, with alpha far above it. */
const GREEN_SUM_MASK = 0x7ff;

export function createStrips({ pixels, width, height }: PackedImage): Strips {
  const count = Math.floor(width / STRIP_WIDTH_PX);
  const size = count * height;
  const red = new Int16Array(size);
  const green = new Int16Array(size);
  const blue = new Int16Array(size);
  for (let row = 0; row < height; row++) {
    let source = row * width;
    for (let target = row; target < size; target += height) {
      const a = pixels[source++]!;
      const b = pixels[source++]!;
      const c = pixels[source++]!;
      const d = pixels[source++]!;
      const e = pixels[source++]!;
      const redBlue =
        (a & RED_BLUE_MASK) +
        (b & RED_BLUE_MASK) +
        (c & RED_BLUE_MASK) +
        (d & RED_BLUE_MASK) +
        (e & RED_BLUE_MASK);
      red[target] = redBlue & 0xffff;
      green[target] = ((a + b + c + d + e - redBlue) >> 8) & GREEN_SUM_MASK;
      blue[target] = redBlue >> 16;
    }
  }
  const centers = new Float64Array(count).map(
    (_, strip) => (strip + 0.5) * STRIP_WIDTH_PX - width / 2,
  );
  return { count, width, height, centers, red, green, blue };
}
