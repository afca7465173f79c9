import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ fraction }: ProgressBarProps): ReactElement {
  const percentage = Math.round(100 * fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className="h-1 overflow-hidden rounded-full bg-raised"
    >
      <View className="h-full rounded-full bg-level" style={{ width: `${percentage}%` }} />
    </View>
  );
}
