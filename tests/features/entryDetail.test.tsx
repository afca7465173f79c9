import { fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { GaugeOverlay } from '@/components/tilt/GaugeOverlay';

import {
  advanceTime,
  fireLayout,
  openEntry,
  pressButton,
  relaunchApp,
  renderJournal,
} from '../support/app';
import { fireGesture } from '../support/events';
import { listAllFiles, readStoredEntries } from '../support/journal';
import { createPaidServices } from '../support/testServices';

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

  test('an estimate says so', async () => {
    await openEntry({ confidence: 0.35 });

    expect(screen.getByText('The tilt is an estimate')).toBeVisible();
  });

  test('the overlay is recomputed when the photo is resized', async () => {
    await openEntry();
    const photo = screen.getByTestId('measured-photo');
    fireLayout(photo, { width: 400, height: 300 });
    fireLayout(photo, { width: 320, height: 240 });

    const overlay = screen.UNSAFE_getByType(GaugeOverlay);
    expect(overlay.props.size).toEqual({ width: 320, height: 240 });
  });

  test('Straighten levels the photo', async () => {
    await openEntry({ angleDeg: 17 });
    await pressButton('Straighten', 'switch');

    const { transform } = getAnimatedStyle(screen.getByTestId('rotated-photo'));
    expect(transform[0]).toEqual({ rotate: '17deg' });
  });

  test('an unknown id offers a way home', async () => {
    await renderJournal([], '/entry/unknown');
    expect(screen.getByText('This entry is no longer in your journal')).toBeVisible();
    await pressButton('Back to Home');

    expect(screen).toHavePathname('/');
  });
});

describe('a tap beside the photo', () => {
  function tapBackdrop() {
    return fireGesture('backdrop-tap');
  }

  test('it hides the controls', async () => {
    await openEntry();
    await tapBackdrop();

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });

  test('it hides the overlay', async () => {
    await openEntry();
    fireLayout(screen.getByTestId('measured-photo'), { width: 400, height: 300 });
    expect(screen.getByTestId('horizon-overlay')).toBeOnTheScreen();
    await tapBackdrop();

    expect(screen.queryByTestId('horizon-overlay')).toBeNull();
  });

  test('a second tap shows the controls again', async () => {
    await openEntry();
    await tapBackdrop();
    await tapBackdrop();

    expect(screen.getByRole('button', { name: 'Share' })).toBeVisible();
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
    await fireGesture('entry-swipe', [{ translationX, velocityX: 0 }]);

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
    expect(services.cache.contents.size).toBe(1);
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

test('Export in the More menu opens the Export screen for the entry', async () => {
  await openEntry({}, createPaidServices());
  await pressButton('More');
  await pressButton('Export');

  expect(screen).toHavePathnameWithParams('/export?id=first');
});
