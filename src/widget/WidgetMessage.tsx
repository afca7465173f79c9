'use no memo';

import type { ReactElement } from 'react';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import type { Size } from '@/domain/photo/photoSize';
import { colors, fontFamilies, typeScale } from '@/theme/tokens';

import { createIllustrationSvg } from './illustration';

interface WidgetMessageProps {
  message: string;
  size: Size;
}

const FILL_PARENT = { width: 'match_parent', height: 'match_parent' } as const;

export function WidgetMessage({ message, size }: WidgetMessageProps): ReactElement {
  return (
    <OverlapWidget style={FILL_PARENT}>
      <SvgWidget svg={createIllustrationSvg(size)} style={FILL_PARENT} />
      <FlexWidget
        style={{ ...FILL_PARENT, alignItems: 'center', justifyContent: 'flex-end', padding: 16 }}
      >
        <TextWidget
          text={message}
          style={{
            color: colors.foreground,
            fontFamily: fontFamilies.semibold,
            fontSize: typeScale.caption.fontSize,
            textAlign: 'center',
          }}
        />
      </FlexWidget>
    </OverlapWidget>
  );
}
