import type { BackupGap } from '@/domain/backup/backupCoverage';
import { isBackupOld } from '@/domain/backup/backupStatus';
import { formatCompactDate } from '@/domain/calendar/dateFormat';
import { formatCount } from '@/utils/plural';

import { formatEntryCount } from './backupNotices';

interface BackupStatus {
  /** YYYY-MM-DD, like `today`. Null if this phone has exported no backup. */
  lastBackupDate: string | null;
  today: string;
  entryCount: number;
  gap: BackupGap;
}

interface BackupStatusText {
  headline: string;
  /** Empty if the user need do nothing. */
  details: string[];
}

/** Returns, for example, "3 entries and 1 edit are in no backup.", or nothing without a gap. */
function listGapDetails({ missingEntries, editedCount }: BackupGap): string[] {
  const totalCount = missingEntries.length + editedCount;
  if (totalCount === 0) return [];
  const subjects = [
    missingEntries.length > 0 && formatEntryCount(missingEntries.length),
    editedCount > 0 && formatCount(editedCount, 'edit'),
  ].filter(Boolean);
  return [`${subjects.join(' and ')} ${totalCount === 1 ? 'is' : 'are'} in no backup.`];
}

export function describeBackupStatus(status: BackupStatus): BackupStatusText {
  const { lastBackupDate, today, entryCount, gap } = status;
  const details = listGapDetails(gap);
  if (lastBackupDate === null) {
    if (gap.missingEntries.length < entryCount)
      return { headline: 'Imported from a backup', details };
    const advice = entryCount > 0 ? ['Export one to keep your journal if this phone is lost.'] : [];
    return { headline: 'No backup yet', details: advice };
  }
  const day = lastBackupDate === today ? 'today' : formatCompactDate(lastBackupDate, today);
  const isOld = entryCount > 0 && isBackupOld(lastBackupDate, today);
  const advice = isOld ? ["That's over a month ago. Export a new one."] : [];
  return { headline: `Last backup: ${day}`, details: [...advice, ...details] };
}
