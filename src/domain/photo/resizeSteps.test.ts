import { getResizeSteps } from './resizeSteps';

function createSize(width) {
  return { width, height: (width * 3) / 4 };
}

test.each([
  { sourceWidth: 640, expectedWidths: [] },
  { sourceWidth: 1280, expectedWidths: [640] },
  { sourceWidth: 4032, expectedWidths: [1280, 640] },
  { sourceWidth: 8064, expectedWidths: [2016, 1280, 640] },
])('$sourceWidth px reaches 640 px through $expectedWidths', ({ sourceWidth, expectedWidths }) => {
  expect(getResizeSteps(createSize(sourceWidth), createSize(640))).toEqual(
    expectedWidths.map(createSize),
  );
});
