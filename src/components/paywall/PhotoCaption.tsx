import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';

/** A larger caption would cover the photo. */
const MAX_FONT_SCALE = 1.2;

interface PhotoCaptionProps {
  label: string;
  icon?: ReactNode;
}

export function PhotoCaption({ label, icon }: PhotoCaptionProps): ReactElement {
  return (
    <View className="absolute bottom-2 left-2 flex-row items-center gap-1 rounded-tile bg-badge px-2 py-1">
      {icon}
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </View>
  );
}
