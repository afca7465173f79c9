import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { formatDayLabel } from '@/domain/montage/labels';
import { getStripWidth, type Slice } from '@/domain/montage/slices';
import type { Size } from '@/domain/photo/photoSize';

import { composeScreenStrip } from './composeScreenStrip';
import { DAY_LABELS_HEIGHT, DayLabels } from './DayLabels';
import { StripImage } from './StripImage';
import { usePanoramaGesture } from './usePanoramaGesture';
import { useProgressiveImage } from './useProgressiveImage';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];
/** The selection's outline extends this far above and below the photos. */
const OUTLINE_OVERHANG_PT = 4;

interface MonthPanoramaProps {
  month: string;
  slices: Slice[];
  selectedIndex: number;
  viewportSize: Size;
  onSelect: (index: number) => void;
  onOpen: (index: number) => void;
}

export function MonthPanorama({
  month,
  viewportSize,
  ...selection
}: MonthPanoramaProps): ReactElement {
  const { slices, selectedIndex, onSelect, onOpen } = selection;
  const viewportWidth = viewportSize.width;
  const stripWidth = getStripWidth(slices, viewportWidth);
  const imageHeight = viewportSize.height - DAY_LABELS_HEIGHT - OUTLINE_OVERHANG_PT;
  const composition = composeScreenStrip(slices, { width: stripWidth, height: imageHeight });
  const uri = useProgressiveImage({ period: month, composition });
  const { gesture, offsetX } = usePanoramaGesture({ ...selection, stripWidth, viewportWidth });
  const panStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -offsetX.get() }] }));
  const selectedSlice = slices[selectedIndex];

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') onOpen(selectedIndex);
    else onSelect(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label="Days of the month"
        aria-valuetext={selectedSlice && formatDayLabel(selectedSlice)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        className="absolute inset-0 overflow-hidden"
      >
        <Animated.View style={[{ width: stripWidth }, panStyle]}>
          <View style={{ height: imageHeight, marginTop: OUTLINE_OVERHANG_PT }}>
            <StripImage uri={uri} />
          </View>
          <DayLabels slices={slices} stripWidth={stripWidth} selectedIndex={selectedIndex} />
          {selectedSlice && (
            <View
              className="absolute top-0 rounded-md border-2 border-foreground"
              style={{
                left: selectedSlice.start * stripWidth,
                width: (selectedSlice.end - selectedSlice.start) * stripWidth,
                height: imageHeight + 2 * OUTLINE_OVERHANG_PT,
              }}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
