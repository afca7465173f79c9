import type { PixelImage } from '@/domain/photo/pixelImage';

import { createFaceShader } from './face';
import { selectPalette } from './palettes';
import { createRandomGenerator } from './random';
import { rasterizeShader } from './rasterize';
import { createRidgeShader } from './ridge';
import { createSeaShader } from './sea';
import { createSkylineShader } from './skyline';
import type { SceneContext, Shader } from './types';

export type SceneKind = 'sea' | 'ridge' | 'skyline' | 'face';

export interface SceneOptions {
  /** Every kind except 'face' has a straight horizon. */
  kind: SceneKind;
  /** Positive when the right end of the horizon is higher. */
  angleDeg: number;
  /** The horizon's height at the centre column, as a fraction of `height` from the top. Default 0.5. */
  horizonY?: number;
  width: number;
  height: number;
  /** An integer that selects the palette, sun, clouds and terrain. */
  seed: number;
}

const SHADER_FACTORIES: Record<SceneKind, (context: SceneContext) => Shader> = {
  sea: createSeaShader,
  ridge: createRidgeShader,
  skyline: createSkylineShader,
  face: createFaceShader,
};

/** Renders an opaque synthetic photo. Equal options give equal pixels. */
export function renderScene(options: SceneOptions): PixelImage {
  const { kind, angleDeg, horizonY = 0.5, width, height, seed } = options;
  const pixelSize = 1 / Math.sqrt(width * height);
  const palette = selectPalette(seed);
  const getRandom = createRandomGenerator(seed);
  const sun = { x: getRandom(-0.3, 0.3), y: palette.sunHeight * getRandom(0.8, 1.2) };
  const shader = SHADER_FACTORIES[kind]({ palette, getRandom, pixelSize, sun });
  return rasterizeShader(shader, { width, height, angleDeg, horizonY, pixelSize });
}
