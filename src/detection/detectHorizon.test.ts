import type { PixelImage } from '@/domain/photo/pixelImage';

import { renderScene } from '../../dev/scenes/renderScene';
import { detectHorizon, DETECTION_TIMEOUT_MS } from './detectHorizon';
import { toDegrees } from './math/scalar';
import {
  addBars,
  blendAtEdge,
  type Color,
  createImage,
  createTiltedImage,
  SEA,
  SKY,
} from './testing/images';

const LAND: Color = [44, 62, 48];
const LEVEL_HORIZON = createImage((_, y) => blendAtEdge(SKY, SEA, y));

async function getErrorDeg(image: PixelImage, expectedDeg: number): Promise<number> {
  const { angleRad } = await detectHorizon(image);
  return angleRad === null ? Infinity : Math.abs(toDegrees(angleRad) - expectedDeg);
}

async function getStatus(image: PixelImage): Promise<string> {
  return (await detectHorizon(image)).status;
}

function getRidgeHeight(x: number): number {
  return 9 * Math.sin(x / 17) + 4 * Math.sin(x / 7 + 1) + 2 * Math.sin(x / 3);
}

function getSkyColor(y: number): Color {
  return [170 + y / 2, 205 + y / 3, 240];
}

describe('drawings', () => {
  test.each<[string, Color, Color]>([
    ['day', SKY, SEA],
    ['sunset', [250, 150, 60], [40, 20, 50]],
    ['night', [20, 25, 50], [5, 5, 12]],
    ['dark sky over sand', [30, 50, 120], [230, 190, 160]],
    ['greyscale', 200, 90],
    ['haze', 180, 170],
    ['equal luminance', [200, 90, 90], [60, 150, 150]],
  ])('measures two flat colours: %s', async (_, above, below) => {
    const image = createTiltedImage(-2.3, (_x, y) => blendAtEdge(above, below, y));
    expect(await getErrorDeg(image, -2.3)).toBeLessThan(0.03);
  });

  test('measures two gradients', async () => {
    const image = createTiltedImage(7, (_, y) => blendAtEdge(getSkyColor(y), 90 - y / 2, y));
    expect(await getErrorDeg(image, 7)).toBeLessThan(0.03);
  });

  test('measures an edge that is not antialiased', async () => {
    const image = createTiltedImage(2.3, (_, y) => (y < 0 ? SKY : SEA));
    expect(await getErrorDeg(image, 2.3)).toBeLessThan(0.03);
  });

  test.each([-100, 100])('measures a horizon %i px from the centre', async (offset) => {
    const image = createTiltedImage(1.5, (_, y) => blendAtEdge(SKY, SEA, y - offset));
    expect(await getErrorDeg(image, 1.5)).toBeLessThan(0.03);
  });

  test.each([-100, 80])('does not take a level horizon at %i px for a bar', async (offset) => {
    const image = createImage((_, y) => blendAtEdge(SKY, SEA, y - offset));
    expect(await getErrorDeg(image, 0)).toBeLessThan(0.03);
  });

  test('gives a positive angle when the right end is higher', async () => {
    const result = await detectHorizon(createImage((x, y) => blendAtEdge(SKY, SEA, y + 0.1 * x)));
    expect(result.angleRad).toBeCloseTo(Math.atan(0.1), 3);
  });

  test('follows the trend of a ridge that has no straight line', async () => {
    const image = createTiltedImage(9, (x, y) =>
      blendAtEdge(getSkyColor(y), LAND, y + getRidgeHeight(x)),
    );
    expect(await getErrorDeg(image, 9)).toBeLessThan(3);
  });

  test('follows the verticals of a street and not its sloping roof line', async () => {
    const image = createTiltedImage(
      -3,
      (x, y) => {
        const depthPx = y + 90 - 0.2 * x;
        const windowDistancePx = Math.min(6 * Math.sin(x / 6), -7 * Math.sin(depthPx / 7));
        return blendAtEdge(SKY, blendAtEdge(130, 40, windowDistancePx), depthPx);
      },
      { width: 640, height: 480 },
    );
    expect(await getErrorDeg(image, -3)).toBeLessThan(0.2);
  });

  test('refuses a single steep slope', async () => {
    const image = createImage((x, y) =>
      blendAtEdge(getSkyColor(y), LAND, y + 0.6 * x + getRidgeHeight(x) / 2),
    );
    expect(await getStatus(image)).toBe('none');
  });

  test.each<[string, (x: number, y: number) => Color]>([
    ['a gradient with no edge', (_, y) => getSkyColor(y)],
    ['stripes', (_, y) => (Math.floor(y / 20) % 2 ? 230 : 40)],
    ['a checkerboard', (x, y) => ((Math.floor(x / 30) + Math.floor(y / 30)) % 2 ? 230 : 40)],
  ])('refuses %s', async (_, getColor) => {
    expect(await getStatus(createTiltedImage(3, getColor))).toBe('none');
  });
});

