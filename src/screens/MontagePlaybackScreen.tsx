import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MontagePlayer } from '@/components/montage/playback/MontagePlayer';
import { selectDailyEntries } from '@/domain/montage/days';
import { parsePeriod } from '@/domain/montage/navigation';
import { useEntries } from '@/hooks/useEntries';

export function MontagePlaybackScreen(): ReactElement {
  const entries = useEntries();
  const period = parsePeriod(useLocalSearchParams().period);
  const dailyEntries = period ? selectDailyEntries(entries, period) : [];
  if (!period || dailyEntries.length === 0) return <Redirect href="/montage" />;

  return (
    <>
      {/* The player holds indices into `dailyEntries`, so another length restarts it. */}
      <MontagePlayer key={dailyEntries.length} period={period} dailyEntries={dailyEntries} />
    </>
  );
}
