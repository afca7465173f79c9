import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CARD_CLASSES } from '@/components/common/Card';
import { countByDirection, getTypicalTilt } from '@/domain/insights/statistics';
import type { Streak } from '@/domain/insights/streaks';
import type { TiltSeries } from '@/domain/insights/tiltSeries';
import { formatDegrees } from '@/domain/tilt/tilt';

import { useOpenRange } from './useOpenRange';

interface ReadoutProps {
  label: string;
  value: string;
  /** Undefined when the readout has no entries to open. */
  onPress: (() => void) | undefined;
}

/** Sits in a wrapping row, where it takes a third of the width or more for large text. */
function Readout({ label, value, onPress }: ReadoutProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${value}`}
      disabled={!onPress}
      className={`${CARD_CLASSES} min-w-[30%] grow py-3 pl-3 pr-1 active:bg-border`}
      onPress={onPress}
    >
      <AppText variant="headline" isTabular>
        {value}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {label}
      </AppText>
    </Pressable>
  );
}

interface ReadoutsProps {
  /** Must hold an entry. */
  series: TiltSeries;
  currentStreak: Streak | undefined;
}

export function Readouts({ series, currentStreak }: ReadoutsProps): ReactElement {
  const openRange = useOpenRange();
  const levelCount = countByDirection(series.entries).level;
  return (
    <View className="flex-row flex-wrap gap-2">
      <Readout
        label="Typical tilt"
        value={formatDegrees(getTypicalTilt(series.entries))}
        onPress={() => openRange(series)}
      />
      <Readout
        label={levelCount === 1 ? 'Level shot' : 'Level shots'}
        value={levelCount.toLocaleString()}
        onPress={levelCount > 0 ? (): void => openRange(series, 'level') : undefined}
      />
      <Readout
        label="Day streak"
        value={(currentStreak?.dayCount ?? 0).toLocaleString()}
        onPress={currentStreak && ((): void => openRange(currentStreak))}
      />
    </View>
  );
}
