import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { getDayOfMonth } from '@/domain/calendar/entryDate';
import type { Slice } from '@/domain/montage/slices';

export const DAY_LABELS_HEIGHT = 32;

const MIN_LABELLED_WIDTH_PT = 18;

interface DayLabelsProps {
  slices: Slice[];
  stripWidth: number;
  selectedIndex: number;
}

/** The day of the month under each slice that is wide enough. The card repeats it in large text. */
export function DayLabels({ slices, stripWidth, selectedIndex }: DayLabelsProps): ReactElement {
  return (
    <View aria-hidden className="flex-row" style={{ height: DAY_LABELS_HEIGHT }}>
      {slices.map(({ date, start, end }, index) => (
        <View key={date} className="items-center justify-center" style={{ flex: end - start }}>
          {(end - start) * stripWidth >= MIN_LABELLED_WIDTH_PT && (
            <AppText
              variant={index === selectedIndex ? 'captionStrong' : 'caption'}
              tone={index === selectedIndex ? 'foreground' : 'secondary'}
              maxFontSizeMultiplier={1}
            >
              {getDayOfMonth(date)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}
