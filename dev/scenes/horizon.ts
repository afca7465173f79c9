import { blendColor, createColor } from './color';
import { getCoverage } from './math';
import type { Shader } from './types';

/** Joins two shaders along y = 0. The seam is anti-aliased, so its position is sub-pixel exact. */
export function joinAtHorizon(shadeAbove: Shader, shadeBelow: Shader, pixelSize: number): Shader {
  const aboveColor = createColor(0x808080);

  return (output, x, y) => {
    const coverage = getCoverage(y, pixelSize);
    if (coverage === 1) {
      shadeAbove(output, x, y);
      return;
    }
    shadeBelow(output, x, y);
    if (coverage > 0) {
      shadeAbove(aboveColor, x, Math.abs(y));
      blendColor(output, aboveColor, coverage);
    }
  };
}
