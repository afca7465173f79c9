import { smoothStep } from './math';
import { hashIntegers } from './random';

const TEXTURE_SIZE = 256;
const INDEX_MASK = TEXTURE_SIZE - 1;
const TEXELS_PER_UNIT = 32;
const OCTAVE_WEIGHTS = [0.48, 0.26, 0.14, 0.08, 0.04];

function getValueNoise(x: number, y: number, period: number): number {
  const left = Math.floor(x);
  const top = Math.floor(y);
  const right = (left + 1) % period;
  const bottom = (top + 1) % period;
  const ratioX = smoothStep(0, 1, x - left);
  const ratioY = smoothStep(0, 1, y - top);
  const interpolateRow = (row: number): number =>
    hashIntegers(left + period, row) * (1 - ratioX) + hashIntegers(right + period, row) * ratioX;
  return interpolateRow(top) * (1 - ratioY) + interpolateRow(bottom) * ratioY;
}

// The octaves are summed once, so that a sample costs one bilinear lookup.
const texture = new Float32Array(TEXTURE_SIZE * TEXTURE_SIZE).map((_, index) => {
  const x = (index % TEXTURE_SIZE) / TEXTURE_SIZE;
  const y = Math.floor(index / TEXTURE_SIZE) / TEXTURE_SIZE;
  return OCTAVE_WEIGHTS.reduce((sum, weight, octave) => {
    const period = (TEXTURE_SIZE / TEXELS_PER_UNIT) << octave;
    return sum + weight * getValueNoise(x * period, y * period, period);
  }, 0);
});

/** Tiling fractal noise in [0, 1] with a mean near 0.5. Its largest features span one unit. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x * TEXELS_PER_UNIT);
  const row = Math.floor(y * TEXELS_PER_UNIT);
  const ratioX = x * TEXELS_PER_UNIT - column;
  const ratioY = y * TEXELS_PER_UNIT - row;
  const left = column & INDEX_MASK;
  const right = (column + 1) & INDEX_MASK;
  const top = (row & INDEX_MASK) * TEXTURE_SIZE;
  const bottom = ((row + 1) & INDEX_MASK) * TEXTURE_SIZE;
  const upper = (texture[top + left] ?? 0) * (1 - ratioX) + (texture[top + right] ?? 0) * ratioX;
  const lower =
    (texture[bottom + left] ?? 0) * (1 - ratioX) + (texture[bottom + right] ?? 0) * ratioX;
  return upper + (lower - upper) * ratioY;
}
