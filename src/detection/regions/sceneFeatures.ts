import { getMean } from '../math/statistics';
import { type Cell, COLUMN_COUNT, ROW_COUNT } from './cells';
import type { RegionMap } from './regionMap';

/** Where a portrait has its face, in fractions of the image size. */
const FACE_BOX = { maxCenterDistance: 0.22, top: 0.15, bottom: 0.65 };
/** Texture, in levels, above which a skin colour is brick, rock or dry grass. */
const MAX_SKIN_TEXTURE = 14;
/** Texture, in levels, below that of any outdoor ground: paper, paint and screens. */
const MAX_BLANK_TEXTURE = 3;
/** Added before a division, so that noise in dark cells has no effect. */
const SHADOW_LEVEL = 10;

/**
 * Returns what tells an outdoor view from a portrait, a room or a document, at any tilt. A square
 * root of a fraction lets a small patch count.
 */
export function measureSceneFeatures(cells: Cell[], regions: RegionMap): number[] {
  const { sky, water } = regions;
  const quarter = cells.length / 4;
  const topCells = cells.slice(0, quarter);
  const lowerCells = cells.slice(2 * quarter);
  const faceCells = cells.filter((_, index) => isInFaceBox(index));
  const otherCells = cells.filter((_, index) => !isInFaceBox(index));
  const faceSkinFraction = getFraction(faceCells, isSkin);
  const features = {
    topSky: Math.sqrt(getMean(sky.slice(0, quarter))),
    bottomSky: Math.sqrt(getMean(sky.slice(-quarter))),
    topWater: Math.sqrt(getMean(water.slice(0, quarter))),
    water: Math.sqrt(getMean(water)),
    structure: Math.sqrt(getMean(regions.structure)),
    lowSkylineY: regions.lowSkylineY,
    highWaterlineY: regions.highWaterlineY,
    faceSkinFraction,
    // Sand and sunsets have skin colours too, but in bands across the image.
    skinConcentration: Math.sqrt(
      Math.max(0, faceSkinFraction - 1.5 * getFraction(otherCells, isSkin)),
    ),
    blankGround: Math.sqrt(
      getFraction(lowerCells, (cell) => cell.backgroundTexture < MAX_BLANK_TEXTURE),
    ),
    vegetation: Math.sqrt(
      getFraction(cells, ({ red, green, blue }) => green > red && green > 1.1 * blue),
    ),
    saturation: Math.sqrt(getMean(cells.map(getSaturation))),
    topBlue: getMean(topCells.map(({ blue }) => blue)) / 255,
    lowerLuminance: getMean(lowerCells.map(({ luminance }) => luminance)) / 255,
    lowerTexture: Math.log(getMean(lowerCells.map((cell) => cell.backgroundTexture))),
  };
  return [...regions.sceneLogOdds.map(Math.asinh), ...Object.values(features)];
}

function getFraction(cells: Cell[], predicate: (cell: Cell) => boolean): number {
  return cells.filter(predicate).length / cells.length;
}

function isInFaceBox(index: number): boolean {
  const x = ((index % COLUMN_COUNT) + 0.5) / COLUMN_COUNT;
  const y = index / COLUMN_COUNT / ROW_COUNT;
  return y > FACE_BOX.top && y < FACE_BOX.bottom && Math.abs(x - 0.5) < FACE_BOX.maxCenterDistance;
}

/** Light and dark skin both have an orange hue, nearer red than yellow, and moderate saturation. */
function isSkin({ red, green, blue, backgroundTexture }: Cell): boolean {
  const isModeratelyRed = red > 1.1 * green && red < 1.9 * green;
  const isOrange = green > 0.95 * blue && red - green > 0.8 * (green - blue);
  return isModeratelyRed && isOrange && backgroundTexture < MAX_SKIN_TEXTURE;
}

function getSaturation({ red, green, blue, luminance }: Cell): number {
  return (Math.max(red, green, blue) - Math.min(red, green, blue)) / (luminance + SHADOW_LEVEL);
}
