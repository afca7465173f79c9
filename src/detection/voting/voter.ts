/** One piece of evidence for a tilt. A network gives it a weight from its `features`. */
export interface Voter {
  angleDeg: number;
  /** None of them depends on `angleDeg`, so a rotated photo weighs its evidence the same. */
  features: number[];
}

/** Each kind of voter has its own network, with one output for each of these standard deviations. */
export const BANDWIDTHS_DEG = {
  line: [0.25, 1.2],
  segment: [0.5, 1.5, 6],
  vertical: [0.8, 2.5],
  zenith: [0.4, 1.5],
  skyline: [3],
};

export type VoterKind = keyof typeof BANDWIDTHS_DEG;

export type Voters = Record<VoterKind, Voter[]>;

export const VOTER_KINDS = Object.keys(BANDWIDTHS_DEG) as VoterKind[];
