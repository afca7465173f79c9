import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/common/ProgressBar';

interface BatchProgressProps {
  /** From 0 to 1. */
  fraction: number;
}

export function BatchProgress({ fraction }: BatchProgressProps): ReactElement {
  // The system suspends the app when the screen locks.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <View className="absolute inset-x-4 top-0">
      <ProgressBar fraction={fraction} />
    </View>
  );
}
