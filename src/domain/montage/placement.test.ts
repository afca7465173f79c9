import * as fc from 'fast-check';

import { createEntry } from '../../../tests/support/createEntry';
import { getDecodeSize, MAX_ZOOM, placePhoto } from './placement';

const SLICE = { width: 32, height: 420 };
const PHOTO_FIELDS = { photoWidth: 4000, photoHeight: 3000, angleDeg: 0 };

const fractionArbitrary = fc.integer({ min: 0, max: 100 }).map((percentage) => percentage / 100);
const entryArbitrary = fc
  .record({
    photoWidth: fc.integer({ min: 300, max: 8192 }),
    photoHeight: fc.integer({ min: 300, max: 4000 }),
    angleDeg: fc.integer({ min: -45, max: 45 }),
    horizonY: fractionArbitrary,
    horizonVisibleX: fractionArbitrary,
  })
  .map(createEntry);
const frameArbitrary = fc.record({
  width: fc.integer({ min: 4, max: 3840 }),
  height: fc.integer({ min: 40, max: 3120 }),
});

/** Returns the frame's corners as fractions of the photo's size. */
function listCorners(entry, frame, { anchorX, anchorY, scale }) {
  const angleRad = (entry.angleDeg * Math.PI) / 180;
  const [cosine, sine] = [Math.cos(angleRad), Math.sin(angleRad)];
  return [-frame.width / 2, frame.width / 2].flatMap((x) =>
    [-frame.height / 2, frame.height / 2].map((y) => ({
      x: anchorX + (x * cosine + y * sine) / scale / entry.photoWidth,
      y: anchorY + (y * cosine - x * sine) / scale / entry.photoHeight,
    })),
  );
}

test('the cut is at horizonVisibleX', () => {
  const entry = createEntry({ ...PHOTO_FIELDS, horizonY: 0.4, horizonVisibleX: 0.83 });
  expect(placePhoto(entry, SLICE)).toMatchObject({ anchorX: 0.83, anchorY: 0.4 });
});

test('a wide frame moves the cut inwards instead of zooming', () => {
  const entry = createEntry({ ...PHOTO_FIELDS, horizonY: 0.5, horizonVisibleX: 0.95 });
  expect(placePhoto(entry, { width: 400, height: 300 }).anchorX).toBeCloseTo(0.58);
});

test('an unknown position is the centre', () => {
  expect(placePhoto(createEntry(PHOTO_FIELDS), SLICE)).toMatchObject({
    anchorX: 0.5,
    anchorY: 0.5,
    scale: SLICE.height / 3000,
  });
});

test('the zoom never exceeds MAX_ZOOM', () => {
  fc.assert(
    fc.property(entryArbitrary, frameArbitrary, (entry, frame) => {
      const baseScale = Math.max(frame.width / entry.photoWidth, frame.height / entry.photoHeight);
      expect(placePhoto(entry, frame).scale).toBeLessThanOrEqual(MAX_ZOOM * baseScale);
    }),
  );
});

test('below MAX_ZOOM, every corner of the frame is inside the photo', () => {
  fc.assert(
    fc.property(entryArbitrary, frameArbitrary, (entry, frame) => {
      const placement = placePhoto(entry, frame);
      fc.pre(placement.coversFrame);
      for (const { x, y } of listCorners(entry, frame, placement)) {
        expect(Math.max(Math.abs(x - 0.5), Math.abs(y - 0.5))).toBeLessThan(0.5 + 1e-9);
      }
    }),
  );
});

test.each([
  ['the scale', 0.25, 6e6, 1000],
  ['the pixel limit', 1, 3e6, 2000],
  ['the stored size', 2, 20e6, 4000],
])('the decode size follows %s', (_name, scale, maxPixelCount, width) => {
  expect(getDecodeSize(createEntry(PHOTO_FIELDS), scale, maxPixelCount).width).toBe(width);
});
