import { blendColor, cloneColor, type Color, copyColor, createColor, scaleColor } from './color';
import { smoothStep } from './math';
import { sampleNoise } from './noise';
import type { SceneContext, Shader } from './types';

type Ellipse = [centerX: number, centerY: number, radiusX: number, radiusY: number];

/** `softness` is the fraction of the radius over which the edge fades. */
function createEllipseShader(ellipse: Ellipse, color: Color, softness: number): Shader {
  const [centerX, centerY, radiusX, radiusY] = ellipse;
  return (output, x, y) => {
    const unitX = (x - centerX) / radiusX;
    const unitY = (y - centerY) / radiusY;
    const squaredRadius = unitX * unitX + unitY * unitY;
    if (squaredRadius < 1) {
      blendColor(output, color, smoothStep(1, 1 - softness, Math.sqrt(squaredRadius)));
    }
  };
}

function mixColors(base: Color, rgb: number, ratio: number): Color {
  const color = cloneColor(base);
  blendColor(color, createColor(rgb), ratio);
  return color;
}

/** A close-up portrait made only of ellipses, so that it contains no straight edge. */
export function createFaceShader({ palette, getRandom }: SceneContext): Shader {
  const skin = mixColors(createColor(0xf2c9a8), 0x7d4e34, getRandom(0, 1));
  const hair = mixColors(createColor(0x1c1412), 0x6b4023, getRandom(0, 1));
  const shadow = mixColors(skin, 0x4a2418, 0.3);
  const lips = mixColors(skin, 0xa8383f, 0.6);
  const white = createColor(0xf3eee8);
  const offset = getRandom(0, 8);

  // Listed back to front. The face is mirrored, so an off-centre feature appears twice.
  const featureShaders = Object.values({
    hair: createEllipseShader([0, 0.06, 0.37, 0.47], hair, 0.05),
    shoulders: createEllipseShader([0, -0.82, 0.56, 0.42], palette.water, 0.03),
    neck: createEllipseShader([0, -0.34, 0.14, 0.2], shadow, 0.08),
    ear: createEllipseShader([0.275, -0.01, 0.04, 0.07], shadow, 0.15),
    jaw: createEllipseShader([0, -0.02, 0.28, 0.37], shadow, 0.03),
    head: createEllipseShader([0, -0.02, 0.28, 0.37], skin, 0.25),
    cheek: createEllipseShader([0.15, -0.09, 0.1, 0.08], mixColors(skin, 0xd9605a, 0.25), 1),
    fringe: createEllipseShader([0.15, 0.32, 0.17, 0.12], hair, 0.1),
    brow: createEllipseShader([0.115, 0.11, 0.07, 0.03], hair, 0.3),
    eyelid: createEllipseShader([0.115, 0.09, 0.08, 0.035], skin, 0.2),
    lashes: createEllipseShader([0.115, 0.05, 0.057, 0.029], hair, 0.2),
    eye: createEllipseShader([0.115, 0.045, 0.052, 0.025], white, 0.12),
    iris: createEllipseShader([0.113, 0.047, 0.025, 0.025], hair, 0.15),
    nose: createEllipseShader([0, -0.09, 0.06, 0.04], shadow, 0.6),
    noseTip: createEllipseShader([0, -0.06, 0.04, 0.055], mixColors(skin, 0xffffff, 0.1), 0.7),
    mouth: createEllipseShader([0, -0.2, 0.09, 0.036], lips, 0.15),
    teeth: createEllipseShader([0, -0.195, 0.062, 0.011], white, 0.4),
  });

  return (output, x, y) => {
    copyColor(output, palette.midSky);
    blendColor(output, palette.land, sampleNoise(x * 1.5 + offset, y * 1.5));
    for (const shadeFeature of featureShaders) shadeFeature(output, Math.abs(x), y);
    scaleColor(output, 0.93 - x * 0.2 + 0.08 * sampleNoise(x * 30, y * 30));
  };
}
