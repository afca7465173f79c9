import { getDecodeBound, type Size } from './photoSize';

/** The smallest fraction of the stored limit that is accepted in exchange for less memory. */
const MIN_BOUND_FRACTION = 0.9;

/**
 * Returns the decode bound of `size`, lowered to a power-of-two reduction if one is close.
 *
 * Android subsamples by a power of two to at least the bound, and scales from there. A 200 MP photo
 * therefore passes through a 200 MB bitmap on its way to 4162 px, and needs 50 MB for 4080 px.
 */
export function getSubsampledBound(size: Size): number {
  const bound = getDecodeBound(size);
  let longSide = Math.max(size.width, size.height);
  if (longSide <= bound) return bound;
  while (longSide > bound) longSide = Math.floor(longSide / 2);
  return longSide >= bound * MIN_BOUND_FRACTION ? longSide : bound;
}
