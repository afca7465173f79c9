import { screen } from '@testing-library/react-native';

import { ScreenWakeLock } from '@/components/common/ScreenWakeLock';

import { pressButton, renderJournal } from '../support/app';
import { fireAccessibilityAction } from '../support/events';

const PLAYBACK_URL = '/montage/play?period=2026-03';
const ENTRIES = [{ entryDate: '2026-03-05' }, { entryDate: '2026-03-06' }];

function hasWakeLock() {
  return screen.UNSAFE_queryByType(ScreenWakeLock) !== null;
}

test('the screen can sleep while playback is paused', async () => {
  await renderJournal(ENTRIES, PLAYBACK_URL);
  expect(hasWakeLock()).toBe(true);

  await pressButton('Pause');

  expect(hasWakeLock()).toBe(false);
});

test('the screen can sleep on the last day', async () => {
  await renderJournal(ENTRIES, PLAYBACK_URL);

  await fireAccessibilityAction(screen.getByRole('adjustable', { name: 'Day' }), 'increment');

  expect(hasWakeLock()).toBe(false);
});
