import type { Color } from './color';
import type { Palette } from './palettes';
import type { RandomGenerator } from './random';

/**
 * Writes the colour at (x, y) into `output`, so that rendering allocates nothing per pixel.
 *
 * Scene coordinates have their origin where the horizon crosses the centre column, x along the
 * horizon and y upwards. One unit is the geometric mean of the image's width and height.
 */
export type Shader = (output: Color, x: number, y: number) => void;

export interface SceneContext {
  palette: Palette;
  getRandom: RandomGenerator;
  /** The side of one pixel in scene units. */
  pixelSize: number;
  sun: { x: number; y: number };
}
