import { getDayNumber } from '../calendar/entryDate';

const MAX_BACKUP_AGE_DAYS = 30;

/** `lastBackupDate` and `today` are YYYY-MM-DD. */
export function isBackupOld(lastBackupDate: string, today: string): boolean {
  return getDayNumber(today) - getDayNumber(lastBackupDate) > MAX_BACKUP_AGE_DAYS;
}

/** Returns, for example, "980 MB" or "1.2 GB", in the decimal units of the system's settings. */
export function formatByteCount(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1e3);
  if (kilobytes < 1000) return `${kilobytes} KB`;
  const megabytes = Math.round(byteCount / 1e6);
  if (megabytes < 1000) return `${megabytes} MB`;
  return `${(byteCount / 1e9).toLocaleString(undefined, { maximumFractionDigits: 1 })} GB`;
}
