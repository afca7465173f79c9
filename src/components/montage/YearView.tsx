import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { formatMonthAndYear, formatShortMonth } from '@/domain/calendar/dateFormat';
import { getEntryMonth, listMonths } from '@/domain/calendar/entryDate';
import type { Entry } from '@/domain/journal/entry';
import { countEntries, listMonthDays, type MontageDay } from '@/domain/montage/days';
import { layOutSlices } from '@/domain/montage/slices';
import { useViewport } from '@/hooks/useViewport';
import { formatCount } from '@/utils/plural';

import { MontageStrip } from './MontageStrip';

/** Twelve rows share the screen, and leave no room for larger text. */
const MAX_FONT_SCALE = 1.2;
/** In rows. The months with an entry share this extra height, so that a young journal stands out. */
const EXTRA_HEIGHT = 2;

interface MonthRowProps {
  month: string;
  days: MontageDay[];
  /** Relative to the other rows. */
  height: number;
  onPress: () => void;
}

function MonthRow({ month, days, height, onPress }: MonthRowProps): ReactElement {
  const isFuture = days.length === 0;
  return (
    <Pressable
      role="button"
      aria-label={`${formatMonthAndYear(month)}, ${formatCount(countEntries(days), 'day')}`}
      disabled={isFuture}
      className="flex-row py-0.5 active:opacity-70"
      style={{ flex: height }}
      onPress={onPress}
    >
      <AppText
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="w-10 self-center"
      >
        {formatShortMonth(month)}
      </AppText>
      <MontageStrip
        period={month}
        slices={layOutSlices(days)}
        reportsFailure
        className={`flex-1 rounded-md ${isFuture ? 'opacity-40' : 'opacity-100'}`}
      />
    </Pressable>
  );
}

interface YearViewProps {
  year: number;
  /** One for each date of `year` that has an entry. */
  dailyEntries: Entry[];
  today: string;
  onOpenMonth: (month: string) => void;
}

export function YearView({ year, dailyEntries, today, onOpenMonth }: YearViewProps): ReactElement {
  const months = listMonths(year);
  // Twelve rows would be too low to tap in landscape.
  const columns = useViewport().isLandscape ? [months.slice(0, 6), months.slice(6)] : [months];
  const filledMonths = new Set(dailyEntries.map(({ entryDate }) => getEntryMonth(entryDate)));

  return (
    <View className="flex-1 flex-row gap-6 px-4">
      {columns.map((columnMonths) => (
        <View key={columnMonths[0]} className="flex-1">
          {columnMonths.map((month) => (
            <MonthRow
              key={month}
              month={month}
              days={listMonthDays(dailyEntries, month, today)}
              height={filledMonths.has(month) ? 1 + EXTRA_HEIGHT / filledMonths.size : 1}
              onPress={() => onOpenMonth(month)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
