import { getSigmoid } from '../math/scalar';
import { evaluateNetwork, type Network } from '../model/network';
import { COLUMN_COUNT } from '../regions/cells';
import type { BoundarySample } from './boundaryFeatures';

/**
 * The log-odds that the boundary network gives for a sample: that sky meets water there, that the
 * water begins there, that the sky ends there, and that it lies on a structure.
 */
export const BOUNDARY_OUTPUTS = { openWater: 0, waterline: 1, skyline: 2, structure: 3 } as const;

/** The fractions of the image's width over which a line is each kind of boundary. */
export type Boundary = Record<keyof typeof BOUNDARY_OUTPUTS, number> & {
  /** As `openWater`, counting only where the line has edge points. */
  sharpOpenWater: number;
};

export function classifyBoundary(network: Network, samples: BoundarySample[]): Boundary {
  const boundary = { openWater: 0, waterline: 0, skyline: 0, structure: 0, sharpOpenWater: 0 };
  for (const { features, coverage } of samples) {
    const fractions = evaluateNetwork(network, features).map(
      (logOdds) => getSigmoid(logOdds) / COLUMN_COUNT,
    );
    boundary.openWater += fractions[BOUNDARY_OUTPUTS.openWater]!;
    boundary.waterline += fractions[BOUNDARY_OUTPUTS.waterline]!;
    boundary.skyline += fractions[BOUNDARY_OUTPUTS.skyline]!;
    boundary.structure += fractions[BOUNDARY_OUTPUTS.structure]!;
    boundary.sharpOpenWater += coverage * fractions[BOUNDARY_OUTPUTS.openWater]!;
  }
  return boundary;
}
