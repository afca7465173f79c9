import { getSoftmax } from '../math/statistics';
import { evaluateNetwork, type Network } from '../model/network';
import {
  addVote,
  BIN_ANGLES_DEG,
  createHistogram,
  findPeakDeg,
  smoothHistogram,
} from './histogram';
import { BANDWIDTHS_DEG, VOTER_KINDS, type VoterKind, type Voters } from './voter';

/** `combiner` gives the log-odds of one tilt from the votes for it. */
export type VotingNetworks = Record<VoterKind | 'combiner', Network>;

/** For each voter, its log-weight at each bandwidth. */
export type LogWeights = Record<VoterKind, number[][]>;

export interface TiltDistribution {
  /** The most probable tilt. */
  peakDeg: number;
  /** The probability of each histogram bin. */
  probabilities: number[];
  /** The smoothed votes of each kind of voter, at each of its bandwidths. */
  histograms: number[][];
  logWeights: LogWeights;
}

/** Keeps a sum of votes finite. */
const MAX_LOG_WEIGHT = 20;
/** How far the second measurement of a peak may move from the first. */
const PEAK_SIGMA_DEG = 3;
const MAX_PEAK_SIGMAS = 2.5;
const TYPICAL_TILT_DEG = 4;

export function estimateTiltDistribution(
  networks: VotingNetworks,
  voters: Voters,
): TiltDistribution {
  const logWeights = mapVoterKinds((kind) =>
    voters[kind].map(({ features }) => evaluateNetwork(networks[kind], features)),
  );
  const histograms = countVotes(voters, logWeights);
  const logits = BIN_ANGLES_DEG.map(
    (angleDeg, bin) =>
      evaluateNetwork(networks.combiner, createBinFeatures(histograms, bin, angleDeg))[0]!,
  );
  const probabilities = getSoftmax(logits);
  return {
    peakDeg: findUnbiasedPeakDeg(networks.combiner, histograms, probabilities),
    probabilities,
    histograms,
    logWeights,
  };
}

/**
 * The prior for small tilts chooses between peaks, but it would also pull a broad one towards level.
 * The chosen peak is therefore measured again with the same prior for every bin.
 */
function findUnbiasedPeakDeg(
  combiner: Network,
  histograms: number[][],
  probabilities: number[],
): number {
  const chosenDeg = findPeakDeg(probabilities);
  const logits = BIN_ANGLES_DEG.map((angleDeg, bin) => {
    const distance = (angleDeg - chosenDeg) / PEAK_SIGMA_DEG;
    if (Math.abs(distance) > MAX_PEAK_SIGMAS) return -Infinity;
    return (
      evaluateNetwork(combiner, createBinFeatures(histograms, bin, TYPICAL_TILT_DEG))[0]! -
      distance ** 2 / 2
    );
  });
  return findPeakDeg(getSoftmax(logits));
}

export function mapVoterKinds<Value>(
  getValue: (kind: VoterKind) => Value,
): Record<VoterKind, Value> {
  return Object.fromEntries(VOTER_KINDS.map((kind) => [kind, getValue(kind)])) as Record<
    VoterKind,
    Value
  >;
}

export function getWeight(logWeight: number): number {
  return Math.exp(Math.min(logWeight, MAX_LOG_WEIGHT));
}

export function countVotes(
  voters: Record<VoterKind, { angleDeg: number }[]>,
  logWeights: LogWeights,
): number[][] {
  return VOTER_KINDS.flatMap((kind) =>
    BANDWIDTHS_DEG[kind].map((bandwidthDeg, output) => {
      const histogram = createHistogram();
      voters[kind].forEach(({ angleDeg }, index) =>
        addVote(histogram, angleDeg, getWeight(logWeights[kind][index]![output]!)),
      );
      smoothHistogram(histogram, bandwidthDeg);
      return histogram;
    }),
  );
}

/**
 * Returns the combiner's inputs: the logarithm of each histogram at `bin`, since neighbouring edges
 * are not independent evidence, and two measures of `priorAngleDeg`, from which it learns its prior.
 */
export function createBinFeatures(
  histograms: number[][],
  bin: number,
  priorAngleDeg: number,
): number[] {
  const features = histograms.map((histogram) => Math.log1p(histogram[bin]!));
  features.push(Math.log1p((priorAngleDeg / 3) ** 2), Math.abs(priorAngleDeg) / 20);
  return features;
}