describe.each(['sea', 'ridge', 'skyline'] as const)('a rendered %s', (kind) => {
  test.each([
    { angleDeg: 0, width: 320, height: 240 },
    { angleDeg: -2.3, width: 640, height: 480 },
    { angleDeg: -44, width: 240, height: 320 },
    { angleDeg: 44, width: 640, height: 160 },
  ])('is measured at $angleDeg° in $width x $height', async (scene) => {
    const image = renderScene({ kind, seed: 3, ...scene });
    expect(await getErrorDeg(image, scene.angleDeg)).toBeLessThan(0.03);
  });

  test.each([46, -60, 90])('is refused at %i°', async (angleDeg) => {
    const image = renderScene({ kind, angleDeg, width: 320, height: 240, seed: 4 });
    expect(await getStatus(image)).toBe('none');
  });
});

describe('a tilted sea', () => {
  const sea = renderScene({ kind: 'sea', angleDeg: -2.3, width: 480, height: 320, seed: 1 });

  test.each([
    ['a caption bar', 255, { bottom: 50 }],
    ['a letterbox', 0, { top: 40, bottom: 40 }],
    ['a frame', 240, { top: 12, bottom: 60, side: 12 }],
  ])('is measured inside %s', async (_, color, bars) => {
    expect(await getErrorDeg(addBars(sea, color, bars), -2.3)).toBeLessThan(0.03);
  });

  test('has its height reported as a fraction of the whole framed image', async () => {
    const result = await detectHorizon(addBars(sea, 255, { bottom: 80 }));
    expect(result).toMatchObject({ horizonY: expect.closeTo(160 / 400, 2) });
  });

  test('is a measurement and not an estimate', async () => {
    expect(await detectHorizon(sea)).toMatchObject({ isEstimate: false });
  });
});

describe('position', () => {
  test.each([0.2, 0.5, 0.75])('finds a rendered sea at horizonY %d', async (horizonY) => {
    const image = renderScene({
      kind: 'sea',
      angleDeg: 6,
      horizonY,
      width: 240,
      height: 320,
      seed: 2,
    });
    expect(await detectHorizon(image)).toMatchObject({ horizonY: expect.closeTo(horizonY, 2) });
  });

  test("gives a ridge its skyline's typical height", async () => {
    const image = createImage((x, y) =>
      blendAtEdge(getSkyColor(y), LAND, y + 24 + getRidgeHeight(x)),
    );
    expect(await detectHorizon(image)).toMatchObject({ horizonY: expect.closeTo(0.4, 1) });
  });

  test('puts horizonVisibleX at the centre of a clear horizon', async () => {
    expect(await detectHorizon(LEVEL_HORIZON)).toMatchObject({ horizonVisibleX: 0.5 });
  });

  test('puts horizonVisibleX beside a headland', async () => {
    const image = createImage((x, y) =>
      x < 20 + y / 2 + getRidgeHeight(y) && y > -70 ? LAND : blendAtEdge(SKY, SEA, y),
    );
    const result = await detectHorizon(image);
    expect(result.status === 'ok' && result.horizonVisibleX).toBeGreaterThan(0.65);
  });
});

