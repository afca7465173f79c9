import { type SkCanvas, type SkFont, Skia } from '@shopify/react-native-skia';

import { formatTiltLabel, getDirection } from '@/domain/tilt/tilt';
import { getDirectionGlyph } from '@/theme/directionIcons';
import { colors, radii, typeScale } from '@/theme/tokens';

import { createTypeface } from './typeface';

/** In points, for the badge on screen and in the export. */
export const BADGE_METRICS = { margin: 12, height: 36, padding: 12, iconSize: 16, gap: 6 } as const;
export const BADGE_ROW_HEIGHT_PT = BADGE_METRICS.height + 2 * BADGE_METRICS.margin;

export interface BadgeFonts {
  labelBytes: Uint8Array;
  iconBytes: Uint8Array;
}

function createFont(fontBytes: Uint8Array, fontSize: number): SkFont {
  const font = Skia.Font(createTypeface(fontBytes), fontSize);
  // Hinting rounds glyph advances to whole points, which shows once the canvas is scaled.
  font.setLinearMetrics(true);
  return font;
}

/** On a phone, `font.getTextWidth` truncates its sum to an integer after every glyph. */
function getTextWidth(font: SkFont, text: string): number {
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((sum, width) => sum + width, 0);
}

function getCenteredBaseline(font: SkFont): number {
  const { ascent, descent } = font.getMetrics();
  return (BADGE_METRICS.height - ascent - descent) / 2;
}

/** Draws the tilt badge at the origin of a canvas whose unit is the point. */
export function drawBadge(canvas: SkCanvas, angleDeg: number, fonts: BadgeFonts): void {
  const { height, padding, iconSize, gap } = BADGE_METRICS;
  const direction = getDirection(angleDeg);
  const label = formatTiltLabel(angleDeg);
  const icon = getDirectionGlyph(direction);
  const labelFont = createFont(fonts.labelBytes, typeScale.caption.fontSize);
  const iconFont = createFont(fonts.iconBytes, iconSize);
  const labelX = padding + iconSize + gap;
  const bounds = Skia.XYWHRect(0, 0, labelX + getTextWidth(labelFont, label) + padding, height);
  const paint = Skia.Paint();

  paint.setColor(Skia.Color(colors.badge));
  canvas.drawRRect(Skia.RRectXY(bounds, radii.control, radii.control), paint);
  paint.setColor(Skia.Color(colors[direction]));
  canvas.drawText(icon, padding, getCenteredBaseline(iconFont), paint, iconFont);
  paint.setColor(Skia.Color(colors.foreground));
  canvas.drawText(label, labelX, getCenteredBaseline(labelFont), paint, labelFont);

  for (const resource of [paint, labelFont, iconFont]) resource.dispose();
}
