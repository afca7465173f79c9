export function getSum(values: readonly number[]): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index]!;
  return sum;
}

export function getMean(values: readonly number[]): number {
  return getSum(values) / values.length;
}

/** Nearest-rank quantile. NaN when `values` is empty. */
export function getQuantile(values: readonly number[], quantile: number): number {
  const sorted = [...values].sort((first, second) => first - second);
  return sorted[Math.ceil(quantile * sorted.length) - 1] ?? NaN;
}

/** Returns the index of the first largest value, or -1 when `values` is empty. */
export function findMaxIndex(values: readonly number[]): number {
  return values.indexOf(Math.max(...values));
}

export function getSoftmax(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits);
  const odds = logits.map((logit) => Math.exp(logit - maxLogit));
  const totalOdds = getSum(odds);
  return odds.map((value) => value / totalOdds);
}

export function createZeros(length: number): number[] {
  return new Array<number>(length).fill(0);
}
