import { getLineAngleDeg } from '../math/lineFit';
import { findMaxIndex } from '../math/statistics';
import type { CandidateLine } from './candidateLines';

/** A line is more precise than the votes when this much of it is straight to a fraction of a pixel. */
export const MIN_PRECISE_COVERAGE = 0.45;
const MAX_SNAP_DEG = 0.3;
/** A line that is only parallel to the horizon still measures its tilt. */
const PARALLEL_LINE_WEIGHT = 0.3;

/** Returns the angle of the best precise line near `peakDeg`, or `peakDeg` if there is none. */
export function snapToLine(
  peakDeg: number,
  lines: CandidateLine[],
  lineProbabilities: number[],
): number {
  const scores = lines.map((line, index) => {
    const { exactCoverage } = line.support;
    const isNear = Math.abs(getLineAngleDeg(line) - peakDeg) <= MAX_SNAP_DEG;
    if (!isNear || exactCoverage < MIN_PRECISE_COVERAGE) return 0;
    return exactCoverage * (PARALLEL_LINE_WEIGHT + lineProbabilities[index]!);
  });
  const best = findMaxIndex(scores);
  return scores[best] ? getLineAngleDeg(lines[best]!) : peakDeg;
}
