import { memo, type ReactElement } from 'react';

import { BackupPromptCard } from '@/components/backup/BackupPromptCard';
import { ScrollContent } from '@/components/common/ScrollContent';
import { MonthMontageCard } from '@/components/montage/MonthMontageCard';
import { RecoveryNotice } from '@/components/recovery/RecoveryNotice';
import { findMemories } from '@/domain/browsing/memories';
import { useEntries } from '@/hooks/useEntries';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useToday } from '@/hooks/useToday';

import { EmptyJournal } from './EmptyJournal';
import { HomeImage } from './HomeImage';
import { MemorySection } from './MemorySection';
import { WeekStrip } from './WeekStrip';

interface HomeSectionsProps {
  hasImage: boolean;
  onAdd: (entryDate: string) => void;
}

/** Memoized, because Home renders when a pick ends, and the measurement would wait for that. */
export const HomeSections = memo(function HomeSections({
  hasImage,
  onAdd,
}: HomeSectionsProps): ReactElement {
  const entries = useEntries();
  const today = useToday();
  const openEntry = useOpenEntry();
  const memories = findMemories(entries, today);

  return (
    <ScrollContent>
      <RecoveryNotice />
      {hasImage && <HomeImage />}
      {entries.length > 0 ? (
        <WeekStrip entries={entries} today={today} onOpen={openEntry} onAdd={onAdd} />
      ) : (
        <EmptyJournal />
      )}
      <MonthMontageCard />
      {memories[0] && <MemorySection memory={memories[0]} memories={memories} hasLink />}
      <BackupPromptCard />
    </ScrollContent>
  );
});
