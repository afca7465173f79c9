import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { CARD_CLASSES } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { EntryThumbnail } from '@/components/photo/EntryThumbnail';
import { formatMemoryAge, type Memory } from '@/domain/browsing/memories';
import type { Entry } from '@/domain/journal/entry';
import { getFirstLine } from '@/domain/journal/note';
import { formatTiltLabel } from '@/domain/tilt/tilt';
import { colors } from '@/theme/tokens';

interface MemoryCardProps {
  memory: Memory;
  onOpen: (entry: Entry) => void;
}

export function MemoryCard({ memory, onOpen }: MemoryCardProps): ReactElement {
  const { entry } = memory;
  const age = formatMemoryAge(memory);
  const summary = getFirstLine(entry.note) || formatTiltLabel(entry.angleDeg);
  return (
    <Pressable
      role="button"
      aria-label={`${age}. ${summary}`}
      className={`${CARD_CLASSES} flex-row items-center gap-3 p-3 active:opacity-80`}
      onPress={() => onOpen(entry)}
    >
      <View className="h-14 w-16 overflow-hidden rounded-tile">
        <EntryThumbnail entry={entry} />
      </View>
      <View className="flex-1">
        <AppText variant="caption" tone="secondary">
          {age}
        </AppText>
        <AppText numberOfLines={1}>{summary}</AppText>
      </View>
      <Icon name="chevron-right" size={20} color={colors.secondary} />
    </Pressable>
  );
}
