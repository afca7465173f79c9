import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { formatMonthAndYear, formatShortMonth } from '@/domain/calendar/dateFormat';
import { listMonths } from '@/domain/calendar/entryDate';
import type { Entry } from '@/domain/journal/entry';
import { countEntries, listMonthDays } from '@/domain/montage/days';
import { layOutSlices } from '@/domain/montage/slices';
import { useViewport } from '@/hooks/useViewport';
import { formatCount } from '@/utils/plural';

import { MontageStrip } from './MontageStrip';

/** Twelve rows share the screen, and leave no room for larger text. */
const MAX_FONT_SCALE = 1.3;

interface YearViewProps {
  year: number;
  /** One for each date of `year` that has an entry. */
  dailyEntries: Entry[];
  today: string;
  onOpenMonth: (month: string) => void;
}

export function YearView({ year, dailyEntries, today, onOpenMonth }: YearViewProps): ReactElement {
  // Twelve rows would be too low to tap in landscape, so they wrap into two columns.
  const { isLandscape } = useViewport();
  const rowClasses = isLandscape ? 'h-[16.66%] w-1/2' : 'h-[8.33%] w-full';
  return (
    <View className="flex-1 flex-wrap">
      {listMonths(year).map((month) => {
        const days = listMonthDays(dailyEntries, month, today);
        const isFuture = days.length === 0;
        return (
          <Pressable
            key={month}
            role="button"
            aria-label={`${formatMonthAndYear(month)}, ${formatCount(countEntries(days), 'day')}`}
            disabled={isFuture}
            className={`${rowClasses} flex-row px-4 py-0.5 active:opacity-70`}
            onPress={() => onOpenMonth(month)}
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
      })}
    </View>
  );
}
