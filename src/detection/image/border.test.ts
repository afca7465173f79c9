import { addBars, blendAtEdge, createImage, createTiltedImage, SEA } from '../testing/images';
import { cropImage, findContentBounds } from './border';

const PHOTO = createImage((x, y) => [120 + x / 2, 120 + y / 2, 90]);
const WHOLE_PHOTO = { left: 0, top: 0, width: PHOTO.width, height: PHOTO.height };

test('keeps a photo that has no border', () => {
  expect(findContentBounds(PHOTO)).toEqual(WHOLE_PHOTO);
});

test('removes a frame, and the 2 px beside it that JPEG disturbs', () => {
  const framed = addBars(PHOTO, 255, { top: 10, bottom: 40, side: 10 });
  expect(findContentBounds(framed)).toEqual({ left: 12, top: 12, width: 316, height: 236 });
});

test('removes a caption bar that holds text', () => {
  const isText = (x, y) => Math.abs(y - 100) < 6 && x < 60 && Math.floor(x / 3) % 2 === 0;
  const image = createImage((x, y) => (y < 80 || isText(x, y) ? 80 + x / 4 : 255));
  expect(findContentBounds(image).height).toBe(198);
});

test('removes a frame inside a letterbox', () => {
  const framed = addBars(PHOTO, 255, { top: 10, bottom: 10, side: 10 });
  const bounds = findContentBounds(addBars(framed, 0, { top: 100, bottom: 100 }));
  expect(bounds).toEqual({ left: 12, top: 112, width: 316, height: 236 });
});

test('keeps a white sky above a level horizon', () => {
  const image = createImage((x, y) => (y < -40 ? 255 : 100 + x / 4));
  expect(findContentBounds(image)).toEqual(WHOLE_PHOTO);
});

test('keeps a flat sea below a tilted horizon', () => {
  const image = createTiltedImage(1, (x, y) => blendAtEdge(200 + x / 4, SEA, y - 90));
  expect(findContentBounds(image)).toEqual(WHOLE_PHOTO);
});

test('cropping to the bounds of a photo undoes its bars', () => {
  const framed = addBars(PHOTO, 0, { top: 5, side: 3 });
  const { data } = cropImage(framed, { ...WHOLE_PHOTO, left: 3, top: 5 });
  expect(Buffer.compare(data, PHOTO.data)).toBe(0);
});
