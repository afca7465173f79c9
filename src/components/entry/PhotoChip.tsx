import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface PhotoChipProps extends Pick<PressableProps, 'role' | 'aria-checked'> {
  label: string;
  /** An icon, a status dot or a spinner. */
  indicator: ReactNode;
  onPress: () => void;
}

/** A translucent control over the photo. Its touch target is taller than the visible chip. */
export function PhotoChip({ label, indicator, ...pressableProps }: PhotoChipProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      className="min-h-12 justify-center active:opacity-70"
      {...pressableProps}
    >
      <View className="min-h-9 flex-row items-center gap-2 rounded-control border border-raised bg-badge px-3">
        {indicator}
        <AppText variant="captionStrong">{label}</AppText>
      </View>
    </Pressable>
  );
}
