import { PixelRatio } from 'react-native';

import { composeStrip, type Composition } from '@/domain/montage/composition';
import type { Slice } from '@/domain/montage/slices';
import { scaleSize, type Size } from '@/domain/photo/photoSize';

/** Returns a strip of `size` in points, at the screen's resolution. */
export function composeScreenStrip(slices: Slice[], size: Size): Composition {
  const pixelRatio = PixelRatio.get();
  return composeStrip(slices, scaleSize(size, pixelRatio), Math.round(pixelRatio));
}
