import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

/** Gives the row the height of one line of text, at the phone's text size. */
const ZERO_WIDTH_SPACE = '\u200b';

interface LineIconProps extends ComponentProps<typeof Icon> {
  /** The variant of the text beside the icon. */
  textVariant?: 'body' | 'caption';
  /** The `maxFontSizeMultiplier` of that text. */
  maxTextScale?: number;
}

/** An icon that is centred on the first line of the text beside it. */
export function LineIcon({ textVariant, maxTextScale, ...iconProps }: LineIconProps): ReactElement {
  return (
    <View aria-hidden className="flex-row items-center self-start">
      <Icon {...iconProps} />
      <AppText variant={textVariant} maxFontSizeMultiplier={maxTextScale}>
        {ZERO_WIDTH_SPACE}
      </AppText>
    </View>
  );
}
