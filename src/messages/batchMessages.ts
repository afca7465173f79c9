import type { BatchReport } from '@/actions/pastDays/saveBatch';
import { StorageFullError } from '@/domain/journal/errors';
import type { BatchRow } from '@/domain/pastDays/batch';
import { formatCount } from '@/utils/plural';

import { ANALYSIS_FAILURE_TEXT } from './analysisFailures';
import { STORAGE_FULL_TEXT } from './flashMessages';

const DUPLICATE_TEXT = { journal: 'Already in your journal', batch: 'Already in this list' };

/** Returns what a row says in place of its tilt, or null if it shows the tilt. */
export function getRowStatusText({ photo, duplicateSource, isChecked }: BatchRow): string | null {
  const { status } = photo.analysis;
  if (status === 'measuring') return 'Measuring…';
  if (duplicateSource && !isChecked) return DUPLICATE_TEXT[duplicateSource];
  return status === 'measured' ? null : ANALYSIS_FAILURE_TEXT[status].title;
}

export function formatSaveFailure({ errors }: BatchReport): { title: string; description: string } {
  const unsavedText = `${formatCount(errors.length, 'horizon')} couldn't be saved`;
  if (!errors.some((error) => error instanceof StorageFullError)) {
    return { title: unsavedText, description: 'Please try again.' };
  }
  const { title, description } = STORAGE_FULL_TEXT;
  return { title, description: `${unsavedText}. ${description}` };
}
