import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RecoveryNotice } from '@/components/backup/RecoveryNotice';
import { Button } from '@/components/common/Button';
import { HorizonIllustration } from '@/components/common/HorizonIllustration';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { ScrollContent } from '@/components/common/ScrollContent';
import { EmptyJournal } from '@/components/home/EmptyJournal';
import { LatestEntryCard } from '@/components/home/LatestEntryCard';
import { MemoryCard } from '@/components/home/MemoryCard';
import { PhotoAccessDialog } from '@/components/home/PhotoAccessDialog';
import { QuotaChip } from '@/components/home/QuotaChip';
import { WeekStrip } from '@/components/home/WeekStrip';
import { findMemory } from '@/domain/browsing/memories';
import { getToday } from '@/domain/calendar/entryDate';
import { useEntries } from '@/hooks/useEntries';
import { useIsPaid } from '@/hooks/useIsPaid';
import { useNewEntry } from '@/hooks/useNewEntry';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useRestoredDraft } from '@/hooks/useRestoredDraft';
import { useToday } from '@/hooks/useToday';
import { useViewport } from '@/hooks/useViewport';

export function HomeScreen(): ReactElement {
  const router = useRouter();
  const entries = useEntries();
  const today = useToday();
  const isPaid = useIsPaid();
  const openEntry = useOpenEntry();
  const newEntry = useNewEntry();
  const { isLandscape } = useViewport();
  useRestoredDraft();

  const [latestEntry] = entries;
  const memory = findMemory(entries, today);
  const mainImage = latestEntry ? (
    <LatestEntryCard entry={latestEntry} today={today} onOpen={openEntry} />
  ) : (
    <HorizonIllustration className="max-h-[560px] min-h-32 grow-[3]" />
  );

  return (
    <Screen>
      <ScreenHeader title="Evenline">
        {latestEntry && (
          <IconButton
            icon="chart-line"
            label="Insights"
            onPress={() => router.navigate('/insights')}
          />
        )}
        <IconButton
          icon="view-grid-outline"
          label="Year wall"
          onPress={() => router.navigate('/wall')}
        />
        <IconButton
          icon="cog-outline"
          label="Settings"
          onPress={() => router.navigate('/settings')}
        />
      </ScreenHeader>
      <View className="flex-1 flex-row">
        {isLandscape && <View className="flex-1 pb-4 pl-4">{mainImage}</View>}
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
            {memory && <MemoryCard memory={memory} onOpen={openEntry} />}
          </ScrollContent>
          <ScreenFooter>
            {!isPaid && <QuotaChip entryCount={entries.length} />}
            <Button
              icon="image-plus-outline"
              label="Today's horizon"
              onPress={() => newEntry.startEntry(getToday())}
            />
          </ScreenFooter>
        </View>
      </View>
      <PhotoAccessDialog
        isVisible={newEntry.isAccessDenied}
        onOpenSettings={newEntry.openSettings}
        onPickPhoto={newEntry.pickWithoutAccess}
        onDismiss={newEntry.dismissAccessDenied}
      />
    </Screen>
  );
}
