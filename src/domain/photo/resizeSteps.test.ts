import { getResizeSteps } from './resizeSteps';

function createSize(width) {
  return { width, height: (width * 3) / 4 };
}

test.each([
  { sourceWidth: 640, maxFactor: 2, expectedWidths: [] },
  { sourceWidth: 1280, maxFactor: 2, expectedWidths: [640] },
  { sourceWidth: 4032, maxFactor: 2, expectedWidths: [2016, 1008, 640] },
  { sourceWidth: 1600, maxFactor: 4, expectedWidths: [800, 640] },
  { sourceWidth: 4032, maxFactor: 4, expectedWidths: [1280, 640] },
  { sourceWidth: 8064, maxFactor: 4, expectedWidths: [2016, 1008, 640] },
])(
  'with maxFactor $maxFactor, $sourceWidth px reaches 640 px through $expectedWidths',
  ({ sourceWidth, maxFactor, expectedWidths }) => {
    expect(getResizeSteps(createSize(sourceWidth), createSize(640), maxFactor)).toEqual(
      expectedWidths.map(createSize),
    );
  },
);
