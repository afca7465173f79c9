import { createRandomGenerator } from '../../../dev/scenes/random';
import { getSum } from '../math/statistics';
import { COLUMN_COUNT, ROW_COUNT } from './cells';
import { shareContext } from './regionNetwork';

function createCells(seed: number) {
  const getRandom = createRandomGenerator(seed);
  return Array.from({ length: COLUMN_COUNT * ROW_COUNT }, () =>
    Array.from({ length: 14 }, () => getRandom(-1, 1)),
  );
}

function getDotProduct(first: number[][], second: number[][]) {
  const secondValues = second.flat();
  return getSum(first.flat().map((value, index) => value * secondValues[index]));
}

test('sharing context in the opposite direction is its transpose, which training relies on', () => {
  const [forward, backward] = [createCells(1), createCells(2)];
  shareContext(forward, 1);
  shareContext(backward, -1);
  expect(getDotProduct(forward, createCells(2))).toBeCloseTo(
    getDotProduct(createCells(1), backward),
    8,
  );
});
