import * as fc from 'fast-check';

import { getCroppedHorizonY, getFocalPoint, getHorizonCrop } from './horizonCrop';

const PORTRAIT = {
  photoWidth: 900,
  photoHeight: 1600,
  angleDeg: 0,
  horizonY: 0.9,
  horizonVisibleX: 0.5,
};
const SQUARE_FRAME = { width: 120, height: 120 };

const sideArbitrary = fc.integer({ min: 20, max: 8192 });
const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
const frameArbitrary = fc.record({ width: sideArbitrary, height: sideArbitrary });
const photoArbitrary = fc.record({
  photoWidth: sideArbitrary,
  photoHeight: sideArbitrary,
  angleDeg: fc.double({ min: -45, max: 45, noNaN: true }),
  horizonY: fractionArbitrary,
  horizonVisibleX: fractionArbitrary,
});

test('every crop has the aspect ratio of its frame', () => {
  fc.assert(
    fc.property(photoArbitrary, frameArbitrary, (photo, frame) => {
      const crop = getHorizonCrop(photo, frame);

      expect(crop.width / crop.height).toBeCloseTo(frame.width / frame.height);
    }),
  );
});

test('the focal point keeps its relative position in every crop', () => {
  fc.assert(
    fc.property(photoArbitrary, frameArbitrary, (photo, frame) => {
      const crop = getHorizonCrop(photo, frame);
      const { x, y } = getFocalPoint(photo);

      expect((x * photo.photoWidth - crop.x) / crop.width).toBeCloseTo(x);
      expect((y * photo.photoHeight - crop.y) / crop.height).toBeCloseTo(y);
    }),
  );
});

test('the focal point is on the tilted horizon', () => {
  const photo = { ...PORTRAIT, photoHeight: 900, angleDeg: 45, horizonY: 0.5 };

  expect(getFocalPoint({ ...photo, horizonVisibleX: 0.8 }).y).toBeCloseTo(0.2);
});

test('a square crop of a portrait photo keeps a horizon near the bottom', () => {
  expect(getCroppedHorizonY(PORTRAIT, SQUARE_FRAME)).toBeCloseTo(0.9);
});

test('a photo with a null horizonY is cropped about its centre', () => {
  const crop = getHorizonCrop({ ...PORTRAIT, horizonY: null }, SQUARE_FRAME);

  expect(crop).toEqual({ x: 0, y: 350, width: 900, height: 900 });
});
