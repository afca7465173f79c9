import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { AppText } from '@/components/common/AppText';

/** Four labels share a small phone's width. */
const MAX_LABEL_FONT_SCALE = 1.15;

interface ActionButtonProps extends Pick<
  PressableProps,
  'role' | 'aria-busy' | 'aria-checked' | 'accessibilityHint'
> {
  label: string;
  icon: ReactNode;
  onPress: () => void;
}

export function ActionButton({ label, icon, ...pressableProps }: ActionButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="min-h-16 flex-1 items-center gap-1 rounded-control py-2 active:bg-border"
      {...pressableProps}
    >
      {icon}
      <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {label}
      </AppText>
    </Pressable>
  );
}
