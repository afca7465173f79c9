import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-inter-semibold text-display',
  readout: 'font-inter-semibold text-readout',
  headline: 'font-inter-semibold text-headline',
  title: 'font-inter-semibold text-title',
  bodyLarge: 'font-inter text-title',
  body: 'font-inter text-body',
  bodyMedium: 'font-inter-medium text-body',
  bodyStrong: 'font-inter-semibold text-body',
  caption: 'font-inter text-caption',
  captionMedium: 'font-inter-medium text-caption',
  captionStrong: 'font-inter-semibold text-caption',
} as const;

const TONE_CLASSES = {
  foreground: 'text-foreground',
  secondary: 'text-secondary',
  level: 'text-level',
  destructive: 'text-destructive',
} as const;

const TABULAR_STYLE: TextStyle = { fontVariant: ['tabular-nums'] };

export type TextTone = keyof typeof TONE_CLASSES;

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  tone?: TextTone;
  /** Gives digits equal widths, for angles and counters. Not for words: it widens hyphens too. */
  isTabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'foreground',
  isTabular = false,
  className = '',
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${className}`}
      style={isTabular ? TABULAR_STYLE : undefined}
      {...textProps}
    />
  );
}
