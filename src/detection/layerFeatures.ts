import type { CellGrid } from './cellGrid';
import { toRadians } from './math';

/** How much the image looks like a landscape that is stacked in layers at a given tilt. */
export interface LayerFeatures {
  /** Share of the colour variance that height above the horizon explains. */
  colorLayering: number;
  /** Share of the texture variance that height above the horizon explains. */
  textureLayering: number;
  /** -1 to 1: positive when the bottom has more texture than the top. */
  textureTrend: number;
  /** -1 to 1: positive when the top is bluer than the bottom. */
  blueTrend: number;
}

const LAYER_HEIGHT_CELLS = 2;
/** Noise variances, which keep the layering of a flat image at 0. */
const COLOR_NOISE_VARIANCE = 0.5;
const TEXTURE_NOISE_VARIANCE = 0.01;
/** Trends of a typical landscape: in square roots of levels, and in levels. */
const TEXTURE_TREND_SCALE = 0.6;
const BLUE_TREND_SCALE = 12;

interface Layers {
  /** The layer of each cell, counted from the top. */
  indices: Uint16Array;
  cellCounts: Float64Array;
}

interface ChannelStatistics {
  variance: number;
  /** Variance of the layers' means. */
  explainedVariance: number;
  /** Increase towards the bottom, per standard deviation of height. */
  trend: number;
}

export function measureLayers(grid: CellGrid, angleDeg: number): LayerFeatures {
  const layers = assignLayers(grid, angleDeg);
  const red = measureChannel(grid.red, layers);
  const blue = measureChannel(grid.blue, layers);
  const texture = measureChannel(getSquareRoots(grid.texture), layers);
  return {
    colorLayering:
      (red.explainedVariance + blue.explainedVariance) /
      (red.variance + blue.variance + 2 * COLOR_NOISE_VARIANCE),
    textureLayering: texture.explainedVariance / (texture.variance + TEXTURE_NOISE_VARIANCE),
    textureTrend: Math.tanh(texture.trend / TEXTURE_TREND_SCALE),
    blueTrend: Math.tanh((red.trend - blue.trend) / BLUE_TREND_SCALE),
  };
}

/** Compresses texture, so that a few sharp edges do not dominate its variance. */
function getSquareRoots(values: Float32Array): Float32Array {
  const roots = new Float32Array(values.length);
  for (let cell = 0; cell < values.length; cell++) roots[cell] = Math.sqrt(values[cell]!);
  return roots;
}

function assignLayers({ columnCount, rowCount }: CellGrid, angleDeg: number): Layers {
  const sine = Math.sin(toRadians(angleDeg));
  const cosine = Math.cos(toRadians(angleDeg));
  const layerCount = Math.ceil((columnCount + rowCount) / LAYER_HEIGHT_CELLS);
  const indices = new Uint16Array(columnCount * rowCount);
  const cellCounts = new Float64Array(layerCount);
  for (let column = 0; column < columnCount; column++) {
    for (let row = 0; row < rowCount; row++) {
      const depth = (row - (rowCount - 1) / 2) * cosine + (column - (columnCount - 1) / 2) * sine;
      const layer = (depth / LAYER_HEIGHT_CELLS + layerCount / 2) | 0;
      indices[column * rowCount + row] = layer;
      cellCounts[layer]!++;
    }
  }
  return { indices, cellCounts };
}

function measureChannel(values: Float32Array, { indices, cellCounts }: Layers): ChannelStatistics {
  const count = values.length;
  const layerSums = new Float64Array(cellCounts.length);
  let sum = 0;
  let squareSum = 0;
  for (let cell = 0; cell < count; cell++) {
    const value = values[cell]!;
    layerSums[indices[cell]!]! += value;
    sum += value;
    squareSum += value * value;
  }

  const mean = sum / count;
  let explainedVariance = 0;
  let covariance = 0;
  let depthVariance = 0;
  for (let layer = 0; layer < cellCounts.length; layer++) {
    if (cellCounts[layer] === 0) continue;
    const share = cellCounts[layer]! / count;
    const deviation = layerSums[layer]! / cellCounts[layer]! - mean;
    const depth = layer + 0.5 - cellCounts.length / 2;
    explainedVariance += share * deviation * deviation;
    covariance += share * deviation * depth;
    depthVariance += share * depth * depth;
  }
  const variance = squareSum / count - mean * mean;
  return { variance, explainedVariance, trend: covariance / Math.sqrt(depthVariance) };
}
