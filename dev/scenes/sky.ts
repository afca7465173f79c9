import { blendColor, cloneColor, copyColor, createColor } from './color';
import { clampUnit, getFalloff, smoothStep } from './math';
import { sampleNoise } from './noise';
import type { SceneContext, Shader } from './types';

const SUN_COLOR = createColor(0xfffdf2);
const SUN_RADIUS = 0.026;

function createCloudShader({ palette, getRandom }: SceneContext): Shader {
  const offsetX = getRandom(0, 8);
  const offsetY = getRandom(0, 8);
  const threshold = getRandom(0.42, 0.56);
  const frequency = getRandom(0.7, 1.3);
  const cloudColor = cloneColor(palette.cloudShadow);

  return (output, x, y) => {
    // The clouds lie on a plane overhead, so they shrink and flatten towards the horizon.
    const distance = 1 / (y + 0.2);
    const planeX = x * distance * frequency + offsetX;
    const planeY = distance * 1.7 + offsetY;
    const density = sampleNoise(planeX, planeY);
    if (density < threshold) return;

    const slope = density - sampleNoise(planeX, planeY + 0.12);
    copyColor(cloudColor, palette.cloudShadow);
    blendColor(
      cloudColor,
      palette.cloudLight,
      clampUnit(1.5 + slope * 4 - density * 1.2 - y * 0.5),
    );
    const opacity = smoothStep(threshold, threshold + 0.2, density) * smoothStep(0.01, 0.14, y);
    blendColor(output, cloudColor, opacity * 0.88);
  };
}

export function createSkyGradientShader({ palette }: SceneContext): Shader {
  return (output, _x, y) => {
    const haze = 1 - clampUnit(y / 0.24);
    copyColor(output, palette.midSky);
    blendColor(output, palette.zenith, smoothStep(0.06, 0.56, y));
    blendColor(output, palette.horizon, haze * haze);
  };
}

export function createSkyShader(context: SceneContext): Shader {
  const { palette, sun } = context;
  const shadeGradient = createSkyGradientShader(context);
  const shadeClouds = createCloudShader(context);

  return (output, x, y) => {
    shadeGradient(output, x, y);
    shadeClouds(output, x, y);

    const squaredDistance = (x - sun.x) * (x - sun.x) + (y - sun.y) * (y - sun.y);
    blendColor(output, palette.sunGlow, 0.85 * getFalloff(squaredDistance, 0.19));
    if (squaredDistance < 0.02) {
      const distance = Math.sqrt(squaredDistance);
      const bloom = smoothStep(0.14, 0, distance);
      const disc = smoothStep(SUN_RADIUS * 1.15, SUN_RADIUS * 0.85, distance);
      blendColor(output, SUN_COLOR, Math.max(disc, 0.5 * bloom * bloom * bloom));
    }
  };
}
