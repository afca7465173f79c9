import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { formatTiltLabel, getDirection } from '@/domain/tilt/tilt';
import { BADGE_METRICS } from '@/rendering/badge';
import type { Corner } from '@/rendering/gauge';

import { DirectionIcon } from './DirectionIcon';

const { margin, height, padding, iconSize, gap } = BADGE_METRICS;
/** A larger badge would cover most of a small photo. */
const MAX_FONT_SCALE = 1.5;

interface TiltBadgeProps {
  angleDeg: number;
  /** Of the parent. */
  corner: Corner;
  /** Defaults to the tilt label. */
  label?: string;
}

/** Native text, unlike the exported badge, so that it scales and screen readers can read it. */
export function TiltBadge({
  angleDeg,
  corner,
  label = formatTiltLabel(angleDeg),
}: TiltBadgeProps): ReactElement {
  const verticalClass = corner.isTop ? 'top-0' : 'bottom-0';
  const horizontalClass = corner.isLeft ? 'justify-start' : 'justify-end';
  return (
    <View
      pointerEvents="none"
      className={`absolute inset-x-0 flex-row ${verticalClass} ${horizontalClass}`}
      style={{ margin }}
    >
      <View
        className="shrink flex-row items-center rounded-control bg-badge py-1"
        style={{ minHeight: height, paddingHorizontal: padding, gap }}
      >
        <DirectionIcon direction={getDirection(angleDeg)} size={iconSize} />
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
