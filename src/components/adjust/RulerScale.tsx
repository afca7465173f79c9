import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getDirection, MAX_TILT_DEG } from '@/domain/tilt/tilt';
import { CORRECTION_STEP_DEG, getDisplayAngle } from '@/domain/tilt/tiltCorrection';
import { colors } from '@/theme/tokens';

/** Each tick is one `CORRECTION_STEP_DEG`. */
export const TICK_SPACING = 8;
const TICKS_PER_DEGREE = 1 / CORRECTION_STEP_DEG;

function getTickClasses(tick: number): string {
  if (tick === 0) return 'h-6 w-0.5 bg-level';
  return tick % TICKS_PER_DEGREE === 0 ? 'h-5 w-px bg-foreground' : 'h-2.5 w-px bg-secondary';
}

interface RulerScaleProps {
  angleDeg: number;
  width: number;
}

/** Ticks that move under a fixed needle. Clockwise, a negative angle, is to the right. */
export function RulerScale({ angleDeg, width }: RulerScaleProps): ReactElement {
  const needleTick = Math.round(-getDisplayAngle(angleDeg) * TICKS_PER_DEGREE);
  const ticksPerSide = Math.floor(width / 2 / TICK_SPACING);
  const ticks = Array.from(
    { length: 2 * ticksPerSide + 1 },
    (_, index) => needleTick - ticksPerSide + index,
  ).filter((tick) => Math.abs(tick) <= MAX_TILT_DEG * TICKS_PER_DEGREE);

  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      {ticks.map((tick) => (
        <View
          key={tick}
          className={`absolute ${getTickClasses(tick)}`}
          style={{
            opacity: 1 - ((tick - needleTick) / (ticksPerSide + 1)) ** 2,
            transform: [{ translateX: (tick - needleTick) * TICK_SPACING }],
          }}
        />
      ))}
      <View
        className="absolute h-8 w-1 rounded-full"
        style={{ backgroundColor: colors[getDirection(angleDeg)] }}
      />
    </View>
  );
}
