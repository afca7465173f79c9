import { useState } from 'react';

/** Keeps the last non-null `value`, so that a screen has content while it animates out. */
export function useLastDefined<Value extends object>(value: Value | null): Value | null {
  const [lastValue, setLastValue] = useState(value);
  if (value && value !== lastValue) setLastValue(value);
  return value ?? lastValue;
}
