import { getDecodeBound, getThumbnailSize, scaleSize } from './photoSize';

test('a 12 MP photo is within its decode bound', () => {
  expect(getDecodeBound({ width: 4032, height: 3024 })).toBeGreaterThanOrEqual(4032);
});

test('a 200 MP photo is reduced to just under 13 MP', () => {
  const size = { width: 12240, height: 16320 };
  const { width, height } = scaleSize(size, getDecodeBound(size) / size.height);

  expect(width * height).toBeGreaterThan(12_900_000);
  expect(width * height).toBeLessThanOrEqual(13_000_000);
});

test('a panorama is bounded at 8192 px', () => {
  expect(getDecodeBound({ width: 20000, height: 2000 })).toBe(8192);
});

test('an unknown size is bounded as a square', () => {
  expect(getDecodeBound({ width: -1, height: -1 })).toBe(3605);
});

test('a thumbnail keeps the aspect ratio', () => {
  expect(getThumbnailSize({ width: 4000, height: 2000 })).toEqual({ width: 800, height: 400 });
});

test('a thumbnail is never larger than its photo', () => {
  expect(getThumbnailSize({ width: 300, height: 200 })).toEqual({ width: 300, height: 200 });
});
