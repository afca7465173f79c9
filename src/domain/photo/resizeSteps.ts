import { clamp } from '@/utils/clamp';

import { scaleSize, type Size } from './photoSize';

/** A bilinear pass reads 2×2 pixels for each result, which is every pixel up to this factor. */
const FULL_SAMPLING_FACTOR = 2;

/**
 * Returns the size after each resize from `source` to `target`. Android resizes in one bilinear
 * pass, which aliases when it reduces by more than half. A `maxFactor` above 2 lets the passes
 * before the last one skip pixels, which is faster and leaves faint moiré in fine textures.
 */
export function getResizeSteps(
  source: Size,
  target: Size,
  maxFactor = FULL_SAMPLING_FACTOR,
): Size[] {
  if (source.width === target.width && source.height === target.height) return [];
  const factor = source.width / target.width;
  if (factor <= FULL_SAMPLING_FACTOR) return [{ width: target.width, height: target.height }];
  const stepFactor = clamp(factor / FULL_SAMPLING_FACTOR, FULL_SAMPLING_FACTOR, maxFactor);
  const step = scaleSize(source, 1 / stepFactor);
  return [step, ...getResizeSteps(step, target, maxFactor)];
}
