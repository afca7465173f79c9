import { ClipOp, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Entry } from '@/domain/journal/entry';
import { getDirection } from '@/domain/tilt/tilt';
import { colors } from '@/theme/tokens';

import { BADGE_ROW_HEIGHT_PT } from '../badge';
import { BADGE_METRICS, type BadgeFonts, drawBadge } from '../badge';
import { drawMarkers } from '../gauge';
import { getStraighteningScale } from '../geometry';
import { drawOverlayLine } from '../overlayLine';
import { type Drawing, drawPhoto, getImageSize } from './drawing';

/** The overlay is drawn as if the photo were this wide, so that it is readable on a phone. */
const REFERENCE_WIDTH_PT = 480;
/** On a shorter photo the badge would cover the horizon, so it gets a band below the photo. */
const MIN_BADGE_PHOTO_HEIGHT_PT = 180;
/** The badge moves to the top when the horizon is lower than this fraction of the height. */
const TOP_BADGE_MIN_HORIZON_Y = 0.7;

export function createPlainDrawing(photo: SkImage): Drawing {
  return { size: getImageSize(photo), draw: (canvas) => drawPhoto(canvas, photo) };
}

/** The photo at its own resolution, with the line, the horizon markers and the badge. */
export function createMeasuredDrawing(
  photo: SkImage,
  { angleDeg, horizonY }: Pick<Entry, 'angleDeg' | 'horizonY'>,
  fonts: BadgeFonts,
): Drawing {
  const { width, height } = getImageSize(photo);
  const pixelsPerPoint = width / REFERENCE_WIDTH_PT;
  const photoSizePt = { width: REFERENCE_WIDTH_PT, height: height / pixelsPerPoint };
  const bandHeightPt = photoSizePt.height < MIN_BADGE_PHOTO_HEIGHT_PT ? BADGE_ROW_HEIGHT_PT : 0;
  const isBadgeAtTop = bandHeightPt === 0 && (horizonY ?? 0) > TOP_BADGE_MIN_HORIZON_Y;
  const badgeAreaY = isBadgeAtTop ? 0 : photoSizePt.height + bandHeightPt - BADGE_ROW_HEIGHT_PT;

  return {
    size: { width, height: height + Math.round(bandHeightPt * pixelsPerPoint) },
    draw(canvas) {
      canvas.drawColor(Skia.Color(colors.surface));
      drawPhoto(canvas, photo);
      canvas.scale(pixelsPerPoint, pixelsPerPoint);
      canvas.save();
      canvas.clipRect({ x: 0, y: 0, ...photoSizePt }, ClipOp.Intersect, true);
      drawOverlayLine(canvas, photoSizePt, angleDeg);
      drawMarkers(canvas, photoSizePt, { angleDeg, direction: getDirection(angleDeg), horizonY });
      canvas.restore();
      canvas.translate(BADGE_METRICS.margin, badgeAreaY + BADGE_METRICS.margin);
      drawBadge(canvas, angleDeg, fonts);
    },
  };
}

/** The levelled photo, cropped to the largest rectangle of its aspect ratio. */
export function createStraightenedDrawing(photo: SkImage, angleDeg: number): Drawing {
  const { width, height } = getImageSize(photo);
  const scale = getStraighteningScale({ width, height }, angleDeg);
  const size = { width: Math.floor(width / scale), height: Math.floor(height / scale) };
  return {
    size,
    draw(canvas) {
      canvas.translate(size.width / 2, size.height / 2);
      canvas.rotate(angleDeg, 0, 0);
      canvas.translate(-width / 2, -height / 2);
      drawPhoto(canvas, photo);
    },
  };
}
