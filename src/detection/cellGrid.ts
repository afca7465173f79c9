import { STRIP_WIDTH_PX, type Strips } from './strips';

/** A cell is two strips wide, and square. */
const CELL_SIZE_PX = 2 * STRIP_WIDTH_PX;
const CELL_AREA_PX = CELL_SIZE_PX * CELL_SIZE_PX;

/** A coarse copy of the image, in 8-bit levels. A cell is at `column * rowCount + row`. */
export interface CellGrid {
  columnCount: number;
  rowCount: number;
  red: Float32Array;
  green: Float32Array;
  blue: Float32Array;
  luminance: Float32Array;
  /** Mean vertical plus mean horizontal difference of green within the cell. */
  texture: Float32Array;
}

export function createCellGrid(strips: Strips): CellGrid {
  const columnCount = Math.floor(strips.width / CELL_SIZE_PX);
  const rowCount = Math.floor(strips.height / CELL_SIZE_PX);
  const cellCount = columnCount * rowCount;
  const grid: CellGrid = {
    columnCount,
    rowCount,
    red: new Float32Array(cellCount),
    green: new Float32Array(cellCount),
    blue: new Float32Array(cellCount),
    luminance: new Float32Array(cellCount),
    texture: new Float32Array(cellCount),
  };
  for (let column = 0; column < columnCount; column++) fillColumn(grid, strips, column);
  return grid;
}

function fillColumn(grid: CellGrid, { red, green, blue, height }: Strips, column: number): void {
  let left = 2 * column * height;
  let greenAbove = green[left]!;
  for (let row = 0; row < grid.rowCount; row++) {
    let redSum = 0;
    let greenSum = 0;
    let blueSum = 0;
    let differenceSum = 0;
    for (const end = left + CELL_SIZE_PX; left < end; left++) {
      const right = left + height;
      const leftGreen = green[left]!;
      const rightGreen = green[right]!;
      redSum += red[left]! + red[right]!;
      greenSum += leftGreen + rightGreen;
      blueSum += blue[left]! + blue[right]!;
      differenceSum += Math.abs(leftGreen - greenAbove) + Math.abs(leftGreen - rightGreen);
      greenAbove = leftGreen;
    }
    const cell = column * grid.rowCount + row;
    grid.red[cell] = redSum / CELL_AREA_PX;
    grid.green[cell] = greenSum / CELL_AREA_PX;
    grid.blue[cell] = blueSum / CELL_AREA_PX;
    grid.luminance[cell] = (redSum + greenSum + blueSum) / (3 * CELL_AREA_PX);
    grid.texture[cell] = differenceSum / (CELL_AREA_PX / 2);
  }
}
