import type { ReactElement } from 'react';
import { Button as PaperButton } from 'react-native-paper';

import { colors, fontFamilies, layout, radii, typeScale } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';

const VARIANTS = {
  primary: { mode: 'contained', buttonColor: colors.primary, textColor: colors.foreground },
  secondary: { mode: 'contained', buttonColor: colors.border, textColor: colors.foreground },
  text: { mode: 'text', textColor: colors.foreground },
  accent: { mode: 'text', textColor: colors.level },
  destructive: { mode: 'text', textColor: colors.destructive },
} as const;

const PRIMARY_HEIGHT = 56;
/** Paper keeps a label on one line, so a larger scale would cut it off on a small phone. */
const MAX_FONT_SCALE = 1.5;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Spoken after `label`, for what `icon` adds to it. */
  hint?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  hint,
  isLoading = false,
  isDisabled = false,
}: ButtonProps): ReactElement {
  return (
    <PaperButton
      {...VARIANTS[variant]}
      icon={icon && (({ color }) => <Icon name={icon} size={22} color={color} />)}
      loading={isLoading}
      disabled={isDisabled}
      onPress={onPress}
      accessibilityLabel={label}
      accessibilityHint={hint}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ borderRadius: radii.control }}
      contentStyle={{ minHeight: variant === 'primary' ? PRIMARY_HEIGHT : layout.touchTarget }}
      labelStyle={{
        ...typeScale.body,
        fontFamily: variant === 'text' ? fontFamilies.regular : fontFamilies.semibold,
      }}
    >
      {label}
    </PaperButton>
  );
}
