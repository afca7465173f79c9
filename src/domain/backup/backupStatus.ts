import { getDayNumber } from '../calendar/entryDate';

const MAX_BACKUP_AGE_DAYS = 30;

/** `lastBackupDate` and `today` are YYYY-MM-DD. */
export function isBackupOld(lastBackupDate: string, today: string): boolean {
  return getDayNumber(today) - getDayNumber(lastBackupDate) > MAX_BACKUP_AGE_DAYS;
}
