import type { CandidateLine } from '../lines/candidateLines';
import { rankLines } from '../lines/rankLines';
import { snapToLine } from '../lines/snapToLine';
import type { Model } from '../model/model';
import { estimateTiltDistribution, type TiltDistribution } from './tiltDistribution';
import type { Voters } from './voter';

export interface Vote {
  angleDeg: number;
  distribution: TiltDistribution;
  /** For each line, the probability that it is the horizon itself. */
  lineProbabilities: number[];
}

export function voteOnTilt(
  model: Pick<Model, 'voting' | 'position'>,
  lines: CandidateLine[],
  voters: Voters,
): Vote {
  const distribution = estimateTiltDistribution(model.voting, voters);
  const lineProbabilities = rankLines(model.position, voters.line, distribution.peakDeg);
  return {
    angleDeg: snapToLine(distribution.peakDeg, lines, lineProbabilities),
    distribution,
    lineProbabilities,
  };
}
