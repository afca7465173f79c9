import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import type { Size } from '@/domain/photo/photoSize';
import type { Point } from '@/domain/photo/rect';
import { getDirection } from '@/domain/tilt/tilt';
import { colors, layout } from '@/theme/tokens';

import {
  getGuidePoint,
  getGuideThrough,
  type Guide,
  type HandleSide,
  limitHandlePoint,
} from './guideGeometry';
import { Loupe } from './Loupe';

const SIDES = ['left', 'right'] as const;
/** As fractions of the photo's width. They clear the screen's edges, where a drag means Back. */
const INITIAL_HANDLE_XS = { left: 0.18, right: 0.82 };

interface Drag {
  side: HandleSide;
  startPoints: Record<HandleSide, Point>;
}

interface GuideHandlesProps {
  uri: string;
  stageSize: Size;
  /** The displayed photo, which is centred in the stage. */
  photoSize: Size;
  guide: Guide;
  onChange: (guide: Guide) => void;
}

/** The two ends of the guide. Dragging one turns the guide about the other, under a loupe. */
export function GuideHandles({ guide, onChange, ...photo }: GuideHandlesProps): ReactElement {
  const { stageSize, photoSize } = photo;
  const [handleXs, setHandleXs] = useState(INITIAL_HANDLE_XS);
  const [drag, setDrag] = useState<Drag | null>(null);
  const points = {
    left: getGuidePoint(photoSize, guide, handleXs.left),
    right: getGuidePoint(photoSize, guide, handleXs.right),
  };
  const startPoints = drag?.startPoints ?? points;

  function moveHandle(side: HandleSide, translation: Point): void {
    const startPoint = startPoints[side];
    const fixedPoint = startPoints[side === 'left' ? 'right' : 'left'];
    const fingerPoint = { x: startPoint.x + translation.x, y: startPoint.y + translation.y };
    const point = limitHandlePoint(photoSize, side, fingerPoint, fixedPoint);
    setHandleXs({ ...handleXs, [side]: point.x / photoSize.width });
    onChange(getGuideThrough(photoSize, fixedPoint, point));
  }

  function createDragGesture(side: HandleSide): PanGesture {
    return Gesture.Pan()
      .withTestId(`${side}-handle-drag`)
      .runOnJS(true)
      .minDistance(0)
      .onBegin(() => setDrag({ side, startPoints: points }))
      .onUpdate((event) => moveHandle(side, { x: event.translationX, y: event.translationY }))
      .onFinalize(() => setDrag(null));
  }

  return (
    <>
      {SIDES.map((side) => (
        <GestureDetector key={side} gesture={createDragGesture(side)}>
          <View
            testID={`${side}-handle`}
            collapsable={false}
            className="absolute size-12 items-center justify-center"
            style={{
              left: points[side].x + (stageSize.width - photoSize.width - layout.touchTarget) / 2,
              top: points[side].y + (stageSize.height - photoSize.height - layout.touchTarget) / 2,
            }}
          >
            <View className="size-8 items-center justify-center rounded-full border-2 border-overlayLine bg-overlayOutline">
              <View
                className="size-1.5 rounded-full"
                style={{ backgroundColor: colors[getDirection(guide.angleDeg)] }}
              />
            </View>
          </View>
        </GestureDetector>
      ))}
      <Loupe {...photo} angleDeg={guide.angleDeg} point={drag && points[drag.side]} />
    </>
  );
}
