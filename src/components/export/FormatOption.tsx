import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { TileLine } from '@/components/tilt/TileLine';
import type { EntryFormat } from '@/domain/export/entryFormats';
import type { Entry } from '@/domain/journal/entry';
import { getStraighteningScale } from '@/rendering/geometry';
import { postcardColors } from '@/theme/tokens';

import { FORMAT_LABELS } from './formatLabels';

const SQUARE = { width: 1, height: 1 };

interface FormatOptionProps {
  entry: Entry;
  format: EntryFormat;
  isSelected: boolean;
  onSelect: () => void;
}

function FormatThumbnail({
  entry,
  format,
}: Pick<FormatOptionProps, 'entry' | 'format'>): ReactElement {
  const thumbnail = <EntryThumbnail entry={entry} />;
  if (format === 'measured') {
    return (
      <>
        {thumbnail}
        <TileLine angleDeg={entry.angleDeg} isProminent />
      </>
    );
  }
  if (format === 'straightened') {
    const scale = getStraighteningScale(SQUARE, entry.angleDeg);
    const transform = [{ rotate: `${entry.angleDeg}deg` }, { scale }];
    return (
      <View className="flex-1" style={{ transform }}>
        {thumbnail}
      </View>
    );
  }
  if (format === 'postcard') {
    return (
      <View className="flex-1 p-1.5 pb-5" style={{ backgroundColor: postcardColors.paper }}>
        <View className="flex-1 overflow-hidden">{thumbnail}</View>
      </View>
    );
  }
  return thumbnail;
}

export function FormatOption({
  entry,
  format,
  isSelected,
  onSelect,
}: FormatOptionProps): ReactElement {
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
          <FormatThumbnail entry={entry} format={format} />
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
