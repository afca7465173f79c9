import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import type { WallRow } from '@/domain/browsing/wallRows';
import { formatMonthAndYear } from '@/domain/calendar/dateFormat';
import type { Entry } from '@/domain/journal/entry';
import { useViewport } from '@/hooks/useViewport';
import { formatCount } from '@/utils/plural';

import { WallTile } from './WallTile';

/** Square tiles would show barely one row on a phone held sideways. */
const LANDSCAPE_ASPECT_RATIO = 16 / 9;

interface WallRowViewProps {
  row: WallRow;
  onOpen: (entry: Entry) => void;
}

export function WallRowView({ row, onOpen }: WallRowViewProps): ReactElement {
  const aspectRatio = useViewport().isLandscape ? LANDSCAPE_ASPECT_RATIO : 1;

  if (row.type === 'month') {
    return (
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-4 pb-2 pt-3">
        <AppText variant="bodyStrong" role="heading">
          {formatMonthAndYear(row.month)}
        </AppText>
        <AppText variant="caption" tone="secondary" isTabular>
          {formatCount(row.entryCount, 'horizon')}
        </AppText>
      </View>
    );
  }
  return (
    <View className="flex-row px-3.5">
      {/* Keyed by column, so that a recycled row reuses its tiles' native views. */}
      {row.entries.map((entry, columnIndex) => (
        <View key={columnIndex} className="w-1/3 p-0.5" style={{ aspectRatio }}>
          <WallTile entry={entry} onOpen={onOpen} />
        </View>
      ))}
    </View>
  );
}
