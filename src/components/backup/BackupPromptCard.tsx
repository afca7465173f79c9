import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { updateSettings } from '@/actions/settings';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { isBackupPromptDue } from '@/domain/backup/backupCoverage';
import { useAppContext } from '@/hooks/useAppContext';
import { useBackupTransfer } from '@/hooks/useBackupTransfer';
import { formatEntryCount } from '@/messages/backupNotices';
import { colors } from '@/theme/tokens';

import { TransferDialog } from './TransferDialog';
import { useBackupGap } from './useBackupGap';

/** Asks for a backup on Home. Keep it mounted: its dialog outlives the card after an export. */
export function BackupPromptCard(): ReactElement {
  const context = useAppContext();
  const gap = useBackupGap();
  const dismissedAt = useStore(
    context.stores.settings,
    ({ settings }) => settings.backupPromptDismissedAt,
  );
  const { state, startExport } = useBackupTransfer();

  function dismissPrompt(): void {
    void updateSettings(context, { backupPromptDismissedAt: Date.now() });
  }

  return (
    <>
      {isBackupPromptDue(gap, dismissedAt) && (
        <Card>
          <View className="flex-row gap-3 px-4 pt-4">
            <Icon name="tray-arrow-up" color={colors.secondary} />
            <View className="flex-1 gap-1">
              <AppText variant="bodyStrong" role="heading">
                {formatEntryCount(gap.missingEntries.length)} are in no backup
              </AppText>
              <AppText variant="caption" tone="secondary">
                Export one to keep them if this phone is lost.
              </AppText>
            </View>
          </View>
          <View className="flex-row flex-wrap justify-end gap-x-1 p-1">
            <Button variant="text" label="Not now" onPress={dismissPrompt} />
            <Button variant="accent" label="Back up" onPress={startExport} />
          </View>
        </Card>
      )}
      <TransferDialog state={state} />
    </>
  );
}
