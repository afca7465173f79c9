import type { Size } from '@/domain/photo/photoSize';

/** A sub-pixel fit over this length resolves 0.01°; more pixels only cost time. */
const LONG_SIDE_PX = 640;
/** A panorama keeps this short side, so that a steep horizon is still long enough to fit. */
const PANORAMA_SHORT_SIDE_PX = 280;
/** Bounds the time and memory of the widest panoramas. */
const PANORAMA_LONG_SIDE_PX = 1280;
/** Number of short sides, 1 px apart, that are tried for the closest aspect ratio. */
const ASPECT_CANDIDATE_COUNT = 8;

/** JPEG quality, from 0 to 1, of the reduced copy. */
export const WORKING_COPY_QUALITY = 0.95;

/**
 * Returns the size to which a photo is reduced for detection. It never enlarges.
 *
 * Rounding each side separately stretches the photo, which changes a steep angle by up to 0.05°.
 * The result is therefore the nearby size that best preserves the aspect ratio.
 */
export function getWorkingSize({ width, height }: Size): Size {
  const longSide = Math.max(width, height);
  const shortSide = Math.min(width, height);
  const scale = Math.min(
    Math.max(LONG_SIDE_PX / longSide, PANORAMA_SHORT_SIDE_PX / shortSide),
    PANORAMA_LONG_SIDE_PX / longSide,
  );
  if (scale >= 1) return { width, height };

  const aspectRatio = longSide / shortSide;
  const short = findShortSide(Math.max(1, Math.floor(shortSide * scale + 1e-6)), aspectRatio);
  const long = Math.min(PANORAMA_LONG_SIDE_PX, Math.round(short * aspectRatio));
  return width >= height ? { width: long, height: short } : { width: short, height: long };
}

function findShortSide(maxShortSide: number, aspectRatio: number): number {
  const getRoundingError = (side: number): number =>
    Math.abs(side * aspectRatio - Math.round(side * aspectRatio));
  const minShortSide = Math.max(1, maxShortSide - ASPECT_CANDIDATE_COUNT + 1);
  let best = maxShortSide;
  for (let side = maxShortSide - 1; side >= minShortSide; side--) {
    if (getRoundingError(side) < getRoundingError(best) - 1e-6) best = side;
  }
  return best;
}
