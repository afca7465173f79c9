import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { getDirection } from '@/domain/tilt/tilt';
import { colors } from '@/theme/tokens';

const TICKS_PER_SIDE = 10;
const MAX_LABEL_FONT_SCALE = 1.5;

function getTickClasses(offset: number): string {
  if (offset === 0) return 'h-5 bg-level';
  return offset % 5 === 0 ? 'h-4 bg-secondary' : 'h-2 bg-outline';
}

interface RulerScaleProps {
  angleDeg: number;
  rangeDeg: number;
}

/** Clockwise, a negative `angleDeg`, is to the right, where the top of a dial turns. */
export function RulerScale({ angleDeg, rangeDeg }: RulerScaleProps): ReactElement {
  const markerPercent = 50 - (50 * angleDeg) / rangeDeg;
  return (
    <View pointerEvents="none">
      <View className="h-7 flex-row items-center justify-between">
        {Array.from({ length: 2 * TICKS_PER_SIDE + 1 }, (_, index) => (
          <View key={index} className={`w-px ${getTickClasses(index - TICKS_PER_SIDE)}`} />
        ))}
        <View
          className="absolute -ml-0.5 h-7 w-1 rounded-full"
          style={{ left: `${markerPercent}%`, backgroundColor: colors[getDirection(angleDeg)] }}
        />
      </View>
      <View className="flex-row justify-between">
        {[`${rangeDeg}°`, '0°', `${rangeDeg}°`].map((label, index) => (
          <AppText
            key={index}
            variant="caption"
            tone="secondary"
            isTabular
            maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
}
