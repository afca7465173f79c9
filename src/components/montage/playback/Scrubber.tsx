import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Entry } from '@/domain/journal/entry';
import type { MontagePeriod } from '@/domain/montage/days';
import { formatDayLabel } from '@/domain/montage/labels';
import { layOutEntries, sampleEntries } from '@/domain/montage/slices';
import { useLayoutSize } from '@/hooks/useLayoutSize';

import { MontageStrip } from '../MontageStrip';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** More slices would be too narrow to show a horizon. */
const MAX_SLICE_COUNT = 48;

interface ScrubberProps {
  period: MontagePeriod;
  dailyEntries: Entry[];
  dayIndex: number;
  onSeek: (dayIndex: number) => void;
}

export function Scrubber({ period, dailyEntries, dayIndex, onSeek }: ScrubberProps): ReactElement {
  const [size, handleLayout] = useLayoutSize();
  const entry = dailyEntries[dayIndex];

  function seekToPosition({ x }: { x: number }): void {
    if (size) onSeek(Math.floor((x / size.width) * dailyEntries.length));
  }

  const gesture = Gesture.Pan()
    .withTestId('playback-scrub')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToPosition)
    .onUpdate(seekToPosition);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label="Day"
        aria-valuetext={entry && formatDayLabel({ date: entry.entryDate, entry })}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onSeek(dayIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        className="h-12 justify-center"
        onLayout={handleLayout}
      >
        <MontageStrip
          period={period}
          slices={layOutEntries(sampleEntries(dailyEntries, MAX_SLICE_COUNT))}
          className="h-8 rounded-tile opacity-90"
        />
        <View
          className="absolute -ml-[3px] h-11 w-1.5 rounded-full border border-overlayOutline bg-foreground"
          style={{ left: `${(100 * (dayIndex + 0.5)) / dailyEntries.length}%` }}
        />
      </View>
    </GestureDetector>
  );
}
