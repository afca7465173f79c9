import { blendColor, cloneColor, copyColor, createColor, scaleColor } from './color';
import { joinAtHorizon } from './horizon';
import { getCoverage, getFalloff, smoothStep } from './math';
import { hashIntegers } from './random';
import { createSkyShader } from './sky';
import type { SceneContext, Shader } from './types';
import { createShoreWaterShader } from './water';

interface BuildingRow {
  maxHeight: number;
  /** Each cell of this width holds one building. */
  cellWidth: number;
  /** 0 has the colour of the haze, and 1 that of the land. */
  opacity: number;
}

const ROWS_FAR_TO_NEAR: BuildingRow[] = [
  { maxHeight: 0.3, cellWidth: 0.047, opacity: 0.3 },
  { maxHeight: 0.33, cellWidth: 0.071, opacity: 0.62 },
  { maxHeight: 0.17, cellWidth: 0.083, opacity: 0.9 },
];
const WALL_COLOR = createColor(0x171c2b);
const WINDOW_COLOR = createColor(0xffd68a);
const WINDOW_SPACING = 0.009;
const QUAY_HEIGHT = 0.012;

/** Coverage along one axis of a grid of windows, each `halfSize` either side of its cell's centre. */
function getWindowCoverage(position: number, halfSize: number, pixelSize: number): number {
  const center = Math.round(position / WINDOW_SPACING) * WINDOW_SPACING;
  return getCoverage(halfSize - Math.abs(position - center), pixelSize);
}

function createRowShader(context: SceneContext, row: BuildingRow, downtownX: number): Shader {
  const { palette, getRandom, pixelSize } = context;
  const { maxHeight, cellWidth, opacity } = row;
  const rowSeed = Math.floor(getRandom(0, 1e6));
  const offsetX = getRandom(0, cellWidth);
  const windowOpacity = opacity * opacity * (0.35 + 0.8 * smoothStep(0.3, 0, palette.sunHeight));
  const baseColor = cloneColor(palette.midSky);
  blendColor(baseColor, palette.zenith, 0.4);
  blendColor(baseColor, WALL_COLOR, opacity);
  const wallColor = cloneColor(baseColor);

  return (output, x, y) => {
    if (y > maxHeight + pixelSize) return;
    const index = Math.round((x - offsetX) / cellWidth);
    const centerX = index * cellWidth + offsetX;
    const density = 0.35 + 0.65 * getFalloff((centerX - downtownX) * (centerX - downtownX), 0.6);
    const height = maxHeight * density * (0.25 + 0.75 * hashIntegers(index, rowSeed));
    if (y > height + pixelSize) return;
    const variation = hashIntegers(index, rowSeed + 1);
    const wallDistance = cellWidth * (0.33 + 0.15 * variation) - Math.abs(x - centerX);

    copyColor(wallColor, baseColor);
    scaleColor(wallColor, 1 - opacity * (0.45 - 0.3 * variation));
    blendColor(wallColor, palette.horizon, (1 - y / maxHeight) * (1 - opacity) * 0.4);
    const column = Math.round((x - centerX) / WINDOW_SPACING);
    const brightness = hashIntegers(index * 32 + column, rowSeed + Math.round(y / WINDOW_SPACING));
    if (brightness > 0.6 && wallDistance > 0.003 && height - y > 0.005) {
      const windowCoverage =
        getWindowCoverage(x - centerX, 0.0024, pixelSize) * getWindowCoverage(y, 0.002, pixelSize);
      blendColor(wallColor, WINDOW_COLOR, windowCoverage * windowOpacity * brightness);
    }
    const coverage = getCoverage(wallDistance, pixelSize) * getCoverage(height - y, pixelSize);
    blendColor(output, wallColor, coverage);
  };
}

export function createSkylineShader(context: SceneContext): Shader {
  const { getRandom, pixelSize } = context;
  const shadeSky = createSkyShader(context);
  const downtownX = getRandom(-0.3, 0.3);
  const rowShaders = ROWS_FAR_TO_NEAR.map((row) => createRowShader(context, row, downtownX));

  const shadeCity: Shader = (output, x, y) => {
    shadeSky(output, x, y);
    for (const shadeRow of rowShaders) shadeRow(output, x, y);
    blendColor(output, WALL_COLOR, smoothStep(QUAY_HEIGHT * 2, QUAY_HEIGHT / 2, y));
  };
  return joinAtHorizon(shadeCity, createShoreWaterShader(context, shadeCity, 0.4), pixelSize);
}
