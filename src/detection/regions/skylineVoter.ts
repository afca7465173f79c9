import type { EdgePoint } from '../edges/edgePoints';
import { getLineAngleDeg, LineFit } from '../math/lineFit';
import { getMean } from '../math/statistics';
import type { Voter } from '../voting/voter';
import type { RegionMap } from './regionMap';

/** An edge this fraction of the height from the region map's skyline has half its score. */
const SKYLINE_TOLERANCE = 0.08;

/** A ridge with no straight edge is level on average, so the trend of the skyline votes. */
export function createSkylineVoter(
  pointsByStrip: EdgePoint[][],
  regions: RegionMap,
  segmentCount: number,
): Voter | null {
  const points = pointsByStrip.flatMap(
    (stripPoints) => findSkylinePoint(stripPoints, regions) ?? [],
  );
  const fit = new LineFit();
  for (const { x, y } of points) fit.addPoint(x, y, 1);
  const trend = fit.getLine();
  if (!trend) return null;

  const residuals = points.map(({ x, y }) => y - trend.intercept - trend.slope * x);
  const steps = residuals.slice(1).map((residual, index) => residual - residuals[index]!);
  const features = {
    logRoughness: Math.log(getMean(residuals.map(Math.abs)) / regions.width + 0.002),
    // Large between trees, clouds and unrelated edges.
    logStep: Math.log(getMean(steps.map(Math.abs)) + 0.3),
    logSkyFraction: Math.log(getMean(regions.skylineYs) + 0.02),
    logAspectRatio: Math.log(regions.width / regions.height),
    logSegmentCount: Math.log1p(segmentCount),
  };
  return { angleDeg: getLineAngleDeg(trend), features: Object.values(features) };
}

/** Returns the strongest of one strip's `points` that lies under open sky, near the skyline. */
function findSkylinePoint(points: EdgePoint[], regions: RegionMap): EdgePoint | null {
  if (points.length === 0) return null;
  const skylineY = (regions.skylineYs[regions.getColumn(points[0]!.x)]! - 0.5) * regions.height;
  const tolerancePx = SKYLINE_TOLERANCE * regions.height;
  let best = null;
  let bestScore = 0;
  for (let index = 0; index < points.length; index++) {
    const { y, contrast, skyVisibility } = points[index]!;
    const distance = (y - skylineY) / tolerancePx;
    const score =
      ((contrast < 0 ? -contrast : contrast) * skyVisibility) / (1 + distance * distance);
    if (score <= bestScore) continue;
    bestScore = score;
    best = points[index]!;
  }
  return best;
}
