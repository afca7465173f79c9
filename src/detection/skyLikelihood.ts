import type { CellGrid } from './cellGrid';

/** Shares of the image height that are taken as samples of sky and of ground. */
const SKY_SAMPLE_END = 0.2;
const GROUND_SAMPLE_START = 0.6;
/** The threshold lies nearer the sky's mean, since haze gives distant land the sky's colour. */
const SKY_MEAN_WEIGHT = 0.6;
/** Keeps a channel that is flat in both samples from dominating. */
const VARIANCE_FLOOR = 0.5;
/** Added to a level before dividing by it, so that noise in shadows is not texture. */
const SHADOW_LEVEL = 20;

/**
 * Returns each cell's log-odds of being sky, from a diagonal linear discriminant between the top
 * and the bottom of this image. It assumes no sky colour, so it suits sunsets and nights.
 */
export function getSkyLogOdds(grid: CellGrid): Float32Array {
  const logOdds = new Float32Array(grid.texture.length);
  const channel = new Float32Array(logOdds.length);
  for (const levels of [grid.red, grid.green, grid.blue]) {
    // The square root gives bright clouds and dark land similar variances.
    for (let cell = 0; cell < channel.length; cell++) channel[cell] = Math.sqrt(levels[cell]!);
    addDiscriminant(logOdds, grid, channel);
  }
  for (let cell = 0; cell < channel.length; cell++) {
    const texture = grid.texture[cell]! + 1;
    channel[cell] = Math.log((texture * texture) / (grid.green[cell]! + SHADOW_LEVEL));
  }
  addDiscriminant(logOdds, grid, channel);
  return logOdds;
}

function addDiscriminant(logOdds: Float32Array, grid: CellGrid, channel: Float32Array): void {
  const { rowCount } = grid;
  const sky = measureRows(grid, channel, 0, Math.ceil(rowCount * SKY_SAMPLE_END));
  const ground = measureRows(grid, channel, Math.ceil(rowCount * GROUND_SAMPLE_START), rowCount);
  const gain = (sky.mean - ground.mean) / ((sky.variance + ground.variance) / 2 + VARIANCE_FLOOR);
  const threshold = SKY_MEAN_WEIGHT * sky.mean + (1 - SKY_MEAN_WEIGHT) * ground.mean;
  for (let cell = 0; cell < channel.length; cell++) {
    logOdds[cell]! += gain * (channel[cell]! - threshold);
  }
}

function measureRows(
  { columnCount, rowCount }: CellGrid,
  channel: Float32Array,
  startRow: number,
  endRow: number,
): { mean: number; variance: number } {
  let sum = 0;
  let squareSum = 0;
  for (let column = 0; column < columnCount; column++) {
    for (let row = startRow; row < endRow; row++) {
      const value = channel[column * rowCount + row]!;
      sum += value;
      squareSum += value * value;
    }
  }
  const count = columnCount * (endRow - startRow);
  return { mean: sum / count, variance: squareSum / count - (sum / count) ** 2 };
}
