import { blendColor, cloneColor, createColor } from './color';
import { clampUnit, getFalloff, smoothStep } from './math';
import { sampleNoise } from './noise';
import type { SceneContext, Shader } from './types';

/**
 * Shades the water below y = 0, reflecting `shadeAboveWater`.
 * `roughness` ranges from 0 (a mirror) to 1 (open sea).
 */
export function createWaterShader(
  { palette, getRandom, sun }: SceneContext,
  shadeAboveWater: Shader,
  roughness: number,
): Shader {
  const offset = getRandom(0, 8);
  const frequency = getRandom(2.2, 3.4);
  const glitterColor = createColor(0xfffdf2);
  blendColor(glitterColor, palette.sunGlow, 0.5);
  const glitterStrength = roughness * roughness * (sun.y > 0 ? 1 : 0.25);

  return (output, x, y) => {
    const depth = Math.abs(y);
    const distance = 1 / (depth + 0.07);
    const planeX = x * distance * frequency + offset;
    const planeY = distance * frequency * 1.9;
    const swell = sampleNoise(planeX * 0.6, planeY * 0.8) - 0.5;
    // The swell displaces the ripples, which hides the noise texture's period.
    const ripple = sampleNoise(planeX * 1.9 + swell * 5, planeY * 3.1 + swell * 3) - 0.5;
    // Waves near the horizon are smaller than a pixel. Fading them keeps the edge unbiased.
    const detail = smoothStep(0.004, 0.03, depth);
    const wave = (swell + ripple * 0.7) * detail;

    const distortion = wave * roughness * depth;
    shadeAboveWater(output, x + distortion * 0.45, Math.abs(depth + distortion * 0.7));
    // Water reflects less as the viewing angle steepens, and on the near face of a wave.
    const absorption = 0.26 + roughness * 0.34 + depth * 0.6 - wave * roughness * (0.4 + depth);
    blendColor(output, palette.water, clampUnit(absorption));

    const sunPath = getFalloff((x - sun.x) * (x - sun.x), 0.07 + depth * 0.36);
    const sparkle = detail * smoothStep(0.34, 0.5, ripple + swell * 0.4 + sunPath * 0.38);
    blendColor(output, palette.sunGlow, sunPath * glitterStrength * 0.25);
    blendColor(output, glitterColor, sparkle * glitterStrength * Math.min(0.9, sunPath * 3));
  };
}

/** Sheltered water. Distant ripples reflect the sky, which separates a shore from its reflection. */
export function createShoreWaterShader(
  context: SceneContext,
  shadeShore: Shader,
  roughness: number,
): Shader {
  const shadeWater = createWaterShader(context, shadeShore, roughness);
  const sheenColor = cloneColor(context.palette.horizon);
  blendColor(sheenColor, context.palette.midSky, 0.5);

  return (output, x, y) => {
    shadeWater(output, x, y);
    blendColor(output, sheenColor, 0.48 * getFalloff(y * y, 0.05));
  };
}
