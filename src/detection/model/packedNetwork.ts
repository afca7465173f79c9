import type { Network } from './network';

/**
 * Each layer is a string of its rows, separated by spaces. A row is its bias and then its weights.
 * Strings take under half the space that arrays of numbers do in a Hermes bundle.
 */
export type PackedNetwork = string[];

/** A value is the top three bytes of a little-endian float, which is four characters of base64. */
const BYTES_PER_VALUE = 3;

export function packNetwork(network: Network): PackedNetwork {
  return network.map(({ weights, biases }) =>
    weights.map((row, output) => packValues([biases[output]!, ...row])).join(' '),
  );
}

export function unpackNetwork(packedNetwork: PackedNetwork): Network {
  return packedNetwork.map((layer) => {
    const rows = layer.split(' ').map(unpackValues);
    return { weights: rows.map((row) => row.slice(1)), biases: rows.map((row) => row[0]!) };
  });
}

function packValues(values: number[]): string {
  const bytes = new Uint8Array(Float32Array.from(values).buffer);
  return btoa(String.fromCharCode(...bytes.filter((_, index) => index % 4 > 0)));
}

function unpackValues(text: string): number[] {
  const characters = atob(text);
  const floats = new Float32Array(characters.length / BYTES_PER_VALUE);
  const bytes = new Uint8Array(floats.buffer);
  for (let index = 0; index < characters.length; index++) {
    bytes[index + 1 + Math.floor(index / BYTES_PER_VALUE)] = characters.charCodeAt(index);
  }
  return Array.from(floats);
}
