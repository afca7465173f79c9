import { useEffect, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { limitNoteEdit, type TextSelection } from '@/domain/journal/note';

interface NoteLimit {
  /** Whether the last edit was cut. */
  isCut: boolean;
  inputProps: Pick<TextInputProps, 'value' | 'selection' | 'onChangeText' | 'onSelectionChange'>;
}

/** Keeps a text input's edits of `note` within the limit, and its caret at the edit. */
export function useNoteLimit(note: string, onChange: (note: string) => void): NoteLimit {
  const lastSelection = useRef<TextSelection>(undefined);
  const [isCut, setIsCut] = useState(false);
  /** Set for one frame after a cut: while it is set, the user cannot move the caret. */
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  useEffect(() => {
    if (!forcedSelection) return undefined;
    const frameId = requestAnimationFrame(() => setForcedSelection(undefined));
    return () => cancelAnimationFrame(frameId);
  }, [forcedSelection]);

  function handleChangeText(editedText: string): void {
    const { note: limitedNote, cutIndex } = limitNoteEdit(note, editedText, lastSelection.current);
    // Writing another text into the input moves its caret to the end.
    const caret = cutIndex === null ? undefined : { start: cutIndex, end: cutIndex };
    lastSelection.current = caret;
    setForcedSelection(caret);
    setIsCut(cutIndex !== null);
    onChange(limitedNote);
  }

  return {
    isCut,
    inputProps: {
      value: note,
      selection: forcedSelection,
      onChangeText: handleChangeText,
      onSelectionChange({ nativeEvent }) {
        lastSelection.current = nativeEvent.selection;
      },
    },
  };
}
