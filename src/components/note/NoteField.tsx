import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { getNoteLength, limitNoteEdit, MAX_NOTE_LENGTH } from '@/domain/note';
import { colors, typeScale } from '@/theme/tokens';

const INPUT_STYLE = { ...typeScale.body, backgroundColor: colors.transparent };
const CONTENT_STYLE = {
  minHeight: 3 * typeScale.body.lineHeight,
  maxHeight: 5 * typeScale.body.lineHeight,
  paddingTop: 0,
  paddingBottom: 0,
};

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
  hasAutoFocus?: boolean;
}

export function NoteField({ note, onChange, hasAutoFocus }: NoteFieldProps): ReactElement {
  const noteLength = getNoteLength(note);
  return (
    <Card className="gap-1 py-3">
      <AppText variant="caption" tone="secondary" className="px-4" aria-hidden>
        Note
      </AppText>
      <TextInput
        multiline
        accessibilityLabel="Note"
        placeholder="What was the day like?"
        value={note}
        onChangeText={(editedNote) => onChange(limitNoteEdit(note, editedNote))}
        autoFocus={hasAutoFocus}
        // Android's full-screen editor in landscape would cover the counter and Save.
        disableFullscreenUI
        style={INPUT_STYLE}
        contentStyle={CONTENT_STYLE}
        underlineStyle={{ display: 'none' }}
      />
      <View className="items-end px-4">
        <AppText
          variant="caption"
          tone={noteLength === MAX_NOTE_LENGTH ? 'foreground' : 'secondary'}
          isTabular
          aria-label={`${noteLength} of ${MAX_NOTE_LENGTH} characters`}
        >
          {noteLength} / {MAX_NOTE_LENGTH}
        </AppText>
      </View>
    </Card>
  );
}
