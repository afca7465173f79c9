import { getSigmoid } from '../math/scalar';

/** A fully connected layer. `weights` has one row for each output. */
export interface Layer {
  weights: number[][];
  biases: number[];
}

/** A multilayer perceptron, with a ReLU after every layer but the last. */
export type Network = Layer[];

export function evaluateNetwork(network: Network, features: number[]): number[] {
  let values = features;
  for (let index = 0; index < network.length; index++) {
    values = applyLayer(network[index]!, values, index < network.length - 1);
  }
  return values;
}

/** Returns the probability from a network whose only output is a log-odds. */
export function evaluateClassifier(network: Network, features: number[]): number {
  return getSigmoid(evaluateNetwork(network, features)[0]!);
}

export function applyLayer(
  { weights, biases }: Layer,
  inputs: number[],
  hasRelu: boolean,
): number[] {
  const outputs = biases.slice();
  const inputCount = inputs.length;
  const outputCount = outputs.length;
  const minOutput = hasRelu ? 0 : -Infinity;
  let output = 0;
  // Four outputs share each read of an input, which doubles the speed in an interpreter.
  for (; output + 4 <= outputCount; output += 4) {
    const weights0 = weights[output]!;
    const weights1 = weights[output + 1]!;
    const weights2 = weights[output + 2]!;
    const weights3 = weights[output + 3]!;
    let sum0 = 0;
    let sum1 = 0;
    let sum2 = 0;
    let sum3 = 0;
    for (let index = 0; index < inputCount; index++) {
      const input = inputs[index]!;
      sum0 += input * weights0[index]!;
      sum1 += input * weights1[index]!;
      sum2 += input * weights2[index]!;
      sum3 += input * weights3[index]!;
    }
    sum0 += biases[output]!;
    sum1 += biases[output + 1]!;
    sum2 += biases[output + 2]!;
    sum3 += biases[output + 3]!;
    outputs[output] = sum0 < minOutput ? minOutput : sum0;
    outputs[output + 1] = sum1 < minOutput ? minOutput : sum1;
    outputs[output + 2] = sum2 < minOutput ? minOutput : sum2;
    outputs[output + 3] = sum3 < minOutput ? minOutput : sum3;
  }
  for (; output < outputCount; output++) {
    const row = weights[output]!;
    let sum = 0;
    for (let index = 0; index < inputCount; index++) sum += inputs[index]! * row[index]!;
    outputs[output] = Math.max(minOutput, sum + biases[output]!);
  }
  return outputs;
}
