import type { WidgetPhotoLayout } from '@/domain/journal/widgetSnapshot';
import type { Size } from '@/domain/photo/photoSize';
import type { Rect } from '@/domain/photo/rect';
import { getOverlayLine } from '@/rendering/geometry';
import { OVERLAY_STROKES } from '@/theme/tokens';

/**
 * Returns the photo's bounds when it covers a widget of `size`. The focal point has the same
 * relative position in the widget as in the photo, so it is always visible.
 */
export function getPhotoBounds(
  { aspectRatio, focalX, focalY }: WidgetPhotoLayout,
  size: Size,
): Rect {
  const height = Math.max(size.height, size.width / aspectRatio);
  const width = height * aspectRatio;
  return { x: focalX * (size.width - width), y: focalY * (size.height - height), width, height };
}

export function createLineSvg(size: Size, angleDeg: number): string {
  const { width, height } = size;
  const { start, end } = getOverlayLine(size, angleDeg);
  const path = `M${start.x} ${start.y}L${end.x} ${end.y}`;
  const strokes = OVERLAY_STROKES.map(
    (stroke) => `<path d="${path}" stroke="${stroke.color}" stroke-width="${stroke.width}"/>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    ${strokes.join('')}
  </svg>`;
}
