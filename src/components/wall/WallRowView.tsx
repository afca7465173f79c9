import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WallRow } from '@/domain/browsing/wallRows';
import type { Entry } from '@/domain/journal/entry';
import { useViewport } from '@/hooks/useViewport';

import { MonthHeader } from './MonthHeader';
import { WallTile } from './WallTile';

/** Square tiles would show barely one row on a phone held sideways. */
const LANDSCAPE_ASPECT_RATIO = 16 / 9;

interface WallRowViewProps {
  row: WallRow;
  onOpen: (entry: Entry) => void;
}

export function WallRowView({ row, onOpen }: WallRowViewProps): ReactElement {
  const aspectRatio = useViewport().isLandscape ? LANDSCAPE_ASPECT_RATIO : 1;

  if (row.type === 'month') return <MonthHeader month={row.month} entryCount={row.entryCount} />;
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
