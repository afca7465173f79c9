import { useEffect } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  Extrapolation,
  interpolate,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findSliceIndex, type Slice } from '@/domain/montage/slices';

const DRAG_THRESHOLD_PT = 6;
/** A finger this near to the viewport's edge has panned the strip to its end. */
const EDGE_WIDTH_PT = 16;
/** A drag that starts near an edge still gets this distance to pan towards it. */
const MIN_PAN_DISTANCE_PT = 48;

interface PanoramaGestureOptions {
  slices: Slice[];
  selectedIndex: number;
  stripWidth: number;
  viewportWidth: number;
  onSelect: (index: number) => void;
  onOpen: (index: number) => void;
}

/**
 * A drag selects the slice under the finger, and pans a wide strip so that one sweep reaches either
 * end of the month. `offsetX` is the width of the strip that is hidden on the left.
 */
export function usePanoramaGesture({
  slices,
  selectedIndex,
  stripWidth,
  viewportWidth,
  onSelect,
  onOpen,
}: PanoramaGestureOptions): { gesture: ComposedGesture; offsetX: SharedValue<number> } {
  const sliceEnds = slices.map(({ end }) => end);
  const maxOffsetX = stripWidth - viewportWidth;
  const sliceLeft = (slices[selectedIndex]?.start ?? 0) * stripWidth;
  const sliceRight = (slices[selectedIndex]?.end ?? 0) * stripWidth;
  const centeredOffsetX = clamp((sliceLeft + sliceRight - viewportWidth) / 2, 0, maxOffsetX);
  const offsetX = useSharedValue(centeredOffsetX);
  const drag = useSharedValue<{ x: number; offsetX: number; index: number } | null>(null);

  // Brings a day into view when something other than a drag has selected or moved it.
  useEffect(() => {
    if (drag.get()) return;
    const offset = offsetX.get();
    const isVisible = sliceRight > offset && sliceLeft < offset + viewportWidth;
    if (!isVisible || offset > maxOffsetX) offsetX.set(withTiming(centeredOffsetX));
  }, [drag, offsetX, sliceLeft, sliceRight, viewportWidth, maxOffsetX, centeredOffsetX]);

  function findIndexAt(x: number): number {
    'worklet';
    return findSliceIndex(sliceEnds, (x + offsetX.get()) / stripWidth);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('panorama-drag')
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .onStart(({ x }) => {
      const margin = EDGE_WIDTH_PT + MIN_PAN_DISTANCE_PT;
      const startX = clamp(x, margin, viewportWidth - margin);
      drag.set({ x: startX, offsetX: offsetX.get(), index: selectedIndex });
    })
    .onUpdate(({ x }) => {
      const start = drag.get();
      if (!start) return;
      const fingerRange = [EDGE_WIDTH_PT, start.x, viewportWidth - EDGE_WIDTH_PT];
      offsetX.set(interpolate(x, fingerRange, [0, start.offsetX, maxOffsetX], Extrapolation.CLAMP));
      const index = findIndexAt(x);
      if (index === start.index) return;
      drag.set({ ...start, index });
      scheduleOnRN(onSelect, index);
    })
    .onFinalize(() => drag.set(null));

  const tapGesture = Gesture.Tap()
    .withTestId('panorama-tap')
    .onEnd(({ x }, isSuccessful) => {
      if (isSuccessful) scheduleOnRN(onOpen, findIndexAt(x));
    });

  return { gesture: Gesture.Race(dragGesture, tapGesture), offsetX };
}
