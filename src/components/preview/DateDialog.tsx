import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { AppDialog } from '@/components/common/AppDialog';
import { Button } from '@/components/common/Button';
import { getEntryYear, parseEntryDate, toEntryDate } from '@/domain/entryDate';

// Month names follow the device, like every other date. Button labels stay in English.
const { locale } = new Intl.DateTimeFormat().resolvedOptions();
registerTranslation(locale, en);

const FIRST_SELECTABLE_YEAR = 1900;

interface DateDialogProps {
  isVisible: boolean;
  entryDate: string;
  today: string;
  onSelect: (entryDate: string) => void;
  onDismiss: () => void;
}

export function DateDialog({
  isVisible,
  entryDate,
  today,
  onSelect,
  onDismiss,
}: DateDialogProps): ReactElement {
  return (
    <AppDialog
      isVisible={isVisible}
      title="Choose a date"
      onDismiss={onDismiss}
      actions={
        <>
          <Button variant="text" label="Close" onPress={onDismiss} />
          <Button variant="accent" label="Today" onPress={() => onSelect(today)} />
        </>
      }
    >
      <View testID="date-calendar" className="-mx-5 -my-3 h-[440px]">
        <Calendar
          mode="single"
          locale={locale}
          date={parseEntryDate(entryDate)}
          validRange={{ endDate: parseEntryDate(today) }}
          startYear={FIRST_SELECTABLE_YEAR}
          endYear={getEntryYear(today)}
          onChange={({ date }) => date && onSelect(toEntryDate(date))}
        />
      </View>
    </AppDialog>
  );
}
