/** Returns the next uniform value in [minimum, maximum). */
export type RandomGenerator = (minimum: number, maximum: number) => number;

/** Maps two integers to a uniform value in [0, 1), with MurmurHash3's finalizer. */
export function hashIntegers(first: number, second: number): number {
  let hash = Math.imul(first, 0x27d4eb2d) ^ Math.imul(second + 1, 0x9e3779b1);
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
  return ((hash ^ (hash >>> 16)) >>> 0) / 2 ** 32;
}

export function createRandomGenerator(seed: number): RandomGenerator {
  let counter = 0;
  return (minimum, maximum) => minimum + (maximum - minimum) * hashIntegers(seed, counter++);
}
