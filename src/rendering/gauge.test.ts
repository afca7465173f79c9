import { Skia } from '@shopify/react-native-skia';

import { drawGauge, getBadgeCorner } from './gauge';
import { readPixels, renderJpeg } from './skiaImage';

const SIZE = { width: 400, height: 400 };
/** Its horizon crosses the left edge at y = 285 and the right edge at y = 355. */
const GAUGE = { angleDeg: -10, direction: 'clockwise', horizonY: 0.8 };

/** Returns the colour at (x, y) of `gauge` drawn over black. */
function readGaugeColor(gauge, x, y) {
  const jpegBytes = renderJpeg(SIZE, 1, (canvas) => {
    canvas.clear(Skia.Color('black'));
    drawGauge(canvas, SIZE, gauge);
  });
  const [red, green, blue] = readPixels(jpegBytes).data.subarray((y * SIZE.width + x) * 4);
  return { red, green, blue };
}

test('the white line passes through the centre', () => {
  expect(readGaugeColor(GAUGE, 300, 217).blue).toBeGreaterThan(200);
});

test('the level line is dashed', () => {
  expect(readGaugeColor(GAUGE, 2, 200).blue).toBeGreaterThan(60);
  expect(readGaugeColor(GAUGE, 6, 200).blue).toBeLessThan(30);
});

test("the wedge has the direction's colour", () => {
  const { red, blue } = readGaugeColor(GAUGE, 380, 215);

  expect(red - blue).toBeGreaterThan(60);
});

test.each([
  ['left', 3, 285],
  ['right', 396, 354],
])('a marker is where the horizon crosses the %s edge', (_edge, x, y) => {
  expect(readGaugeColor(GAUGE, x, y).red).toBeGreaterThan(200);
});

test('a steep horizon has a marker on the bottom edge', () => {
  expect(readGaugeColor({ ...GAUGE, angleDeg: -45 }, 277, 397).red).toBeGreaterThan(200);
});

test('a null horizonY draws no marker', () => {
  expect(readGaugeColor({ ...GAUGE, horizonY: null }, 3, 285).red).toBeLessThan(10);
});

test.each([
  [0.8, -2, { isTop: true, isLeft: true }],
  [0.2, -2, { isTop: false, isLeft: true }],
  [0.8, -20, { isTop: true, isLeft: false }],
  [0.2, 20, { isTop: false, isLeft: false }],
  [null, 0, { isTop: true, isLeft: true }],
])('with horizonY %s and angleDeg %d the badge corner is %j', (horizonY, angleDeg, expected) => {
  const photo = { photoWidth: 400, photoHeight: 300, angleDeg, horizonY, horizonVisibleX: 0.5 };

  expect(getBadgeCorner(photo)).toEqual(expected);
});
