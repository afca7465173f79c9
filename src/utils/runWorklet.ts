/** `worklet` needs the `'worklet'` directive. Skia objects pass by reference, and arrays by copy. */
export type RunWorklet = <Args extends unknown[], Result>(
  worklet: (...args: Args) => Result,
  ...args: Args
) => Promise<Result>;
