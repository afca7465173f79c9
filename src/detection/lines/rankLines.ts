import { getSoftmax } from '../math/statistics';
import { evaluateNetwork, type Network } from '../model/network';
import type { Voter } from '../voting/voter';

/** Returns the probability that each line is the horizon. The remainder is that none of them is. */
export function rankLines(network: Network, lineVoters: Voter[], tiltDeg: number): number[] {
  return getLineProbabilities(
    lineVoters.map((voter) => evaluateNetwork(network, createRankingFeatures(voter, tiltDeg))[0]!),
  );
}

export function createRankingFeatures({ angleDeg, features }: Voter, tiltDeg: number): number[] {
  return [Math.log1p((angleDeg - tiltDeg) ** 2), ...features];
}

/** The lines compete with each other, and with the logit 0 of there being no such line. */
export function getLineProbabilities(logits: number[]): number[] {
  return getSoftmax([0, ...logits]).slice(1);
}
