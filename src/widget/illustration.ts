import type { Size } from '@/domain/photo/photoSize';
import { colors, illustrationColors } from '@/theme/tokens';

const TILT_DEG = 4;

/** Returns the half sun on a tilted line, as SVG that fills `size` and leaves room for text below. */
export function createIllustrationSvg({ width, height }: Size): string {
  const { zenith, horizon, ground, sun } = illustrationColors;
  const horizonY = height * 0.5;
  const sunRadius = Math.min(width, height) * 0.16;

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    <linearGradient id="widgetSky" x1="0" y1="0" x2="0" y2="0.5">
      <stop offset="0" stop-color="${zenith}"/>
      <stop offset="1" stop-color="${horizon}"/>
    </linearGradient>
    <rect width="${width}" height="${height}" fill="url(#widgetSky)"/>
    <g transform="translate(${width / 2} ${horizonY}) rotate(${TILT_DEG})">
      <circle r="${sunRadius * 1.65}" fill="${sun}" fill-opacity="0.1"/>
      <circle r="${sunRadius}" fill="${sun}"/>
      <rect x="${-width}" width="${width * 2}" height="${height * 2}" fill="${ground}"/>
      <path d="M${-width} 0H${width}" stroke="${colors.overlayLine}" stroke-width="2"/>
    </g>
    <path d="M0 ${horizonY}H${width}" stroke="${colors.level}" stroke-opacity="0.7" stroke-dasharray="4 4"/>
  </svg>`;
}
