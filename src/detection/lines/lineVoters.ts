import { getLineAngleDeg } from '../math/lineFit';
import { getSum } from '../math/statistics';
import { COLUMN_COUNT } from '../regions/cells';
import type { RegionMap } from '../regions/regionMap';
import type { Voter } from '../voting/voter';
import type { CandidateLine } from './candidateLines';

/** Keeps the logarithm of a share finite. */
const SHARE_FLOOR = 0.02;
/** A line this share of the height from a region's boundary half matches it. */
const BOUNDARY_TOLERANCE = 0.04;
/** A line that crosses this one near the centre is neither above nor below it. */
const MIN_NEIGHBOR_DISTANCE_PX = 2;

/** A long straight edge is a sea, a shore or a plain, or else a pier, a roof or a cloud. */
export function createLineVoters(lines: CandidateLine[], regions: RegionMap): Voter[] {
  const totalExactCoverage = getSum(lines.map(({ support }) => support.exactCoverage));
  return lines.map((line) => {
    const { coverage, exactCoverage, runCoverage, spread, separation } = line.support;
    const features = {
      logCoverage: Math.log(coverage + SHARE_FLOOR),
      exactCoverage,
      exactShare: exactCoverage / (coverage + SHARE_FLOOR),
      logRunCoverage: Math.log(runCoverage + SHARE_FLOOR),
      spread,
      separation,
      // Walls and documents have many straight edges.
      competition: Math.sqrt(Math.max(0, totalExactCoverage - exactCoverage)),
      centerDistance: Math.min(0.5, Math.abs(line.intercept) / regions.height),
      ...measureInliers(line, regions),
      ...measureBoundaries(line, regions),
      ...measureNeighbors(line, lines),
    };
    return { angleDeg: getLineAngleDeg(line), features: Object.values(features) };
  });
}

/** Returns what lies on each side of the line where it is visible. */
function measureInliers({ support }: CandidateLine, regions: RegionMap): Record<string, number> {
  const totalWeight = getSum(support.inliers.map(({ weight }) => weight));
  const means = {
    saliency: 0,
    logContrast: 0,
    darkerBelowShare: 0,
    smoothnessAbove: 0,
    skyVisibility: 0,
    skyAbove: 0,
    skyBelow: 0,
    waterAbove: 0,
    waterBelow: 0,
    structure: 0,
  };
  for (const { point, weight } of support.inliers) {
    const share = weight / totalWeight;
    const above = regions.getCellIndex(point.x, point.y, -1);
    const below = regions.getCellIndex(point.x, point.y, 1);
    means.saliency += share * point.saliency;
    means.logContrast += share * Math.log(Math.abs(point.contrast));
    means.darkerBelowShare += point.contrast < 0 ? share : 0;
    means.smoothnessAbove += share * point.smoothnessAbove;
    means.skyVisibility += share * point.skyVisibility;
    means.skyAbove += share * regions.sky[above]!;
    means.skyBelow += share * regions.sky[below]!;
    means.waterAbove += share * regions.water[above]!;
    means.waterBelow += share * regions.water[below]!;
    means.structure += share * (regions.structure[above]! + regions.structure[below]!);
  }
  return means;
}

/** A horizon has no sky below it and no water above it, even where it is hidden. */
function measureBoundaries(
  { slope, intercept }: CandidateLine,
  regions: RegionMap,
): Record<string, number> {
  function compareWithBoundary(boundaryYs: number[]): {
    above: number;
    below: number;
    match: number;
  } {
    const means = { above: 0, below: 0, match: 0 };
    boundaryYs.forEach((boundaryY, column) => {
      const y = (intercept + slope * regions.getColumnX(column)) / regions.height + 0.5;
      const offset = (y - boundaryY) / BOUNDARY_TOLERANCE;
      means[offset < 0 ? 'above' : 'below'] += Math.log1p(Math.abs(offset)) / COLUMN_COUNT;
      means.match += 1 / (1 + offset * offset) / COLUMN_COUNT;
    });
    return means;
  }
  const skyline = compareWithBoundary(regions.skylineYs);
  const waterline = compareWithBoundary(regions.waterlineYs);
  const horizon = compareWithBoundary(regions.horizonYs);
  return {
    aboveSkyline: skyline.above,
    belowSkyline: skyline.below,
    skylineMatch: skyline.match,
    belowWaterline: waterline.below,
    waterlineMatch: waterline.match,
    aboveHorizon: horizon.above,
    belowHorizon: horizon.below,
  };
}

/** A wave or a pier has the horizon above it, and the ridge of a far shore has it below. */
function measureNeighbors(line: CandidateLine, lines: CandidateLine[]): Record<string, number> {
  const strengths = { strongestAbove: 0, strongestBelow: 0 };
  for (const { intercept, support } of lines) {
    if (Math.abs(intercept - line.intercept) < MIN_NEIGHBOR_DISTANCE_PX) continue;
    const side = intercept < line.intercept ? 'strongestAbove' : 'strongestBelow';
    strengths[side] = Math.max(strengths[side], support.exactCoverage * support.separation);
  }
  return strengths;
}
