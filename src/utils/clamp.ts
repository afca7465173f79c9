/** Compares instead of calling `Math`, which is slow in the detector's loops on Hermes. */
export function clamp(value: number, min: number, max: number): number {
  const raisedValue = value < min ? min : value;
  return raisedValue > max ? max : raisedValue;
}
