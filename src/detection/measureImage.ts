import { EdgeMap, MAX_RISE_PX } from './edges/edgeMap';
import { type EdgePoint, findEdgePoints } from './edges/edgePoints';
import { findSegments, type Segment } from './edges/segments';
import { createSegmentVoters } from './edges/segmentVoters';
import { packImage } from './image/packedImage';
import { createStrips } from './image/strips';
import { type CandidateLine, createCandidateLines } from './lines/candidateLines';
import { findHoughLines, type SearchDisc } from './lines/houghLines';
import { createLineVoters } from './lines/lineVoters';
import type { Network } from './model/network';
import { measureCellFeatures } from './regions/cellFeatures';
import { type Cell, sampleCells } from './regions/cells';
import { RegionMap } from './regions/regionMap';
import { evaluateRegionNetwork } from './regions/regionNetwork';
import { createSkylineVoter } from './regions/skylineVoter';
import type { PixelImage } from './types';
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

export interface MeasureOptions {
  regionNetwork: Network;
  searchDisc: SearchDisc | null;
  /** Awaited after each stage. A rejection there ends the run. */
  endStage: () => Promise<void>;
}

const SEGMENT_OPTIONS = { maxShiftPx: MAX_RISE_PX, minPointCount: 3 };

/** One pixel for each row of the region map. */
const MIN_SIDE_PX = 32;

export function isMeasurable({ width, height }: Pick<PixelImage, 'width' | 'height'>): boolean {
  return Math.min(width, height) >= MIN_SIDE_PX;
}

/** Runs every pixel stage. */
export async function measureImage(
  image: PixelImage,
  options: MeasureOptions,
): Promise<Measurements> {
  const { cells, regions, segments, lines } = await measureHorizontals(image, options);

  const verticals = findVerticalSegments(image);
  const zenith = findZenith(verticals, Math.max(image.width, image.height));
  await options.endStage();

  const segmentVoters = createSegmentVoters(segments, regions);
  const voters = {
    line: createLineVoters(lines, regions),
    segment: segmentVoters,
    vertical: createVerticalVoters(verticals, regions),
    zenith: zenith ? [createZenithVoter(zenith, regions)] : [],
    skyline: [createSkylineVoter(regions, segmentVoters.length)],
  };
  return { cells, regions, lines, verticals, zenith, voters };
}

/** Runs the stages that place the horizon: regions, roughly horizontal edges, and lines. */
export async function measureHorizontals(
  image: PixelImage,
  { regionNetwork, searchDisc, endStage }: MeasureOptions,
): Promise<Pick<Measurements, 'cells' | 'regions' | 'lines'> & { segments: Segment<EdgePoint>[] }> {
  const cells = sampleCells(image);
  const outputs = evaluateRegionNetwork(regionNetwork, measureCellFeatures(cells));
  const regions = new RegionMap(outputs, image.width, image.height);
  await endStage();

  const strips = createStrips(packImage(image));
  const pointsByStrip = findEdgePoints(strips);
  await endStage();

  const segments = findSegments(pointsByStrip, SEGMENT_OPTIONS);
  const houghLines = findHoughLines(segments, regions, searchDisc);
  const lines = createCandidateLines(strips, new EdgeMap(pointsByStrip), houghLines);
  await endStage();

  return { cells, regions, segments, lines };
}
