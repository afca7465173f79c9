import { useEffect, useRef, useState } from 'react';

import type { ImportOptions, ImportPlan } from '@/actions/backup/importBackup';
import type { TransferProgress } from '@/actions/backup/transfer';
import { logError } from '@/actions/errorLog';
import { describeFailure, type FailureText } from '@/messages/backupFailures';
import type { Notice } from '@/messages/backupNotices';

import { useAppContext } from './useAppContext';

/** Rendering the dialog costs about as much as transferring a small photo. */
const PROGRESS_INTERVAL_MS = 200;

export type TransferState =
  | { kind: 'progress'; progress: TransferProgress; cancelTransfer: () => void }
  | { kind: 'cancelling' }
  | {
      kind: 'confirmation';
      plan: ImportPlan;
      keptIds: ReadonlySet<string>;
      setKeptIds: (keptIds: ReadonlySet<string>) => void;
      confirmImport: () => void;
      cancelTransfer: () => void;
    }
  | { kind: 'result'; notice: Notice; closeDialog: () => void };

interface TransferResult extends Notice {
  /** Called when the user closes the dialog. */
  onClose?: () => void;
}

/** Resolves with what to tell the user, or null after a cancellation that needs no message. */
type TransferTask = (options: ImportOptions) => Promise<TransferResult | null>;

interface Transfer {
  /** Null while no dialog shows, which includes the time in the system's picker. */
  state: TransferState | null;
  /** Ignored while an earlier transfer runs. */
  startTransfer: (task: TransferTask, failureText: FailureText) => void;
}

/** Runs one export or import at a time, and holds the state of its `TransferDialog`. */
export function useTransfer(): Transfer {
  const context = useAppContext();
  const [state, setState] = useState<TransferState | null>(null);
  const activeController = useRef<AbortController | null>(null);

  // Without its dialog, a transfer could be neither confirmed nor cancelled.
  useEffect(() => () => activeController.current?.abort(), []);

  function createOptions(controller: AbortController): ImportOptions {
    const { signal } = controller;
    let displayedStage: TransferProgress['stage'] | null = null;
    let nextDisplayMs = 0;
    function cancelTransfer(): void {
      controller.abort();
      setState((current) => (current?.kind === 'progress' ? { kind: 'cancelling' } : current));
    }
    return {
      signal,
      onProgress(progress) {
        const isDue = progress.stage !== displayedStage || Date.now() >= nextDisplayMs;
        if (signal.aborted || !isDue) return;
        displayedStage = progress.stage;
        nextDisplayMs = Date.now() + PROGRESS_INTERVAL_MS;
        setState({ kind: 'progress', progress, cancelTransfer });
      },
      confirmImport: (plan) =>
        new Promise((resolve) => {
          signal.addEventListener('abort', () => resolve(null));
          function setKeptIds(keptIds: ReadonlySet<string>): void {
            const confirmImport = (): void => resolve({ keptIds });
            setState({
              kind: 'confirmation',
              plan,
              keptIds,
              setKeptIds,
              confirmImport,
              cancelTransfer,
            });
          }
          setKeptIds(new Set());
        }),
    };
  }

  async function runTransfer(task: TransferTask, failureText: FailureText): Promise<void> {
    if (activeController.current) return;
    activeController.current = new AbortController();
    const result = await task(createOptions(activeController.current)).catch(
      (error: unknown): TransferResult => {
        logError(context, 'transferBackup', error);
        return describeFailure(error, failureText);
      },
    );
    activeController.current = null;
    function closeDialog(): void {
      setState(null);
      result?.onClose?.();
    }
    setState(result && { kind: 'result', notice: result, closeDialog });
  }

  return { state, startTransfer: (task, failureText) => void runTransfer(task, failureText) };
}
