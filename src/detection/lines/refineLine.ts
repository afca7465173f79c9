import type { EdgeMap } from '../edges/edgeMap';
import type { Strips } from '../image/strips';
import { type Line, LineFit } from '../math/lineFit';
import { toRadians } from '../math/scalar';

/** Tolerances of the fits that take a line from its Hough bin onto its edge. */
const COARSE_TOLERANCES_PX = [3, 2];
/** Tolerances of the final fits. They still span the steps of an aliased edge. */
const FINE_TOLERANCES_PX = [1.2, 1.2, 1.2];
/** Half the height of the band that is searched: a far coast or a breakwater lies this close. */
const BAND_RADIUS_PX = 4;
/** Points this close to the coarse line decide its polarity. */
const POLARITY_RADIUS_PX = 1.5;
/** Glare can reverse the polarity of a horizon, so such points are discounted and not dropped. */
const REVERSED_POLARITY_WEIGHT = 0.3;
/** Keeps a line measurable when none of its points is linked, or none is under open sky. */
const WEIGHT_FLOOR = 0.1;
/** The search covers ±0.8°. */
const SLOPE_STEP = Math.tan(toRadians(0.1));
const SLOPE_STEP_COUNT = 8;
const OFFSET_STEP_PX = 0.4;
const OFFSET_BIN_COUNT = 48;
const NEIGHBOR_BIN_WEIGHT = 0.6;

/** An edge point relative to the coarse line. */
interface Sample {
  x: number;
  residual: number;
  weight: number;
  polarity: number;
}

/**
 * Fits a Hough line to sub-pixel accuracy. Least squares alone would bridge the horizon and a
 * nearly collinear coast, so a fine search first selects the points that agree best.
 */
export function refineLine(strips: Strips, edgeMap: EdgeMap, houghLine: Line): Line {
  let line = houghLine;
  for (const tolerance of COARSE_TOLERANCES_PX) {
    line = fitNearestPoints(strips, edgeMap, line, tolerance);
  }
  const samples = collectSamples(strips, edgeMap, line);
  discountReversedPolarity(samples);
  let correction = searchCorrection(samples);
  for (const tolerance of FINE_TOLERANCES_PX) {
    correction = fitSamples(samples, correction, tolerance);
  }
  return { slope: line.slope + correction.slope, intercept: line.intercept + correction.intercept };
}

function fitNearestPoints(strips: Strips, edgeMap: EdgeMap, line: Line, tolerance: number): Line {
  const fit = new LineFit();
  for (let strip = 0; strip < strips.count; strip++) {
    const y = line.intercept + line.slope * strips.centers[strip]!;
    const point = edgeMap.findNearestPoint(strip, y, tolerance);
    if (point) fit.addInlier(point.x, point.y, point.saliency, line, tolerance);
  }
  return fit.getLine() ?? line;
}

/** Weights favour what open water looks like: a straight edge under smooth, unobstructed sky. */
function collectSamples(strips: Strips, edgeMap: EdgeMap, line: Line): Sample[] {
  const samples: Sample[] = [];
  for (let strip = 0; strip < strips.count; strip++) {
    const x = strips.centers[strip]!;
    const y = line.intercept + line.slope * x;
    for (const point of edgeMap.findPointsNear(strip, y, BAND_RADIUS_PX)) {
      const curvature = edgeMap.measureCurvature(strip, point);
      const straightness = curvature === null ? 0 : 1 / (1 + curvature * curvature);
      const weight =
        point.saliency *
        point.smoothnessAbove *
        (WEIGHT_FLOOR + straightness) *
        (WEIGHT_FLOOR + point.skyVisibility);
      samples.push({ x, residual: point.y - y, weight, polarity: point.contrast > 0 ? 1 : -1 });
    }
  }
  return samples;
}

function discountReversedPolarity(samples: Sample[]): void {
  let netPolarity = 0;
  for (const { residual, weight, polarity } of samples) {
    if (Math.abs(residual) < POLARITY_RADIUS_PX) netPolarity += polarity * weight;
  }
  for (const sample of samples) {
    if (sample.polarity * netPolarity < 0) sample.weight *= REVERSED_POLARITY_WEIGHT;
  }
}

/** Returns the line through the most residual weight, from a fine Hough transform. */
function searchCorrection(samples: Sample[]): Line {
  const votes = new Float64Array(OFFSET_BIN_COUNT);
  const centerBin = OFFSET_BIN_COUNT / 2;
  let best: Line = { slope: 0, intercept: 0 };
  let bestScore = 0;
  for (let step = -SLOPE_STEP_COUNT; step <= SLOPE_STEP_COUNT; step++) {
    const slope = step * SLOPE_STEP;
    votes.fill(0);
    for (let index = 0; index < samples.length; index++) {
      const { x, residual, weight } = samples[index]!;
      const position = (residual - slope * x) / OFFSET_STEP_PX + centerBin;
      if (position < 0 || position >= OFFSET_BIN_COUNT - 1) continue;
      const bin = position | 0;
      votes[bin]! += weight * (bin + 1 - position);
      votes[bin + 1]! += weight * (position - bin);
    }
    for (let bin = 1; bin < OFFSET_BIN_COUNT - 1; bin++) {
      const score = votes[bin]! + NEIGHBOR_BIN_WEIGHT * (votes[bin - 1]! + votes[bin + 1]!);
      if (score <= bestScore) continue;
      bestScore = score;
      best = { slope, intercept: (bin - centerBin) * OFFSET_STEP_PX };
    }
  }
  return best;
}

function fitSamples(samples: Sample[], line: Line, tolerance: number): Line {
  const fit = new LineFit();
  for (const { x, residual, weight } of samples) {
    fit.addInlier(x, residual, weight, line, tolerance);
  }
  return fit.getLine() ?? line;
}
