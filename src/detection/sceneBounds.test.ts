import { sampleNoise } from '../../dev/scenes/noise';
import { renderScene } from '../../dev/scenes/renderScene';
import { getFullBounds } from './image/border';
import { findSceneBounds } from './sceneBounds';
import { addBars, blendAtEdge, type Color, createImage, SEA, SKY } from './testing/images';

const GROUND_Y_PX = 72;
const BLACK = 5;

function getCloudColor(x: number, y: number): Color {
  return blendAtEdge(SKY, 245, 4 * (sampleNoise(x / 60 + 5, y / 20 + 8) - 0.7));
}

const CLOUDS_OVER_GROUND = createImage((x, y) => (y < GROUND_Y_PX ? getCloudColor(x, y) : BLACK));

test('keeps flat ground under a cloudy sky', () => {
  expect(findSceneBounds(CLOUDS_OVER_GROUND)).toEqual(getFullBounds(CLOUDS_OVER_GROUND));
});

test.each([-100, 80])('keeps two flat regions that meet %i px from the centre', (offsetPx) => {
  const image = createImage((_, y) => blendAtEdge(SKY, SEA, y - offsetPx));
  expect(findSceneBounds(image)).toEqual(getFullBounds(image));
});

test('removes a bar that holds text, even under the sky', () => {
  const isText = (x, y) => Math.abs(y - 96) < 6 && x < 0 && Math.floor(x / 3) % 2 === 0;
  const image = createImage((x, y) => {
    if (y < GROUND_Y_PX) return getCloudColor(x, y);
    return isText(x, y) ? 200 : BLACK;
  });
  expect(findSceneBounds(image).height).toBe(190);
});

test('removes a blank bar under a sea', () => {
  const sea = renderScene({ kind: 'sea', angleDeg: 2, width: 320, height: 240, seed: 1 });
  expect(findSceneBounds(addBars(sea, 255, { bottom: 40 })).height).toBe(238);
});
