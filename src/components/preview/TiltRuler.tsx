import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { isAdjusted } from '@/domain/journal/entry';
import { formatAdjustment } from '@/domain/journal/entryLabel';
import type { Measurement } from '@/domain/journal/unsavedPhoto';
import { formatTiltLabel } from '@/domain/tilt/tilt';
import {
  CORRECTION_STEP_DEG,
  getCorrectionRange,
  getDisplayAngle,
  stepAngle,
} from '@/domain/tilt/tiltCorrection';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { directionIcons } from '@/theme/directionIcons';

import { RulerScale } from './RulerScale';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A shorter or vertical movement scrolls the form instead. */
const DRAG_THRESHOLD_PT = 6;

interface TiltRulerProps {
  measurement: Measurement;
  onChange: (angleDeg: number) => void;
}

export function TiltRuler({ measurement, onChange }: TiltRulerProps): ReactElement {
  const { angleDeg, detectedAngleDeg } = measurement;
  const rangeDeg = getCorrectionRange(detectedAngleDeg);
  const [scaleSize, handleLayout] = useLayoutSize();
  const dragStartAngleDeg = useSharedValue(angleDeg);

  function turnClockwise(stepCount: number, startAngleDeg = angleDeg): void {
    const steppedAngleDeg = stepAngle(startAngleDeg, -stepCount, rangeDeg);
    // An angle that reads the same as the measurement is not an adjustment.
    const isUnchanged = getDisplayAngle(steppedAngleDeg) === getDisplayAngle(detectedAngleDeg);
    onChange(isUnchanged ? detectedAngleDeg : steppedAngleDeg);
  }

  const dragGesture = Gesture.Pan()
    .withTestId('ruler-drag')
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD_PT, DRAG_THRESHOLD_PT])
    .onStart(() => dragStartAngleDeg.set(angleDeg))
    .onUpdate(({ translationX }) => {
      if (!scaleSize) return;
      const draggedDeg = (translationX / scaleSize.width) * 2 * rangeDeg;
      turnClockwise(Math.round(draggedDeg / CORRECTION_STEP_DEG), dragStartAngleDeg.get());
    });

  return (
    <Card>
      <View className="flex-row items-center gap-1 px-1">
        <IconButton
          icon={directionIcons.counterclockwise}
          label="Turn the line counter-clockwise"
          onPress={() => turnClockwise(-1)}
        />
        <GestureDetector gesture={dragGesture} touchAction="pan-y">
          <View
            accessible
            collapsable={false}
            accessibilityRole="adjustable"
            aria-label="Tilt"
            aria-valuetext={formatTiltLabel(angleDeg)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent }) =>
              turnClockwise(nativeEvent.actionName === 'increment' ? 1 : -1)
            }
            className="flex-1 pb-2 pt-3"
            onLayout={handleLayout}
          >
            <RulerScale angleDeg={angleDeg} rangeDeg={rangeDeg} />
          </View>
        </GestureDetector>
        <IconButton
          icon={directionIcons.clockwise}
          label="Turn the line clockwise"
          onPress={() => turnClockwise(1)}
        />
      </View>
      {isAdjusted(measurement) && (
        <View className="flex-row items-center border-t border-border pl-4 pr-1">
          <AppText variant="caption" tone="secondary" className="flex-1">
            {formatAdjustment(detectedAngleDeg)}
          </AppText>
          <Button variant="accent" label="Reset" onPress={() => onChange(detectedAngleDeg)} />
        </View>
      )}
    </Card>
  );
}
