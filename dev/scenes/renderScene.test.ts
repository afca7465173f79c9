import type { PixelImage } from '@/domain/photo/pixelImage';

import { renderScene, type SceneOptions } from './renderScene';

const DEFAULT_OPTIONS: SceneOptions = { kind: 'sea', angleDeg: 0, width: 96, height: 64, seed: 1 };

function getBrightness({ data, width }: PixelImage, column: number, row: number): number {
  const offset = (row * width + column) * 4;
  return data.subarray(offset, offset + 3).reduce((sum, channel) => sum + channel, 0);
}

/** Returns the centroid of the vertical brightness step within three pixels of `nearRow`. */
function locateEdge(image: PixelImage, column: number, nearRow: number): number {
  let weightSum = 0;
  let weightedRowSum = 0;
  for (let row = nearRow - 2; row <= nearRow + 2; row++) {
    const weight = getBrightness(image, column, row) - getBrightness(image, column, row - 1);
    weightSum += weight;
    weightedRowSum += weight * row;
  }
  return weightedRowSum / weightSum;
}

/** Fits a line through the image centre to the edge found near `nearAngleDeg`. */
function measureAngleDeg(image: PixelImage, nearAngleDeg: number): number {
  let productSum = 0;
  let squareSum = 0;
  for (let column = 0; column < image.width; column++) {
    const x = column + 0.5 - image.width / 2;
    const nearRow = Math.round(image.height / 2 - x * Math.tan((nearAngleDeg * Math.PI) / 180));
    if (nearRow < 3 || nearRow > image.height - 3) continue;
    productSum += x * (image.height / 2 - locateEdge(image, column, nearRow));
    squareSum += x * x;
  }
  return (Math.atan(productSum / squareSum) * 180) / Math.PI;
}

describe.each(['sea', 'ridge', 'skyline'] as const)('a %s scene', (kind) => {
  test.each([-60, -2.3, 0, 0.05, 17])('has its horizon within 0.01° of %d°', (angleDeg) => {
    const image = renderScene({ kind, angleDeg, width: 640, height: 480, seed: 2 });

    expect(Math.abs(measureAngleDeg(image, angleDeg) - angleDeg)).toBeLessThan(0.01);
  });
});

describe.each(['sea', 'ridge', 'skyline', 'face'] as const)('the pixels of a %s scene', (kind) => {
  const options = { ...DEFAULT_OPTIONS, kind };

  test('are equal for equal options', () => {
    expect(renderScene(options).data).toEqual(renderScene(options).data);
  });

  test('differ between seeds', () => {
    expect(renderScene({ ...options, seed: 2 }).data).not.toEqual(renderScene(options).data);
  });
});

test('keeps the angle in a portrait image with odd dimensions', () => {
  const image = renderScene({ ...DEFAULT_OPTIONS, angleDeg: 4.8, width: 451, height: 801 });

  expect(measureAngleDeg(image, 4.8)).toBeCloseTo(4.8, 2);
});

test.each([0.25, 0.8])('puts the horizon at horizonY %d in the centre column', (horizonY) => {
  const image = renderScene({ ...DEFAULT_OPTIONS, angleDeg: 5, horizonY, width: 301, height: 400 });

  expect(locateEdge(image, 150, horizonY * 400)).toBeCloseTo(horizonY * 400, 0);
});
