import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { TIME_RANGES, type TimeRange } from '@/domain/insights/tiltSeries';

const RANGE_LABELS: Record<TimeRange, string> = { month: '30 days', year: 'Year', all: 'All' };

interface RangeTabsProps {
  selectedRange: TimeRange;
  onSelect: (range: TimeRange) => void;
}

export function RangeTabs({ selectedRange, onSelect }: RangeTabsProps): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-control border border-border bg-surface">
      {TIME_RANGES.map((range) => {
        const isSelected = range === selectedRange;
        return (
          <Pressable
            key={range}
            role="tab"
            aria-label={RANGE_LABELS[range]}
            aria-selected={isSelected}
            className="min-h-12 flex-1 p-1 active:opacity-70"
            onPress={() => onSelect(range)}
          >
            <View
              className={`grow justify-center rounded-tile ${isSelected ? 'bg-raised' : 'bg-surface'}`}
            >
              <AppText
                variant="captionMedium"
                tone={isSelected ? 'foreground' : 'secondary'}
                className="text-center"
              >
                {RANGE_LABELS[range]}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
