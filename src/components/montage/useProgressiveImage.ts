import type { MontageRequest } from '@/domain/montage/montageCachePath';

import { useMontageImage } from './useMontageImage';

/**
 * Returns the URI of a soft image from thumbnails at once, and of a sharp one from the photos when
 * that is ready. `isPaused` stops the slow second render.
 */
export function useProgressiveImage(
  request: Omit<MontageRequest, 'quality'>,
  isPaused = false,
): string | null {
  const draftImage = useMontageImage({ ...request, quality: 'draft' });
  const finalImage = useMontageImage(isPaused ? null : { ...request, quality: 'high' }, {
    reportsFailure: true,
  });
  return (finalImage.isCurrent && finalImage.uri) || draftImage.uri;
}
