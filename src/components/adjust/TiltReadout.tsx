import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { DirectionIcon } from '@/components/tilt/DirectionIcon';
import { formatDegrees, getDirection } from '@/domain/tilt/tilt';

interface TiltReadoutProps {
  angleDeg: number;
}

/** Hidden from screen readers, for which the ruler states the same value. */
export function TiltReadout({ angleDeg }: TiltReadoutProps): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center justify-center gap-2">
      <AppText variant="readout" isTabular maxFontSizeMultiplier={1.2}>
        {formatDegrees(angleDeg)}
      </AppText>
      <DirectionIcon direction={getDirection(angleDeg)} size={24} />
    </View>
  );
}
