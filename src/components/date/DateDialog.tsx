import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DialogFrame } from '@/components/common/DialogFrame';
import { DATE_LOCALE } from '@/domain/calendar/dateFormat';
import { getEntryYear, parseEntryDate, toEntryDate } from '@/domain/calendar/entryDate';
import { useDialogBounds } from '@/hooks/useDialogBounds';
import { useViewport } from '@/hooks/useViewport';
import { calendarTheme } from '@/theme/paperTheme';

// Month names follow the device, like every other date. Button labels stay in English.
registerTranslation(DATE_LOCALE, en);

const TITLE = 'Choose a date';
const FIRST_SELECTABLE_YEAR = 1900;
/** The library's fixed height for a month that spans six weeks. */
const CALENDAR_HEIGHT_PT = 432;
const TITLE_AND_BUTTONS_HEIGHT_PT = 104;
const LANDSCAPE_WIDTH_PT = 600;

interface DateDialogProps {
  isVisible: boolean;
  /** Null selects no day. */
  entryDate: string | null;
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
  const { isLandscape } = useViewport();
  const freeHeight = useDialogBounds().height - (isLandscape ? 0 : TITLE_AND_BUTTONS_HEIGHT_PT);
  // The calendar holds a list of years, which cannot be nested in a scroll view, so it shrinks.
  const scale = Math.min(1, freeHeight / CALENDAR_HEIGHT_PT);

  return (
    <DialogFrame
      isVisible={isVisible}
      title={TITLE}
      onDismiss={onDismiss}
      maxWidth={isLandscape ? LANDSCAPE_WIDTH_PT : undefined}
    >
      <AppText
        variant="title"
        role="heading"
        maxFontSizeMultiplier={1.2}
        className={`px-6 pt-5 ${isLandscape ? 'absolute' : ''}`}
      >
        {TITLE}
      </AppText>
      <View className={isLandscape ? 'flex-row-reverse items-end' : ''}>
        <View
          testID="date-calendar"
          className="grow px-1"
          style={{
            height: CALENDAR_HEIGHT_PT,
            marginVertical: (CALENDAR_HEIGHT_PT * (scale - 1)) / 2,
            transform: [{ scale }],
          }}
        >
          <ThemeProvider theme={calendarTheme}>
            <Calendar
              mode="single"
              locale={DATE_LOCALE}
              startWeekOnMonday
              date={entryDate === null ? undefined : parseEntryDate(entryDate)}
              validRange={{ endDate: parseEntryDate(today) }}
              startYear={FIRST_SELECTABLE_YEAR}
              endYear={getEntryYear(today)}
              onChange={({ date }) => date && onSelect(toEntryDate(date))}
            />
          </ThemeProvider>
        </View>
        <View className="flex-row justify-end gap-1 px-3 pb-2">
          <Button variant="text" label="Close" onPress={onDismiss} />
          <Button variant="accent" label="Today" onPress={() => onSelect(today)} />
        </View>
      </View>
    </DialogFrame>
  );
}
