import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TextInput } from 'react-native-paper';

import { AppText } from '@/components/common/AppText';
import { LineIcon } from '@/components/common/LineIcon';
import { getNoteLength, MAX_NOTE_LENGTH } from '@/domain/journal/note';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsCompactEditor } from '@/hooks/useIsCompactEditor';
import { colors, typeScale } from '@/theme/tokens';

import { useNoteLimit } from './useNoteLimit';

const CUT_MESSAGE = 'Too long, so it was cut';
/** Paper's default for a text input. */
const MAX_FONT_SCALE = 1.5;
const { lineHeight } = typeScale.body;
const INPUT_STYLE = {
  ...typeScale.body,
  flex: 1,
  paddingHorizontal: 12,
  backgroundColor: colors.transparent,
};
const CONTENT_STYLE = {
  minHeight: 2 * lineHeight,
  maxHeight: 5 * lineHeight,
  paddingTop: 0,
  paddingBottom: 0,
};
/** One line, centred in the least height that Paper allows. */
const COMPACT_CONTENT_STYLE = { height: 40, paddingTop: 8, paddingBottom: 8 };

interface NoteFieldProps {
  note: string;
  onChange: (note: string) => void;
  hasAutoFocus?: boolean;
}

/** A row without a surface of its own: the caller puts it in a `Card`. */
export function NoteField({ note, onChange, hasAutoFocus }: NoteFieldProps): ReactElement {
  const isCompact = useIsCompactEditor();
  const noteLength = getNoteLength(note);
  const { isCut, inputProps } = useNoteLimit(note, onChange);
  useAnnouncement(isCut ? CUT_MESSAGE : null);

  return (
    <View className={isCompact ? 'flex-row items-center' : 'gap-1 py-3'}>
      <View className={`flex-row pl-4 ${isCompact ? 'flex-1 items-center' : ''}`}>
        <View>
          <LineIcon name="text" size={22} color={colors.secondary} maxTextScale={MAX_FONT_SCALE} />
        </View>
        <TextInput
          multiline
          dense
          accessibilityLabel="Note"
          placeholder="What was the day like?"
          {...inputProps}
          autoFocus={hasAutoFocus}
          // Android's full-screen editor in landscape would cover the counter and Save.
          disableFullscreenUI
          style={INPUT_STYLE}
          contentStyle={isCompact ? COMPACT_CONTENT_STYLE : CONTENT_STYLE}
          underlineStyle={{ display: 'none' }}
        />
      </View>
      <View className="flex-row items-end justify-end gap-3 px-4">
        {isCut && (
          <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE} className="shrink grow">
            {CUT_MESSAGE}
          </AppText>
        )}
        <AppText
          variant="caption"
          tone={noteLength === MAX_NOTE_LENGTH ? 'foreground' : 'secondary'}
          isTabular
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="shrink-0"
          aria-label={`${noteLength} of ${MAX_NOTE_LENGTH} characters`}
        >
          {noteLength} / {MAX_NOTE_LENGTH}
        </AppText>
      </View>
    </View>
  );
}
