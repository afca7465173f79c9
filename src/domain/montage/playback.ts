import { clamp } from '@/utils/clamp';
/** In days a second. A faster rate could exceed WCAG's limit of three flashes a second. */
const PLAYBACK_RATES = [1, 2, 4];

/** Returns a rate at which a few days last long enough to see, and a year about 90 seconds. */
export function getDefaultRate(dayCount: number): number {
  if (dayCount <= 12) return 1;
  return dayCount <= 31 ? 2 : 4;
}

export function getNextRate(rate: number): number {
  return PLAYBACK_RATES.find((other) => other > rate) ?? Math.min(...PLAYBACK_RATES);
}

/** One mounted photo. A day that is shown twice in a row of three gets two layers. */
export interface Layer {
  id: number;
  dayIndex: number;
}

/** Holds at most three photos. The visible one changes only to one that has loaded. */
export interface PlaybackState {
  dayCount: number;
  /** The day that the timer or the user has asked for. */
  targetIndex: number;
  /** Stays beneath `visible` while that fades in. */
  previous: Layer | null;
  visible: Layer | null;
  /** Loads out of sight: the target, or else the day after `visible`. */
  pending: (Layer & { isLoaded: boolean }) | null;
  nextLayerId: number;
}

export type PlaybackEvent =
  { type: 'tick' } | { type: 'seek'; dayIndex: number } | { type: 'load'; layerId: number };

export function createPlaybackState(dayCount: number): PlaybackState {
  const state = { dayCount, targetIndex: 0, previous: null, visible: null, nextLayerId: 0 };
  return requestPendingDay({ ...state, pending: null });
}

function hasReachedTarget({ visible, targetIndex }: PlaybackState): boolean {
  return visible?.dayIndex === targetIndex;
}

function requestPendingDay(state: PlaybackState): PlaybackState {
  const { pending, targetIndex, dayCount, nextLayerId } = state;
  const dayIndex = hasReachedTarget(state) ? targetIndex + 1 : targetIndex;
  if (pending?.dayIndex === dayIndex) return state;
  if (dayIndex === dayCount) return { ...state, pending: null };
  return {
    ...state,
    pending: { id: nextLayerId, dayIndex, isLoaded: false },
    nextLayerId: nextLayerId + 1,
  };
}

function showPendingDay(state: PlaybackState): PlaybackState {
  return { ...state, previous: state.visible, visible: state.pending, pending: null };
}

function seekToDay(state: PlaybackState, dayIndex: number): PlaybackState {
  const targetIndex = clamp(dayIndex, 0, state.dayCount - 1);
  const soughtState = { ...state, targetIndex };
  // Replacing an earlier target's load would make a fast scrub show nothing until it stops.
  if (!hasReachedTarget(state) && !hasReachedTarget(soughtState)) return soughtState;
  const isTargetLoaded = state.pending?.isLoaded && state.pending.dayIndex === targetIndex;
  return requestPendingDay(isTargetLoaded ? showPendingDay(soughtState) : soughtState);
}

function completeLoad(state: PlaybackState, layerId: number): PlaybackState {
  if (state.pending?.id !== layerId) return state;
  const loadedState = { ...state, pending: { ...state.pending, isLoaded: true } };
  return requestPendingDay(hasReachedTarget(state) ? loadedState : showPendingDay(loadedState));
}

export function reducePlayback(state: PlaybackState, event: PlaybackEvent): PlaybackState {
  switch (event.type) {
    case 'tick':
      // A slow decoder lowers the rate, and no day is skipped.
      return hasReachedTarget(state) ? seekToDay(state, state.targetIndex + 1) : state;
    case 'seek':
      return seekToDay(state, event.dayIndex);
    case 'load':
      return completeLoad(state, event.layerId);
  }
}
