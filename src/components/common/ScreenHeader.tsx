import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';

/** At a larger scale, a title beside three buttons breaks within a word. */
const MAX_TITLE_FONT_SCALE = 1.5;

interface ScreenHeaderProps {
  title?: string;
  /** Usually a `BackButton`. */
  leading?: ReactNode;
  /** Buttons at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, leading, children }: ScreenHeaderProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center px-1">
      {leading}
      <View className={`flex-1 ${leading ? '' : 'pl-3'}`}>
        {title !== undefined && (
          <AppText variant="title" role="heading" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}
