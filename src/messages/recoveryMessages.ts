import { formatCount } from '@/utils/plural';

import { formatEntryCount } from './backupNotices';

interface NoticeText {
  title: string;
  message: string;
}

export function describeRepair(entryCount: number, reviewCount: number): NoticeText {
  if (entryCount === 0) {
    return {
      title: "Your journal's database was damaged",
      message: 'No entries could be read from it. If you have a backup, import it in Settings.',
    };
  }
  const summary = `Evenline found damage in its database, and saved ${formatEntryCount(entryCount)}.`;
  const advice =
    reviewCount === 0
      ? 'This is a good time to export a backup in Settings.'
      : `The date, tilt or note of ${formatEntryCount(reviewCount)} may have changed.`;
  return { title: 'Your journal was repaired', message: `${summary} ${advice}` };
}

export function describeRecoveredPhotos(photoCount: number): NoticeText {
  const summary =
    photoCount === 1
      ? 'Its date and note were lost, but the photo was kept.'
      : 'Their dates and notes were lost, but the photos were kept.';
  return {
    title: `${formatCount(photoCount, 'photo')} recovered`,
    message: `${summary} If you have a backup, import it in Settings.`,
  };
}
