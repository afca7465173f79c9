import type { PixelImage } from '@/detection/types';
import { getMedian } from '@/utils/median';

const GRID_SIDE = 32;
/** Samples along each side of a grid cell. Their mean removes noise and JPEG artefacts. */
const CELL_SAMPLE_COUNT = 8;
/** Cosine frequencies along each axis. Each pair of them gives one bit. */
const FREQUENCY_COUNT = 16;
const BITS_PER_DIGIT = 4;
const FINGERPRINT_LENGTH = FREQUENCY_COUNT ** 2 / BITS_PER_DIGIT;

/** Of 256 bits. docs/storage.md gives the distances between copies and between different shots. */
const MAX_DUPLICATE_DISTANCE = 24;
const DIGIT_BIT_COUNTS = [0, 1, 1, 2, 1, 2, 2, 3, 1, 2, 2, 3, 2, 3, 3, 4];

/** Frequency 0 is left out, because every photo with a level horizon has much the same value. */
const COSINES = Array.from({ length: FREQUENCY_COUNT }, (_, index) =>
  Array.from({ length: GRID_SIDE }, (_, cell) =>
    Math.cos((Math.PI * (index + 1) * (cell + 0.5)) / GRID_SIDE),
  ),
);

/** Returns the pixel index of each sample along a side of `pixelCount` pixels. */
function listSamplePositions(pixelCount: number): number[] {
  const sampleCount = GRID_SIDE * CELL_SAMPLE_COUNT;
  return Array.from({ length: sampleCount }, (_, index) =>
    Math.floor(((index + 0.5) * pixelCount) / sampleCount),
  );
}

/** Returns rows of summed brightness. The grid is square, whatever the shape of `image`. */
function reduceToGrid({ data, width, height }: PixelImage): number[][] {
  const grid = Array.from({ length: GRID_SIDE }, () => new Array<number>(GRID_SIDE).fill(0));
  const columns = listSamplePositions(width);
  listSamplePositions(height).forEach((y, rowIndex) => {
    const cells = grid[Math.floor(rowIndex / CELL_SAMPLE_COUNT)]!;
    for (let index = 0; index < columns.length; index++) {
      const offset = 4 * (y * width + columns[index]!);
      const brightness = 3 * data[offset]! + 6 * data[offset + 1]! + data[offset + 2]!;
      cells[Math.floor(index / CELL_SAMPLE_COUNT)]! += brightness;
    }
  });
  return grid;
}

function getDotProduct(left: number[], right: number[]): number {
  return left.reduce((sum, value, index) => sum + value * right[index]!, 0);
}

/** Applies the cosine transform to each row, and transposes. Twice gives the 2D transform. */
function transformRows(rows: number[][]): number[][] {
  return COSINES.map((cosine) => rows.map((row) => getDotProduct(cosine, row)));
}

/**
 * Returns a perceptual hash as 64 hexadecimal digits: one bit for each low-frequency cosine
 * coefficient, set if it is above their median. Re-encoding and resizing change few bits.
 */
export function computeFingerprint(image: PixelImage): string {
  const coefficients = transformRows(transformRows(reduceToGrid(image))).flat();
  const median = getMedian(coefficients);
  const bits = coefficients.map((coefficient) => (coefficient > median ? '1' : '0')).join('');
  return bits.replace(/.{4}/g, (digitBits) => parseInt(digitBits, 2).toString(16));
}

/** Counts the bits that differ, and stops once the count exceeds `maxDistance`. */
export function getFingerprintDistance(
  left: string,
  right: string,
  maxDistance = Infinity,
): number {
  let distance = 0;
  for (let index = 0; index < FINGERPRINT_LENGTH && distance <= maxDistance; index++) {
    const difference = parseInt(left.charAt(index), 16) ^ parseInt(right.charAt(index), 16);
    distance += DIGIT_BIT_COUNTS[difference]!;
  }
  return distance;
}

/** Returns the first of `photos` that shows the same picture. A null fingerprint matches nothing. */
export function findDuplicate<Photo extends { fingerprint: string | null }>(
  fingerprint: string | null,
  photos: readonly Photo[],
): Photo | undefined {
  if (fingerprint === null) return undefined;
  return photos.find(
    (photo) =>
      photo.fingerprint !== null &&
      getFingerprintDistance(fingerprint, photo.fingerprint, MAX_DUPLICATE_DISTANCE) <=
        MAX_DUPLICATE_DISTANCE,
  );
}
