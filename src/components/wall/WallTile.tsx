import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { DirectionIcon } from '@/components/tilt/DirectionIcon';
import { getDayOfMonth } from '@/domain/calendar/entryDate';
import type { Entry } from '@/domain/journal/entry';
import { formatEntryLabel } from '@/domain/journal/entryLabel';
import { formatShortTiltLabel } from '@/domain/tilt/tilt';
import { colors } from '@/theme/tokens';

const SCRIM_COLORS = [colors.transparent, colors.scrim, colors.scrim] as const;
const SCRIM_LOCATIONS = [0, 0.7, 1] as const;
/** Both captions share a third of the screen's width. */
const MAX_CAPTION_FONT_SCALE = 1.2;

interface WallTileProps {
  entry: Entry;
  onOpen: (entry: Entry) => void;
}

/** The line is a rotated view, because each Skia canvas costs a GPU surface. */
export const WallTile = memo(function WallTile({ entry, onOpen }: WallTileProps): ReactElement {
  return (
    <Pressable
      testID="wall-tile"
      role="button"
      aria-label={formatEntryLabel(entry)}
      className="flex-1 items-center justify-center overflow-hidden rounded-tile bg-surface active:opacity-70"
      onPress={() => onOpen(entry)}
    >
      <EntryThumbnail entry={entry} />
      <View
        className="h-0.5 w-[150%] justify-center bg-overlayOutline"
        style={{ transform: [{ rotate: `${-entry.angleDeg}deg` }] }}
      >
        <View className="h-px bg-overlayLine" />
      </View>
      <View className="absolute inset-x-0 bottom-0 flex-row items-center gap-0.5 px-2 pb-1.5 pt-6">
        <LinearGradient
          colors={SCRIM_COLORS}
          locations={SCRIM_LOCATIONS}
          style={StyleSheet.absoluteFill}
        />
        <AppText
          variant="captionStrong"
          isTabular
          maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          className="grow"
        >
          {getDayOfMonth(entry.entryDate)}
        </AppText>
        <DirectionIcon direction={entry.direction} size={13} />
        <AppText variant="captionStrong" isTabular maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
          {formatShortTiltLabel(entry.angleDeg)}
        </AppText>
      </View>
    </Pressable>
  );
});
