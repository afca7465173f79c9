import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';

/** Three labels share a small phone's width. */
const MAX_FONT_SCALE = 1.4;

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-control border border-border bg-surface">
      {tabs.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            className="min-h-12 flex-1 p-1 active:opacity-70"
            onPress={() => onSelect(value)}
          >
            <View
              className={`grow justify-center rounded-tile ${isSelected ? 'bg-raised' : 'bg-surface'}`}
            >
              <AppText
                variant="captionMedium"
                tone={isSelected ? 'foreground' : 'secondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                className="text-center"
              >
                {label}
              </AppText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
