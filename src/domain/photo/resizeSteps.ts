import { scaleSize, type Size } from './photoSize';

/** A bilinear pass reads 2×2 pixels for each result, which is every pixel up to this factor. */
const MAX_LAST_FACTOR = 2;
/** An earlier pass may skip pixels, because the last one averages what it keeps. */
const MAX_EARLIER_FACTOR = 4;

/**
 * Returns the size after each resize from `source` to `target`. Android resizes in one bilinear
 * pass, which aliases in a large reduction. A pass takes time in proportion to its result's area.
 */
export function getResizeSteps(source: Size, target: Size): Size[] {
  if (source.width === target.width && source.height === target.height) return [];
  const factor = source.width / target.width;
  if (factor <= MAX_LAST_FACTOR) return [{ width: target.width, height: target.height }];
  const step = scaleSize(source, 1 / Math.min(MAX_EARLIER_FACTOR, factor / MAX_LAST_FACTOR));
  return [step, ...getResizeSteps(step, target)];
}
