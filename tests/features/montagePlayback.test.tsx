import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useKeepAwake } from 'expo-keep-awake';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useReducedMotion } from 'react-native-reanimated';

import { advanceTime, fireLayout, pressButton, renderJournal } from '../support/app';

jest.mock('expo-keep-awake');
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const ENTRIES = [1, 2, 3, 4, 5, 6].map((day) => ({
  id: `day-${day}`,
  entryDate: `2026-03-0${day}`,
  note: `Note ${day}\nSecond line`,
}));

beforeEach(() => useReducedMotion.mockReturnValue(false));

function getStage() {
  return screen.getByTestId('playback-stage', { includeHiddenElements: true });
}

function listPhotos() {
  return getStage().findAllByType(Image);
}

/** Reports the newest photo as decoded, as the native view does. */
function firePhotoLoad() {
  act(() => listPhotos().at(-1).props.onLoad());
}

function firePhotoError() {
  act(() => listPhotos().at(-1).props.onError({ error: 'No such file' }));
}

async function advancePlayback(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 250) {
    firePhotoLoad();
    await advanceTime(250);
  }
}

async function openPlayback() {
  await renderJournal(ENTRIES, '/montage/play?period=2026');
  fireLayout(getStage(), { width: 390, height: 844 });
}

async function startPlayback() {
  await openPlayback();
  firePhotoLoad();
}

test("it shows the date and the note's first line", async () => {
  await startPlayback();
  expect(screen.getByRole('heading', { name: 'March 1' })).toBeOnTheScreen();
  expect(screen.getByText('Note 1')).toBeOnTheScreen();
});

test('a few days play at one a second', async () => {
  await startPlayback();
  await advancePlayback(2000);
  expect(screen.getByText('Note 3')).toBeOnTheScreen();
});

test('the speed rises to four a second', async () => {
  await startPlayback();
  fireEvent.press(screen.getByRole('button', { name: 'Speed, 1 a second' }));
  fireEvent.press(screen.getByRole('button', { name: 'Speed, 2 a second' }));
  await advancePlayback(1000);
  expect(screen.getByText('Note 5')).toBeOnTheScreen();
});

test('only the previous, the visible and the next photo are mounted', async () => {
  await startPlayback();
  await advancePlayback(3000);
  expect(listPhotos().map(({ props }) => props.source.uri)).toEqual(
    ['day-3', 'day-4', 'day-5'].map((id) => expect.stringContaining(id)),
  );
});

test('Pause holds the day', async () => {
  await startPlayback();
  await pressButton('Pause');
  await advancePlayback(3000);
  expect(screen.getByText('Note 1')).toBeOnTheScreen();
});

test('Play again starts from the first day', async () => {
  await startPlayback();
  await advancePlayback(5000);
  await pressButton('Play again');
  firePhotoLoad();
  expect(screen.getByText('Note 1')).toBeOnTheScreen();
});

test('a scrub shows the day under the finger', async () => {
  await startPlayback();
  fireLayout(screen.getByRole('adjustable'), { width: 300, height: 48 });
  await advanceTime();
  act(() =>
    fireGestureHandler(getByGestureTestId('playback-scrub'), [{ x: 220 }, { x: 220 }, { x: 220 }]),
  );
  firePhotoLoad();
  expect(screen.getByText('Note 5')).toBeOnTheScreen();
});

test('the screen stays awake', async () => {
  useKeepAwake.mockClear();
  await openPlayback();
  expect(useKeepAwake).toHaveBeenCalled();
});

test('the thumbnail stands in for a missing photo', async () => {
  await openPlayback();
  firePhotoError();
  expect(listPhotos()[0].props.source.uri).toContain('thumbnails/day-1');
});

test('playback continues past a day with no readable file', async () => {
  await openPlayback();
  firePhotoError();
  firePhotoError();
  await advancePlayback(1000);
  expect(screen.getByText('Note 2')).toBeOnTheScreen();
});

test('a period without entries opens the montage instead', async () => {
  await renderJournal(ENTRIES, '/montage/play?period=2020');
  expect(screen).toHavePathname('/montage');
});

describe('with reduced motion', () => {
  beforeEach(() => useReducedMotion.mockReturnValue(true));

  test('nothing advances by itself', async () => {
    await startPlayback();
    await advancePlayback(3000);
    expect(screen.getByText('Note 1')).toBeOnTheScreen();
  });

  test('Next day steps by hand', async () => {
    await startPlayback();
    await pressButton('Next day');
    firePhotoLoad();
    expect(screen.getByText('Note 2')).toBeOnTheScreen();
  });
});
