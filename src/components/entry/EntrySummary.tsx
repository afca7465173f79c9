import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { DirectionIcon } from '@/components/tilt/DirectionIcon';
import { type Entry, isAdjusted } from '@/domain/journal/entry';
import { formatAdjustment } from '@/domain/journal/entryLabel';
import { formatDegrees, formatTiltLabel } from '@/domain/tilt/tilt';

/** The readout is large already, and shares its row with two buttons. */
const MAX_READOUT_FONT_SCALE = 1.2;

interface EntrySummaryProps {
  entry: Entry;
  onShowNewer: (() => void) | undefined;
  onShowOlder: (() => void) | undefined;
}

export function EntrySummary({ entry, onShowNewer, onShowOlder }: EntrySummaryProps): ReactElement {
  return (
    <Card className="mx-4 shrink">
      <ScrollView contentContainerClassName="px-4 py-3">
        <View className="-mr-3 flex-row items-center">
          <View className="flex-1 flex-row items-center gap-2">
            <AppText variant="readout" isTabular maxFontSizeMultiplier={MAX_READOUT_FONT_SCALE}>
              {formatDegrees(entry.angleDeg)}
            </AppText>
            <DirectionIcon direction={entry.direction} size={24} />
          </View>
          {(onShowNewer ?? onShowOlder) && (
            <>
              <IconButton icon="chevron-left" label="Newer entry" onPress={onShowNewer} />
              <IconButton icon="chevron-right" label="Older entry" onPress={onShowOlder} />
            </>
          )}
        </View>
        <AppText variant="caption" tone="secondary">
          {formatTiltLabel(entry.angleDeg)}
        </AppText>
        {isAdjusted(entry) && (
          <AppText variant="caption" tone="secondary">
            {formatAdjustment(entry.detectedAngleDeg)}
          </AppText>
        )}
        {entry.note !== '' && (
          <View className="mt-3 border-t border-border pt-3">
            <AppText selectable>{entry.note}</AppText>
          </View>
        )}
      </ScrollView>
    </Card>
  );
}
