import type { EdgeMap } from '../edges/edgeMap';
import type { Strips } from '../image/strips';
import type { Line } from '../math/lineFit';
import { type LineSupport, measureLineSupport } from './lineSupport';
import { alignWithLuma } from './lumaAlignment';
import { refineLine } from './refineLine';

export interface CandidateLine extends Line {
  support: LineSupport;
}

/** Lines that stay this close across the image are the same edge. */
const DUPLICATE_DISTANCE_PX = 1;
/** Coverage of a complete edge, even one with the residuals of a staircase. */
const UNBROKEN_COVERAGE = 0.88;

/** Refines `houghLines`, and returns the distinct ones that have support. */
export function createCandidateLines(
  strips: Strips,
  edgeMap: EdgeMap,
  houghLines: Line[],
): CandidateLine[] {
  const candidates: CandidateLine[] = [];
  for (const houghLine of houghLines) {
    const line = refineLine(strips, edgeMap, houghLine);
    if (candidates.some((other) => isDuplicate(line, other, strips.width))) continue;
    const support = measureLineSupport(strips, edgeMap, line);
    if (!support) continue;
    // Only an unbroken line is free of outliers, which the luma fit does not reject.
    const { slope, intercept } =
      support.coverage >= UNBROKEN_COVERAGE ? alignWithLuma(strips, edgeMap, line) : line;
    candidates.push({ slope, intercept, support });
  }
  return candidates;
}

function isDuplicate(first: Line, second: Line, width: number): boolean {
  const maxDistance =
    Math.abs(first.intercept - second.intercept) +
    (Math.abs(first.slope - second.slope) * width) / 2;
  return maxDistance < DUPLICATE_DISTANCE_PX;
}
