import { createPlaybackState, getNextRate, reducePlayback } from './playback';

const TICK = { type: 'tick' };

function loadPendingLayer(state) {
  return reducePlayback(state, { type: 'load', layerId: state.pending.id });
}

function seekToDay(state, dayIndex) {
  return reducePlayback(state, { type: 'seek', dayIndex });
}

/** Returns the state in which the first day shows and the second is still loading. */
function startPlayback(dayCount = 10) {
  return loadPendingLayer(createPlaybackState(dayCount));
}

test('the first day shows once it has loaded', () => {
  expect(startPlayback()).toMatchObject({ visible: { dayIndex: 0 }, pending: { dayIndex: 1 } });
});

test('a preloaded day waits for the tick', () => {
  expect(loadPendingLayer(startPlayback()).visible.dayIndex).toBe(0);
});

test('a tick shows the preloaded day above the previous one', () => {
  expect(reducePlayback(loadPendingLayer(startPlayback()), TICK)).toMatchObject({
    previous: { dayIndex: 0 },
    visible: { dayIndex: 1 },
    pending: { dayIndex: 2, isLoaded: false },
  });
});

test('ticks during a slow load skip no day', () => {
  const state = [TICK, TICK, TICK].reduce(reducePlayback, startPlayback());
  expect(loadPendingLayer(state)).toMatchObject({ targetIndex: 1, visible: { dayIndex: 1 } });
});

test('a scrub finishes the load in progress, then loads its latest target', () => {
  const state = [5, 6, 7].reduce(seekToDay, loadPendingLayer(startPlayback()));
  expect(loadPendingLayer(state)).toMatchObject({
    visible: { dayIndex: 5 },
    pending: { dayIndex: 7 },
  });
});

test('a step back does not show the day that was being preloaded', () => {
  const state = loadPendingLayer(seekToDay(loadPendingLayer(startPlayback()), 5));
  expect(seekToDay(state, 4).pending.dayIndex).toBe(4);
});

test('a seek beyond the end stops at the last day', () => {
  expect(seekToDay(startPlayback(3), 9).targetIndex).toBe(2);
});

test('nothing loads after the last day', () => {
  expect(startPlayback(1).pending).toBeNull();
});

test('the rate cycles', () => {
  expect([1, 2, 4].map(getNextRate)).toEqual([2, 4, 1]);
});
