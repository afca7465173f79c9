import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';
import { useScreenWakeLock } from '@/hooks/useScreenWakeLock';

interface BatchProgressProps {
  /** From 0 to 1. */
  fraction: number;
}

export function BatchProgress({ fraction }: BatchProgressProps): ReactElement {
  useScreenWakeLock();
  return (
    <View className="absolute inset-x-4 top-0">
      <ProgressBar fraction={fraction} />
    </View>
  );
}
