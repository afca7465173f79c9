import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ALL_DATES, selectDailyEntries } from '@/domain/montage/days';
import { layOutWithFutureDays } from '@/domain/montage/slices';
import { useEntries } from '@/hooks/useEntries';

import { MontageStrip } from './MontageStrip';

const MAX_PHOTO_COUNT = 8;

interface MontageTeaserProps {
  /** Gives the strip its height. */
  className: string;
}

/** The user's latest photos, and the line running on through the days to come. */
export function MontageTeaser({ className }: MontageTeaserProps): ReactElement | null {
  const entries = selectDailyEntries(useEntries(), ALL_DATES).slice(-MAX_PHOTO_COUNT);
  if (entries.length === 0) return null;

  return (
    <View
      accessible
      role="img"
      aria-label="Your photos joining into one horizon"
      className={className}
    >
      <MontageStrip
        period={ALL_DATES}
        slices={layOutWithFutureDays(entries)}
        className="flex-1 rounded-card"
      />
    </View>
  );
}
