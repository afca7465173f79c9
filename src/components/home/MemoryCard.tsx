import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { CaptionScrim } from '@/components/browsing/CaptionScrim';
import { EntryCover } from '@/components/browsing/EntryCover';
import { AppText } from '@/components/common/AppText';
import { DirectionIcon } from '@/components/tilt/DirectionIcon';
import { formatMemoryAge, type Memory } from '@/domain/browsing/memories';
import type { Entry } from '@/domain/journal/entry';
import { getFirstLine } from '@/domain/journal/note';
import { formatShortTiltLabel, formatTiltLabel } from '@/domain/tilt/tilt';

interface MemoryCardProps {
  memory: Memory;
  onOpen: (entry: Entry) => void;
}

export function MemoryCard({ memory, onOpen }: MemoryCardProps): ReactElement {
  const { entry } = memory;
  const firstLine = getFirstLine(entry.note);
  return (
    <Pressable
      role="button"
      aria-label={`${formatMemoryAge(memory)}. ${firstLine || formatTiltLabel(entry.angleDeg)}`}
      className="aspect-[2/1] w-full overflow-hidden rounded-card bg-surface active:opacity-80"
      onPress={() => onOpen(entry)}
    >
      <EntryCover entry={entry} />
      <CaptionScrim className="flex-row items-center gap-1 px-4 pb-3">
        <AppText numberOfLines={1} className="flex-1 pr-2">
          {firstLine}
        </AppText>
        <DirectionIcon direction={entry.direction} size={14} />
        <AppText variant="captionStrong" isTabular>
          {formatShortTiltLabel(entry.angleDeg)}
        </AppText>
      </CaptionScrim>
    </Pressable>
  );
}