describe('a hint', () => {
  const seaWithPier = createImage((x, y) =>
    blendAtEdge(blendAtEdge(SKY, SEA, y + 60), 150, y - 50 + 0.2 * x),
  );

  test.each([
    ['the horizon', 0.25, 0],
    ['a point just above the horizon', 0.23, 0],
    ['a pier', 170 / 240, Math.atan(0.2)],
  ])('on %s measures that edge', async (_, y, expectedRad) => {
    const result = await detectHorizon(seaWithPier, { hint: { x: 0.5, y } });
    expect(result.angleRad).toBeCloseTo(expectedRad, 3);
  });

  test('in empty sky gives none', async () => {
    expect((await detectHorizon(seaWithPier, { hint: { x: 0.5, y: 0.1 } })).status).toBe('none');
  });

  test('overrides the refusal of a scene', async () => {
    const stripes = createTiltedImage(3, (_, y) => (Math.floor(y / 20) % 2 ? 230 : 40));
    const result = await detectHorizon(stripes, { hint: { x: 0.5, y: 0.5 } });
    expect(toDegrees(result.angleRad!)).toBeCloseTo(3, 1);
  });

  test('is a point of the whole framed image', async () => {
    const image = addBars(seaWithPier, 0, { top: 120, bottom: 120 });
    const result = await detectHorizon(image, { hint: { x: 0.5, y: 180 / 480 } });
    expect(result).toMatchObject({ horizonY: expect.closeTo(180 / 480, 2) });
  });
});

test.each([1, 2, 3])('refuses the rendered face of seed %i', async (seed) => {
  const image = renderScene({ kind: 'face', angleDeg: 0, width: 240, height: 320, seed });
  expect(await detectHorizon(image)).toEqual({
    status: 'none',
    angleRad: null,
    confidence: null,
    message: 'No clear horizon found',
  });
});

test.each([
  ['blue', [0.7, 0.6, 1.4]],
  ['red', [1.3, 0.5, 0.3]],
  ['dim', [0.3, 0.3, 0.4]],
])('refuses a face in %s light', async (_, gains) => {
  const face = renderScene({ kind: 'face', angleDeg: 0, width: 240, height: 320, seed: 1 });
  const data = face.data.map((level, index) => Math.min(255, level * (gains[index % 4] ?? 1)));
  expect(await getStatus({ ...face, data })).toBe('none');
});

test('reports pixel data of the wrong length as an error', async () => {
  expect(await detectHorizon({ data: new Uint8Array(12), width: 2, height: 2 })).toMatchObject({
    status: 'error',
    message: 'image.data has 12 bytes, expected 16 for 2x2 RGBA',
  });
});

describe('interruption', () => {
  afterEach(() => jest.useRealTimers());

  test('lets timers run before it finishes', async () => {
    const onTimer = jest.fn();
    setTimeout(onTimer, 0);
    await detectHorizon(LEVEL_HORIZON);
    expect(onTimer).toHaveBeenCalled();
  });

  test('runs no stage when deadlineMs has passed', async () => {
    const yieldControl = jest.fn();
    const result = await detectHorizon(LEVEL_HORIZON, { deadlineMs: 0, yieldControl });
    expect(result).toMatchObject({ status: 'error', message: 'Detection timed out' });
    expect(yieldControl).not.toHaveBeenCalled();
  });

  test('times out after DETECTION_TIMEOUT_MS by default', async () => {
    jest.useFakeTimers();
    const yieldControl = jest.fn(async () => jest.advanceTimersByTime(DETECTION_TIMEOUT_MS / 2));
    const result = await detectHorizon(LEVEL_HORIZON, { yieldControl });
    expect(result).toMatchObject({ status: 'error', message: 'Detection timed out' });
    expect(yieldControl).toHaveBeenCalledTimes(2);
  });

  test('stops at the end of the stage in which it is cancelled', async () => {
    const yieldControl = jest.fn();
    const isCancelled = (): boolean => yieldControl.mock.calls.length > 0;
    const result = await detectHorizon(LEVEL_HORIZON, { isCancelled, yieldControl });
    expect(result).toMatchObject({ status: 'error', message: 'Detection was cancelled' });
    expect(yieldControl).toHaveBeenCalledTimes(1);
  });
});
