import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import type { TransferProgress } from '@/actions/backup/transfer';
import { AppText } from '@/components/common/AppText';
import { ProgressBar } from '@/components/common/ProgressBar';
import { useScreenWakeLock } from '@/hooks/useScreenWakeLock';
import { colors } from '@/theme/tokens';

const KEEP_OPEN_TEXT = 'Keep Evenline open until this finishes.';

interface ProgressContentProps {
  progress?: TransferProgress;
}

/** A bar for a stage that counts its work, and otherwise a spinner. */
export function ProgressContent({ progress }: ProgressContentProps): ReactElement {
  useScreenWakeLock();

  if (!progress || !('totalCount' in progress)) {
    return (
      <View className="flex-row items-center gap-3">
        <ActivityIndicator color={colors.level} aria-label="In progress" />
        <AppText tone="secondary" className="flex-1">
          {KEEP_OPEN_TEXT}
        </AppText>
      </View>
    );
  }

  const { completedCount, totalCount } = progress;
  return (
    <>
      <AppText tone="secondary">{KEEP_OPEN_TEXT}</AppText>
      <ProgressBar fraction={completedCount / totalCount} />
      <AppText variant="caption" tone="secondary" isTabular>
        {completedCount.toLocaleString()} of {totalCount.toLocaleString()}
      </AppText>
    </>
  );
}
