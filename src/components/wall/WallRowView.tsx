import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { WallRow } from '@/domain/browsing/wallRows';
import type { Entry } from '@/domain/journal/entry';

import { MonthHeader } from './MonthHeader';
import { WallTile } from './WallTile';

interface WallRowViewProps {
  row: WallRow;
  tileAspectRatio: number;
  onOpen: (entry: Entry) => void;
}

export function WallRowView({ row, tileAspectRatio, onOpen }: WallRowViewProps): ReactElement {
  if (row.type === 'month') return <MonthHeader month={row.month} entryCount={row.entryCount} />;
  return (
    <View className="flex-row px-3.5">
      {/* Keyed by column, so that a recycled row reuses its tiles' native views. */}
      {row.entries.map((entry, columnIndex) => (
        <View key={columnIndex} className="w-1/3 p-0.5" style={{ aspectRatio: tileAspectRatio }}>
          <WallTile entry={entry} onOpen={onOpen} />
        </View>
      ))}
    </View>
  );
}
