import { createDirectionHistogram } from './directionHistogram';
import { EdgeMap } from './edgeMap';
import { findEdgePoints } from './edgePoints';
import { type HorizonLine, selectHorizonLine } from './horizonLine';
import { findHoughLines } from './houghLines';
import { blendAtEdge, type Color, createImage, SEA, SKY, toStrips } from './testing/images';

function findLine(getColor: (x: number, y: number) => Color): HorizonLine | null {
  const strips = toStrips(createImage(getColor));
  const edgeMap = new EdgeMap(findEdgePoints(strips));
  const edgels = edgeMap.findEdgels();
  const houghLines = findHoughLines(edgels, Math.hypot(strips.width, strips.height));
  return selectHorizonLine(strips, edgeMap, houghLines, createDirectionHistogram(edgels));
}

test('locates a line to a fraction of a pixel', () => {
  expect(findLine((x, y) => blendAtEdge(SKY, SEA, y - 20.3 - 0.05 * x))).toMatchObject({
    slope: expect.closeTo(0.05, 3),
    intercept: expect.closeTo(20.3, 1),
  });
});

test('coverage is the visible share of the line', () => {
  const line = findLine((x, y) => (x < 0 ? 30 : blendAtEdge(SKY, SEA, y)));
  expect(line?.coverage).toBeCloseTo(0.5);
});

test('prefers a faint boundary to a strong wire', () => {
  const line = findLine((x, y) =>
    Math.abs(y + 60 - 0.1 * x) < 1.5 ? 0 : blendAtEdge(200, 185, y),
  );
  expect(line?.angleDeg).toBeCloseTo(0);
});

test('is not tilted by a low coast that continues the horizon', () => {
  const line = findLine((x, y) => blendAtEdge(SKY, SEA, x > 90 ? y + 3 : y));
  expect(line?.angleDeg).toBeCloseTo(0);
});

test('follows the luma edge when chroma has half the resolution', () => {
  const slope = 0.005;
  const line = findLine((x, y) => {
    const luma = 140 - 30 * Math.min(1, Math.max(0, y - slope * x + 0.5));
    const chroma = y < 0 ? 40 : -40;
    return [luma - 1.402 * chroma, luma + 0.37 * chroma, luma + 1.772 * chroma];
  });
  expect(line?.slope).toBeCloseTo(slope, 3);
});

test('a lone complete line is dominant', () => {
  expect(findLine((_, y) => blendAtEdge(SKY, SEA, y))?.isDominant).toBe(true);
});

test('one of several complete lines is not dominant', () => {
  expect(findLine((_, y) => (Math.floor(y / 50) % 2 ? SKY : SEA))?.isDominant).toBe(false);
});

test('finds no line in a flat image', () => {
  expect(findLine(() => SKY)).toBeNull();
});
