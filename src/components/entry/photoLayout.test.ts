import { getBadgePlacement, getPhotoRect } from './photoLayout';

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PHONE = { width: 390, height: 844, isLandscape: false };
const PHOTO = { photoWidth: 3, photoHeight: 4, angleDeg: 1, horizonY: 0.45, horizonVisibleX: 0.5 };
const PHOTO_RECT = { x: 0, y: 0, width: 300, height: 400 };

describe('getPhotoRect', () => {
  test('a photo that fits is centred between the header and the panel', () => {
    const rect = getPhotoRect({ width: 300, height: 200 }, PHONE, NO_INSETS);

    expect(rect).toEqual({ x: 0, y: 199, width: 390, height: 260 });
  });

  test("a photo of the screen's shape fills the screen", () => {
    expect(getPhotoRect(PHONE, PHONE, NO_INSETS)).toEqual({ x: 0, y: 0, width: 390, height: 844 });
  });

  test('in landscape, a photo that fits is centred beside the panel', () => {
    const viewport = { width: 844, height: 390, isLandscape: true };

    expect(getPhotoRect({ width: 400, height: 300 }, viewport, NO_INSETS).x).toBe(10);
  });
});

describe('getBadgePlacement', () => {
  test('a horizon in the upper half puts the badge at the bottom', () => {
    const { corner } = getBadgePlacement(PHOTO, PHOTO_RECT, { width: 300, height: 500 });

    expect(corner.isTop).toBe(false);
  });

  test("the badge is at the top when the panel covers the photo's lower part", () => {
    const { corner } = getBadgePlacement(PHOTO, PHOTO_RECT, { width: 300, height: 250 });

    expect(corner.isTop).toBe(true);
  });

  test("a panorama's badge is above it", () => {
    const { frame } = getBadgePlacement(PHOTO, { x: 0, y: 200, width: 390, height: 80 }, PHONE);

    expect(frame.top).toBe(140);
  });

  test('a free area of 40 pt has no badge', () => {
    expect(getBadgePlacement(PHOTO, PHOTO_RECT, { width: 300, height: 40 })).toBeNull();
  });
});
