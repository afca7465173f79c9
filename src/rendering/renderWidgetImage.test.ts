import { Skia } from '@shopify/react-native-skia';

import { WIDGET_IMAGE_SIZE } from '@/domain/journal/widgetSnapshot';

import { renderWidgetImage } from './renderWidgetImage';
import { readPixels, renderJpeg } from './skiaImage';

const ANGLE_DEG = 20;

/** Returns a blue sky above red ground, with the horizon through the centre at `ANGLE_DEG`. */
function createThumbnail(size) {
  return renderJpeg(size, 1, (canvas) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color('red'));
    canvas.drawColor(Skia.Color('blue'));
    canvas.rotate(-ANGLE_DEG, size.width / 2, size.height / 2);
    canvas.drawRect(Skia.XYWHRect(-2000, size.height / 2, 6000, 2000), paint);
  });
}

/** Returns the channels, rounded to 0 or 1, at `offsetY` pixels below the horizon's right end. */
function getColorNearHorizon({ data, width, height }, offsetY) {
  const column = width - 5;
  const row = Math.round(height / 2 - (column - width / 2) * Math.tan((ANGLE_DEG * Math.PI) / 180));
  const offset = ((row + offsetY) * width + column) * 4;
  return Array.from(data.subarray(offset, offset + 3), (channel) => Math.round(channel / 255));
}

describe.each([
  { width: 533, height: 400 },
  { width: 400, height: 711 },
  { width: 1600, height: 400 },
])('a $width × $height thumbnail', (size) => {
  const renderPixels = () => readPixels(renderWidgetImage(createThumbnail(size), ANGLE_DEG));

  test('is rendered at the size that the widgets expect', () => {
    const { width, height } = renderPixels();

    expect({ width, height }).toEqual(WIDGET_IMAGE_SIZE);
  });

  test('has the white line between its sky and its ground', () => {
    const image = renderPixels();

    expect(getColorNearHorizon(image, -12)).toEqual([0, 0, 1]);
    expect(getColorNearHorizon(image, 0)).toEqual([1, 1, 1]);
    expect(getColorNearHorizon(image, 12)).toEqual([1, 0, 0]);
  });
});
