import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { findHorizon, getHorizonPosition } from './horizonPosition';
import { cropImage, findContentBounds } from './image/border';
import { createLineVoters } from './lines/lineVoters';
import { isMeasurable, measureHorizontals } from './measureImage';
import { MODEL } from './model/model';
import { evaluateClassifier } from './model/network';
import type { HorizonPosition, PixelImage } from './types';

const CENTER: HorizonPosition = { horizonY: 0.5, horizonVisibleX: 0.5 };

/** Returns the position of a horizon whose tilt is known. It refuses no image. */
export async function locateHorizon(image: PixelImage, angleDeg: number): Promise<HorizonPosition> {
  const bounds = findContentBounds(image);
  if (!isMeasurable(bounds)) return CENTER;

  const { regions, lines } = await measureHorizontals(cropImage(image, bounds), {
    regionNetwork: MODEL.regions,
    searchDisc: null,
    endStage: yieldToEventLoop,
  });
  const lineProbabilities = createLineVoters(lines, regions).map(({ features }) =>
    evaluateClassifier(MODEL.position, features),
  );
  return getHorizonPosition(
    findHorizon(angleDeg, lines, lineProbabilities, regions),
    regions,
    bounds,
    image,
  );
}
