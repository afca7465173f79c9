import { getWorkingSize } from './workingSize';

test.each([
  ['reduces a landscape photo', [4032, 3024], [640, 480]],
  ['reduces a portrait photo', [3024, 4032], [480, 640]],
  ['never enlarges', [300, 200], [300, 200]],
  ['keeps a 3:2 aspect ratio exact', [6000, 4000], [639, 426]],
  ['keeps the height of a panorama usable', [8000, 2000], [1120, 280]],
  ['bounds the width of a very wide panorama', [16000, 1000], [1280, 80]],
  ['keeps at least one pixel', [20000, 1], [1280, 1]],
] as const)('%s', (_, [width, height], expected) => {
  expect(getWorkingSize({ width, height })).toEqual({ width: expected[0], height: expected[1] });
});
