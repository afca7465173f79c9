import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { findHorizonPosition } from './horizonPosition';
import { measureImage } from './measureImage';
import type { HorizonPosition, PixelImage } from './types';

const MIN_SIDE_PX = 32;

/** Returns the position of a horizon whose tilt is known. It refuses no image. */
export async function locateHorizon(image: PixelImage, angleDeg: number): Promise<HorizonPosition> {
  if (Math.min(image.width, image.height) < MIN_SIDE_PX)
    return { horizonY: 0.5, horizonVisibleX: 0.5 };
  return findHorizonPosition(await measureImage(image, undefined, yieldToEventLoop), angleDeg);
}
