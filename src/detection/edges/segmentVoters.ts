import { getLineAngleDeg } from '../math/lineFit';
import type { RegionMap } from '../regions/regionMap';
import type { Voter } from '../voting/voter';
import type { EdgePoint } from './edgePoints';
import type { Segment } from './segments';

/** The longest segments vote. The count bounds the time. */
const MAX_VOTER_COUNT = 300;

/** Distance flattens waves, shores, ridges and cloud bases towards level. */
export function createSegmentVoters(segments: Segment<EdgePoint>[], regions: RegionMap): Voter[] {
  const logSegmentCount = Math.log(segments.length);
  return segments.slice(0, MAX_VOTER_COUNT).map((segment) => {
    const { points, centerX, centerY } = segment;
    let saliency = 0;
    let contrast = 0;
    let smoothnessAbove = 0;
    for (let index = 0; index < points.length; index++) {
      saliency += points[index]!.saliency;
      contrast += points[index]!.contrast;
      smoothnessAbove += points[index]!.smoothnessAbove;
    }
    const y = centerY / regions.height + 0.5;
    const horizonOffset = regions.getHorizonOffset(centerX, centerY);
    const above = regions.getCellIndex(centerX, centerY, -1);
    const below = regions.getCellIndex(centerX, centerY, 1);
    const features = {
      logSegmentCount,
      logLength: Math.log(segment.lengthPx),
      logResidual: Math.log(segment.residualPx + 0.03),
      saliency: saliency / points.length,
      logContrast: Math.log(Math.abs(contrast) / points.length),
      isDarkerBelow: contrast < 0 ? 1 : 0,
      smoothnessAbove: smoothnessAbove / points.length,
      skyVisibility: points[points.length >> 1]!.skyVisibility,
      horizonOffset: Math.tanh(4 * horizonOffset),
      logHorizonDistance: Math.log(Math.abs(horizonOffset) + 0.02),
      skylineOffset: Math.tanh(5 * (y - regions.lowSkylineY)),
      waterlineOffset: Math.tanh(5 * (y - regions.highWaterlineY)),
      skyAbove: regions.sky[above]!,
      skyBelow: regions.sky[below]!,
      waterAbove: regions.water[above]!,
      waterBelow: regions.water[below]!,
      structure: regions.structure[above]! + regions.structure[below]!,
    };
    return { angleDeg: getLineAngleDeg(segment), features: Object.values(features) };
  });
}
