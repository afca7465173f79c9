/** Channels range from 0 to 1. */
export interface Color {
  red: number;
  green: number;
  blue: number;
}

/** Creates a colour from a 0xRRGGBB value. */
export function createColor(rgb: number): Color {
  return { red: (rgb >> 16) / 255, green: ((rgb >> 8) & 255) / 255, blue: (rgb & 255) / 255 };
}

/** Avoids a spread, whose result has another hidden class in V8 and slows every shader. */
export function cloneColor({ red, green, blue }: Color): Color {
  return { red, green, blue };
}

export function copyColor(output: Color, source: Color): void {
  output.red = source.red;
  output.green = source.green;
  output.blue = source.blue;
}

export function blendColor(output: Color, source: Color, opacity: number): void {
  output.red += (source.red - output.red) * opacity;
  output.green += (source.green - output.green) * opacity;
  output.blue += (source.blue - output.blue) * opacity;
}

export function scaleColor(output: Color, factor: number): void {
  output.red *= factor;
  output.green *= factor;
  output.blue *= factor;
}
