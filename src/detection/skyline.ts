import type { CellGrid } from './cellGrid';
import { getLineAngleDeg, type Line, LineFit } from './lineFit';
import { clamp } from './math';
import { getSkyLogOdds } from './skyLikelihood';

/** The boundary between sky and ground. */
export interface Skyline {
  /** The boundary's cell row in each column. */
  rows: number[];
  /** The colour step across the boundary in each column, relative to the brighter side. */
  contrasts: number[];
  /** Tilt of the boundary's trend. */
  angleDeg: number;
}

/** Added to a level before dividing by it, so that noise in shadows is not contrast. */
const SHADOW_LEVEL = 20;
/** Land is brighter than the sky only under snow or at night. */
const BRIGHTER_BELOW_WEIGHT = 0.5;
/** Contrast that earns half of the largest edge score: that of a hazy ridge. */
const HALF_SCORE_CONTRAST = 0.12;
/** Log-odds at which a cell counts fully as sky or as ground. */
const SATURATED_LOG_ODDS = 4;
/** Half a column of correctly assigned cells is worth one perfect edge. */
const REGION_WEIGHT = 2;
/** Cost of each row that the boundary moves between columns, and the steepest move (76°). */
const STEP_COST = 0.12;
const MAX_STEP_ROWS = 4;
const TREND_ITERATION_COUNT = 8;

export function findSkyline(grid: CellGrid): Skyline {
  const rows = findBestPath(grid, scoreCells(grid));
  const contrasts = rows.map((row, column) => getContrast(grid, column * grid.rowCount + row));
  return { rows, contrasts, angleDeg: getLineAngleDeg(fitTrend(rows, contrasts)) };
}

function getContrast({ red, green, blue, luminance }: CellGrid, cell: number): number {
  const above = luminance[cell - 1]!;
  const below = luminance[cell + 1]!;
  const difference =
    Math.abs(red[cell - 1]! - red[cell + 1]!) +
    Math.abs(green[cell - 1]! - green[cell + 1]!) +
    Math.abs(blue[cell - 1]! - blue[cell + 1]!);
  const contrast = difference / 3 / (Math.max(above, below) + SHADOW_LEVEL);
  return above < below ? BRIGHTER_BELOW_WEIGHT * contrast : contrast;
}

function getEdgeScore(contrast: number): number {
  return contrast / (contrast + HALF_SCORE_CONTRAST);
}

/** Scores each cell as its column's boundary: an edge, with sky and only sky above it. */
function scoreCells(grid: CellGrid): Float32Array {
  const { columnCount, rowCount } = grid;
  const skyLogOdds = getSkyLogOdds(grid);
  const scores = new Float32Array(skyLogOdds.length);
  for (let column = 0; column < columnCount; column++) {
    let skyAbove = 0;
    for (let row = 1; row < rowCount - 1; row++) {
      const cell = column * rowCount + row;
      skyAbove += clamp(skyLogOdds[cell - 1]! / SATURATED_LOG_ODDS, -1, 1);
      scores[cell] = (REGION_WEIGHT * skyAbove) / rowCount + getEdgeScore(getContrast(grid, cell));
    }
  }
  return scores;
}

/** Viterbi search from left to right. Overwrites `scores` with the cumulative scores. */
function findBestPath({ columnCount, rowCount }: CellGrid, scores: Float32Array): number[] {
  const previousRows = new Int16Array(scores.length);
  for (let column = 1; column < columnCount; column++) {
    const previousOffset = (column - 1) * rowCount;
    for (let row = 1; row < rowCount - 1; row++) {
      const lastRow = Math.min(rowCount - 2, row + MAX_STEP_ROWS);
      let bestRow = row;
      let bestScore = scores[previousOffset + row]!;
      for (let other = Math.max(1, row - MAX_STEP_ROWS); other <= lastRow; other++) {
        const stepRows = other < row ? row - other : other - row;
        const score = scores[previousOffset + other]! - STEP_COST * stepRows;
        if (score <= bestScore) continue;
        bestScore = score;
        bestRow = other;
      }
      scores[column * rowCount + row]! += bestScore;
      previousRows[column * rowCount + row] = bestRow;
    }
  }

  const finalScores = scores.subarray(scores.length - rowCount + 1, scores.length - 1);
  let row = 1 + finalScores.indexOf(Math.max(...finalScores));
  const rows: number[] = [];
  for (let column = columnCount - 1; column >= 0; column--) {
    rows.push(row);
    row = previousRows[column * rowCount + row]!;
  }
  return rows.reverse();
}

/** Least absolute deviations by reweighting, so that one peak does not tilt the trend. */
function fitTrend(rows: number[], contrasts: number[]): Line {
  let line: Line = { slope: 0, intercept: rows.reduce((sum, row) => sum + row) / rows.length };
  for (let iteration = 0; iteration < TREND_ITERATION_COUNT; iteration++) {
    const fit = new LineFit();
    for (let column = 0; column < rows.length; column++) {
      const residual = Math.abs(rows[column]! - line.intercept - line.slope * column);
      fit.addPoint(column, rows[column]!, getEdgeScore(contrasts[column]!) / Math.max(1, residual));
    }
    line = fit.getLine() ?? line;
  }
  return line;
}
