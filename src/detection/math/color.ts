export interface RgbColor {
  red: number;
  green: number;
  blue: number;
}

/** Returns the sum of the absolute channel differences. */
export function getColorDistance(first: RgbColor, second: RgbColor): number {
  const red = first.red - second.red;
  const green = first.green - second.green;
  const blue = first.blue - second.blue;
  return (red < 0 ? -red : red) + (green < 0 ? -green : green) + (blue < 0 ? -blue : blue);
}
