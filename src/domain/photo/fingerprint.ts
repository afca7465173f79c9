import { getMedian } from '@/utils/median';

import type { PixelImage } from './pixelImage';

const BYTES_PER_PIXEL = 4;
const GREEN_OFFSET = 1;
/** The grid is square, whatever the shape of the image. */
const GRID_SIDE = 32;
/** Cosine frequencies along each axis. Each pair of them gives one bit. */
const FREQUENCY_COUNT = 16;
const BITS_PER_DIGIT = 4;
const FINGERPRINT_LENGTH = FREQUENCY_COUNT ** 2 / BITS_PER_DIGIT;

/** Of 256 bits. docs/storage.md gives the distances between copies and between different shots. */
const MAX_DUPLICATE_DISTANCE = 20;
const DIGIT_BIT_COUNTS = [0, 1, 1, 2, 1, 2, 2, 3, 1, 2, 2, 3, 2, 3, 3, 4];

/** Frequency 0 is left out, because every photo with a level horizon has much the same value. */
const COSINES = Array.from({ length: FREQUENCY_COUNT }, (_, index) =>
  Array.from({ length: GRID_SIDE }, (_, cell) =>
    Math.cos((Math.PI * (index + 1) * (cell + 0.5)) / GRID_SIDE),
  ),
);

/**
 * Sums `count` values, `stride` apart from `offset`, into `GRID_SIDE` cells. A value on a boundary
 * is shared between two cells, so that the cells do not depend on the image's resolution.
 */
function sumIntoCells(
  values: ArrayLike<number>,
  offset: number,
  stride: number,
  count: number,
): number[] {
  const cells: number[] = [];
  let index = 0;
  let sum = 0;
  let previousTotal = 0;
  for (let cell = 1; cell <= GRID_SIDE; cell++) {
    const boundary = (cell * count) / GRID_SIDE;
    const wholeCount = Math.floor(boundary);
    for (; index < wholeCount; index++) sum += values[offset + index * stride]!;
    const total = sum + (boundary - index) * (values[offset + index * stride] ?? 0);
    cells.push(total - previousTotal);
    previousTotal = total;
  }
  return cells;
}

/** Returns columns of summed green, which carries most of the brightness. */
function reduceToGrid({ data, width, height }: PixelImage): number[][] {
  const rowCells = Array.from({ length: height }, (_, y) =>
    sumIntoCells(data, y * width * BYTES_PER_PIXEL + GREEN_OFFSET, BYTES_PER_PIXEL, width),
  ).flat();
  return Array.from({ length: GRID_SIDE }, (_, x) => sumIntoCells(rowCells, x, GRID_SIDE, height));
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

function isSamePicture(left: string, right: string): boolean {
  let distance = 0;
  for (let index = 0; index < FINGERPRINT_LENGTH; index++) {
    const difference = parseInt(left.charAt(index), 16) ^ parseInt(right.charAt(index), 16);
    distance += DIGIT_BIT_COUNTS[difference]!;
    if (distance > MAX_DUPLICATE_DISTANCE) return false;
  }
  return true;
}

/** Returns the first of `photos` that shows the same picture. A null fingerprint matches nothing. */
export function findDuplicate<Photo extends { fingerprint: string | null }>(
  fingerprint: string | null,
  photos: readonly Photo[],
): Photo | undefined {
  if (fingerprint === null) return undefined;
  return photos.find(
    (photo) => photo.fingerprint !== null && isSamePicture(fingerprint, photo.fingerprint),
  );
}
