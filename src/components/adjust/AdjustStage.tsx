import { type ReactElement, useState } from 'react';
import { type AccessibilityActionEvent, ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ImageSource } from '@/actions/photo/decodeImage';
import { PhotoImage } from '@/components/photo/PhotoImage';
import type { ImagePoint } from '@/detection/types';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { getContainedSize } from '@/rendering/geometry';
import { colors } from '@/theme/tokens';
import { clamp } from '@/utils/clamp';

import type { Guide } from './guideGeometry';
import { GuideHandles } from './GuideHandles';
import { GuideLine } from './GuideLine';

const POINTER_STEP_PERCENT = 5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }];

interface AdjustStageProps {
  photo: ImageSource;
  guide: Guide | null;
  /** The point that is being measured. */
  pendingPoint: ImagePoint | null;
  onPoint: (point: ImagePoint) => void;
  onChange: (guide: Guide) => void;
}

/** The whole photo, centred in the free space, with the guide on it. */
export function AdjustStage({
  photo,
  guide,
  pendingPoint,
  onPoint,
  onChange,
}: AdjustStageProps): ReactElement {
  const [stageSize, handleLayout] = useLayoutSize();
  const size = stageSize && getContainedSize(photo, stageSize);
  // A screen reader cannot tap a position, so it steps this height and then activates it.
  const [pointerPercent, setPointerPercent] = useState(50);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'activate') {
      onPoint({ x: 0.5, y: 1 - pointerPercent / 100 });
      return;
    }
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    setPointerPercent(clamp(pointerPercent + step * POINTER_STEP_PERCENT, 0, 100));
  }

  const tapGesture = Gesture.Tap()
    .withTestId('photo-tap')
    .runOnJS(true)
    .onStart(({ x, y }) => size && onPoint({ x: x / size.width, y: y / size.height }));

  return (
    <View
      testID="adjust-stage"
      className="flex-1 items-center justify-center"
      onLayout={handleLayout}
    >
      {size && (
        <GestureDetector gesture={tapGesture}>
          <View
            accessible
            collapsable={false}
            accessibilityRole="adjustable"
            aria-label="Point to measure"
            aria-valuetext={`${pointerPercent}% up the photo`}
            accessibilityHint="Choose the horizon's height, then double-tap to measure there"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={handleAccessibilityAction}
            className="absolute overflow-hidden bg-surface"
            style={size}
          >
            <PhotoImage uri={photo.uri} enforceEarlyResizing />
            {guide && (
              <GuideLine
                center={{ x: size.width / 2, y: guide.horizonY * size.height }}
                angleDeg={guide.angleDeg}
                length={2 * size.width}
                width={1.5}
              />
            )}
            {pendingPoint && (
              <View
                pointerEvents="none"
                className="absolute -ml-5 -mt-5 size-10 items-center justify-center rounded-full bg-badge"
                style={{ left: pendingPoint.x * size.width, top: pendingPoint.y * size.height }}
              >
                <ActivityIndicator color={colors.level} />
              </View>
            )}
          </View>
        </GestureDetector>
      )}
      {size && guide && (
        <GuideHandles
          uri={photo.uri}
          stageSize={stageSize}
          photoSize={size}
          guide={guide}
          onChange={onChange}
        />
      )}
    </View>
  );
}
