import { getColorDistance } from '../math/color';
import { type Cell, COLUMN_COUNT } from './cells';

/** Added before a logarithm or a division, so that noise in flat or dark cells has no effect. */
const SHADOW_LEVEL = 20;
const TEXTURE_FLOOR = 0.7;

/** Returns the inputs of the region network for each cell. */
export function measureCellFeatures(cells: Cell[]): number[][] {
  const meanLuminance = cells.reduce((sum, cell) => sum + cell.luminance, 0) / cells.length;
  return cells.map((cell, index) => {
    const { red, green, blue, luminance } = cell;
    const column = index % COLUMN_COUNT;
    const above = cells[index - COLUMN_COUNT] ?? cell;
    const below = cells[index + COLUMN_COUNT] ?? cell;
    const left = column > 0 ? cells[index - 1]! : cell;
    const right = column < COLUMN_COUNT - 1 ? cells[index + 1]! : cell;
    const scale = 1 / (luminance + SHADOW_LEVEL);
    return Object.values({
      y: (index - column) / cells.length,
      centerDistance: Math.abs((column + 0.5) / COLUMN_COUNT - 0.5),
      luminance,
      relativeLuminance: (luminance - meanLuminance) / (luminance + meanLuminance + SHADOW_LEVEL),
      blueness: Math.tanh(2 * (blue - red) * scale),
      greenness: Math.tanh(3 * (2 * green - red - blue) * scale),
      deviation: Math.log(cell.deviation + TEXTURE_FLOOR),
      horizontalTexture: Math.log(cell.horizontalTexture + TEXTURE_FLOOR),
      verticalTexture: Math.log(cell.verticalTexture + TEXTURE_FLOOR),
      backgroundTexture: Math.log(cell.backgroundTexture),
      luminanceSlope: Math.tanh(3 * (below.luminance - above.luminance) * scale),
      contrastAbove: Math.log(getColorDistance(cell, above) + 3),
      contrastBelow: Math.log(getColorDistance(cell, below) + 3),
      contrastBeside: Math.log(getColorDistance(cell, left) + getColorDistance(cell, right) + 6),
    });
  });
}
