import { getGuidePoint, getGuideThrough, limitHandlePoint } from './guideGeometry';

const SIZE = { width: 400, height: 200 };

test('a guide through a higher right handle is counter-clockwise', () => {
  expect(getGuideThrough(SIZE, { x: 100, y: 100 }, { x: 300, y: 80 })).toEqual({
    angleDeg: 5.71,
    horizonY: 0.45,
  });
});

test('a guide is no steeper than 45°', () => {
  expect(getGuideThrough(SIZE, { x: 180, y: 20 }, { x: 230, y: 200 }).angleDeg).toBe(-45);
});

test('the handle of a steep guide stays on the photo', () => {
  expect(getGuidePoint(SIZE, { angleDeg: 45, horizonY: 0.5 }, 0.9)).toEqual({
    x: expect.closeTo(300),
    y: expect.closeTo(0),
  });
});

test('a handle cannot pass the other', () => {
  expect(limitHandlePoint(SIZE, 'left', { x: 390, y: 50 }, { x: 300, y: 50 }).x).toBe(252);
});
