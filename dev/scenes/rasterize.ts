import type { PixelImage } from '@/domain/photo/pixelImage';

import { createColor } from './color';
import type { Shader } from './types';

interface RasterOptions {
  width: number;
  height: number;
  angleDeg: number;
  horizonY: number;
  pixelSize: number;
}

/** The largest sum of channel differences across which a pixel is interpolated. */
const MAX_SMOOTH_DIFFERENCE = 18;

/** Averages the pixels `stride` bytes either side of `offset`. Returns false across an edge. */
function interpolatePixel(pixels: Uint8ClampedArray, offset: number, stride: number): boolean {
  let difference = 0;
  for (let index = offset; index < offset + 3; index++) {
    const previous = pixels[index - stride] ?? 0;
    const next = pixels[index + stride] ?? 0;
    pixels[index] = (previous + next) >> 1;
    difference += Math.abs(previous - next);
  }
  return difference <= MAX_SMOOTH_DIFFERENCE;
}

/**
 * Samples `shader`, rotated by `angleDeg`, at pixel centres. Smooth areas shade one pixel in four
 * and interpolate the others. Edges shade every pixel, so they stay exact.
 */
export function rasterizeShader(shader: Shader, options: RasterOptions): PixelImage {
  const { width, height, angleDeg, horizonY, pixelSize } = options;
  const cosine = Math.cos((angleDeg * Math.PI) / 180);
  const sine = Math.sin((angleDeg * Math.PI) / 180);
  const color = createColor(0x808080);
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);

  function shadePixel(column: number, row: number): void {
    const x = (column + 0.5 - width / 2) * pixelSize;
    const y = (height * horizonY - row - 0.5) * pixelSize;
    shader(color, x * cosine + y * sine, y * cosine - x * sine);
    const offset = (row * width + column) * 4;
    pixels[offset] = color.red * 255;
    pixels[offset + 1] = color.green * 255;
    pixels[offset + 2] = color.blue * 255;
  }

  for (let row = 0; row < height; row += 2) {
    for (let column = 0; column < width; column += 2) shadePixel(column, row);
    for (let column = 1; column < width; column += 2) {
      const offset = (row * width + column) * 4;
      if (column === width - 1 || !interpolatePixel(pixels, offset, 4)) shadePixel(column, row);
    }
  }
  for (let row = 1; row < height; row += 2) {
    for (let column = 0; column < width; column++) {
      const offset = (row * width + column) * 4;
      if (row === height - 1 || !interpolatePixel(pixels, offset, width * 4))
        shadePixel(column, row);
    }
  }
  return { data: new Uint8Array(pixels.buffer), width, height };
}
