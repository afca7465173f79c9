import { clamp } from '@/utils/clamp';

import { getSigmoid } from '../math/scalar';
import { getMean, getQuantile } from '../math/statistics';
import { COLUMN_COUNT, ROW_COUNT } from './cells';
import { REGION_OUTPUTS, SCENE_OUTPUTS } from './regionNetwork';

/** Where an image shows sky, water and structures. Positions in pixels are from its centre. */
export class RegionMap {
  /** The probability of each region, for each cell. */
  readonly sky: number[];
  readonly water: number[];
  readonly structure: number[];
  /** For each of `SCENE_OUTPUTS`, judged by colour and texture alone. */
  readonly sceneLogOdds: number[];
  /** For each column, where the sky ends and where water begins, as fractions of the height. */
  readonly skylineYs: number[];
  readonly waterlineYs: number[];
  /** For each column, the height of the true horizon, which may be hidden behind land. */
  readonly horizonYs: number[];
  /** Nearly the lowest sky and the highest water: the horizon lies between them. */
  readonly lowSkylineY: number;
  readonly highWaterlineY: number;

  /** `cells` holds the outputs of the region network. */
  constructor(
    cells: number[][],
    readonly width: number,
    readonly height: number,
  ) {
    this.sky = cells.map((cell) => getSigmoid(cell[REGION_OUTPUTS.sky]!));
    this.water = cells.map((cell) => getSigmoid(cell[REGION_OUTPUTS.water]!));
    this.structure = cells.map((cell) => getSigmoid(cell[REGION_OUTPUTS.structure]!));
    this.sceneLogOdds = Object.values(SCENE_OUTPUTS).map((output) =>
      getMean(cells.map((cell) => cell[output]!)),
    );
    this.skylineYs = measureExtents(this.sky, 'upwards');
    this.waterlineYs = measureExtents(this.water, 'downwards').map((extent) => 1 - extent);
    const belowHorizon = cells.map((cell) => getSigmoid(cell[REGION_OUTPUTS.belowHorizon]!));
    this.horizonYs = measureExtents(belowHorizon, 'downwards').map((extent) => 1 - extent);
    this.lowSkylineY = getQuantile(this.skylineYs, 0.85);
    this.highWaterlineY = getQuantile(this.waterlineYs, 0.15);
  }

  getColumn(xPx: number): number {
    return clamp(Math.floor((xPx / this.width + 0.5) * COLUMN_COUNT), 0, COLUMN_COUNT - 1);
  }

  getColumnX(column: number): number {
    return ((column + 0.5) / COLUMN_COUNT - 0.5) * this.width;
  }

  /** Returns how far a point lies below the estimated horizon, as a fraction of the height. */
  getHorizonOffset(xPx: number, yPx: number): number {
    return yPx / this.height + 0.5 - this.horizonYs[this.getColumn(xPx)]!;
  }

  /** Returns the index of the cell that is `rowOffset` rows below a point. */
  getCellIndex(xPx: number, yPx: number, rowOffset: number): number {
    const row = Math.floor((yPx / this.height + 0.5) * ROW_COUNT + rowOffset);
    return clamp(row, 0, ROW_COUNT - 1) * COLUMN_COUNT + this.getColumn(xPx);
  }
}

/** Returns the fraction of each column that a region covers, once it is extended in `direction`. */
function measureExtents(probabilities: number[], direction: 'upwards' | 'downwards'): number[] {
  return Array.from({ length: COLUMN_COUNT }, (_, column) => {
    let maxProbability = 0;
    let extent = 0;
    for (let step = 0; step < ROW_COUNT; step++) {
      const row = direction === 'downwards' ? step : ROW_COUNT - 1 - step;
      maxProbability = Math.max(maxProbability, probabilities[row * COLUMN_COUNT + column]!);
      extent += maxProbability / ROW_COUNT;
    }
    return extent;
  });
}
