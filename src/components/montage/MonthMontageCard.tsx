import { useRouter } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { SectionHeader } from '@/components/browsing/SectionHeader';
import { getEntryMonth, getEntryYear } from '@/domain/calendar/entryDate';
import { countEntries, listMonthDays } from '@/domain/montage/days';
import { formatMonthName } from '@/domain/montage/labels';
import { layOutSlices } from '@/domain/montage/slices';
import { useEntries } from '@/hooks/useEntries';
import { useToday } from '@/hooks/useToday';
import { formatCount } from '@/utils/plural';

import { MontageStrip } from './MontageStrip';

/** Delays the strip's render until Home has drawn its first frames. */
const IMAGE_DELAY_MS = 250;

/** Home's strip of the current month or, until that has an entry, of the latest month with one. */
export const MonthMontageCard = memo(function MonthMontageCard(): ReactElement | null {
  const router = useRouter();
  const entries = useEntries();
  const today = useToday();
  const [latestEntry] = entries;
  if (!latestEntry) return null;

  const month = getEntryMonth(latestEntry.entryDate);
  const days = listMonthDays(entries, month, today);
  const title = `${formatMonthName(month, getEntryYear(today))}, one horizon`;
  const dayCountText = formatCount(countEntries(days), 'day');

  return (
    <Pressable
      role="button"
      aria-label={`${title}, ${dayCountText}`}
      className="gap-2 active:opacity-70"
      onPress={() => router.navigate({ pathname: '/montage', params: { month } })}
    >
      <SectionHeader title={title} linkText={dayCountText} />
      <MontageStrip
        period={month}
        slices={layOutSlices(days)}
        delayMs={IMAGE_DELAY_MS}
        className="h-24 rounded-card"
      />
    </Pressable>
  );
});
