import { createBlockImage, toStrips } from '../testing/images';

test('sums four columns, strip by strip, and drops the remainder', () => {
  const image = createBlockImage(
    [
      [1, 2, 3, 4, 5, 5, 5, 5, 99],
      [0, 0, 0, 1, 9, 9, 9, 9, 99],
    ],
    1,
  );
  expect([...toStrips(image).green]).toEqual([10, 1, 20, 36]);
});

test('keeps the channels separate at full brightness', () => {
  const { red, green, blue } = toStrips(createBlockImage([[[255, 1, 254]]], 4));
  expect([red[0], green[0], blue[0]]).toEqual([1020, 4, 1016]);
});
