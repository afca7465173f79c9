import { Semaphore } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BatchRow } from '@/domain/pastDays/batch';

/** One photo decodes while the other is measured or encoded. A third would only add memory. */
export const MAX_DECODE_COUNT = 2;

export interface BatchState {
  /** The photos of Add past days, in the order in which they were taken. */
  rows: BatchRow[];
  /** True until a screen reopens the batch that the previous run left unsaved. */
  isRestored: boolean;
  /** Aborted when the batch is discarded. */
  measureController: AbortController;
  decodeSemaphore: Semaphore;
  setRows(rows: BatchRow[]): void;
  setIsRestored(isRestored: boolean): void;
  abortMeasuring(): void;
}

export function createBatchStore(): StoreApi<BatchState> {
  return createStore<BatchState>()((set, get) => ({
    rows: [],
    isRestored: false,
    measureController: new AbortController(),
    decodeSemaphore: new Semaphore(MAX_DECODE_COUNT),
    setRows: (rows) => set({ rows }),
    setIsRestored: (isRestored) => set({ isRestored }),
    abortMeasuring() {
      get().measureController.abort();
      set({ measureController: new AbortController() });
    },
  }));
}
