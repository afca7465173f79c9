import type { Segment } from '../edges/segments';
import { getLineAngleDeg } from '../math/lineFit';
import { getMean } from '../math/statistics';
import type { RegionMap } from '../regions/regionMap';
import type { Voter } from '../voting/voter';
import type { Zenith } from './zenith';

/** The longest segments vote. The count bounds the time. */
const MAX_VOTER_COUNT = 200;

/** Masts, trunks, walls and their reflections are perpendicular to the horizon. */
export function createVerticalVoters(segments: Segment[], regions: RegionMap): Voter[] {
  const logSegmentCount = Math.log(segments.length);
  return segments.slice(0, MAX_VOTER_COUNT).map((segment) => {
    // The segment is transposed.
    const { points, centerX: y, centerY: x } = segment;
    const cell = regions.getCellIndex(x, y, 0);
    const features = {
      logSegmentCount,
      logLength: Math.log(segment.lengthPx),
      logResidual: Math.log(segment.residualPx + 0.03),
      logContrast: Math.log(Math.abs(points[points.length >> 1]!.contrast)),
      centerDistance: Math.abs(x) / Math.max(regions.width, regions.height),
      horizonOffset: Math.tanh(4 * regions.getHorizonOffset(x, y)),
      pitch: Math.abs(regions.getHorizonOffset(0, 0)),
      sky: regions.sky[cell]!,
      water: regions.water[cell]!,
      structure: regions.structure[cell]!,
    };
    return { angleDeg: -getLineAngleDeg(segment), features: Object.values(features) };
  });
}

export function createZenithVoter(zenith: Zenith, regions: RegionMap): Voter {
  const features = {
    logInlierCount: Math.log1p(zenith.inlierCount),
    inlierFraction: zenith.inlierFraction,
    logPrecision: Math.log(zenith.precision),
    centerDistance: Math.abs(zenith.centerX),
    logSpread: Math.log(zenith.spreadX + 0.02),
    convergence: Math.abs(zenith.convergence),
    // A camera that points up has a low horizon, and verticals that converge upwards.
    pitchAgreement: Math.tanh(10 * zenith.convergence) * regions.getHorizonOffset(0, 0),
    structureFraction: getMean(regions.structure),
  };
  return { angleDeg: zenith.angleDeg, features: Object.values(features) };
}
