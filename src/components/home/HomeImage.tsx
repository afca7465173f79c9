import { memo, type ReactElement } from 'react';

import { findCurrentStreak } from '@/domain/insights/streaks';
import { useEntries } from '@/hooks/useEntries';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useToday } from '@/hooks/useToday';

import { LatestEntryCard } from './LatestEntryCard';
import { SampleScene } from './SampleScene';

/** The latest entry, or a sample until there is one. Memoized like `HomeSections`. */
export const HomeImage = memo(function HomeImage(): ReactElement {
  const entries = useEntries();
  const today = useToday();
  const openEntry = useOpenEntry();
  const [latestEntry] = entries;

  if (!latestEntry) return <SampleScene />;
  return (
    <LatestEntryCard
      entry={latestEntry}
      streak={findCurrentStreak(entries, today)}
      today={today}
      onOpen={openEntry}
    />
  );
});
