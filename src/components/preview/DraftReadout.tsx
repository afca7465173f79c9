import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { playHapticTick } from '@/actions/device';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DirectionIcon } from '@/components/tilt/DirectionIcon';
import { formatTiltLabel, getDirection } from '@/domain/tilt/tilt';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import { colors, typeScale } from '@/theme/tokens';

import { CountingDegrees } from './CountingDegrees';
import { LevelCelebration } from './LevelCelebration';
import { useIsShortViewport } from './useIsShortViewport';

const TALL_VARIANTS = { degrees: 'display', label: 'body' } as const;
const SHORT_VARIANTS = { degrees: 'readout', label: 'caption' } as const;

function useTextVariants(): typeof TALL_VARIANTS | typeof SHORT_VARIANTS {
  return useIsShortViewport() ? SHORT_VARIANTS : TALL_VARIANTS;
}

/** As tall as `DraftReadout`, so that nothing moves when the result arrives. */
export function PendingReadout(): ReactElement {
  const variants = useTextVariants();
  const { lineHeight } = typeScale[variants.degrees];
  return (
    <View>
      <View className="items-start justify-center" style={{ height: lineHeight }}>
        <ActivityIndicator size="large" color={colors.level} aria-label="Measuring" />
      </View>
      <AppText variant={variants.label} tone="secondary">
        Finding the horizon…
      </AppText>
    </View>
  );
}

interface DraftReadoutProps {
  angleDeg: number;
  onAdjust: () => void;
}

/** Mounts when a measurement arrives, and signals it by speech and a haptic tick. */
export function DraftReadout({ angleDeg, onAdjust }: DraftReadoutProps): ReactElement {
  const context = useAppContext();
  const variants = useTextVariants();
  const direction = getDirection(angleDeg);
  const label = formatTiltLabel(angleDeg);
  useAnnouncement(label);
  useEffect(() => playHapticTick(context), [context]);

  return (
    <View testID="draft-readout">
      <View className="flex-row flex-wrap items-center justify-between">
        <View aria-hidden className="flex-row items-center gap-2">
          <CountingDegrees angleDeg={angleDeg} variant={variants.degrees} />
          {direction === 'level' ? (
            <LevelCelebration />
          ) : (
            <DirectionIcon direction={direction} size={28} />
          )}
        </View>
        <Button variant="secondary" icon="vector-line" label="Adjust" onPress={onAdjust} />
      </View>
      <AppText variant={variants.label} tone={direction === 'level' ? 'level' : 'secondary'}>
        {label}
      </AppText>
    </View>
  );
}
