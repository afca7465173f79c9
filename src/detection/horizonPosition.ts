import type { PixelImage } from '@/domain/photo/pixelImage';
import { clamp } from '@/utils/clamp';

import type { Bounds } from './image/border';
import { STRIP_WIDTH_PX } from './image/strips';
import type { CandidateLine } from './lines/candidateLines';
import { getLineAngleDeg, type Line } from './math/lineFit';
import { toRadians } from './math/scalar';
import { createZeros, findMaxIndex, getMean, getQuantile, getSum } from './math/statistics';
import { COLUMN_COUNT } from './regions/cells';
import type { RegionMap } from './regions/regionMap';
import type { HorizonPosition } from './types';

export interface Horizon extends Line {
  /** The edge that it follows. Null for a ridge or a city, which have no straight one. */
  edge: CandidateLine | null;
}

/** The networks were fitted on larger images. Below this long side, a line's coverage decides. */
const MIN_RANKED_SIDE_PX = 200;
/** Below these probabilities no line is the horizon. Water has one, however faint; land may not. */
const MIN_LINE_PROBABILITIES = { water: 0.04, land: 0.2 };
const MIN_WATER_FRACTION = 0.12;
/** Under less sky than this, as in a street, the horizon's estimated height replaces the skyline. */
const MIN_SKYLINE_Y = 0.1;
/** Visibility is averaged over this many columns on each side. */
const VISIBILITY_RADIUS = 2;
/** Open sky counts for this much beside an unbroken edge. */
const SKY_WEIGHT = 0.5;
/** Loss of visibility for each image width from the centre, which wins when all is clear. */
const OFF_CENTER_PENALTY = 0.6;

/** Returns the horizon at `angleDeg`: along the likeliest line, or at the skyline's median height. */
export function findHorizon(
  angleDeg: number,
  lines: CandidateLine[],
  lineProbabilities: number[],
  regions: RegionMap,
): Horizon {
  const scores =
    Math.max(regions.width, regions.height) >= MIN_RANKED_SIDE_PX
      ? lineProbabilities
      : lines.map(
          (line) => line.support.exactCoverage / (1 + (getLineAngleDeg(line) - angleDeg) ** 2),
        );
  const best = findMaxIndex(scores);
  const minProbability =
    MIN_LINE_PROBABILITIES[getMean(regions.water) >= MIN_WATER_FRACTION ? 'water' : 'land'];
  if (best >= 0 && scores[best]! >= minProbability) return alignWithEdge(angleDeg, lines[best]!);

  const slope = -Math.tan(toRadians(angleDeg));
  const hasSkyline = getQuantile(regions.skylineYs, 0.5) >= MIN_SKYLINE_Y;
  const intercepts = (hasSkyline ? regions.skylineYs : regions.horizonYs).map(
    (y, column) => (y - 0.5) * regions.height - slope * regions.getColumnX(column),
  );
  return { slope, intercept: getQuantile(intercepts, 0.5), edge: null };
}

/** Returns the horizon at `angleDeg` through the middle of the visible part of `edge`. */
export function alignWithEdge(angleDeg: number, edge: CandidateLine): Horizon {
  const { inliers } = edge.support;
  const centerX =
    getSum(inliers.map(({ point, weight }) => weight * point.x)) /
    getSum(inliers.map(({ weight }) => weight));
  const slope = -Math.tan(toRadians(angleDeg));
  return { slope, intercept: edge.intercept + (edge.slope - slope) * centerX, edge };
}

/** `horizon` and `regions` describe the part of `image` within `bounds`. */
export function getHorizonPosition(
  horizon: Horizon,
  regions: RegionMap,
  bounds: Bounds,
  image: PixelImage,
): HorizonPosition {
  const centerX = bounds.left + bounds.width / 2;
  const centerY = bounds.top + bounds.height / 2;
  const yPx = centerY + horizon.intercept + horizon.slope * (image.width / 2 - centerX);
  return {
    horizonY: clamp(yPx / image.height, 0, 1),
    horizonVisibleX: (centerX + findVisibleX(horizon, regions)) / image.width,
  };
}

/** Returns the x in pixels around which the horizon has the most edge points and open sky. */
function findVisibleX({ slope, intercept, edge }: Horizon, regions: RegionMap): number {
  const visibilities = createZeros(COLUMN_COUNT).map((_, column) => {
    const x = regions.getColumnX(column);
    return SKY_WEIGHT * regions.sky[regions.getCellIndex(x, intercept + slope * x, -1)]!;
  });
  for (const { point, weight } of edge?.support.inliers ?? []) {
    visibilities[regions.getColumn(point.x)]! +=
      (weight * STRIP_WIDTH_PX * COLUMN_COUNT) / regions.width;
  }
  // Boundary `index` lies to the left of that column, so the image centre is one of them.
  const scores = visibilities.map((_, index) => {
    const nearby = visibilities.slice(
      Math.max(0, index - VISIBILITY_RADIUS),
      index + VISIBILITY_RADIUS,
    );
    return (
      getSum(nearby) / nearby.length - OFF_CENTER_PENALTY * Math.abs(index / COLUMN_COUNT - 0.5)
    );
  });
  return (Math.max(1, findMaxIndex(scores)) / COLUMN_COUNT - 0.5) * regions.width;
}
