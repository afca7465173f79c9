import { createBlockImage, toStrips } from '../testing/images';

test('sums five columns, strip by strip, and drops the remainder', () => {
  const image = createBlockImage(
    [
      [1, 2, 3, 4, 5, 5, 5, 5, 5, 5, 99],
      [0, 0, 0, 0, 1, 9, 9, 9, 9, 9, 99],
    ],
    1,
  );
  expect([...toStrips(image).green]).toEqual([15, 1, 25, 45]);
});

test('keeps the channels separate at full brightness', () => {
  const { red, green, blue } = toStrips(createBlockImage([[[255, 1, 254]]], 5));
  expect([red[0], green[0], blue[0]]).toEqual([1275, 5, 1270]);
});
