import { applyLayer, evaluateNetwork } from './network';

test('computes every output of a layer whose size is not a multiple of four', () => {
  const weights = [1, 2, 3, 4, 5].map((weight) => [weight, -1]);
  expect(applyLayer({ weights, biases: [0, 0, 0, 0, 100] }, [10, 1], false)).toEqual([
    9, 19, 29, 39, 149,
  ]);
});

test('applies a ReLU to the hidden layer and not to the last', () => {
  const hidden = { weights: [[1], [-1]], biases: [0, 0] };
  const last = { weights: [[-1, -1]], biases: [0] };
  expect(evaluateNetwork([hidden, last], [3])).toEqual([-3]);
});
