'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, IconWidget, TextWidget } from 'react-native-android-widget';

import type { Direction } from '@/domain/tilt/tilt';
import { getDirectionGlyph } from '@/theme/directionIcons';
import { colors, fontFamilies, radii, typeScale } from '@/theme/tokens';

interface WidgetBadgeProps {
  direction: Direction;
  label: string;
  isAtTop: boolean;
}

export function WidgetBadge({ direction, label, isAtTop }: WidgetBadgeProps): ReactElement {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: isAtTop ? 'flex-start' : 'flex-end',
        padding: 8,
      }}
    >
      <FlexWidget
        style={{
          flexDirection: 'row',
          alignItems: 'center',
          paddingHorizontal: 10,
          paddingVertical: 6,
          backgroundColor: colors.badge,
          borderRadius: radii.control,
        }}
      >
        <IconWidget
          font="MaterialCommunityIcons"
          icon={getDirectionGlyph(direction)}
          size={16}
          style={{ color: colors[direction], marginRight: 6 }}
        />
        <TextWidget
          text={label}
          style={{
            color: colors.foreground,
            fontFamily: fontFamilies.semibold,
            fontSize: typeScale.caption.fontSize,
          }}
        />
      </FlexWidget>
    </FlexWidget>
  );
}
