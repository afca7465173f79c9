import type { AnalysisFailure } from '@/domain/journal/unsavedPhoto';

import { STORAGE_FULL_TEXT } from './flashMessages';

export const ANALYSIS_FAILURE_TEXT: Record<
  AnalysisFailure,
  { title: string; description: string }
> = {
  none: {
    title: 'No clear horizon found',
    description: 'Try a photo where the sky meets a coastline, ridge, skyline or rooftop.',
  },
  timeout: {
    title: 'Measuring took too long',
    description: 'Try again, or choose another photo.',
  },
  error: {
    title: "This photo couldn't be measured",
    description: 'Try again, or choose another photo.',
  },
  unreadable: {
    title: "This photo couldn't be opened",
    description: "The file may be damaged, or in a format this phone can't read.",
  },
  expired: {
    title: 'Choose this photo again',
    description: "Evenline couldn't keep a copy of it. Check that this phone has free space.",
  },
  storageFull: STORAGE_FULL_TEXT,
};
