import { Skia } from '@shopify/react-native-skia';

import { readColorProfile } from './colorProfile';
import { renderWidgetImage } from './renderWidgetImage';
import { readPixels, renderJpeg } from './skiaImage';

const WIDGETKIT_MIN_LIMIT_PX = 349_905;

/** Returns a blue sky above red ground, with the horizon at 15% of the height. */
function createThumbnail(size, colorProfile = null) {
  const drawScene = (canvas) => {
    const paint = Skia.Paint();
    paint.setColor(Skia.Color('red'));
    canvas.drawColor(Skia.Color('blue'));
    canvas.drawRect(Skia.XYWHRect(0, size.height * 0.15, size.width, size.height), paint);
  };
  return renderJpeg(size, 1, drawScene, colorProfile);
}

function findHorizonY({ data, width, height }) {
  const rows = Array.from({ length: height }, (_, row) => row);
  return rows.findIndex((row) => data[row * width * 4] > 128) / height;
}

describe.each([
  { width: 533, height: 400 },
  { width: 400, height: 889 },
  { width: 1600, height: 400 },
  { width: 8192, height: 400 },
])('a $width × $height thumbnail', (size) => {
  const renderPixels = () => readPixels(renderWidgetImage(createThumbnail(size)));

  test("is within WidgetKit's limit for a small widget", () => {
    const { width, height } = renderPixels();

    expect(width * height).toBeLessThanOrEqual(WIDGETKIT_MIN_LIMIT_PX);
  });

  test('keeps its aspect ratio', () => {
    const { width, height } = renderPixels();

    expect(width / height / (size.width / size.height)).toBeCloseTo(1, 2);
  });

  test('keeps its horizon in position', () => {
    expect(findHorizonY(renderPixels())).toBeCloseTo(0.15, 1);
  });
});

test('a reduced thumbnail keeps its colour profile', () => {
  const profile = new TextEncoder().encode('RGB '.padStart(20));
  const thumbnailBytes = createThumbnail({ width: 1600, height: 400 }, profile);

  expect([...readColorProfile(renderWidgetImage(thumbnailBytes))]).toEqual([...profile]);
});
