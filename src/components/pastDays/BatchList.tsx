import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import type { BatchRow } from '@/domain/pastDays/batch';
import { useToday } from '@/hooks/useToday';

import type { RowEditor } from './BatchRowAction';
import { BatchRowView } from './BatchRowView';

interface BatchListProps {
  rows: BatchRow[];
  /** The row whose note field is open. */
  noteRowId: string | null;
  onEdit: (id: string, editor: RowEditor) => void;
  onCloseNote: () => void;
}

export function BatchList({ rows, noteRowId, onEdit, onCloseNote }: BatchListProps): ReactElement {
  const today = useToday();
  const list = useRef<FlashListRef<BatchRow>>(null);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isMotionReduced = useReducedMotion();
  const noteRowIndex = rows.findIndex(({ photo }) => photo.id === noteRowId);

  useEffect(() => {
    if (!isKeyboardVisible || noteRowIndex < 0) return;
    void list.current?.scrollToIndex({ index: noteRowIndex, animated: !isMotionReduced });
  }, [isKeyboardVisible, isMotionReduced, noteRowIndex]);

  return (
    <FlashList
      ref={list}
      testID="batch-list"
      data={rows}
      keyExtractor={({ photo }) => photo.id}
      renderItem={({ item, index }) => (
        <View
          className={`mx-4 border-x border-t border-border bg-surface ${
            index === 0 ? 'rounded-t-card' : ''
          } ${index === rows.length - 1 ? 'mb-2 rounded-b-card border-b' : ''}`}
        >
          <BatchRowView
            row={item}
            today={today}
            isEditingNote={item.photo.id === noteRowId}
            onEdit={onEdit}
          />
        </View>
      )}
      // A row that moves to its new date must not take the scroll position with it.
      maintainVisibleContentPosition={{ disabled: true }}
      // Unmounting the note's field closes the keyboard.
      onScrollBeginDrag={onCloseNote}
      keyboardShouldPersistTaps="handled"
    />
  );
}
