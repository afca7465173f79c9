import { memo, type ReactElement } from 'react';
import { Pressable } from 'react-native';

import { CaptionScrim } from '@/components/browsing/CaptionScrim';
import { FavoriteMark } from '@/components/browsing/FavoriteMark';
import { AppText } from '@/components/common/AppText';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { DirectionIcon } from '@/components/tilt/DirectionIcon';
import { formatTileLabel } from '@/domain/browsing/tileLabel';
import { getDayOfMonth } from '@/domain/calendar/entryDate';
import type { Entry } from '@/domain/journal/entry';
import { formatShortTiltLabel } from '@/domain/tilt/tilt';

/** Both captions share a third of the screen's width. */
const MAX_CAPTION_FONT_SCALE = 1.2;

interface WallTileProps {
  entry: Entry;
  onOpen: (entry: Entry) => void;
}

export const WallTile = memo(function WallTile({ entry, onOpen }: WallTileProps): ReactElement {
  return (
    <Pressable
      testID="wall-tile"
      role="button"
      aria-label={formatTileLabel(entry)}
      className="flex-1 overflow-hidden rounded-tile bg-surface active:opacity-70"
      onPress={() => onOpen(entry)}
    >
      <EntryThumbnail entry={entry} hasLine />
      {entry.isFavorite && <FavoriteMark />}
      <CaptionScrim className="flex-row items-center gap-0.5 px-2 pb-1.5">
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
      </CaptionScrim>
    </Pressable>
  );
});
