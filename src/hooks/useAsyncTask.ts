import { useRef, useState } from 'react';

import { logError } from '@/actions/errorLog';
import { showError } from '@/messages/flashMessages';

import { useAppContext } from './useAppContext';

interface AsyncTask {
  isRunning: boolean;
  /** Ignored while an earlier task runs, so a double tap acts once. Never rejects. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

/** Runs what a button started. A rejection is logged under `operation`, and shows `failureMessage`. */
export function useAsyncTask(operation: string, failureMessage: string): AsyncTask {
  const context = useAppContext();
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
      logError(context, operation, error);
      showError(error, failureMessage);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
