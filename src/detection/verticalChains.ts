import type { PackedImage } from './packedImage';

/** Rows summed into one scanline. More would blur the short edges of windows. */
export const SCANLINE_HEIGHT_PX = 2;
/** A shorter edge, under 12 px, has no usable direction. */
export const MIN_CHAIN_LENGTH = 6;

/** An edge followed down the image: one sub-pixel column for each consecutive scanline. */
export interface Chain {
  firstScanline: number;
  columns: number[];
}

/** A step of 8 levels, above JPEG noise. A scanline's luminance is 8 times the pixel level. */
const MIN_GRADIENT = 64;
/** Shift from one scanline to the next at 52° from vertical, beyond the valid range. */
const MAX_SHIFT_PX = 2.6;
/** Resampling leaves artificial vertical edges this close to the sides. */
const BORDER_PX = 3;
const RED_BLUE_MASK = 0xff00ff;
const GREEN_MASK = 0xff00;
const NO_POINT = -1;

/** The edge points of one polarity, in scan order. */
interface PointList {
  count: number;
  /** Index of the first point of each scanline, and then `count`. */
  scanlineStarts: number[];
  columns: Float32Array;
}

export function findVerticalChains(image: PackedImage): Chain[] {
  const scanlineCount = Math.floor(image.height / SCANLINE_HEIGHT_PX);
  // Local maxima are at least two columns apart.
  const capacity = scanlineCount * Math.ceil(image.width / 2);
  const rising: PointList = { count: 0, scanlineStarts: [0], columns: new Float32Array(capacity) };
  const falling: PointList = { count: 0, scanlineStarts: [0], columns: new Float32Array(capacity) };
  const luminance = new Int32Array(image.width);
  for (let scanline = 0; scanline < scanlineCount; scanline++) {
    readScanline(image, scanline, luminance);
    appendPoints(luminance, rising, falling);
  }
  return [...linkPoints(rising), ...linkPoints(falling)];
}

/** Writes R + 2G + B, summed over the scanline's two rows. */
function readScanline({ pixels, width }: PackedImage, scanline: number, output: Int32Array): void {
  const offset = scanline * SCANLINE_HEIGHT_PX * width;
  for (let column = 0; column < width; column++) {
    const upper = pixels[offset + column]!;
    const lower = pixels[offset + width + column]!;
    const redBlue = (upper & RED_BLUE_MASK) + (lower & RED_BLUE_MASK);
    const doubleGreen = ((upper & GREEN_MASK) + (lower & GREEN_MASK)) >> 7;
    output[column] = (redBlue & 0xffff) + doubleGreen + (redBlue >> 16);
  }
}

function appendPoints(luminance: Int32Array, rising: PointList, falling: PointList): void {
  const endColumn = luminance.length - BORDER_PX;
  for (let column = BORDER_PX; column < endColumn; column++) {
    const gradient = luminance[column + 1]! - luminance[column - 1]!;
    if (gradient < MIN_GRADIENT && gradient > -MIN_GRADIENT) continue;
    const previous = luminance[column]! - luminance[column - 2]!;
    const next = luminance[column + 2]! - luminance[column]!;
    const isExtremum =
      gradient > 0
        ? gradient > previous && gradient >= next
        : gradient < previous && gradient <= next;
    if (!isExtremum) continue;
    const points = gradient > 0 ? rising : falling;
    const parabolaVertex = (0.5 * (previous - next)) / (previous - 2 * gradient + next);
    points.columns[points.count++] = column + 0.5 + parabolaVertex;
  }
  rising.scanlineStarts.push(rising.count);
  falling.scanlineStarts.push(falling.count);
}

/** Links each point to the nearest unclaimed one in the scanline above. */
function linkPoints({ count, scanlineStarts, columns }: PointList): Chain[] {
  const predecessors = new Int32Array(count);
  // The length of the chain that ends at each point, and 0 once the chain continues.
  const lengths = new Uint16Array(count);
  for (let scanline = 0; scanline < scanlineStarts.length - 1; scanline++) {
    const start = scanlineStarts[scanline]!;
    const end = scanlineStarts[scanline + 1]!;
    let firstCandidate = scanline > 0 ? scanlineStarts[scanline - 1]! : start;
    for (let point = start; point < end; point++) {
      const column = columns[point]!;
      while (firstCandidate < start && columns[firstCandidate]! < column - MAX_SHIFT_PX) {
        firstCandidate++;
      }
      let nearest = NO_POINT;
      let minShift = MAX_SHIFT_PX;
      for (let other = firstCandidate; other < start; other++) {
        const shift = columns[other]! - column;
        if (shift >= minShift) break;
        if (lengths[other] === 0) continue;
        nearest = other;
        minShift = Math.abs(shift);
      }
      predecessors[point] = nearest;
      lengths[point] = 1;
      if (nearest === NO_POINT) continue;
      lengths[point]! += lengths[nearest]!;
      lengths[nearest] = 0;
    }
  }
  return traceChains({ count, scanlineStarts, columns }, predecessors, lengths);
}

function traceChains(points: PointList, predecessors: Int32Array, lengths: Uint16Array): Chain[] {
  const chains: Chain[] = [];
  let nextScanline = 1;
  for (let last = 0; last < points.count; last++) {
    const length = lengths[last]!;
    if (length < MIN_CHAIN_LENGTH) continue;
    while (points.scanlineStarts[nextScanline]! <= last) nextScanline++;
    const columns: number[] = [];
    for (let point = last; point !== NO_POINT; point = predecessors[point]!) {
      columns.push(points.columns[point]!);
    }
    chains.push({ firstScanline: nextScanline - length, columns: columns.reverse() });
  }
  return chains;
}
