import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PhotoImage } from '@/components/photo/PhotoImage';
import { scaleSize, type Size } from '@/domain/photo/photoSize';
import type { Point } from '@/domain/photo/rect';
import { clamp } from '@/utils/clamp';

import { GuideLine } from './GuideLine';

const DIAMETER = 104;
const RADIUS = DIAMETER / 2;
const MAGNIFICATION = 3;
/** From the finger to the loupe's centre. */
const FINGER_DISTANCE = 96;

/** Above the finger, or beside it when the top of `stage` is too close. */
function getLoupeCenter(finger: Point, stage: Size): Point {
  if (finger.y >= FINGER_DISTANCE + RADIUS) {
    return { x: clamp(finger.x, RADIUS, stage.width - RADIUS), y: finger.y - FINGER_DISTANCE };
  }
  const offsetX = finger.x < stage.width / 2 ? FINGER_DISTANCE : -FINGER_DISTANCE;
  return { x: finger.x + offsetX, y: RADIUS };
}

interface LoupeProps {
  uri: string;
  stageSize: Size;
  /** The displayed photo, which is centred in the stage. */
  photoSize: Size;
  angleDeg: number;
  /** On the photo. Null hides the loupe, which stays mounted so that its image is ready. */
  point: Point | null;
}

export function Loupe({ uri, stageSize, photoSize, angleDeg, point }: LoupeProps): ReactElement {
  const { x, y } = point ?? { x: 0, y: 0 };
  const finger = {
    x: x + (stageSize.width - photoSize.width) / 2,
    y: y + (stageSize.height - photoSize.height) / 2,
  };
  const center = getLoupeCenter(finger, stageSize);
  return (
    <View
      testID="loupe"
      aria-hidden
      pointerEvents="none"
      className="absolute overflow-hidden rounded-full bg-surface"
      style={{
        left: center.x - RADIUS,
        top: center.y - RADIUS,
        width: DIAMETER,
        height: DIAMETER,
        opacity: point ? 1 : 0,
      }}
    >
      <View
        className="absolute left-0 top-0"
        style={{
          ...scaleSize(photoSize, MAGNIFICATION),
          transform: [
            { translateX: RADIUS - x * MAGNIFICATION },
            { translateY: RADIUS - y * MAGNIFICATION },
          ],
        }}
      >
        <PhotoImage uri={uri} enforceEarlyResizing />
      </View>
      <GuideLine
        center={{ x: RADIUS, y: RADIUS }}
        angleDeg={angleDeg}
        length={DIAMETER}
        width={1}
      />
      <View className="absolute inset-0 rounded-full border-2 border-overlayLine" />
    </View>
  );
}
