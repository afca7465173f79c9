import { clamp } from '@/utils/clamp';

import { STRIP_WIDTH_PX, type Strips } from '../image/strips';
import { getColorDistance } from '../math/color';
import { COLUMN_COUNT } from '../regions/cells';
import type { RegionMap } from '../regions/regionMap';
import { sampleBand } from './band';
import type { CandidateLine } from './candidateLines';
import type { Inlier } from './lineSupport';

/** A line within one column of the region map. The position is in pixels from the image centre. */
export interface BoundarySample {
  x: number;
  y: number;
  /** The fraction of the column's width that has a salient edge point on the line. */
  coverage: number;
  features: number[];
}

/** Distances from the line: just past the blur of its edge, and past a pier or a far coast. */
const NEAR_BELOW_PX = [3, 4, 6];
const FAR_BELOW_PX = [10, 15, 22];
const NEAR_ABOVE_PX = NEAR_BELOW_PX.map((offset) => -offset);
const FAR_ABOVE_PX = FAR_BELOW_PX.map((offset) => -offset);
/** Added before a logarithm or a division, so that noise in flat or dark areas has no effect. */
const TEXTURE_FLOOR = 0.4;
const SHADOW_LEVEL = 20;

/** Returns the inputs of the boundary network, for each column in which `line` is in the image. */
export function sampleBoundary(
  line: CandidateLine,
  strips: Strips,
  regions: RegionMap,
): BoundarySample[] {
  const inliersByColumn = Array.from({ length: COLUMN_COUNT }, (): Inlier[] => []);
  for (const inlier of line.support.inliers) {
    inliersByColumn[regions.getColumn(inlier.point.x)]!.push(inlier);
  }
  const stripsPerColumn = strips.count / COLUMN_COUNT;
  return inliersByColumn.flatMap((inliers, column) => {
    const x = regions.getColumnX(column);
    const y = line.intercept + line.slope * x;
    if (Math.abs(y) >= regions.height / 2) return [];
    const stripIndices = [0.25, 0.75].map((position) =>
      clamp(Math.floor((column + position) * stripsPerColumn), 0, strips.count - 2),
    );
    const edge = measureEdge(inliers, regions.width / COLUMN_COUNT / STRIP_WIDTH_PX);
    const features = Object.values(edge).concat(
      Object.values(measureSides(line, strips, stripIndices)),
      Object.values(measureSurroundings(x, y, regions)),
    );
    return [{ x, y, coverage: edge.coverage, features }];
  });
}

function measureEdge(
  inliers: Inlier[],
  stripCount: number,
): { coverage: number } & Record<string, number> {
  const edge = { coverage: 0, polarity: 0, skyVisibility: 0, smoothnessAbove: 0 };
  for (let index = 0; index < inliers.length; index++) {
    const { point, weight } = inliers[index]!;
    const fraction = weight / stripCount;
    edge.coverage += fraction;
    edge.polarity += point.contrast < 0 ? -fraction : fraction;
    edge.skyVisibility += fraction * point.skyVisibility;
    edge.smoothnessAbove += fraction * point.smoothnessAbove;
  }
  return edge;
}

function measureSides(
  line: CandidateLine,
  strips: Strips,
  stripIndices: number[],
): Record<string, number> {
  const farAbove = sampleBand(strips, line, stripIndices, FAR_ABOVE_PX);
  const above = sampleBand(strips, line, stripIndices, NEAR_ABOVE_PX);
  const below = sampleBand(strips, line, stripIndices, NEAR_BELOW_PX);
  const farBelow = sampleBand(strips, line, stripIndices, FAR_BELOW_PX);
  const scale = 2 / (above.green + below.green + SHADOW_LEVEL);
  const { log, tanh } = Math;
  return {
    textureFarAbove: log(farAbove.horizontalTexture + farAbove.verticalTexture + TEXTURE_FLOOR),
    horizontalTextureAbove: log(above.horizontalTexture + TEXTURE_FLOOR),
    verticalTextureAbove: log(above.verticalTexture + TEXTURE_FLOOR),
    horizontalTextureBelow: log(below.horizontalTexture + TEXTURE_FLOOR),
    verticalTextureBelow: log(below.verticalTexture + TEXTURE_FLOOR),
    horizontalTextureFarBelow: log(farBelow.horizontalTexture + TEXTURE_FLOOR),
    verticalTextureFarBelow: log(farBelow.verticalTexture + TEXTURE_FLOOR),
    nearStep: tanh(3 * (below.green - above.green) * scale),
    farStep: tanh(3 * (farBelow.green - farAbove.green) * scale),
    bluenessStep: tanh(4 * (below.blue - below.red - above.blue + above.red) * scale),
    contrast: log(getColorDistance(above, below) + 3),
    changeAbove: log(getColorDistance(above, farAbove) + 3),
    changeBelow: log(getColorDistance(below, farBelow) + 3),
    levelAbove: above.green,
  };
}

function measureSurroundings(x: number, y: number, regions: RegionMap): Record<string, number> {
  const column = regions.getColumn(x);
  const above = regions.getCellIndex(x, y, -1);
  const below = regions.getCellIndex(x, y, 1);
  const heightFraction = y / regions.height + 0.5;
  return {
    skyAbove: regions.sky[above]!,
    skyBelow: regions.sky[below]!,
    waterAbove: regions.water[above]!,
    waterBelow: regions.water[below]!,
    structure: regions.structure[above]! + regions.structure[below]!,
    skylineOffset: Math.tanh(8 * (heightFraction - regions.skylineYs[column]!)),
    waterlineOffset: Math.tanh(8 * (heightFraction - regions.waterlineYs[column]!)),
    horizonOffset: Math.tanh(8 * regions.getHorizonOffset(x, y)),
  };
}
