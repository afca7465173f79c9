import type { PixelImage } from '@/domain/photo/pixelImage';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { findHorizon, getHorizonPosition } from './horizonPosition';
import { cropImage } from './image/border';
import { createLineVoters } from './lines/lineVoters';
import { rankLines } from './lines/rankLines';
import { isMeasurable, measureHorizontals } from './measureImage';
import { MODEL } from './model/model';
import { findSceneBounds } from './sceneBounds';
import type { HorizonPosition } from './types';

const CENTER: HorizonPosition = { horizonY: 0.5, horizonVisibleX: 0.5 };

/** Returns the position of a horizon whose tilt is known. It refuses no image. */
export async function locateHorizon(image: PixelImage, angleDeg: number): Promise<HorizonPosition> {
  const bounds = findSceneBounds(image);
  if (!isMeasurable(bounds)) return CENTER;

  const horizontals = await measureHorizontals(cropImage(image, bounds), {
    model: MODEL,
    searchDisc: null,
    endStage: yieldToEventLoop,
  });
  const { regions, lines } = horizontals;
  const lineVoters = createLineVoters(horizontals, MODEL.boundary);
  const lineProbabilities = rankLines(MODEL.position, lineVoters, angleDeg);
  return getHorizonPosition(
    findHorizon(angleDeg, lines, lineProbabilities, regions),
    regions,
    bounds,
    image,
  );
}
