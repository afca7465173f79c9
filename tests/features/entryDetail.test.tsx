import { Line } from '@shopify/react-native-skia';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderStraightenedImage } from '@/rendering/shareImages';

import {
  advanceTime,
  fireLayout,
  openEntry,
  pressButton,
  relaunchApp,
  renderJournal,
  typeNote,
} from '../support/app';
import { listAllFiles, readSharedBytes, readStoredEntries } from '../support/journal';
import { createPaidServices, createTestServices } from '../support/testServices';

describe('content', () => {
  test('it shows the label, the date and the note', async () => {
    await openEntry();

    expect(screen.getByText('Tilted 2.3 degrees clockwise')).toBeVisible();
    expect(screen.getByText('March 5, 2026')).toBeVisible();
    expect(screen.getByText('Windy')).toBeVisible();
  });

  test('a corrected entry says that it was adjusted', async () => {
    await openEntry({ detectedAngleDeg: 1.2 });

    expect(screen.getByText('Adjusted from 1.2° counter-clockwise')).toBeVisible();
  });

  test('the overlay is recomputed when the viewer is resized', async () => {
    await openEntry({ angleDeg: 0 });
    const viewer = screen.getByTestId('photo-viewer');
    fireLayout(viewer, { width: 400, height: 600 });
    fireLayout(viewer, { width: 800, height: 240 });
    await advanceTime(100);

    const [line] = within(viewer).UNSAFE_getAllByType(Line);
    expect(line.props.p2.get()).toEqual({ x: 360, y: 120 });
  });

  test('an unknown id offers a way home', async () => {
    await renderJournal([], '/entry/unknown');
    expect(screen.getByText('This entry is no longer in your journal')).toBeVisible();
    await pressButton('Back to Home');

    expect(screen).toHavePathname('/');
  });
});

describe('note edit', () => {
  async function editNote(note) {
    const services = await openEntry();
    await pressButton('Edit note');
    typeNote(note);
    return services;
  }

  test('the trimmed note is stored', async () => {
    const services = await editNote(' Calm ');
    await pressButton('Save note');

    expect(await readStoredEntries(services)).toMatchObject([{ note: 'Calm' }]);
  });

  test('Home shows the first line of the new note', async () => {
    await editNote('Calm\nand warm');
    await pressButton('Save note');
    await pressButton('Back');

    expect(screen.getByText('Calm')).toBeVisible();
  });

  test('discarding the edit keeps the stored note', async () => {
    await editNote('Calm');
    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByText('Windy')).toBeVisible();
  });

  test('Back asks before it drops the edit', async () => {
    await editNote('Calm');
    await pressButton('Back');
    expect(screen).toHavePathname('/entry/first');
    await pressButton('Discard');

    expect(screen).toHavePathname('/');
  });

  test('a failed save keeps the typed text', async () => {
    const { database } = await editNote('Calm');
    jest.spyOn(database.connection, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton('Save note');

    expect(screen.getByText("The note couldn't be saved")).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Calm');
  });
});

describe('delete', () => {
  test('Cancel keeps the entry', async () => {
    const services = await openEntry();
    await pressButton('Delete');
    await pressButton('Cancel');

    expect(await readStoredEntries(services)).toHaveLength(1);
  });

  test('it removes the row and the files', async () => {
    const services = await openEntry();
    await pressButton('Delete');
    await pressButton('Delete entry');

    expect(await readStoredEntries(services)).toEqual([]);
    expect(listAllFiles(services)).toEqual([]);
  });

  test.each([
    ['/', /^Latest entry/],
    ['/wall', /^March 5/],
  ])(
    'it lands on the wall, above Home, when the entry was opened from %s',
    async (url, buttonName) => {
      await renderJournal([{}], url);
      await pressButton(buttonName);
      await pressButton('Delete');
      await pressButton('Delete entry');
      expect(screen).toHavePathname('/wall');
      await pressButton('Back');

      expect(screen).toHavePathname('/');
    },
  );
});

describe('adjacent entries', () => {
  const ENTRIES = [
    { id: 'newest', entryDate: '2026-03-07' },
    { id: 'middle', entryDate: '2026-03-06' },
    { id: 'oldest', entryDate: '2026-03-05' },
  ];

  test.each([
    ['middle', -150, 'oldest'],
    ['middle', 150, 'newest'],
    ['middle', 30, 'middle'],
    ['oldest', -150, 'oldest'],
  ])('on the %s entry, a swipe of %d pt shows the %s', async (id, translationX, expectedId) => {
    await renderJournal(ENTRIES, `/entry/${id}`);
    act(() =>
      fireGestureHandler(getByGestureTestId('entry-swipe'), [{ translationX, velocityX: 0 }]),
    );
    await advanceTime(500);

    expect(screen).toHavePathname(`/entry/${expectedId}`);
  });

  test('a button does what a swipe does', async () => {
    await renderJournal(ENTRIES, '/entry/middle');
    await pressButton('Older entry');

    expect(screen.getByText('March 5, 2026')).toBeVisible();
  });
});

describe('Share', () => {
  async function shareEntry() {
    const services = await openEntry({}, createPaidServices());
    await pressButton('Share');
    return services;
  }

  test('a purchase resumes the share', async () => {
    const { sharing } = await openEntry();
    await pressButton('Share');
    await pressButton('Start free trial');

    expect(sharing.shareFile).toHaveBeenCalledTimes(1);
  });

  test('progress shows while the image renders', async () => {
    await openEntry({}, createPaidServices());
    fireEvent.press(screen.getByRole('button', { name: 'Share' }));

    expect(screen.getByLabelText('Preparing the image')).toBeVisible();
    await advanceTime(500);
  });

  test('the next launch deletes the shared image', async () => {
    const services = await shareEntry();
    await relaunchApp(services);

    expect(services.cache.contents.size).toBe(0);
  });

  test('deleting the entry deletes its shared image', async () => {
    const { cache } = await shareEntry();
    await pressButton('Delete');
    await pressButton('Delete entry');

    expect(cache.contents.size).toBe(0);
  });

  test('a full disk shows "Not enough storage"', async () => {
    const { cache } = await openEntry({}, createPaidServices());
    jest.spyOn(cache, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Share');

    expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
  });
});

describe('Share straightened', () => {
  async function shareStraightened(services) {
    await openEntry({ angleDeg: 17 }, services);
    await pressButton('Straighten', 'switch');
    await pressButton('Share straightened');
    return services;
  }

  test('it opens the Paywall for a free user', async () => {
    await shareStraightened(createTestServices());

    expect(screen).toHavePathname('/paywall');
  });

  test('it shares the photo rotated by the stored angle', async () => {
    const services = await shareStraightened(createPaidServices());

    const photoBytes = await services.files.readBytes('photos/first.jpg');
    expect(readSharedBytes(services)).toEqual(renderStraightenedImage(photoBytes, 17));
  });
});
