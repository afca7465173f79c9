import type { Strips } from '../image/strips';
import { getLineAngleDeg } from '../math/lineFit';
import { getSum } from '../math/statistics';
import type { Network } from '../model/network';
import { COLUMN_COUNT } from '../regions/cells';
import type { RegionMap } from '../regions/regionMap';
import type { Voter } from '../voting/voter';
import { classifyBoundary } from './boundary';
import { sampleBoundary } from './boundaryFeatures';
import type { CandidateLine } from './candidateLines';

/** Keeps the logarithm of a fraction finite. */
const FRACTION_FLOOR = 0.02;
/** A line this fraction of the height from a region's boundary half matches it. */
const BOUNDARY_TOLERANCE = 0.04;
/** A line that crosses this one near the centre is neither above nor below it. */
const MIN_NEIGHBOR_DISTANCE_PX = 2;

/** A long straight edge is a sea, a shore or a plain, or else a pier, a roof or a cloud. */
export function createLineVoters(
  { lines, strips, regions }: { lines: CandidateLine[]; strips: Strips; regions: RegionMap },
  boundaryNetwork: Network,
): Voter[] {
  const totalExactCoverage = getSum(lines.map(({ support }) => support.exactCoverage));
  return lines.map((line) => {
    const { coverage, exactCoverage, runCoverage, spread, separation } = line.support;
    const boundary = classifyBoundary(boundaryNetwork, sampleBoundary(line, strips, regions));
    const features = {
      logOpenWater: Math.log(boundary.openWater + FRACTION_FLOOR),
      logSharpOpenWater: Math.log(boundary.sharpOpenWater + FRACTION_FLOOR),
      logWaterline: Math.log(boundary.waterline + FRACTION_FLOOR),
      logSkyline: Math.log(boundary.skyline + FRACTION_FLOOR),
      structureBoundary: boundary.structure,
      logCoverage: Math.log(coverage + FRACTION_FLOOR),
      exactCoverage,
      exactFraction: exactCoverage / (coverage + FRACTION_FLOOR),
      logRunCoverage: Math.log(runCoverage + FRACTION_FLOOR),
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
    darkerBelowFraction: 0,
    smoothnessAbove: 0,
    skyVisibility: 0,
    skyAbove: 0,
    skyBelow: 0,
    waterAbove: 0,
    waterBelow: 0,
    structure: 0,
  };
  for (const { point, weight } of support.inliers) {
    const fraction = weight / totalWeight;
    const above = regions.getCellIndex(point.x, point.y, -1);
    const below = regions.getCellIndex(point.x, point.y, 1);
    means.saliency += fraction * point.saliency;
    means.logContrast += fraction * Math.log(Math.abs(point.contrast));
    means.darkerBelowFraction += point.contrast < 0 ? fraction : 0;
    means.smoothnessAbove += fraction * point.smoothnessAbove;
    means.skyVisibility += fraction * point.skyVisibility;
    means.skyAbove += fraction * regions.sky[above]!;
    means.skyBelow += fraction * regions.sky[below]!;
    means.waterAbove += fraction * regions.water[above]!;
    means.waterBelow += fraction * regions.water[below]!;
    means.structure += fraction * (regions.structure[above]! + regions.structure[below]!);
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
