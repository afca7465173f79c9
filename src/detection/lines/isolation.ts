import { getLineAngleDeg } from '../math/lineFit';
import { getRamp } from '../math/scalar';
import { getSum } from '../math/statistics';
import type { CandidateLine } from './candidateLines';

/** Coverages over which a line becomes complete, and over which its competitors vanish. */
const COMPLETE_COVERAGE_RANGE = [0.6, 0.9] as const;
const UNCONTESTED_COVERAGE_RANGE = [0.8, 0.2] as const;

/**
 * Returns 1 when `angleDeg` is that of a complete boundary which is the image's only straight edge.
 * Two plain regions are a horizon in any colours, with no other sign of being outdoors.
 */
export function measureIsolation(angleDeg: number, lines: CandidateLine[]): number {
  const line = lines.find((candidate) => getLineAngleDeg(candidate) === angleDeg);
  if (!line) return 0;
  const { separation, coverage, exactCoverage } = line.support;
  const competingCoverage =
    getSum(lines.map(({ support }) => support.exactCoverage)) - exactCoverage;
  return (
    separation *
    getRamp(coverage, ...COMPLETE_COVERAGE_RANGE) *
    getRamp(competingCoverage, ...UNCONTESTED_COVERAGE_RANGE)
  );
}
