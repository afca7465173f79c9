import { PixelRatio } from 'react-native';

import { composeStrip } from '@/domain/montage/composition';
import type { MontagePeriod } from '@/domain/montage/days';
import type { MontageQuality, MontageRequest } from '@/domain/montage/montageCachePath';
import type { Slice } from '@/domain/montage/slices';
import { scaleSize, type Size } from '@/domain/photo/photoSize';

/** Returns the request for a strip of `size` in points, at the screen's resolution. */
export function createStripRequest(
  period: MontagePeriod,
  slices: Slice[],
  size: Size,
  quality: MontageQuality,
): MontageRequest {
  const pixelRatio = PixelRatio.get();
  const composition = composeStrip(slices, scaleSize(size, pixelRatio), Math.round(pixelRatio));
  return { period, composition, quality };
}
