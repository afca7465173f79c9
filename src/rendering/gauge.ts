import { ClipOp, PaintStyle, type SkCanvas, Skia } from '@shopify/react-native-skia';

import type { Size } from '@/domain/photo/photoSize';
import type { Point } from '@/domain/photo/rect';
import { type Direction, getDirection } from '@/domain/tilt/tilt';
import { colors } from '@/theme/tokens';

import { getHorizonSegment, getOverlayLine } from './geometry';
import { getCroppedHorizonY, getFocalPoint, type PhotoHorizon } from './horizonCrop';
import { drawOverlayLine } from './overlayLine';

const WEDGE_OPACITY = 0.42;
/** Lengths are in points. */
const LEVEL_LINE = { width: 1, dashIntervals: [4, 4], opacity: 0.85 };
const MARKER_OUTLINE_WIDTH_PT = 2;
/** A triangle that points along x. Its base is beyond the edge, so the clip makes it flush. */
const MARKER_VERTICES = [
  { x: 11, y: 0 },
  { x: -11, y: -13 },
  { x: -11, y: 13 },
];
/** Below this tilt, the left and right corners are about equally far from the horizon. */
const STEEP_TILT_DEG = 5;

export interface Gauge {
  angleDeg: number;
  /** Sets the colour. It is not derived from `angleDeg`, which passes through level in a sweep. */
  direction: Direction;
  /** As a fraction of the drawn image's height. Null omits the markers. */
  horizonY: number | null;
}

export interface Corner {
  isTop: boolean;
  isLeft: boolean;
}

/** Returns the gauge of `photo` when it is cropped to `frame` by `getHorizonCrop`. */
export function getGauge(photo: PhotoHorizon, frame: Size): Gauge {
  return {
    angleDeg: photo.angleDeg,
    direction: getDirection(photo.angleDeg),
    horizonY: getCroppedHorizonY(photo, frame),
  };
}

/** Returns the corner that is furthest from the horizon, in `photo` and in any crop of it. */
export function getBadgeCorner(photo: PhotoHorizon): Corner {
  const isTop = getFocalPoint(photo).y >= 0.5;
  const isRightEndHigher = photo.angleDeg > 0;
  const isSteep = Math.abs(photo.angleDeg) >= STEEP_TILT_DEG;
  return { isTop, isLeft: !isSteep || isTop === isRightEndHigher };
}

function drawWedge(canvas: SkCanvas, size: Size, { angleDeg, direction }: Gauge): void {
  'worklet';
  const { start, end } = getOverlayLine(size, angleDeg);
  const levelY = size.height / 2;
  const path = Skia.Path.Polygon(
    [start, end, { x: end.x, y: levelY }, { x: start.x, y: levelY }],
    true,
  );
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors[direction]));
  paint.setAlphaf(WEDGE_OPACITY);
  canvas.drawPath(path, paint);
  for (const resource of [path, paint]) resource.dispose();
}

function drawLevelLine(canvas: SkCanvas, { width, height }: Size): void {
  'worklet';
  const dashEffect = Skia.PathEffect.MakeDash(LEVEL_LINE.dashIntervals, 0);
  const paint = Skia.Paint();
  paint.setColor(Skia.Color(colors.overlayLine));
  paint.setAlphaf(LEVEL_LINE.opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(LEVEL_LINE.width);
  paint.setPathEffect(dashEffect);
  canvas.drawLine(0, height / 2, width, height / 2, paint);
  for (const resource of [dashEffect, paint]) resource.dispose();
}

function drawMarker(canvas: SkCanvas, position: Point, rotationDeg: number, color: string): void {
  'worklet';
  const path = Skia.Path.Polygon(MARKER_VERTICES, true);
  const paint = Skia.Paint();
  canvas.save();
  canvas.translate(position.x, position.y);
  canvas.rotate(rotationDeg, 0, 0);
  paint.setColor(Skia.Color(colors.overlayOutline));
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(MARKER_OUTLINE_WIDTH_PT);
  canvas.drawPath(path, paint);
  paint.setColor(Skia.Color(color));
  paint.setStyle(PaintStyle.Fill);
  canvas.drawPath(path, paint);
  canvas.restore();
  for (const resource of [path, paint]) resource.dispose();
}

/** Draws a marker where the horizon leaves each edge of an image of `size`, in points. */
export function drawMarkers(canvas: SkCanvas, size: Size, gauge: Gauge): void {
  'worklet';
  const { angleDeg, direction, horizonY } = gauge;
  const horizon = horizonY === null ? null : getHorizonSegment(size, angleDeg, horizonY);
  if (!horizon) return;
  drawMarker(canvas, horizon.start, -angleDeg, colors[direction]);
  drawMarker(canvas, horizon.end, 180 - angleDeg, colors[direction]);
}

/**
 * Draws the centre line, the dashed level line, the wedge between them and the horizon markers
 * over an image of `size`, in points, at the origin.
 */
export function drawGauge(canvas: SkCanvas, size: Size, gauge: Gauge): void {
  'worklet';
  canvas.save();
  canvas.clipRect(Skia.XYWHRect(0, 0, size.width, size.height), ClipOp.Intersect, true);
  drawWedge(canvas, size, gauge);
  drawLevelLine(canvas, size);
  drawOverlayLine(canvas, size, gauge.angleDeg);
  drawMarkers(canvas, size, gauge);
  canvas.restore();
}
