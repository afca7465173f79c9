import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScreenWakeLock } from '@/hooks/useScreenWakeLock';

interface ExportProgressProps {
  title: string;
  fraction: number;
  onCancel: () => void;
}

/** Takes the place of the primary button, at the same height. */
export function ExportProgress({ title, fraction, onCancel }: ExportProgressProps): ReactElement {
  useScreenWakeLock();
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
