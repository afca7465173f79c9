import type { PixelImage } from '@/detection/types';

import { createColor } from './color';
import { createFaceShader } from './face';
import { selectPalette } from './palettes';
import { createRandomGenerator } from './random';
import { createRidgeShader } from './ridge';
import { createSeaShader } from './sea';
import { createSkylineShader } from './skyline';
import type { SceneContext, Shader } from './types';

export type SceneKind = 'sea' | 'ridge' | 'skyline' | 'face';

export interface SceneOptions {
  /** Every kind except 'face' has a straight horizon through the image centre. */
  kind: SceneKind;
  /** Positive when the right end of the horizon is higher. */
  angleDeg: number;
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
export function renderScene({ kind, angleDeg, width, height, seed }: SceneOptions): PixelImage {
  const pixelSize = 1 / Math.sqrt(width * height);
  const palette = selectPalette(seed);
  const getRandom = createRandomGenerator(seed);
  const sun = { x: getRandom(-0.3, 0.3), y: palette.sunHeight * getRandom(0.8, 1.2) };
  const shadePixel = SHADER_FACTORIES[kind]({ palette, getRandom, pixelSize, sun });

  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const color = createColor(0x808080);
  const pixels = new Uint8ClampedArray(width * height * 4);
  for (let row = 0; row < height; row++) {
    const imageY = (height / 2 - row - 0.5) * pixelSize;
    for (let column = 0; column < width; column++) {
      const imageX = (column + 0.5 - width / 2) * pixelSize;
      shadePixel(color, imageX * cosine + imageY * sine, imageY * cosine - imageX * sine);
      const offset = (row * width + column) * 4;
      pixels[offset] = color.red * 255;
      pixels[offset + 1] = color.green * 255;
      pixels[offset + 2] = color.blue * 255;
      pixels[offset + 3] = 255;
    }
  }
  return { data: new Uint8Array(pixels.buffer), width, height };
}
