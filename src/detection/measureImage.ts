import type { PixelImage } from '@/domain/photo/pixelImage';

import { EdgeMap, MAX_RISE_PX } from './edges/edgeMap';
import { type EdgePoint, findEdgePoints } from './edges/edgePoints';
import { findSegments, type Segment } from './edges/segments';
import { createSegmentVoters } from './edges/segmentVoters';
import { packImage } from './image/packedImage';
import { createStrips, type Strips } from './image/strips';
import { type CandidateLine, createCandidateLines } from './lines/candidateLines';
import { findHoughLines, type SearchDisc } from './lines/houghLines';
import { createLineVoters } from './lines/lineVoters';
import type { Model } from './model/model';
import type { Cell } from './regions/cells';
import { mapRegions } from './regions/mapRegions';
import type { RegionMap } from './regions/regionMap';
import { createSkylineVoter } from './regions/skylineVoter';
import { findVerticalSegments } from './verticals/verticalSegments';
import { createVerticalVoters, createZenithVoter } from './verticals/verticalVoters';
import { findZenith, type Zenith } from './verticals/zenith';
import type { Voters } from './voting/voter';

export interface Measurements {
  cells: Cell[];
  regions: RegionMap;
  /** In the order of `voters.line`. */
  lines: CandidateLine[];
  verticals: Segment[];
  zenith: Zenith | null;
  voters: Voters;
}

export interface Horizontals extends Pick<Measurements, 'cells' | 'regions' | 'lines'> {
  strips: Strips;
  pointsByStrip: EdgePoint[][];
  segments: Segment<EdgePoint>[];
}

export interface MeasureOptions<NetworkName extends keyof Model> {
  model: Pick<Model, NetworkName>;
  searchDisc: SearchDisc | null;
  /** Awaited after each stage. A rejection there ends the run. */
  endStage: () => Promise<void>;
}

export const HORIZONTAL_SEGMENT_OPTIONS = { maxShiftPx: MAX_RISE_PX, minPointCount: 3 };

/** One pixel for each row of the region map. */
const MIN_SIDE_PX = 32;

export function isMeasurable({ width, height }: Pick<PixelImage, 'width' | 'height'>): boolean {
  return Math.min(width, height) >= MIN_SIDE_PX;
}

/** Runs every pixel stage. */
export async function measureImage(
  image: PixelImage,
  options: MeasureOptions<'regions' | 'boundary'>,
): Promise<Measurements> {
  const horizontals = await measureHorizontals(image, options);
  const { cells, regions, pointsByStrip, segments, lines } = horizontals;

  const verticals = findVerticalSegments(image);
  const zenith = findZenith(verticals, Math.max(image.width, image.height));
  await options.endStage();

  const segmentVoters = createSegmentVoters(segments, regions);
  const skylineVoter = createSkylineVoter(pointsByStrip, regions, segmentVoters.length);
  const voters = {
    line: createLineVoters(horizontals, options.model.boundary),
    segment: segmentVoters,
    vertical: createVerticalVoters(verticals, regions),
    zenith: zenith ? [createZenithVoter(zenith, regions)] : [],
    skyline: skylineVoter ? [skylineVoter] : [],
  };
  return { cells, regions, lines, verticals, zenith, voters };
}

/** Runs the stages that place the horizon: regions, roughly horizontal edges, and lines. */
export async function measureHorizontals(
  image: PixelImage,
  { model, searchDisc, endStage }: MeasureOptions<'regions'>,
): Promise<Horizontals> {
  const { cells, regions } = mapRegions(image, model.regions);
  await endStage();

  const strips = createStrips(packImage(image));
  const pointsByStrip = findEdgePoints(strips);
  await endStage();

  const segments = findSegments(pointsByStrip, HORIZONTAL_SEGMENT_OPTIONS);
  const houghLines = findHoughLines(segments, regions, searchDisc);
  const lines = createCandidateLines(strips, new EdgeMap(pointsByStrip), houghLines);
  await endStage();

  return { cells, regions, strips, pointsByStrip, segments, lines };
}
