import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { getEntryYear } from '@/domain/calendar/entryDate';
import { createYearCalendar } from '@/domain/insights/yearCalendar';
import type { Entry } from '@/domain/journal/entry';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { clamp } from '@/utils/clamp';
import { formatCount } from '@/utils/plural';

import { MonthGrid } from './MonthGrid';

interface CalendarCardProps {
  entries: Entry[];
  today: string;
  onOpenMonth: (month: string) => void;
}

export function CalendarCard({ entries, today, onOpenMonth }: CalendarCardProps): ReactElement {
  const lastYear = getEntryYear(entries[0]?.entryDate ?? today);
  const firstYear = getEntryYear(entries.at(-1)?.entryDate ?? today);
  const [selectedYear, setSelectedYear] = useState(lastYear);
  // Deleting entries can remove the selected year from the range.
  const year = clamp(selectedYear, firstYear, lastYear);
  const months = createYearCalendar(entries, year);
  const loggedDayCount = months.reduce((sum, month) => sum + month.loggedDayCount, 0);
  const loggedText = `${formatCount(loggedDayCount, 'day')} logged`;

  useChangeAnnouncement(`${year}, ${loggedText}`);

  return (
    <Card className="gap-1 pb-4 pt-3">
      <View className="min-h-12 flex-row items-center pl-4 pr-1">
        <View className="flex-1">
          <AppText variant="bodyStrong" role="heading" isTabular>
            {year}
          </AppText>
          <AppText variant="caption" tone="secondary" isTabular>
            {loggedText}
          </AppText>
        </View>
        {firstYear < lastYear && (
          <>
            <IconButton
              icon="chevron-left"
              label="Previous year"
              onPress={year > firstYear ? (): void => setSelectedYear(year - 1) : undefined}
            />
            <IconButton
              icon="chevron-right"
              label="Next year"
              onPress={year < lastYear ? (): void => setSelectedYear(year + 1) : undefined}
            />
          </>
        )}
      </View>
      <View className="flex-row flex-wrap px-2.5">
        {months.map((calendarMonth) => (
          <MonthGrid key={calendarMonth.month} calendarMonth={calendarMonth} onOpen={onOpenMonth} />
        ))}
      </View>
      <AppText variant="caption" tone="secondary" className="px-4">
        Brighter is closer to level. Tap a month to open it.
      </AppText>
    </Card>
  );
}
