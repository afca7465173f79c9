import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** For a pressable that looks like a card. */
export const CARD_CLASSES = 'overflow-hidden rounded-card border border-border bg-surface';

export function Card({ className = '', ...viewProps }: ViewProps): ReactElement {
  return <View className={`${CARD_CLASSES} ${className}`} {...viewProps} />;
}
