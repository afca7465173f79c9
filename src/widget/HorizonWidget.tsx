// react-native-android-widget calls components as plain functions, where React Compiler's hooks fail.
'use no memo';

import type { ReactElement } from 'react';
import { OverlapWidget } from 'react-native-android-widget';

import {
  applyLockDeadline,
  DEFAULT_PHOTO_LAYOUT,
  getWidgetUrl,
  type WidgetSnapshot,
} from '@/domain/journal/widgetSnapshot';
import type { Size } from '@/domain/photo/photoSize';
import { colors, radii } from '@/theme/tokens';

import { WidgetBadge } from './WidgetBadge';
import { WidgetMessage } from './WidgetMessage';
import { WidgetPhoto } from './WidgetPhoto';

interface HorizonWidgetProps {
  snapshot: WidgetSnapshot;
  getImageUri: (imagePath: string) => string;
  now: number;
  /** In dp. */
  size: Size;
}

/** Fits the badge with the longest label, "Tilted 44.9 degrees counter-clockwise". */
const FULL_LABEL_MIN_WIDTH_DP = 310;

export function HorizonWidget({
  snapshot,
  getImageUri,
  now,
  size,
}: HorizonWidgetProps): ReactElement {
  const currentSnapshot = applyLockDeadline(snapshot, now);
  const { direction, imagePath, label, shortLabel } = currentSnapshot;
  const layout = currentSnapshot.photoLayout ?? DEFAULT_PHOTO_LAYOUT;
  const hasTilt = direction !== null && shortLabel !== null;
  const isWide = size.width >= FULL_LABEL_MIN_WIDTH_DP;

  return (
    <OverlapWidget
      accessibilityLabel={`Evenline. ${label}`}
      clickAction="OPEN_URI"
      clickActionData={{ uri: getWidgetUrl(currentSnapshot) }}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        backgroundColor: colors.surface,
        borderRadius: radii.card,
        overflow: 'hidden',
      }}
    >
      {imagePath !== null && (
        <WidgetPhoto uri={getImageUri(imagePath)} layout={layout} size={size} />
      )}
      {hasTilt ? (
        <WidgetBadge
          direction={direction}
          label={isWide ? label : shortLabel}
          isAtTop={layout.isBadgeAtTop}
        />
      ) : (
        <WidgetMessage message={label} size={size} />
      )}
    </OverlapWidget>
  );
}
