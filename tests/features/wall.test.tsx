import { act, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { advanceTime, pressButton, renderJournal } from '../support/app';
import { createDailyFields } from '../support/dailyFields';

test('a jump shows the chosen month', async () => {
  await renderJournal(createDailyFields(150), '/wall');
  await pressButton('Jump to a month');
  await pressButton('September 2026');

  expect(screen.getByLabelText(/^September 30, 2026/)).toBeOnTheScreen();
});

test('a wall that is open follows a second link to the same month', async () => {
  await renderJournal(createDailyFields(150), '/wall?month=2026-09');
  await pressButton('Jump to a month');
  await pressButton('January 2027');
  await pressButton('Search');
  act(() => router.dismissTo('/wall?month=2026-09'));
  await advanceTime(500);

  expect(screen.getByLabelText(/^September 30, 2026/)).toBeOnTheScreen();
});

test('a month without entries cannot be chosen', async () => {
  await renderJournal([{ entryDate: '2026-03-05' }], '/wall');
  await pressButton('Jump to a month');

  expect(screen.getByRole('button', { name: 'April 2026' })).toBeDisabled();
});

test("a month's header opens its montage", async () => {
  await renderJournal([{ entryDate: '2026-03-05' }], '/wall');
  await pressButton(/^March 2026, 1 horizon/);

  expect(screen).toHavePathnameWithParams('/montage?month=2026-03');
});

test("only a favourite's tile has a star", async () => {
  await renderJournal([{ entryDate: '2026-03-06', isFavorite: true }, {}], '/wall');
  const starCounts = screen
    .getAllByTestId('wall-tile')
    .map((tile) => within(tile).queryAllByTestId('favorite-mark').length);

  expect(starCounts).toEqual([1, 0]);
});

test("a favourite's tile says so to a screen reader", async () => {
  await renderJournal([{ isFavorite: true }], '/wall');

  expect(screen.getByTestId('wall-tile')).toHaveAccessibleName(/, favourite$/);
});
