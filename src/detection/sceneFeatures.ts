import type { CellGrid } from './cellGrid';
import { getRamp } from './math';
import { measureSkin, type SkinFeatures } from './skinFeatures';
import type { Skyline } from './skyline';

/**
 * What distinguishes an outdoor view from a portrait, a room or a document, at any tilt. An extent
 * is the square root of a share of area, so that a small patch already counts.
 */
export interface SceneFeatures extends SkinFeatures {
  /** Extent of green in the lower half. */
  vegetationExtent: number;
  /** Extent of featureless surfaces in the lower half: paper, paint and screens. */
  blankExtent: number;
  /** Extent of the smooth, bright, cool region that reaches down from the top. */
  brightSkyExtent: number;
  /** Logarithm of the mean luminance below the skyline. */
  groundLuminance: number;
  /** Mean logarithm of the texture below the skyline. */
  groundTexture: number;
  /** Mean channel range relative to luminance. Documents and walls are mostly grey. */
  saturation: number;
}

/** Added before a logarithm or a division, so that noise in flat or dark cells has no effect. */
const SHADOW_LEVEL = 10;
const TEXTURE_FLOOR = 0.7;
/** Texture, in levels, below that of any outdoor ground. */
const MAX_BLANK_TEXTURE = 0.6;
/** Excess of green, relative to luminance, at which a cell counts fully as vegetation. */
const FULL_GREEN_EXCESS = 0.075;
/** Sky is searched in this upper share of the image. */
const SKY_SEARCH_SHARE = 0.6;
/** Texture, in levels, up to which a cell is certainly sky, and from which it is not. */
const SKY_TEXTURE = 3;
const NON_SKY_TEXTURE = 7;
/** Sky is among the brightest tenth of the blue channel, and this far above its median. */
const BRIGHT_QUANTILE = 0.9;
const SKY_MARGIN_LEVELS = 50;
/** Blue minus red, in levels, of a lamp-lit wall and of an overcast sky. */
const WARM_TINT_LEVELS = -20;
const NEUTRAL_TINT_LEVELS = -5;
/** Share of the sky that stays visible below one textured cell, such as a wire or a branch. */
const OBSTACLE_TRANSMITTANCE = 0.7;
const MIN_VISIBILITY = 0.05;

export function measureScene(grid: CellGrid, skyline: Skyline): SceneFeatures {
  return {
    saturation: measureSaturation(grid),
    brightSkyExtent: Math.sqrt(measureBrightSkyShare(grid)),
    ...measureSkin(grid),
    ...measureLowerHalf(grid),
    ...measureGround(grid, skyline),
  };
}

function measureLowerHalf(grid: CellGrid): Pick<SceneFeatures, 'vegetationExtent' | 'blankExtent'> {
  const { columnCount, rowCount, red, green, blue, luminance, texture } = grid;
  let vegetationCount = 0;
  let blankCount = 0;
  let cellCount = 0;
  for (let column = 0; column < columnCount; column++) {
    for (let row = Math.ceil(rowCount / 2); row < rowCount; row++) {
      const cell = column * rowCount + row;
      // Dry grass has slightly more red than green.
      const excess = green[cell]! - Math.max(0.95 * red[cell]!, blue[cell]!);
      vegetationCount += getRamp(excess / (luminance[cell]! + SHADOW_LEVEL), 0, FULL_GREEN_EXCESS);
      if (texture[cell]! < MAX_BLANK_TEXTURE) blankCount++;
      cellCount++;
    }
  }
  return {
    vegetationExtent: Math.sqrt(vegetationCount / cellCount),
    blankExtent: Math.sqrt(blankCount / cellCount),
  };
}

function measureBrightSkyShare({ columnCount, rowCount, red, blue, texture }: CellGrid): number {
  const histogram = new Int32Array(256);
  for (let cell = 0; cell < blue.length; cell++) histogram[blue[cell]! | 0]!++;
  const medianLevel = findLevelAtRank(histogram, blue.length / 2);
  const brightLevel = findLevelAtRank(histogram, blue.length * BRIGHT_QUANTILE) + 1;

  let skyCount = 0;
  for (let column = 0; column < columnCount; column++) {
    let visibility = 1;
    for (let row = 0; row < SKY_SEARCH_SHARE * rowCount && visibility > MIN_VISIBILITY; row++) {
      const cell = column * rowCount + row;
      const level = blue[cell]!;
      const smoothness = getRamp(texture[cell]!, NON_SKY_TEXTURE, SKY_TEXTURE);
      const brightness =
        getRamp(level, 0.8 * brightLevel, brightLevel) *
        getRamp(level, medianLevel, medianLevel + SKY_MARGIN_LEVELS);
      const coolness = getRamp(level - red[cell]!, WARM_TINT_LEVELS, NEUTRAL_TINT_LEVELS);
      skyCount += visibility * smoothness * brightness * coolness;
      visibility *= OBSTACLE_TRANSMITTANCE + (1 - OBSTACLE_TRANSMITTANCE) * smoothness;
    }
  }
  return skyCount / blue.length;
}

function findLevelAtRank(histogram: Int32Array, rank: number): number {
  let level = 0;
  for (let count = histogram[0]!; count < rank; count += histogram[level]!) level++;
  return level;
}

function measureSaturation({ red, green, blue, luminance }: CellGrid): number {
  let sum = 0;
  for (let cell = 0; cell < luminance.length; cell++) {
    const max = Math.max(red[cell]!, green[cell]!, blue[cell]!);
    const min = Math.min(red[cell]!, green[cell]!, blue[cell]!);
    sum += (max - min) / (luminance[cell]! + SHADOW_LEVEL);
  }
  return sum / luminance.length;
}

function measureGround(
  { columnCount, rowCount, luminance, texture }: CellGrid,
  { rows }: Skyline,
): Pick<SceneFeatures, 'groundLuminance' | 'groundTexture'> {
  let cellCount = 0;
  let luminanceSum = 0;
  let logTextureSum = 0;
  for (let column = 0; column < columnCount; column++) {
    for (let row = rows[column]! + 1; row < rowCount; row++) {
      const cell = column * rowCount + row;
      cellCount++;
      luminanceSum += luminance[cell]!;
      logTextureSum += Math.log(texture[cell]! + TEXTURE_FLOOR);
    }
  }
  return {
    groundLuminance: Math.log(luminanceSum / cellCount + SHADOW_LEVEL),
    groundTexture: logTextureSum / cellCount,
  };
}
