import type { ReactElement } from 'react';
import { ActivityIndicator, Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CARD_CLASSES } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { formatWeekdayAndDate } from '@/domain/calendar/dateFormat';
import type { MontageDay } from '@/domain/montage/days';
import { formatDayLabel } from '@/domain/montage/labels';
import { formatShortTiltLabel, formatTiltLabel } from '@/domain/tilt/tilt';
import { colors, typeScale } from '@/theme/tokens';

/** Larger text would leave a small phone no room for the panorama. The entry shows it in full. */
const MAX_FONT_SCALE = 1.5;
const NOTE_LINE_COUNT = 2;
const TEXT_HEIGHT = typeScale.caption.lineHeight + NOTE_LINE_COUNT * typeScale.body.lineHeight;

interface DayCardProps {
  day: MontageDay;
  /** True while the picker hands over a photo for this day. */
  isLoadingPhoto: boolean;
  onPress: () => void;
}

/** Has one height for every day, because the panorama above takes the remaining space. */
export function DayCard({ day, isLoadingPhoto, onPress }: DayCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const textHeight = TEXT_HEIGHT * Math.min(fontScale, MAX_FONT_SCALE);
  const { date, entry } = day;
  const dateText = formatWeekdayAndDate(date);

  return (
    <Pressable
      role="button"
      aria-label={formatDayLabel(day)}
      className={`${CARD_CLASSES} flex-row items-center gap-3 py-3 pl-3 pr-2 active:opacity-70`}
      onPress={onPress}
    >
      <View className="size-16 items-center justify-center overflow-hidden rounded-tile bg-border">
        {entry ? <EntryThumbnail entry={entry} /> : <Icon name="plus" color={colors.secondary} />}
      </View>
      <View className="flex-1 justify-center" style={{ minHeight: textHeight }}>
        <AppText
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {entry?.note ? `${dateText} · ${formatShortTiltLabel(entry.angleDeg)}` : dateText}
        </AppText>
        <AppText numberOfLines={NOTE_LINE_COUNT} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {entry ? entry.note || formatTiltLabel(entry.angleDeg) : 'Add a horizon for this day'}
        </AppText>
      </View>
      {isLoadingPhoto ? (
        <ActivityIndicator color={colors.level} aria-label="Loading photo" />
      ) : (
        <Icon name="chevron-right" size={20} color={colors.secondary} />
      )}
    </Pressable>
  );
}
