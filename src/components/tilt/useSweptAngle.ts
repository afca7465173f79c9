import { useEffect } from 'react';
import { Easing, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const SWEEP_TIMING = { duration: 900, easing: Easing.out(Easing.cubic) };

/**
 * Returns `angleDeg` as a shared value. With `hasSweep` it starts at 0 and animates to each new
 * `angleDeg`. Reanimated skips the animation under reduced motion.
 */
export function useSweptAngle(angleDeg: number, hasSweep: boolean): SharedValue<number> {
  const sweptAngleDeg = useSharedValue(hasSweep ? 0 : angleDeg);

  useEffect(() => {
    sweptAngleDeg.set(hasSweep ? withTiming(angleDeg, SWEEP_TIMING) : angleDeg);
  }, [angleDeg, hasSweep, sweptAngleDeg]);

  return sweptAngleDeg;
}
