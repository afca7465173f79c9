import { useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { SegmentedTabs } from '@/components/browsing/SegmentedTabs';
import { BackButton } from '@/components/common/BackButton';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { ScreenFooter } from '@/components/common/ScreenFooter';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { MonthView } from '@/components/montage/MonthView';
import { YearView } from '@/components/montage/YearView';
import { PhotoAccessDialog } from '@/components/photo/PhotoAccessDialog';
import { formatMonthAndYear, formatShortMonthAndYear } from '@/domain/calendar/dateFormat';
import { getEntryYear } from '@/domain/calendar/entryDate';
import { selectDailyEntries } from '@/domain/montage/days';
import {
  getAdjacentMonth,
  getViewPeriod,
  type MontageView,
  parseMonth,
} from '@/domain/montage/navigation';
import { useChangeAnnouncement } from '@/hooks/useChangeAnnouncement';
import { useEntries } from '@/hooks/useEntries';
import { useNewEntry } from '@/hooks/useNewEntry';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { useToday } from '@/hooks/useToday';
import { useViewport } from '@/hooks/useViewport';
import { formatCount } from '@/utils/plural';

const TABS: { value: MontageView; label: string }[] = [
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

/** Below this width at the default text size, "September 2026" does not fit beside the buttons. */
const MIN_FULL_TITLE_WIDTH_PT = 370;

export function MontageScreen(): ReactElement {
  const router = useRouter();
  const entries = useEntries();
  const today = useToday();
  const openEntry = useOpenEntry();
  const newEntry = useNewEntry();
  const { width, isLandscape } = useViewport();
  const { fontScale } = useWindowDimensions();
  const month = parseMonth(useLocalSearchParams().month, entries, today);
  const [view, setView] = useState<MontageView>('month');

  const period = getViewPeriod(view, month);
  const dailyEntries = selectDailyEntries(entries, period);
  const hasEntries = dailyEntries.length > 0;
  const formatMonth =
    width / fontScale < MIN_FULL_TITLE_WIDTH_PT ? formatShortMonthAndYear : formatMonthAndYear;

  useChangeAnnouncement(view === 'year' ? period : formatMonthAndYear(month));

  function getStepHandler(step: -1 | 1): (() => void) | undefined {
    const adjacentMonth = getAdjacentMonth({ view, month }, step, entries, today);
    return adjacentMonth ? () => router.setParams({ month: adjacentMonth }) : undefined;
  }

  function openMonth(rowMonth: string): void {
    router.setParams({ month: rowMonth });
    setView('month');
  }

  function openExport(): void {
    const format = view === 'year' ? 'poster' : 'panorama';
    router.navigate({ pathname: '/montage/export', params: { month, format } });
  }

  const tabs = <SegmentedTabs tabs={TABS} selectedValue={view} onSelect={setView} />;
  const playButton = (
    <Button
      icon="play"
      label={hasEntries ? `Play ${formatCount(dailyEntries.length, 'day')}` : 'No days to play yet'}
      isDisabled={!hasEntries}
      onPress={() => router.navigate({ pathname: '/montage/play', params: { period } })}
    />
  );

  return (
    <Screen>
      <ScreenHeader title={view === 'year' ? period : formatMonth(month)} leading={<BackButton />}>
        {isLandscape && <View className="mr-2 w-56">{tabs}</View>}
        <IconButton icon="chevron-left" label={`Previous ${view}`} onPress={getStepHandler(-1)} />
        <IconButton icon="chevron-right" label={`Next ${view}`} onPress={getStepHandler(1)} />
        <IconButton
          icon="export-variant"
          label="Export"
          onPress={hasEntries ? openExport : undefined}
        />
      </ScreenHeader>
      {!isLandscape && <View className="w-full max-w-content self-center px-4 pb-2">{tabs}</View>}
      {view === 'month' ? (
        <MonthView
          month={month}
          dailyEntries={dailyEntries}
          today={today}
          isLoadingPhoto={newEntry.isLoadingPhoto}
          onOpenDay={({ date, entry }) => (entry ? openEntry(entry) : newEntry.startEntry(date))}
          playButton={playButton}
        />
      ) : (
        <>
          <YearView
            year={getEntryYear(month)}
            dailyEntries={dailyEntries}
            today={today}
            onOpenMonth={openMonth}
          />
          <ScreenFooter>{playButton}</ScreenFooter>
        </>
      )}
      <PhotoAccessDialog {...newEntry.accessDialogProps} />
    </Screen>
  );
}
