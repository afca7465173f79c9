import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { editBatchRow } from '@/actions/pastDays/writeBatch';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { NoteField } from '@/components/note/NoteField';
import { formatFullDate, formatWeekdayAndDate } from '@/domain/calendar/dateFormat';
import { getEntryYear } from '@/domain/calendar/entryDate';
import { formatMeasurementLabel } from '@/domain/journal/entryLabel';
import { type BatchRow, isSavable } from '@/domain/pastDays/batch';
import { useAppContext } from '@/hooks/useAppContext';
import { getRowStatusText } from '@/messages/batchMessages';
import { colors } from '@/theme/tokens';

import { BatchRowAction, type RowEditor } from './BatchRowAction';
import { BatchRowStatus } from './BatchRowStatus';
import { BatchThumbnail } from './BatchThumbnail';

/** The date shares the row with the thumbnail and the check box. */
const MAX_DATE_FONT_SCALE = 1.5;

function formatRowDate(entryDate: string | null, today: string): string {
  if (entryDate === null) return 'No date in the file';
  const isCurrentYear = getEntryYear(entryDate) === getEntryYear(today);
  return isCurrentYear ? formatWeekdayAndDate(entryDate) : formatFullDate(entryDate);
}

interface BatchRowViewProps {
  row: BatchRow;
  today: string;
  isEditingNote: boolean;
  onEdit: (id: string, editor: RowEditor) => void;
}

export const BatchRowView = memo(function BatchRowView({
  row,
  today,
  isEditingNote,
  onEdit,
}: BatchRowViewProps): ReactElement {
  const context = useAppContext();
  const { id, analysis, storedSize } = row.photo;
  const dateText = formatRowDate(row.entryDate, today);
  const tiltText = analysis.status === 'measured' ? formatMeasurementLabel(analysis) : null;
  const isSelected = row.isChecked && isSavable(row);

  return (
    <View testID="batch-row">
      <View className="flex-row items-center gap-x-3 pl-3">
        <Pressable
          role="button"
          aria-label={`Adjust, ${dateText}`}
          disabled={!storedSize}
          className="py-3 active:opacity-70"
          onPress={() => onEdit(id, 'adjust')}
        >
          <BatchThumbnail photo={row.photo} />
        </Pressable>
        {/* No taller than the thumbnail, so that the list does not shift as rows are measured. */}
        <View className="flex-1 self-start">
          <Pressable
            role="button"
            aria-label={`${dateText}, ${getRowStatusText(row) ?? tiltText}`}
            accessibilityHint="Changes the date"
            disabled={analysis.status === 'unreadable'}
            className="min-h-12 gap-0.5 pt-3 active:opacity-70"
            onPress={() => onEdit(id, 'date')}
          >
            <AppText variant="bodyMedium" maxFontSizeMultiplier={MAX_DATE_FONT_SCALE}>
              {dateText}
            </AppText>
            <BatchRowStatus row={row} />
          </Pressable>
          {!isEditingNote && <BatchRowAction row={row} onEdit={(editor) => onEdit(id, editor)} />}
        </View>
        <Pressable
          role="checkbox"
          aria-label={dateText}
          aria-checked={isSelected}
          disabled={!isSavable(row)}
          className="-ml-3 w-12 items-center justify-center self-stretch active:opacity-70"
          onPress={() => editBatchRow(context, id, { isChecked: !row.isChecked })}
        >
          {isSelected ? (
            <Icon name="check-circle" color={colors.level} />
          ) : (
            <Icon name="circle-outline" color={isSavable(row) ? colors.secondary : colors.raised} />
          )}
        </Pressable>
      </View>
      {isEditingNote && (
        <NoteField
          note={row.note}
          onChange={(note) => editBatchRow(context, id, { note })}
          hasAutoFocus
        />
      )}
    </View>
  );
});
