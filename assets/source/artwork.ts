import { colors, illustrationColors, radii } from '@/theme/tokens';
import { createIllustrationSvg } from '@/widget/illustration';

const { zenith, horizon, ground, sun } = illustrationColors;

/** The icon's visible square spans this many units, centred on the origin. */
const ICON_EXTENT = 100;

/** An adaptive icon's layers are 108 dp, of which a launcher shows the central 72 dp. */
const ADAPTIVE_EXTENT = (ICON_EXTENT * 108) / 72;

const HORIZON_Y = 11;
const TILT = `translate(0 ${HORIZON_Y}) rotate(8)`;

const SKY = `
  <linearGradient id="sky" gradientUnits="userSpaceOnUse" x1="0" y1="-58" x2="0" y2="${HORIZON_Y}">
    <stop offset="0" stop-color="${zenith}"/>
    <stop offset="1" stop-color="${horizon}"/>
  </linearGradient>
  <rect x="-100" y="-100" width="200" height="200" fill="url(#sky)"/>`;

function drawHalfDisc(radius: number, opacity: number): string {
  return `<path transform="${TILT}" d="M${-radius} 0A${radius} ${radius} 0 0 1 ${radius} 0Z"
    fill="${sun}" fill-opacity="${opacity}"/>`;
}

function drawHorizonLine(halfLength: number, strokeWidth: number, offsetY: number): string {
  return `<path transform="${TILT}" d="M${-halfLength} ${offsetY}H${halfLength}"
    stroke="${colors.overlayLine}" stroke-width="${strokeWidth}" stroke-linecap="round"/>`;
}

function drawLevelLine(halfLength: number): string {
  return `<path d="M0 ${HORIZON_Y}H${halfLength}M0 ${HORIZON_Y}H${-halfLength}"
    stroke="${colors.level}" stroke-width="1.3" stroke-dasharray="2.6 3.6" stroke-linecap="round"/>`;
}

const SUN = drawHalfDisc(36, 0.12) + drawHalfDisc(24, 1);
const GROUND = `<rect transform="${TILT}" x="-100" width="200" height="100" fill="${ground}"/>`;
const LANDSCAPE = GROUND + drawLevelLine(100) + SUN + drawHorizonLine(100, 2.4, 0);

function createSquareSvg(extent: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024"
    viewBox="${-extent / 2} ${-extent / 2} ${extent} ${extent}">${content}</svg>`;
}

/** The badge's arrow and "4.0°" are strokes, so that the output depends on no installed font. */
function createWidgetPreviewSvg(): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="480" height="480" viewBox="0 0 160 160">
    <clipPath id="card"><rect width="160" height="160" rx="${radii.card}"/></clipPath>
    <g clip-path="url(#card)">${createIllustrationSvg({ width: 160, height: 160 })}</g>
    <g transform="translate(8 122)" fill="none" stroke-width="1.6" stroke-linejoin="round">
      <rect width="69" height="30" rx="${radii.control}" fill="${colors.badge}"/>
      <path d="M23 16a5 5 0 1 1-5-5h2.5m-2.5-3l3 3-3 3" stroke="${colors.clockwise}"/>
      <g stroke="${colors.foreground}">
        <path d="M37.5 20v-9h-0.6l-4.2 6.4h7M41.2 19.2h1.7"/>
        <rect x="45.2" y="10.8" width="5.4" height="8.6" rx="2.7" ry="3.6"/>
        <circle cx="55.4" cy="12.3" r="1.7" stroke-width="1.1"/>
      </g>
    </g>
  </svg>`;
}

/** SVG source by output file name. */
export const ARTWORK: Record<string, string> = {
  'icon.png': createSquareSvg(ICON_EXTENT, SKY + LANDSCAPE),
  'adaptive-icon-background.png': createSquareSvg(ADAPTIVE_EXTENT, SKY),
  'adaptive-icon-foreground.png': createSquareSvg(ADAPTIVE_EXTENT, LANDSCAPE),
  // A themed icon uses only the alpha channel, so a gap separates the sun from the line.
  'adaptive-icon-monochrome.png': createSquareSvg(
    ADAPTIVE_EXTENT,
    `<g transform="translate(0 -5)">${drawHalfDisc(24, 1)}${drawHorizonLine(35, 4.5, 6)}</g>`,
  ),
  // Android 12 and newer crop the splash image to its inscribed circle.
  'splash.png': createSquareSvg(ICON_EXTENT, drawLevelLine(46) + SUN + drawHorizonLine(45, 1.8, 0)),
  'widget-preview.png': createWidgetPreviewSvg(),
};
