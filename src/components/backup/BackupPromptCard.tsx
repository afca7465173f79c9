import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { updateSettings } from '@/actions/settings';
import { Button } from '@/components/common/Button';
import { isBackupPromptDue } from '@/domain/backup/backupCoverage';
import { useAppContext } from '@/hooks/useAppContext';
import { useBackupTransfer } from '@/hooks/useBackupTransfer';
import { formatEntryCount } from '@/messages/backupNotices';
import { colors } from '@/theme/tokens';

import { NoticeCard } from '../common/NoticeCard';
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
        <NoticeCard
          icon="tray-arrow-up"
          iconColor={colors.secondary}
          title={`${formatEntryCount(gap.missingEntries.length)} are in no backup`}
          message="Back them up to keep them if this phone is lost."
        >
          <Button variant="text" label="Not now" onPress={dismissPrompt} />
          <Button variant="accent" label="Back up" onPress={startExport} />
        </NoticeCard>
      )}
      <TransferDialog state={state} />
    </>
  );
}
