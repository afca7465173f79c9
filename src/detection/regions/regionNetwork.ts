import { applyLayer, type Network } from '../model/network';
import { COLUMN_COUNT, ROW_COUNT } from './cells';

/** The log-odds that the network gives for each cell. */
export const REGION_OUTPUTS = { sky: 0, water: 1, structure: 2, belowHorizon: 3 } as const;
/** Further outputs, whose means over the image are the log-odds of each kind of scene. */
export const SCENE_OUTPUTS = { view: 4, face: 5, straightEdges: 6, closeView: 7 } as const;

/** The first hidden channels carry context, in four groups of this size. The rest stay local. */
const GROUP_SIZE = 3;
/** Fraction of a cell's value that reaches the next row. */
const COLUMN_DECAY = 0.8;

/** Returns the `REGION_OUTPUTS` and `SCENE_OUTPUTS` of each cell. */
export function evaluateRegionNetwork(network: Network, cellFeatures: number[][]): number[][] {
  let cells = cellFeatures;
  network.forEach((layer, index) => {
    cells = cells.map((inputs) => applyLayer(layer, inputs, index < network.length - 1));
    if (hasContext(network, index)) shareContext(cells, 1);
  });
  return cells;
}

/** The last hidden layer only combines what the earlier ones have shared. */
export function hasContext(network: Network, layerIndex: number): boolean {
  return layerIndex < network.length - 2;
}

/**
 * Replaces four groups of channels with their means over the cells above, the cells below, the row
 * and the image. A `direction` of -1 swaps above and below, which is the transpose for training.
 */
export function shareContext(cells: number[][], direction: 1 | -1): void {
  for (let channel = 0; channel < GROUP_SIZE; channel++) {
    smoothColumns(cells, channel, direction);
    smoothColumns(cells, channel + GROUP_SIZE, -direction);
    averageRuns(cells, channel + 2 * GROUP_SIZE, COLUMN_COUNT);
    averageRuns(cells, channel + 3 * GROUP_SIZE, cells.length);
  }
}

function smoothColumns(cells: number[][], channel: number, direction: number): void {
  const firstRowIndex = direction > 0 ? 0 : cells.length - COLUMN_COUNT;
  const stride = direction * COLUMN_COUNT;
  for (let column = 0; column < COLUMN_COUNT; column++) {
    let mean = 0;
    for (let row = 0, index = firstRowIndex + column; row < ROW_COUNT; row++, index += stride) {
      const cell = cells[index]!;
      mean = COLUMN_DECAY * mean + (1 - COLUMN_DECAY) * cell[channel]!;
      cell[channel] = mean;
    }
  }
}

function averageRuns(cells: number[][], channel: number, runLength: number): void {
  for (let start = 0; start < cells.length; start += runLength) {
    const end = start + runLength;
    let sum = 0;
    for (let index = start; index < end; index++) sum += cells[index]![channel]!;
    for (let index = start; index < end; index++) cells[index]![channel] = sum / runLength;
  }
}
