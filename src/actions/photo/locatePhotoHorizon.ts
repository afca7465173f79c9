import { locateHorizon } from '@/detection/locateHorizon';
import type { HorizonPosition } from '@/detection/types';
import type { PixelImage } from '@/domain/photo/pixelImage';
import { roundFraction } from '@/domain/tilt/tiltCorrection';

import type { AppContext } from '../context';
import { type ImageSource, runWithDecodedImage } from './decodeImage';
import { readWorkingPixels } from './measurePhoto';

export async function locateInPixels(
  pixels: PixelImage,
  angleDeg: number,
): Promise<HorizonPosition> {
  const { horizonY, horizonVisibleX } = await locateHorizon(pixels, angleDeg);
  return { horizonY: roundFraction(horizonY), horizonVisibleX: roundFraction(horizonVisibleX) };
}

/** Finds where a horizon of `angleDeg` lies in `source`. */
export async function locatePhotoHorizon(
  context: Pick<AppContext, 'services'>,
  source: ImageSource,
  angleDeg: number,
): Promise<HorizonPosition> {
  return locateInPixels(await runWithDecodedImage(context, source, readWorkingPixels), angleDeg);
}
