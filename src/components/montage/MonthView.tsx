import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { playHapticTick } from '@/actions/device';
import { AppText } from '@/components/common/AppText';
import type { Entry } from '@/domain/journal/entry';
import { listMonthDays, type MontageDay } from '@/domain/montage/days';
import { layOutSlices } from '@/domain/montage/slices';
import { useAppContext } from '@/hooks/useAppContext';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useViewport } from '@/hooks/useViewport';

import { DayCard } from './DayCard';
import { MonthPanorama } from './MonthPanorama';

/** Keeps the message above the line. */
const MAX_FONT_SCALE = 1.3;

function EmptyMonthMessage(): ReactElement {
  return (
    <View pointerEvents="none" className="h-1/2 items-center justify-center px-10">
      <AppText
        variant="title"
        role="heading"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="text-center"
      >
        No horizons this month
      </AppText>
      <AppText tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE} className="text-center">
        Tap a day to add its photo.
      </AppText>
    </View>
  );
}

interface MonthViewProps {
  month: string;
  /** One for each date of `month` that has an entry, oldest first. */
  dailyEntries: Entry[];
  today: string;
  isLoadingPhoto: boolean;
  onOpenDay: (day: MontageDay) => void;
  playButton: ReactNode;
}

export function MonthView({
  month,
  dailyEntries,
  today,
  isLoadingPhoto,
  onOpenDay,
  playButton,
}: MonthViewProps): ReactElement {
  const context = useAppContext();
  const { isLandscape } = useViewport();
  const [viewportSize, handleLayout] = useLayoutSize();
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const slices = layOutSlices(listMonthDays(dailyEntries, month, today));
  const selectedDate = chosenDate?.startsWith(month) ? chosenDate : dailyEntries.at(-1)?.entryDate;
  const selectedSlice = slices.find(({ date }) => date === selectedDate) ?? slices.at(-1);

  function selectDay(index: number): void {
    const slice = slices[index];
    if (!slice) return;
    setChosenDate(slice.date);
    playHapticTick(context);
  }

  function openDay(index: number): void {
    const slice = slices[index];
    if (!slice) return;
    setChosenDate(slice.date);
    onOpenDay(slice);
  }

  return (
    <>
      <View testID="month-panorama" className="flex-1" onLayout={handleLayout}>
        {viewportSize && selectedSlice && (
          <MonthPanorama
            key={month}
            month={month}
            slices={slices}
            selectedIndex={slices.indexOf(selectedSlice)}
            viewportSize={viewportSize}
            onSelect={selectDay}
            onOpen={openDay}
          />
        )}
        {dailyEntries.length === 0 && <EmptyMonthMessage />}
      </View>
      <View
        className={`w-full gap-3 self-center px-4 pb-4 pt-1 ${isLandscape ? 'flex-row items-center' : 'max-w-content'}`}
      >
        <View className={isLandscape ? 'flex-[2]' : undefined}>
          {selectedSlice && (
            <DayCard
              day={selectedSlice}
              isLoadingPhoto={isLoadingPhoto}
              onPress={() => onOpenDay(selectedSlice)}
            />
          )}
        </View>
        <View className={isLandscape ? 'flex-1' : undefined}>{playButton}</View>
      </View>
    </>
  );
}
