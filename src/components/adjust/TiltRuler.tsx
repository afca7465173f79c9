import { type ReactElement, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { formatTiltLabel } from '@/domain/tilt/tilt';
import { stepAngle } from '@/domain/tilt/tiltCorrection';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { directionIcons } from '@/theme/directionIcons';

import { RulerScale, TICK_SPACING } from './RulerScale';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TiltRulerProps {
  angleDeg: number;
  onChange: (angleDeg: number) => void;
}

/** A drag moves the scale with the finger, and a tap brings the tapped tick to the needle. */
export function TiltRuler({ angleDeg, onChange }: TiltRulerProps): ReactElement {
  const [scaleSize, handleLayout] = useLayoutSize();
  const scaleWidth = scaleSize?.width ?? 0;
  const [dragStartAngleDeg, setDragStartAngleDeg] = useState<number | null>(null);

  function turnClockwise(stepCount: number, startAngleDeg = angleDeg): void {
    onChange(stepAngle(startAngleDeg, -Math.round(stepCount)));
  }

  /** The screen reader's focus is on the button, so it does not speak the ruler's new value. */
  function stepClockwise(stepCount: 1 | -1): void {
    const steppedAngleDeg = stepAngle(angleDeg, -stepCount);
    onChange(steppedAngleDeg);
    AccessibilityInfo.announceForAccessibility(formatTiltLabel(steppedAngleDeg));
  }

  const dragGesture = Gesture.Pan()
    .withTestId('ruler-drag')
    .runOnJS(true)
    .onStart(() => setDragStartAngleDeg(angleDeg))
    .onUpdate(({ translationX }) =>
      turnClockwise(-translationX / TICK_SPACING, dragStartAngleDeg ?? angleDeg),
    )
    .onFinalize(() => setDragStartAngleDeg(null));
  const tapGesture = Gesture.Tap()
    .withTestId('ruler-tap')
    .runOnJS(true)
    .onStart(({ x }) => turnClockwise((x - scaleWidth / 2) / TICK_SPACING));

  return (
    <Card className="flex-row items-center gap-1 px-1">
      <IconButton
        icon={directionIcons.counterclockwise}
        label="Turn the line counter-clockwise"
        onPress={() => stepClockwise(-1)}
      />
      <GestureDetector gesture={Gesture.Race(dragGesture, tapGesture)}>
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
          className="h-14 flex-1"
          onLayout={handleLayout}
        >
          <RulerScale angleDeg={angleDeg} width={scaleWidth} />
        </View>
      </GestureDetector>
      <IconButton
        icon={directionIcons.clockwise}
        label="Turn the line clockwise"
        onPress={() => stepClockwise(1)}
      />
    </Card>
  );
}
