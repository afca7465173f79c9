import { Zoomable } from '@likashefqet/react-native-image-zoom';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Rect } from '@/domain/photo/rect';

import { EntryPhoto, type EntryPhotoProps } from './EntryPhoto';
import { SwipeableView } from './SwipeableView';

/** A longer movement is a swipe. */
const MAX_TAP_DISTANCE_PT = 12;

interface PhotoViewerProps extends Omit<EntryPhotoProps, 'size' | 'zoomScale'> {
  photoRect: Rect;
  onZoomChange: (isZoomed: boolean) => void;
  onTap: () => void;
  onShowPrevious: (() => void) | undefined;
  onShowNext: (() => void) | undefined;
}

/** Pinch and double tap zoom the photo. While it is not zoomed, a swipe shows a neighbour. */
export function PhotoViewer({
  photoRect: { x, y, width, height },
  isZoomed,
  onZoomChange,
  onTap,
  onShowPrevious,
  onShowNext,
  ...photoProps
}: PhotoViewerProps): ReactElement {
  const zoomScale = useSharedValue(1);

  useAnimatedReaction(
    () => zoomScale.get() > 1,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(onZoomChange, current);
    },
  );

  const backdropTap = Gesture.Tap()
    .withTestId('backdrop-tap')
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .runOnJS(true)
    .onStart(() => onTap());

  return (
    <View testID="photo-viewer" className="absolute inset-0 overflow-hidden">
      <SwipeableView isEnabled={!isZoomed} onSwipeLeft={onShowNext} onSwipeRight={onShowPrevious}>
        <GestureDetector gesture={backdropTap}>
          <View collapsable={false} className="absolute inset-0" />
        </GestureDetector>
        {/* `Zoomable` limits panning by its own size, so it must be exactly as large as the photo. */}
        <Zoomable
          style={{ position: 'absolute', left: x, top: y, width, height }}
          scale={zoomScale}
          isDoubleTapEnabled
          isSingleTapEnabled
          onSingleTap={onTap}
        >
          <EntryPhoto
            {...photoProps}
            size={{ width, height }}
            zoomScale={zoomScale}
            isZoomed={isZoomed}
          />
        </Zoomable>
      </SwipeableView>
    </View>
  );
}
