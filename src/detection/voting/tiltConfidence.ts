import { findMaxIndex, getSum } from '../math/statistics';
import { BIN_ANGLES_DEG, readHistogram } from './histogram';
import type { TiltDistribution } from './tiltDistribution';
import type { Voter, Voters } from './voter';

const TOLERANCES_DEG = [0.75, 2, 5];
/** Keeps log-odds finite. */
const PROBABILITY_FLOOR = 0.005;
/** The leading features of the strongest line and of the zenith describe their support. */
const LINE_FEATURE_COUNT = 23;
const ZENITH_FEATURE_COUNT = 2;

/** Returns the inputs of the presence and accuracy networks. */
export function measureConfidenceFeatures(
  angleDeg: number,
  { probabilities, histograms, logWeights }: TiltDistribution,
  voters: Voters,
  sceneFeatures: number[],
): number[] {
  const strongestLine = voters.line[findMaxIndex(logWeights.line.map(([logWeight]) => logWeight!))];
  return [
    ...sceneFeatures,
    Math.log1p(Math.abs(angleDeg) / 3),
    Math.log1p(((voters.skyline[0]?.angleDeg ?? 0) / 10) ** 2),
    ...TOLERANCES_DEG.map((toleranceDeg) =>
      getLogOddsWithin(probabilities, angleDeg, toleranceDeg),
    ),
    ...histograms.map((histogram) => Math.log1p(readHistogram(histogram, angleDeg))),
    ...describeVoter(strongestLine, angleDeg, LINE_FEATURE_COUNT),
    ...describeVoter(voters.zenith[0], angleDeg, ZENITH_FEATURE_COUNT),
    ...describeAlignment(voters.segment, angleDeg),
    ...describeAlignment(voters.vertical, angleDeg),
  ];
}

function getLogOddsWithin(probabilities: number[], angleDeg: number, toleranceDeg: number): number {
  const probability = getSum(
    probabilities.filter((_, bin) => Math.abs(BIN_ANGLES_DEG[bin]! - angleDeg) <= toleranceDeg),
  );
  return Math.log((probability + PROBABILITY_FLOOR) / (1 - probability + PROBABILITY_FLOOR));
}

/** Returns the voter's agreement with `angleDeg` and its first `featureCount` features. */
function describeVoter(voter: Voter | undefined, angleDeg: number, featureCount: number): number[] {
  if (!voter) return Array<number>(1 + featureCount).fill(0);
  return [1 / (1 + (voter.angleDeg - angleDeg) ** 2), ...voter.features.slice(0, featureCount)];
}

/** Returns the number of `voters`, and the fractions of them that lie near `angleDeg`. */
function describeAlignment(voters: Voter[], angleDeg: number): number[] {
  let closeCount = 0;
  let roughCount = 0;
  for (let index = 0; index < voters.length; index++) {
    const squaredError = (voters[index]!.angleDeg - angleDeg) ** 2;
    closeCount += 1 / (1 + squaredError);
    roughCount += 1 / (1 + squaredError / 36);
  }
  return [
    Math.log1p(voters.length),
    closeCount / (voters.length + 5),
    roughCount / (voters.length + 5),
  ];
}
