import { type ReactElement, useState } from 'react';
import { Keyboard, Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { DateDialog } from '@/components/date/DateDialog';
import { formatCompactDate, formatRelativeDate } from '@/domain/calendar/dateFormat';
import { useToday } from '@/hooks/useToday';
import { colors } from '@/theme/tokens';

const ROW_CLASSES = 'min-h-12 flex-row items-center gap-3 px-4 py-2 active:bg-border';

interface DateFieldProps {
  entryDate: string;
  takenDate: string | null;
  onChange: (entryDate: string) => void;
}

/** Rows without a surface of their own: the caller puts them in a `Card`. */
export function DateField({ entryDate, takenDate, onChange }: DateFieldProps): ReactElement {
  const today = useToday();
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const formattedDate = formatRelativeDate(entryDate, today);

  function openDialog(): void {
    Keyboard.dismiss();
    setIsDialogVisible(true);
  }

  function selectDate(selectedDate: string): void {
    setIsDialogVisible(false);
    onChange(selectedDate);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`Date: ${formattedDate}`}
        className={ROW_CLASSES}
        onPress={openDialog}
      >
        <Icon name="calendar-blank-outline" size={22} color={colors.secondary} />
        <AppText className="flex-1">{formattedDate}</AppText>
        <Icon name="chevron-down" size={20} color={colors.secondary} />
      </Pressable>
      {takenDate !== null && takenDate <= today && takenDate !== entryDate && (
        <Pressable
          role="button"
          aria-label={`Use the photo's date, ${formatCompactDate(takenDate, today)}`}
          className={`${ROW_CLASSES} border-t border-border`}
          onPress={() => onChange(takenDate)}
        >
          <Icon name="camera-outline" size={22} color={colors.secondary} />
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
            <AppText variant="caption" tone="secondary" className="max-w-full">
              Taken {formatCompactDate(takenDate, today)}
            </AppText>
            <AppText variant="captionStrong" tone="level">
              Use this date
            </AppText>
          </View>
        </Pressable>
      )}
      <DateDialog
        isVisible={isDialogVisible}
        entryDate={entryDate}
        today={today}
        onSelect={selectDate}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
