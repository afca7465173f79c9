import type { ReactElement } from 'react';
import { View } from 'react-native';

import { BackupPromptCard } from '@/components/backup/BackupPromptCard';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { EmptyJournal } from '@/components/home/EmptyJournal';
import { HomeFooter } from '@/components/home/HomeFooter';
import { HomeHeader } from '@/components/home/HomeHeader';
import { LatestEntryCard } from '@/components/home/LatestEntryCard';
import { MemorySection } from '@/components/home/MemorySection';
import { SampleScene } from '@/components/home/SampleScene';
import { useRestoredBatch } from '@/components/home/useRestoredBatch';
import { useRestoredDraft } from '@/components/home/useRestoredDraft';
import { useRestoredNoteEdit } from '@/components/home/useRestoredNoteEdit';
import { WeekStrip } from '@/components/home/WeekStrip';
import { MonthMontageCard } from '@/components/montage/MonthMontageCard';
import { PhotoAccessDialog } from '@/components/photo/PhotoAccessDialog';
import { RecoveryNotice } from '@/components/recovery/RecoveryNotice';
import { findMemories } from '@/domain/browsing/memories';
import { getToday } from '@/domain/calendar/entryDate';
import { findCurrentStreak } from '@/domain/insights/streaks';
import { useEntries } from '@/hooks/useEntries';
import { useNewEntry } from '@/hooks/useNewEntry';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useToday } from '@/hooks/useToday';
import { useViewport } from '@/hooks/useViewport';

export function HomeScreen(): ReactElement {
  const entries = useEntries();
  const today = useToday();
  const openEntry = useOpenEntry();
  const newEntry = useNewEntry();
  const { isLandscape } = useViewport();
  useRestoredDraft();
  useRestoredBatch();
  useRestoredNoteEdit();

  const [latestEntry] = entries;
  const memories = findMemories(entries, today);
  const mainImage = latestEntry ? (
    <LatestEntryCard
      entry={latestEntry}
      streak={findCurrentStreak(entries, today)}
      today={today}
      onOpen={openEntry}
    />
  ) : (
    <SampleScene />
  );

  return (
    <Screen>
      <HomeHeader hasEntries={entries.length > 0} />
      <View className="flex-1 flex-row">
        {isLandscape && (
          <View className="-mr-4 flex-1">
            <ScrollContent>{mainImage}</ScrollContent>
          </View>
        )}
        <View className="flex-1">
          <ScrollContent>
            <RecoveryNotice />
            {!isLandscape && mainImage}
            {latestEntry ? (
              <WeekStrip
                entries={entries}
                today={today}
                onOpen={openEntry}
                onAdd={newEntry.startEntry}
              />
            ) : (
              <EmptyJournal />
            )}
            <MonthMontageCard />
            {memories[0] && <MemorySection memory={memories[0]} memories={memories} hasLink />}
            <BackupPromptCard />
          </ScrollContent>
          <HomeFooter
            entryCount={entries.length}
            isLoadingPhoto={newEntry.isLoadingPhoto}
            onAddToday={() => newEntry.startEntry(getToday())}
          />
        </View>
      </View>
      <PhotoAccessDialog {...newEntry.accessDialogProps} />
    </Screen>
  );
}
