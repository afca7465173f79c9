import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/common/AppText';

interface StatusChipProps {
  label: string;
  /** A status dot or a small icon. */
  indicator: ReactNode;
  /** Makes the chip a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

/** The chip is shorter than its touch target. */
export function StatusChip({
  label,
  indicator,
  isChecked,
  onPress,
}: StatusChipProps): ReactElement {
  const colorClasses = isChecked ? 'border-level bg-primaryContainer' : 'border-border bg-surface';
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      className="min-h-12 max-w-full justify-center py-1 active:opacity-70"
      onPress={onPress}
    >
      <View
        className={`min-h-9 flex-row items-center gap-1.5 rounded-control border px-2.5 py-1 ${colorClasses}`}
      >
        {indicator}
        <AppText variant="captionMedium" className="shrink">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
