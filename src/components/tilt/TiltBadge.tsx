import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { formatTiltLabel, getDirection } from '@/domain/tilt/tilt';
import { BADGE_METRICS } from '@/rendering/badge';

import { DirectionIcon } from './DirectionIcon';

const { margin, height, padding, iconSize, gap } = BADGE_METRICS;

interface TiltBadgeProps {
  angleDeg: number;
}

/** Native text, unlike the exported badge, so that it scales and screen readers can read it. */
export function TiltBadge({ angleDeg }: TiltBadgeProps): ReactElement {
  return (
    <View className="absolute inset-x-0 bottom-0 flex-row" style={{ margin }}>
      <View
        className="shrink flex-row items-center rounded-control bg-badge py-1"
        style={{ minHeight: height, paddingHorizontal: padding, gap }}
      >
        <DirectionIcon direction={getDirection(angleDeg)} size={iconSize} />
        <AppText variant="captionStrong" className="shrink">
          {formatTiltLabel(angleDeg)}
        </AppText>
      </View>
    </View>
  );
}
