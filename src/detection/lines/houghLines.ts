import type { EdgePoint } from '../edges/edgePoints';
import type { Segment } from '../edges/segments';
import { getLineAngleDeg, type Line } from '../math/lineFit';
import { toDegrees, toRadians } from '../math/scalar';
import type { RegionMap } from '../regions/regionMap';
import { MAX_ANGLE_DEG } from '../voting/histogram';

/** A disc, in pixels from the image centre, that every line must cross. */
export interface SearchDisc {
  x: number;
  y: number;
  radius: number;
}

/** Half an angle step moves the end of a 640 px line by about half a distance step. */
const ANGLE_STEP_DEG = 0.4;
const DISTANCE_STEP_PX = 2;
const CENTER_ANGLE_BIN = Math.round(MAX_ANGLE_DEG / ANGLE_STEP_DEG);
const ANGLE_BIN_COUNT = 2 * CENTER_ANGLE_BIN + 1;
/** A segment votes for the directions that move its ends by up to this much, and at least this far. */
const END_POINT_ERROR_PX = 1.3;
const MIN_VOTE_RADIUS_DEG = 1.5;
/** A long segment votes in pieces, so that only lines along all of it get all of its weight. */
const PIECE_POINT_COUNT = 6;
/** Extra weight of an edge under the sky, at the top of the water, and at the estimated horizon. */
const SKYLINE_BONUS = 1.5;
const WATERLINE_BONUS = 1.5;
const HORIZON_BONUS = 1.5;
/** Typical error of the estimated horizon, as a fraction of the height. */
const HORIZON_ERROR = 0.08;
/** Leaves room for the horizon behind the rails of a pier. */
const MAX_LINE_COUNT = 10;

const ANGLES_RAD = Array.from({ length: ANGLE_BIN_COUNT }, (_, bin) =>
  toRadians((bin - CENTER_ANGLE_BIN) * ANGLE_STEP_DEG),
);
const SINES = ANGLES_RAD.map(Math.sin);
const COSINES = ANGLES_RAD.map(Math.cos);

/** It has one row for each signed distance from the image centre, and tracks the peak of each. */
interface Accumulator {
  centerRow: number;
  votes: Float32Array;
  peakVotes: Float32Array;
  peakAngleBins: Int16Array;
}

/** Returns the strongest coarse lines along `segments`, strongest first. */
export function findHoughLines(
  segments: Segment<EdgePoint>[],
  regions: RegionMap,
  disc: SearchDisc | null,
): Line[] {
  const centerRow = Math.ceil(Math.hypot(regions.width, regions.height) / 2 / DISTANCE_STEP_PX) + 2;
  const accumulator = {
    centerRow,
    votes: new Float32Array(2 * centerRow * ANGLE_BIN_COUNT),
    peakVotes: new Float32Array(2 * centerRow),
    peakAngleBins: new Int16Array(2 * centerRow),
  };
  for (const segment of segments) addSegmentVotes(accumulator, segment, regions, disc);

  const { peakVotes, peakAngleBins } = accumulator;
  const isPeak = (row: number): boolean =>
    peakVotes[row]! > (peakVotes[row - 1] ?? 0) && peakVotes[row]! >= (peakVotes[row + 1] ?? 0);
  return Array.from(peakVotes.keys())
    .filter(isPeak)
    .sort((first, second) => peakVotes[second]! - peakVotes[first]!)
    .slice(0, MAX_LINE_COUNT)
    .map((row) => ({
      slope: -Math.tan(ANGLES_RAD[peakAngleBins[row]!]!),
      intercept: ((row - centerRow) * DISTANCE_STEP_PX) / COSINES[peakAngleBins[row]!]!,
    }));
}

function addSegmentVotes(
  accumulator: Accumulator,
  segment: Segment<EdgePoint>,
  regions: RegionMap,
  disc: SearchDisc | null,
): void {
  const { points, centerX, centerY, lengthPx } = segment;
  const above = regions.getCellIndex(centerX, centerY, -1);
  const below = regions.getCellIndex(centerX, centerY, 1);
  const regionWeight =
    1 +
    SKYLINE_BONUS * regions.sky[above]! * (1 - regions.sky[below]!) +
    WATERLINE_BONUS * regions.water[below]! * (1 - regions.water[above]!) +
    HORIZON_BONUS / (1 + (regions.getHorizonOffset(centerX, centerY) / HORIZON_ERROR) ** 2);
  const angleDeg = getLineAngleDeg(segment);
  const radiusDeg = Math.max(MIN_VOTE_RADIUS_DEG, toDegrees(END_POINT_ERROR_PX / lengthPx));
  const firstBin = Math.max(
    0,
    Math.round((angleDeg - radiusDeg) / ANGLE_STEP_DEG) + CENTER_ANGLE_BIN,
  );
  const lastBin = Math.min(
    ANGLE_BIN_COUNT - 1,
    Math.round((angleDeg + radiusDeg) / ANGLE_STEP_DEG) + CENTER_ANGLE_BIN,
  );

  for (let start = 0; start < points.length; start += PIECE_POINT_COUNT) {
    const end = Math.min(points.length, start + PIECE_POINT_COUNT);
    let weight = 0;
    for (let index = start; index < end; index++)
      weight += points[index]!.saliency * (1 + points[index]!.skyVisibility);
    const x = (points[start]!.x + points[end - 1]!.x) / 2;
    const y = segment.intercept + segment.slope * x;
    addPointVotes(accumulator, x, y, weight * regionWeight, firstBin, lastBin, disc);
  }
}

function addPointVotes(
  { centerRow, votes, peakVotes, peakAngleBins }: Accumulator,
  x: number,
  y: number,
  weight: number,
  firstBin: number,
  lastBin: number,
  disc: SearchDisc | null,
): void {
  for (let bin = firstBin; bin <= lastBin; bin++) {
    const cosine = COSINES[bin]!;
    const sine = SINES[bin]!;
    if (disc && Math.abs((y - disc.y) * cosine + (x - disc.x) * sine) > disc.radius) continue;
    const distance = (y * cosine + x * sine) / DISTANCE_STEP_PX + centerRow;
    const firstRow = distance | 0;
    // The vote is shared between the two nearest rows.
    let fraction = firstRow + 1 - distance;
    for (let row = firstRow; row <= firstRow + 1; row++, fraction = 1 - fraction) {
      const total = (votes[row * ANGLE_BIN_COUNT + bin]! += fraction * weight);
      if (total <= peakVotes[row]!) continue;
      peakVotes[row] = total;
      peakAngleBins[row] = bin;
    }
  }
}
