import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ExportProgressProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

/** Takes the place of the primary button, at the same height. */
export function ExportProgress({ title, fraction, onCancel }: ExportProgressProps): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAnnouncement(title);
  return (
    <View className="min-h-14 flex-row items-center gap-3">
      <View className="flex-1 gap-2">
        <AppText variant="caption" tone="secondary">
          {title}
        </AppText>
        <ProgressBar fraction={fraction} />
      </View>
      <Button variant="secondary" label="Cancel" onPress={onCancel} />
    </View>
  );
}
