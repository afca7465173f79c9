import type { PixelImage } from '@/domain/photo/pixelImage';

/** The grid is the same for every image shape. Cell (column, row) is at `row * COLUMN_COUNT + column`. */
export const COLUMN_COUNT = 12;
export const ROW_COUNT = 32;

const SAMPLE_COLUMN_COUNT = 7;
const SAMPLE_ROW_COUNT = 4;
const SAMPLE_COUNT = SAMPLE_COLUMN_COUNT * SAMPLE_ROW_COUNT;
/** Texture is the difference in green between pixels this far apart. */
const TEXTURE_STEP_PX = 2;

/** All values are in 8-bit levels. */
export interface Cell {
  red: number;
  green: number;
  blue: number;
  luminance: number;
  deviation: number;
  horizontalTexture: number;
  verticalTexture: number;
  /** The harmonic mean, which stays low where a branch or a wire crosses smooth sky. */
  backgroundTexture: number;
}

export function sampleCells({ data, width, height }: PixelImage): Cell[] {
  const rowBytes = 4 * width;
  const columnOffsets = createOffsets(COLUMN_COUNT * SAMPLE_COLUMN_COUNT, width, 4);
  const rowOffsets = createOffsets(ROW_COUNT * SAMPLE_ROW_COUNT, height, rowBytes);
  const cells: Cell[] = [];
  for (let row = 0; row < rowOffsets.length; row += SAMPLE_ROW_COUNT) {
    const cellRows = rowOffsets.slice(row, row + SAMPLE_ROW_COUNT);
    for (let column = 0; column < columnOffsets.length; column += SAMPLE_COLUMN_COUNT) {
      const cellColumns = columnOffsets.slice(column, column + SAMPLE_COLUMN_COUNT);
      cells.push(sampleCell(data, rowBytes, cellRows, cellColumns));
    }
  }
  return cells;
}

/** Returns the byte offsets of `count` evenly spaced samples along one axis. */
function createOffsets(count: number, lengthPx: number, strideBytes: number): number[] {
  const spacingPx = (lengthPx - TEXTURE_STEP_PX) / count;
  return Array.from(
    { length: count },
    (_, index) => Math.floor((index + 0.5) * spacingPx) * strideBytes,
  );
}

function sampleCell(
  data: Uint8Array,
  rowBytes: number,
  rowOffsets: number[],
  columnOffsets: number[],
): Cell {
  const rightBytes = 4 * TEXTURE_STEP_PX;
  const downBytes = rowBytes * TEXTURE_STEP_PX;
  let red = 0;
  let green = 0;
  let blue = 0;
  let greenSquares = 0;
  let horizontalTexture = 0;
  let verticalTexture = 0;
  let smoothness = 0;
  for (let row = 0; row < rowOffsets.length; row++) {
    const greenOffset = rowOffsets[row]! + 1;
    for (let column = 0; column < columnOffsets.length; column++) {
      const index = greenOffset + columnOffsets[column]!;
      const level = data[index]!;
      const right = data[index + rightBytes]!;
      const down = data[index + downBytes]!;
      const horizontalStep = level > right ? level - right : right - level;
      const verticalStep = level > down ? level - down : down - level;
      red += data[index - 1]!;
      green += level;
      blue += data[index + 1]!;
      greenSquares += level * level;
      horizontalTexture += horizontalStep;
      verticalTexture += verticalStep;
      smoothness += 1 / (horizontalStep + verticalStep + 2);
    }
  }
  return {
    red: red / SAMPLE_COUNT,
    green: green / SAMPLE_COUNT,
    blue: blue / SAMPLE_COUNT,
    luminance: (red + green + blue) / (3 * SAMPLE_COUNT),
    deviation: Math.sqrt(greenSquares * SAMPLE_COUNT - green * green) / SAMPLE_COUNT,
    horizontalTexture: horizontalTexture / SAMPLE_COUNT,
    verticalTexture: verticalTexture / SAMPLE_COUNT,
    backgroundTexture: SAMPLE_COUNT / smoothness,
  };
}
