import { drawEmptyStrip } from './drawStrip';

const GAP_COUNT = 7;

function countDividers(gapWidth) {
  const slices = Array.from({ length: GAP_COUNT }, (_, index) => ({
    entry: null,
    start: index / GAP_COUNT,
    end: (index + 1) / GAP_COUNT,
  }));
  const frame = { x: 0, y: 0, width: GAP_COUNT * gapWidth, height: 100 };
  const drawRect = jest.fn();
  drawEmptyStrip({ drawRect }, { frame, slices, lineWidth: 1 });
  return drawRect.mock.calls.filter(([rect]) => rect.width === 1).length;
}

test.each([
  { gapWidth: 15.7, expectedCount: 0 },
  { gapWidth: 16.3, expectedCount: 6 },
])('seven gaps of $gapWidth px have $expectedCount dividers', ({ gapWidth, expectedCount }) => {
  expect(countDividers(gapWidth)).toBe(expectedCount);
});
