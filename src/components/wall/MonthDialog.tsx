import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppDialog } from '@/components/common/AppDialog';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { formatMonthAndYear, formatShortMonth } from '@/domain/calendar/dateFormat';
import { getEntryYear, listMonths } from '@/domain/calendar/entryDate';

interface YearMonthsProps {
  year: number;
  /** The months that have an entry, as YYYY-MM, newest first. */
  months: string[];
  onSelect: (month: string) => void;
}

function YearMonths({ year, months, onSelect }: YearMonthsProps): ReactElement {
  return (
    <View className="gap-1">
      <AppText variant="captionStrong" tone="secondary" role="heading">
        {year}
      </AppText>
      <View className="-mx-0.5 flex-row flex-wrap">
        {listMonths(year).map((month) => (
          <View key={month} className="w-1/4 p-0.5">
            <Pressable
              role="button"
              aria-label={formatMonthAndYear(month)}
              disabled={!months.includes(month)}
              className={`min-h-12 items-center justify-center rounded-tile active:bg-raised ${months.includes(month) ? 'bg-border' : 'opacity-40'}`}
              onPress={() => onSelect(month)}
            >
              <AppText variant="captionMedium">{formatShortMonth(month)}</AppText>
            </Pressable>
          </View>
        ))}
      </View>
    </View>
  );
}

interface MonthDialogProps extends Omit<YearMonthsProps, 'year'> {
  isVisible: boolean;
  onDismiss: () => void;
}

export function MonthDialog({
  isVisible,
  months,
  onSelect,
  onDismiss,
}: MonthDialogProps): ReactElement {
  return (
    <AppDialog
      isVisible={isVisible}
      title="Jump to a month"
      onDismiss={onDismiss}
      actions={<Button variant="text" label="Close" onPress={onDismiss} />}
    >
      {[...new Set(months.map(getEntryYear))].map((year) => (
        <YearMonths key={year} year={year} months={months} onSelect={onSelect} />
      ))}
    </AppDialog>
  );
}
