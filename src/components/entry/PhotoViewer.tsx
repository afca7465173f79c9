import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/common/AppText';
import { type Entry, getPhotoSize } from '@/domain/journal/entry';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { getContainedSize } from '@/rendering/geometry';

import { EntryPhoto } from './EntryPhoto';
import { SwipeableView } from './SwipeableView';

const CENTERED_STYLE = { alignItems: 'center', justifyContent: 'center' } as const;

interface PhotoViewerProps {
  entry: Entry;
  isStraightened: boolean;
  onShowNewer: (() => void) | undefined;
  onShowOlder: (() => void) | undefined;
  /** Controls over the bottom edge. */
  children: ReactNode;
}

/** Pinch and double tap zoom the photo. While it is not zoomed, a swipe shows a neighbour. */
export function PhotoViewer({
  entry,
  isStraightened,
  onShowNewer,
  onShowOlder,
  children,
}: PhotoViewerProps): ReactElement {
  const [viewerSize, handleLayout] = useLayoutSize();
  const [isZoomed, setIsZoomed] = useState(false);
  const [isPhotoMissing, setIsPhotoMissing] = useState(false);
  const zoomScale = useSharedValue(1);

  useAnimatedReaction(
    () => zoomScale.get() > 1,
    (current, previous) => {
      if (current !== (previous ?? false)) scheduleOnRN(setIsZoomed, current);
    },
  );

  return (
    <View testID="photo-viewer" className="flex-1 overflow-hidden bg-black" onLayout={handleLayout}>
      <SwipeableView isEnabled={!isZoomed} onSwipeLeft={onShowOlder} onSwipeRight={onShowNewer}>
        <Zoomable scale={zoomScale} isDoubleTapEnabled style={CENTERED_STYLE}>
          {viewerSize && (
            <EntryPhoto
              entry={entry}
              size={getContainedSize(getPhotoSize(entry), viewerSize)}
              zoomScale={zoomScale}
              isStraightened={isStraightened}
              onError={() => setIsPhotoMissing(true)}
            />
          )}
        </Zoomable>
      </SwipeableView>
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 bottom-1 flex-row flex-wrap justify-between gap-x-2"
      >
        {isPhotoMissing ? (
          <AppText
            variant="caption"
            role="alert"
            className="mb-2 overflow-hidden rounded-control bg-badge px-3 py-2"
          >
            The full-size photo is missing. Importing a backup brings it back.
          </AppText>
        ) : (
          children
        )}
      </View>
    </View>
  );
}
