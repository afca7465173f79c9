import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { isEstimate } from '@/domain/journal/entry';
import { formatShortTiltLabel, getDirection } from '@/domain/tilt/tilt';

import { DirectionIcon } from './DirectionIcon';

interface TiltLabelProps {
  /** An entry, or the analysis of an unsaved photo. */
  measurement: Parameters<typeof isEstimate>[0];
}

/** The tilt in a list row. */
export function TiltLabel({ measurement }: TiltLabelProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      <DirectionIcon direction={getDirection(measurement.angleDeg)} size={14} />
      <AppText variant="captionMedium" isTabular>
        {formatShortTiltLabel(measurement.angleDeg)}
      </AppText>
      {isEstimate(measurement) && (
        <AppText variant="caption" tone="secondary">
          · estimate
        </AppText>
      )}
    </View>
  );
}
