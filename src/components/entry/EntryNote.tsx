import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { formatWeekday } from '@/domain/calendar/dateFormat';
import { type Entry, isAdjusted, isEstimate } from '@/domain/journal/entry';
import { formatAdjustment } from '@/domain/journal/entryLabel';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewport } from '@/hooks/useViewport';
import { typeScale } from '@/theme/tokens';

/** Of the screen's height: four lines on a typical phone, and two on a small one in portrait. */
const COLLAPSED_HEIGHT_FRACTIONS = { portrait: 0.14, landscape: 0.33 };

function getTiltRemark(entry: Entry): string | null {
  if (isAdjusted(entry)) return formatAdjustment(entry.detectedAngleDeg);
  return isEstimate(entry) ? 'The tilt is an estimate' : null;
}

/** Returns the height of the whole lines that a collapsed note shows. */
function useCollapsedHeight(): number {
  const { height, isLandscape } = useViewport();
  const { fontScale } = useWindowDimensions();
  const lineHeight = typeScale.title.lineHeight * fontScale;
  const maxHeight = height * COLLAPSED_HEIGHT_FRACTIONS[isLandscape ? 'landscape' : 'portrait'];
  return Math.max(1, Math.floor(maxHeight / lineHeight)) * lineHeight;
}

interface EntryNoteProps {
  entry: Entry;
  /** Shares the row under the note, whose position does not depend on the note's length. */
  pager: ReactNode;
}

export function EntryNote({ entry, pager }: EntryNoteProps): ReactElement {
  const [expandedEntryId, setExpandedEntryId] = useState<string | null>(null);
  const [noteSize, handleNoteLayout] = useLayoutSize();
  const collapsedHeight = useCollapsedHeight();
  const isExpanded = expandedEntryId === entry.id;
  // Layout rounds heights to pixels.
  const isOverflowing = noteSize !== null && noteSize.height > collapsedHeight + 1;
  const tiltRemark = getTiltRemark(entry);

  return (
    <View className="shrink">
      <View className="flex-row flex-wrap justify-between gap-x-3 px-4 pb-1">
        <AppText variant="caption" tone="secondary">
          {formatWeekday(entry.entryDate)}
        </AppText>
        {tiltRemark && (
          <AppText variant="caption" tone="secondary">
            {tiltRemark}
          </AppText>
        )}
      </View>
      <ScrollView
        // A new key resets the scroll offset.
        key={`${entry.id}-${isExpanded}`}
        className="shrink grow-0"
        style={{ maxHeight: isExpanded ? undefined : collapsedHeight }}
      >
        <View testID="entry-note" className="px-4" onLayout={handleNoteLayout}>
          {entry.note !== '' && (
            <AppText variant="bodyLarge" selectable>
              {entry.note}
            </AppText>
          )}
        </View>
      </ScrollView>
      <View className="min-h-3 flex-row pr-1">
        {isOverflowing && (
          <Pressable
            role="button"
            aria-expanded={isExpanded}
            className="min-h-12 shrink justify-center px-4 active:opacity-60"
            onPress={() => setExpandedEntryId(isExpanded ? null : entry.id)}
          >
            <AppText variant="captionStrong" tone="level" maxFontSizeMultiplier={1.5}>
              {isExpanded ? 'Show less' : 'Read more'}
            </AppText>
          </Pressable>
        )}
        {pager}
      </View>
    </View>
  );
}
