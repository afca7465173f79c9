import { createStore, type StoreApi } from 'zustand/vanilla';

export type LaunchFailure = 'unreadable' | 'newerVersion' | 'storageFull';
export type LaunchStatus = 'loading' | 'ready' | LaunchFailure;

export interface LaunchState {
  status: LaunchStatus;
  /** Photos in the recovery directory, whose database was lost. */
  recoveredPhotoCount: number;
  /** True until Home reopens the draft that the previous run left unsaved. */
  hasRestoredDraft: boolean;
  setStatus(status: LaunchStatus): void;
  setRecoveredPhotoCount(recoveredPhotoCount: number): void;
  setHasRestoredDraft(hasRestoredDraft: boolean): void;
}

export function createLaunchStore(): StoreApi<LaunchState> {
  return createStore<LaunchState>()((set) => ({
    status: 'loading',
    recoveredPhotoCount: 0,
    hasRestoredDraft: false,
    setStatus: (status) => set({ status }),
    setRecoveredPhotoCount: (recoveredPhotoCount) => set({ recoveredPhotoCount }),
    setHasRestoredDraft: (hasRestoredDraft) => set({ hasRestoredDraft }),
  }));
}
