import { packNetwork, unpackNetwork } from './packedNetwork';

test('unpacking restores the shape and the values of a network', () => {
  const network = [
    { weights: [[1.5], [-0.25]], biases: [0, 96] },
    { weights: [[2, -3]], biases: [0.125] },
  ];
  expect(unpackNetwork(packNetwork(network))).toEqual(network);
});

test('packing keeps four significant digits', () => {
  const [{ biases }] = unpackNetwork(packNetwork([{ weights: [[0]], biases: [0.001234] }]));
  expect(biases[0]).toBeCloseTo(0.001234, 7);
});
