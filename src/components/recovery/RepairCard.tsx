import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { dismissRepairReport } from '@/actions/launch/repairReport';
import { Button } from '@/components/common/Button';
import { useAppContext } from '@/hooks/useAppContext';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { useEntries } from '@/hooks/useEntries';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import { describeRepair } from '@/messages/recoveryMessages';
import { colors } from '@/theme/tokens';

import { NoticeCard } from '../common/NoticeCard';

/** Says what the last rebuild of the database saved. Renders nothing once it is dismissed. */
export function RepairCard(): ReactElement | null {
  const context = useAppContext();
  const report = useStore(context.stores.launch, (state) => state.repairReport);
  const entries = useEntries();
  const openEntry = useOpenEntry();
  const { runTask } = useAsyncTask('dismissRepairReport', "The notice couldn't be closed");

  if (!report) return null;

  const reviewIds = new Set(report.reviewIds);
  const reviewEntries = entries.filter(({ id }) => reviewIds.has(id));
  const [firstEntry] = reviewEntries;
  const hasSavedEntries = report.entryCount > 0;

  return (
    <NoticeCard
      icon={hasSavedEntries ? 'database-check-outline' : 'database-alert-outline'}
      iconColor={hasSavedEntries ? colors.level : colors.destructive}
      {...describeRepair(report.entryCount, reviewEntries.length)}
    >
      <Button
        variant={firstEntry ? 'text' : 'accent'}
        label="Dismiss"
        onPress={() => void runTask(() => dismissRepairReport(context))}
      />
      {firstEntry && (
        <Button
          variant="accent"
          label={reviewEntries.length === 1 ? 'Check entry' : 'Check entries'}
          onPress={() => openEntry(firstEntry, reviewEntries)}
        />
      )}
    </NoticeCard>
  );
}
