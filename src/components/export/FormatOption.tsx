import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { PhotoImage } from '@/components/photo/PhotoImage';
import type { EntryFormat } from '@/domain/export/entryFormats';
import type { Entry } from '@/domain/journal/entry';

import { FORMAT_LABELS } from './formatLabels';
import { useFormatImage } from './useFormatImage';

const MAX_SIDE_PX = 400;

interface FormatOptionProps {
  entry: Entry;
  format: EntryFormat;
  isSelected: boolean;
  onSelect: () => void;
}

export function FormatOption({
  entry,
  format,
  isSelected,
  onSelect,
}: FormatOptionProps): ReactElement {
  const options = { sourcePath: entry.thumbPath, maxSidePx: MAX_SIDE_PX };
  const { uri } = useFormatImage(entry, format, options);

  return (
    <Pressable
      role="radio"
      aria-label={FORMAT_LABELS[format]}
      aria-checked={isSelected}
      className="grow items-center gap-1 active:opacity-70"
      onPress={onSelect}
    >
      <View
        className={`rounded-control border-2 p-0.5 ${isSelected ? 'border-level' : 'border-transparent'}`}
      >
        <View className="size-[60px] overflow-hidden rounded-tile bg-surface">
          {uri !== null && <PhotoImage uri={uri} />}
        </View>
      </View>
      <AppText
        variant="caption"
        tone={isSelected ? 'foreground' : 'secondary'}
        maxFontSizeMultiplier={1.2}
      >
        {FORMAT_LABELS[format]}
      </AppText>
    </Pressable>
  );
}
