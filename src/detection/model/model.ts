import { mapVoterKinds, type VotingNetworks } from '../voting/tiltDistribution';
import type { Network } from './network';
import { unpackNetwork } from './packedNetwork';
import WEIGHTS from './weights.json';

export interface Model {
  regions: Network;
  boundary: Network;
  voting: VotingNetworks;
  /** Ranks the lines that could be the horizon itself, and not only parallel to it. */
  position: Network;
  /** Gives the log-odds that the image has a horizon. */
  presence: Network;
  /** Gives the log-odds that the tilt is correct, if it has one. */
  accuracy: Network;
}

/** Written by `npm run train:detection`, which must run again after any feature changes. */
export const MODEL: Model = {
  regions: unpackNetwork(WEIGHTS.regions),
  boundary: unpackNetwork(WEIGHTS.boundary),
  voting: {
    ...mapVoterKinds((kind) => unpackNetwork(WEIGHTS[kind])),
    combiner: unpackNetwork(WEIGHTS.combiner),
  },
  position: unpackNetwork(WEIGHTS.position),
  presence: unpackNetwork(WEIGHTS.presence),
  accuracy: unpackNetwork(WEIGHTS.accuracy),
};
