import { blendColor, cloneColor, copyColor, scaleColor } from './color';
import { joinAtHorizon } from './horizon';
import { getCoverage } from './math';
import { sampleNoise } from './noise';
import { createSkyShader } from './sky';
import type { SceneContext, Shader } from './types';
import { createShoreWaterShader } from './water';

interface MountainLayer {
  maxHeight: number;
  frequency: number;
  /** 0 has the colour of the haze, and 1 that of the land. */
  opacity: number;
}

const LAYERS_FAR_TO_NEAR: MountainLayer[] = [
  { maxHeight: 0.32, frequency: 2.4, opacity: 0.24 },
  { maxHeight: 0.22, frequency: 2.8, opacity: 0.46 },
  { maxHeight: 0.14, frequency: 3.2, opacity: 0.7 },
  { maxHeight: 0.07, frequency: 5.5, opacity: 0.95 },
];

function createLayerShader(context: SceneContext, layer: MountainLayer): Shader {
  const { palette, getRandom, pixelSize } = context;
  const { maxHeight, frequency, opacity } = layer;
  const offsetX = getRandom(0, 8);
  const offsetY = getRandom(0, 8);
  const baseColor = cloneColor(palette.midSky);
  blendColor(baseColor, palette.zenith, 0.4);
  blendColor(baseColor, palette.land, opacity);
  const slopeColor = cloneColor(baseColor);

  return (output, x, y) => {
    if (y > maxHeight * 1.2) return;
    const crest = maxHeight * (sampleNoise(x * frequency + offsetX, offsetY) * 1.3 - 0.1);
    const coverage = getCoverage(crest - y, pixelSize * 1.3);
    if (coverage === 0) return;

    copyColor(slopeColor, baseColor);
    scaleColor(slopeColor, 0.88 + 0.24 * sampleNoise(x * 14 + y * 9 + offsetX, (crest - y) * 9));
    blendColor(slopeColor, palette.horizon, (1 - y / crest) * (1 - opacity) * 0.6);
    blendColor(output, slopeColor, coverage);
  };
}

export function createRidgeShader(context: SceneContext): Shader {
  const shadeSky = createSkyShader(context);
  const layerShaders = LAYERS_FAR_TO_NEAR.map((layer) => createLayerShader(context, layer));
  const shadeLand: Shader = (output, x, y) => {
    shadeSky(output, x, y);
    for (const shadeLayer of layerShaders) shadeLayer(output, x, y);
  };
  return joinAtHorizon(
    shadeLand,
    createShoreWaterShader(context, shadeLand, 0.2),
    context.pixelSize,
  );
}
