import { blendAtEdge, createImage, createTiltedImage, SEA, SKY, toStrips } from '../testing/images';
import { sampleBand } from './band';

const LEVEL_LINE = { slope: 0, intercept: 0 };

test.each([
  ['above', -5, SKY],
  ['below', 5, SEA],
])('gives the colour %s a tilted line', (_, offsetPx, expectedColor) => {
  const strips = toStrips(createTiltedImage(-20, (_x, y) => blendAtEdge(SKY, SEA, y)));
  const line = { slope: Math.tan((20 * Math.PI) / 180), intercept: 0 };
  const { red, green, blue } = sampleBand(strips, line, [2, 60], [offsetPx]);
  expect([red, green, blue]).toEqual(expectedColor);
});

test('tells vertical texture from horizontal', () => {
  const strips = toStrips(createImage((_, y) => 128.5 + y));
  expect(sampleBand(strips, LEVEL_LINE, [10], [5])).toMatchObject({
    horizontalTexture: 0,
    verticalTexture: 2,
  });
});

test.each([
  [-500, 1],
  [500, 238],
])('reads an offset of %i px from row %i, inside the image', (offsetPx, expectedRow) => {
  const strips = toStrips(createImage((_, y) => y + 119.5));
  expect(sampleBand(strips, LEVEL_LINE, [0], [offsetPx]).green).toBe(expectedRow);
});
