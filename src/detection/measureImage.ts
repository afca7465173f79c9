import { type CellGrid, createCellGrid } from './cellGrid';
import { createDirectionHistogram, findModeAngleDeg } from './directionHistogram';
import { EdgeMap } from './edgeMap';
import { findEdgePoints } from './edgePoints';
import { type HorizonLine, selectHorizonLine } from './horizonLine';
import { findHoughLines } from './houghLines';
import { measureOrientation, type Orientation } from './orientation';
import { packImage } from './packedImage';
import { findSkyline, type Skyline } from './skyline';
import { createStrips } from './strips';
import type { ImagePoint, PixelImage } from './types';
import { findVerticalSegments } from './verticalSegments';
import { findZenith, type Zenith } from './zenith';

export interface Measurements {
  heightPx: number;
  line: HorizonLine | null;
  zenith: Zenith | null;
  /** The most common direction of fine edges. */
  modeAngleDeg: number;
  grid: CellGrid;
  skyline: Skyline;
  orientation: Orientation;
}

/** Runs the pixel stages, and awaits `endStage` after each. A rejection there ends the run. */
export async function measureImage(
  image: PixelImage,
  hint: ImagePoint | undefined,
  endStage: () => Promise<void>,
): Promise<Measurements> {
  const packedImage = packImage(image);
  const strips = createStrips(packedImage);
  await endStage();

  const edgeMap = new EdgeMap(findEdgePoints(strips));
  await endStage();

  const edgels = edgeMap.findEdgels();
  const houghLines = findHoughLines(
    edgels,
    Math.hypot(image.width, image.height),
    hint && { x: (hint.x - 0.5) * image.width, y: (hint.y - 0.5) * image.height },
  );
  await endStage();

  const directionHistogram = createDirectionHistogram(edgels);
  const modeAngleDeg = findModeAngleDeg(directionHistogram);
  const line = selectHorizonLine(strips, edgeMap, houghLines, directionHistogram);
  await endStage();

  const segments = line?.isDominant ? [] : findVerticalSegments(packedImage);
  await endStage();

  const zenith = findZenith(segments, Math.max(image.width, image.height));
  const grid = createCellGrid(strips);
  const skyline = findSkyline(grid);
  const orientation = measureOrientation(grid);
  await endStage();

  return { heightPx: image.height, line, zenith, modeAngleDeg, grid, skyline, orientation };
}
