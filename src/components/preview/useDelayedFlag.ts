import { useEffect, useState } from 'react';

/** Follows `isOn`, but turns on only once it has been on for `delayMs`. */
export function useDelayedFlag(isOn: boolean, delayMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!isOn) return undefined;
    const timer = setTimeout(() => setHasElapsed(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [isOn, delayMs]);

  return isOn && hasElapsed;
}
