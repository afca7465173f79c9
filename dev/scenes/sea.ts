import { joinAtHorizon } from './horizon';
import { createSkyGradientShader, createSkyShader } from './sky';
import type { SceneContext, Shader } from './types';
import { createWaterShader } from './water';

export function createSeaShader(context: SceneContext): Shader {
  // Open water is too rough to mirror the clouds or the sun's disc.
  const shadeWater = createWaterShader(context, createSkyGradientShader(context), 1);
  return joinAtHorizon(createSkyShader(context), shadeWater, context.pixelSize);
}
