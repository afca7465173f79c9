import { getDirectionShare } from './directionHistogram';
import type { EdgeMap } from './edgeMap';
import { getLineAngleDeg, type Line } from './lineFit';
import { type LineSupport, measureLineSupport } from './lineSupport';
import { alignWithLuma } from './lumaAlignment';
import { refineLine } from './refineLine';
import type { Strips } from './strips';

interface Candidate extends Line, LineSupport {
  angleDeg: number;
  /** Log-odds, up to a constant, that this line is the horizon. */
  score: number;
}

export interface HorizonLine extends Candidate {
  /** Total exact coverage of the other lines. Walls and documents have many straight edges. */
  competingCoverage: number;
  /** The line is nearly complete and has little competition, so no other cue can improve on it. */
  isDominant: boolean;
}

/** Rounded from a logistic ranking of the candidate lines in photos with a known horizon. */
const RANKING_WEIGHTS = { logCoverage: 6, separation: 5, logParallelShare: 3, spread: 3 };
/** Keeps the logarithm of a share finite. */
const SHARE_FLOOR = 0.02;
/** Distant waves and cloud bases lie this close to the horizon's direction. */
const PARALLEL_BANDWIDTH_DEG = 2;
/** Lines that stay this close across the image are the same edge. */
const DUPLICATE_DISTANCE_PX = 1;
/** Coverage of a complete edge, even one with the residuals of a staircase. */
const UNBROKEN_COVERAGE = 0.88;
/** A roof can be as straight as the sea, but a building has other straight edges too. */
const DOMINANT_MIN_EXACT_COVERAGE = 0.75;
const DOMINANT_MAX_COMPETING_COVERAGE = 1.5;

/** Refines `houghLines` and returns the one most like a horizon, or null if none has support. */
export function selectHorizonLine(
  strips: Strips,
  edgeMap: EdgeMap,
  houghLines: Line[],
  directionHistogram: Float64Array,
): HorizonLine | null {
  const candidates: Candidate[] = [];
  for (const houghLine of houghLines) {
    const line = refineLine(strips, edgeMap, houghLine);
    if (candidates.some((other) => isDuplicate(line, other, strips.width))) continue;
    const support = measureLineSupport(strips, edgeMap, line);
    if (!support) continue;
    const angleDeg = getLineAngleDeg(line);
    const parallelShare = getDirectionShare(directionHistogram, angleDeg, PARALLEL_BANDWIDTH_DEG);
    candidates.push({ ...line, ...support, angleDeg, score: scoreLine(support, parallelShare) });
  }
  const [best, ...others] = candidates.sort((first, second) => second.score - first.score);
  if (!best) return null;
  const competingCoverage = others.reduce((sum, { exactCoverage }) => sum + exactCoverage, 0);
  const isDominant =
    best.exactCoverage >= DOMINANT_MIN_EXACT_COVERAGE &&
    competingCoverage <= DOMINANT_MAX_COMPETING_COVERAGE;
  // Only an unbroken line is free of outliers, which the luma fit does not reject.
  const line = best.coverage >= UNBROKEN_COVERAGE ? alignWithLuma(strips, edgeMap, best) : best;
  return { ...best, ...line, angleDeg: getLineAngleDeg(line), competingCoverage, isDominant };
}

function isDuplicate(first: Line, second: Line, width: number): boolean {
  const maxDistance =
    Math.abs(first.intercept - second.intercept) +
    (Math.abs(first.slope - second.slope) * width) / 2;
  return maxDistance < DUPLICATE_DISTANCE_PX;
}

function scoreLine({ coverage, separation, spread }: LineSupport, parallelShare: number): number {
  return (
    RANKING_WEIGHTS.logCoverage * Math.log(coverage + SHARE_FLOOR) +
    RANKING_WEIGHTS.separation * separation +
    RANKING_WEIGHTS.logParallelShare * Math.log(parallelShare + SHARE_FLOOR) +
    RANKING_WEIGHTS.spread * spread
  );
}
