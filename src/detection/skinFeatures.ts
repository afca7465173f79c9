import type { CellGrid } from './cellGrid';
import { getRamp } from './math';

export interface SkinFeatures {
  /** Square root of the skin-coloured share of the middle of the image. */
  skinExtent: number;
  /** 1 for a large, upright, central region of skin colour. Sand and sunsets form wide bands. */
  faceLikeness: number;
}

/** Where a portrait has its face, in shares of the image size. */
const FACE_BOX = { sideMargin: 0.25, top: 0.15, bottom: 0.75 };
/** Texture, in levels, above which a skin colour is brick, rock or dry grass. */
const MAX_SKIN_TEXTURE = 24;
/** Each range runs from a value that rules out a portrait to one that is typical of it. */
const AREA_SHARE_RANGE = [0.01, 0.05] as const;
const HEIGHT_TO_WIDTH_RANGE = [0.6, 1] as const;
const CENTER_OFFSET_RANGE = [0.35, 0.2] as const;

export function measureSkin(grid: CellGrid): SkinFeatures {
  const mask = createSkinMask(grid);
  return {
    skinExtent: Math.sqrt(measureCentralShare(grid, mask)),
    faceLikeness: measureFaceLikeness(grid, mask.slice()),
  };
}

function measureCentralShare({ columnCount, rowCount }: CellGrid, mask: Uint8Array): number {
  const margin = Math.floor(FACE_BOX.sideMargin * columnCount);
  let skinCount = 0;
  let cellCount = 0;
  for (let column = margin; column < columnCount - margin; column++) {
    for (let row = Math.ceil(FACE_BOX.top * rowCount); row < FACE_BOX.bottom * rowCount; row++) {
      skinCount += mask[column * rowCount + row]!;
      cellCount++;
    }
  }
  return skinCount / cellCount;
}

/** Scores each connected region of `mask`, which it clears, and returns the highest score. */
function measureFaceLikeness(grid: CellGrid, mask: Uint8Array): number {
  let likeness = 0;
  for (let cell = 0; cell < mask.length; cell++) {
    if (!mask[cell]) continue;
    likeness = Math.max(likeness, scoreRegion(grid, extractRegion(mask, grid.rowCount, cell)));
  }
  return likeness;
}

/** Light and dark skin both have an orange hue, nearer red than yellow, and moderate saturation. */
function isSkinColor(red: number, green: number, blue: number): boolean {
  const isModeratelyRed = red > 1.1 * green && red < 1.9 * green;
  return isModeratelyRed && green > 0.95 * blue && red - green > 0.8 * (green - blue);
}

function createSkinMask({ red, green, blue, texture }: CellGrid): Uint8Array {
  const mask = new Uint8Array(texture.length);
  for (let cell = 0; cell < mask.length; cell++) {
    const isSmooth = texture[cell]! < MAX_SKIN_TEXTURE;
    if (isSmooth && isSkinColor(red[cell]!, green[cell]!, blue[cell]!)) mask[cell] = 1;
  }
  return mask;
}

/** Returns the cells connected to `seed`, and clears them in `mask`. */
function extractRegion(mask: Uint8Array, rowCount: number, seed: number): number[] {
  const region: number[] = [];
  const pending = [seed];
  for (let cell = pending.pop(); cell !== undefined; cell = pending.pop()) {
    if (cell < 0 || cell >= mask.length || !mask[cell]) continue;
    mask[cell] = 0;
    region.push(cell);
    pending.push(cell - rowCount, cell + rowCount);
    if (cell % rowCount > 0) pending.push(cell - 1);
    if (cell % rowCount < rowCount - 1) pending.push(cell + 1);
  }
  return region;
}

function scoreRegion({ columnCount, rowCount }: CellGrid, region: number[]): number {
  const size = getRamp(region.length / (columnCount * rowCount), ...AREA_SHARE_RANGE);
  if (size === 0) return 0;
  const x = measureAxis(region.map((cell) => Math.floor(cell / rowCount)));
  const y = measureAxis(region.map((cell) => cell % rowCount));
  return (
    size *
    getRamp(y.extent / x.extent, ...HEIGHT_TO_WIDTH_RANGE) *
    getRamp(Math.abs(x.center / columnCount - 0.5), ...CENTER_OFFSET_RANGE)
  );
}

/** The extent is the length of a run of cells that has the same variance as `indices`. */
function measureAxis(indices: number[]): { center: number; extent: number } {
  const mean = indices.reduce((sum, index) => sum + index, 0) / indices.length;
  const variance = indices.reduce((sum, index) => sum + (index - mean) ** 2, 0) / indices.length;
  return { center: mean + 0.5, extent: Math.sqrt(12 * variance + 1) };
}
