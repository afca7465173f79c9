import { getLineAngleDeg, LineFit } from '../math/lineFit';
import { getMean } from '../math/statistics';
import type { Voter } from '../voting/voter';
import type { RegionMap } from './regionMap';

/** A ridge with no straight edge is level on average, so the trend of the skyline votes. */
export function createSkylineVoter(
  { skylineYs, width, height }: Pick<RegionMap, 'skylineYs' | 'width' | 'height'>,
  segmentCount: number,
): Voter {
  const columnWidth = width / skylineYs.length;
  const fit = new LineFit();
  skylineYs.forEach((y, column) => fit.addPoint(column * columnWidth, y * height, 1));
  const trend = fit.getLine()!;
  const residuals = skylineYs.map((y, column) =>
    Math.abs(y * height - trend.intercept - trend.slope * column * columnWidth),
  );
  const features = {
    logRoughness: Math.log(getMean(residuals) / width + 0.002),
    logSkyShare: Math.log(getMean(skylineYs) + 0.02),
    logAspectRatio: Math.log(width / height),
    logSegmentCount: Math.log1p(segmentCount),
  };
  return { angleDeg: getLineAngleDeg(trend), features: Object.values(features) };
}
