import { useEffect, useReducer, useState } from 'react';

import {
  createPlaybackState,
  getDefaultRate,
  getNextRate,
  type PlaybackState,
  reducePlayback,
} from '@/domain/montage/playback';

export type PlaybackStatus = 'playing' | 'paused' | 'ended';

export interface Playback {
  state: PlaybackState;
  status: PlaybackStatus;
  /** In days a second. */
  rate: number;
  /** Pauses, resumes, or starts again after the end. */
  togglePlayback: () => void;
  cycleRate: () => void;
  /** Pauses on the day at `dayIndex`. */
  seekToDay: (dayIndex: number) => void;
  reportLoad: (layerId: number) => void;
}

export function usePlayback(dayCount: number, startsPaused: boolean): Playback {
  const [state, dispatch] = useReducer(reducePlayback, dayCount, createPlaybackState);
  const [isPaused, setIsPaused] = useState(startsPaused);
  const [rate, setRate] = useState(() => getDefaultRate(dayCount));
  const hasEnded = state.targetIndex === dayCount - 1;
  const isTicking = !isPaused && !hasEnded && state.visible !== null;

  useEffect(() => {
    if (!isTicking) return undefined;
    const interval = setInterval(() => dispatch({ type: 'tick' }), 1000 / rate);
    return () => clearInterval(interval);
  }, [isTicking, rate]);

  const activeStatus = isPaused ? 'paused' : 'playing';
  return {
    state,
    status: hasEnded ? 'ended' : activeStatus,
    rate,
    togglePlayback() {
      if (hasEnded) dispatch({ type: 'seek', dayIndex: 0 });
      setIsPaused(!hasEnded && !isPaused);
    },
    cycleRate: () => setRate(getNextRate),
    seekToDay(dayIndex) {
      setIsPaused(true);
      dispatch({ type: 'seek', dayIndex });
    },
    reportLoad: (layerId) => dispatch({ type: 'load', layerId }),
  };
}
