import { useRef, useState } from 'react';

import { showError } from '@/messages/flashMessages';

interface AsyncTask {
  isRunning: boolean;
  /** Ignored while an earlier task runs, so a double tap acts once. Never rejects. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

/** Runs what a button started, and shows `failureMessage` if it rejects. */
export function useAsyncTask(failureMessage: string): AsyncTask {
  const [isRunning, setIsRunning] = useState(false);
  // State alone is too late for two taps that arrive before the next render.
  const isLocked = useRef(false);

  async function runTask(task: () => Promise<void>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task();
    } catch (error) {
      showError(error, failureMessage);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
