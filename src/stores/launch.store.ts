import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RepairReport } from '@/domain/journal/repairReport';

export type LaunchFailure = 'unreadable' | 'newerVersion' | 'storageFull';
export type LaunchStatus = 'loading' | 'ready' | LaunchFailure;

export interface LaunchState {
  status: LaunchStatus;
  /** The result of the last rebuild of the database, until the user dismisses it. */
  repairReport: RepairReport | null;
  /** True if a rebuild has kept a damaged file, which still holds notes. */
  hasDamagedDatabase: boolean;
  /** Photos in the recovery directory, whose rows were lost. */
  recoveredPhotoCount: number;
  /** True until Home reopens the draft that the previous run left unsaved. */
  hasRestoredDraft: boolean;
  setStatus(status: LaunchStatus): void;
  setRepairReport(repairReport: RepairReport | null): void;
  setHasDamagedDatabase(hasDamagedDatabase: boolean): void;
  setRecoveredPhotoCount(recoveredPhotoCount: number): void;
  setHasRestoredDraft(hasRestoredDraft: boolean): void;
}

export function createLaunchStore(): StoreApi<LaunchState> {
  return createStore<LaunchState>()((set) => ({
    status: 'loading',
    repairReport: null,
    hasDamagedDatabase: false,
    recoveredPhotoCount: 0,
    hasRestoredDraft: false,
    setStatus: (status) => set({ status }),
    setRepairReport: (repairReport) => set({ repairReport }),
    setHasDamagedDatabase: (hasDamagedDatabase) => set({ hasDamagedDatabase }),
    setRecoveredPhotoCount: (recoveredPhotoCount) => set({ recoveredPhotoCount }),
    setHasRestoredDraft: (hasRestoredDraft) => set({ hasRestoredDraft }),
  }));
}

/** True if Delete all entries has files to delete even in an empty journal. */
export function selectHasKeptFiles(state: LaunchState): boolean {
  return state.hasDamagedDatabase || state.recoveredPhotoCount > 0;
}
