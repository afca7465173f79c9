import { fireEvent, screen } from '@testing-library/react-native';

import { shiftEntryDate } from '@/domain/calendar/entryDate';

import { advanceTime, pickPhoto, pressButton, renderJournal } from '../support/app';
import { createPhoto, readStoredEntries } from '../support/journal';

/** Returns fields for one entry a day, ending yesterday. */
function createDailyFields(dayCount) {
  return Array.from({ length: dayCount }, (_, index) => ({
    entryDate: shiftEntryDate('2027-01-09', -index),
  }));
}

describe('Home', () => {
  test('a day of the last week opens its entry', async () => {
    await renderJournal([{ entryDate: '2027-01-09' }, { id: 'monday', entryDate: '2027-01-04' }]);
    await pressButton(/^January 4, 2027/);

    expect(screen).toHavePathname('/entry/monday');
  });

  test('an empty day starts an entry for that date', async () => {
    const services = await renderJournal([{ entryDate: '2026-03-05' }]);
    await pickPhoto(services, createPhoto(), 'Add a horizon for January 7');
    await pressButton('Save');

    expect((await readStoredEntries(services))[0].entryDate).toBe('2027-01-07');
  });

  test('the memory card opens the entry from a year ago', async () => {
    await renderJournal([
      { entryDate: '2027-01-09' },
      { id: 'memory', entryDate: '2026-01-10', note: 'Storm' },
    ]);
    await pressButton('One year ago today. Storm');

    expect(screen).toHavePathname('/entry/memory');
  });

  test('Insights is hidden until there is an entry', async () => {
    await renderJournal([]);

    expect(screen.queryByRole('button', { name: 'Insights' })).toBeNull();
  });
});

describe('wall search', () => {
  async function searchNotes(query) {
    await renderJournal(
      [{ note: 'Café on the pier', entryDate: '2026-03-01' }, { note: 'Fog' }],
      '/wall',
    );
    await pressButton('Search');
    fireEvent.changeText(screen.getByPlaceholderText('Search notes'), query);
    await advanceTime(100);
  }

  test('it shows only the matching tiles', async () => {
    await searchNotes('CAFE');

    expect(screen.getByTestId('wall-tile')).toHaveAccessibleName(/^March 1, 2026/);
  });

  test('it says when nothing matches', async () => {
    await searchNotes('volcano');

    expect(screen.getByText('No notes match')).toBeVisible();
  });

  test('Cancel shows every tile again', async () => {
    await searchNotes('volcano');
    await pressButton('Cancel');

    expect(screen.getAllByTestId('wall-tile')).toHaveLength(2);
  });
});

describe('wall months', () => {
  test('a jump shows the chosen month', async () => {
    await renderJournal(createDailyFields(150), '/wall');
    await pressButton('Jump to a month');
    await pressButton('September 2026');

    expect(screen.getByLabelText(/^September 30, 2026/)).toBeOnTheScreen();
  });

  test('a month without entries cannot be chosen', async () => {
    await renderJournal([{ entryDate: '2026-03-05' }], '/wall');
    await pressButton('Jump to a month');

    expect(screen.getByRole('button', { name: 'April 2026' })).toBeDisabled();
  });
});

describe('Insights', () => {
  test('the readouts summarize the last 30 days', async () => {
    await renderJournal([...createDailyFields(2), { entryDate: '2027-01-01', angleDeg: 0 }]);
    await pressButton('Insights');

    expect(screen.getByLabelText('Typical tilt: 2.3°')).toBeVisible();
    expect(screen.getByLabelText('Level shots: 1')).toBeVisible();
    expect(screen.getByLabelText('Day streak: 2')).toBeVisible();
  });

  test('one entry names no lean', async () => {
    await renderJournal(createDailyFields(1), '/insights');

    expect(screen.getByText('6 more horizons will show which way you lean')).toBeVisible();
  });

  test('enough entries name the lean', async () => {
    await renderJournal(createDailyFields(7), '/insights');

    expect(screen.getByText('You lean clockwise')).toBeVisible();
  });

  test('a range tab changes the entries in the chart', async () => {
    const entryDates = ['2027-01-09', '2026-06-01', '2020-06-01'];
    await renderJournal(
      entryDates.map((entryDate) => ({ entryDate })),
      '/insights',
    );
    await pressButton('Year', 'tab');

    expect(screen.getByLabelText(/^Chart/)).toHaveAccessibleName(
      'Chart of tilt over time: 2 clockwise, 0 counter-clockwise, 0 level',
    );
  });

  test('a month of the calendar opens the wall at that month', async () => {
    await renderJournal(createDailyFields(150), '/insights');
    await pressButton('Previous year');
    await pressButton('September 2026, 30 days logged');

    expect(screen.getByLabelText(/^September 30, 2026/)).toBeOnTheScreen();
  });

  test('the calendar leaves a year that has lost its entries', async () => {
    await renderJournal([{ entryDate: '2027-01-09' }, { entryDate: '2026-03-05' }], '/insights');
    await pressButton('Previous year');
    await pressButton('March 2026, 1 day logged');
    for (const name of [/^March 5, 2026/, 'Delete', 'Delete entry', 'Back'])
      await pressButton(name);

    expect(screen.getByRole('button', { name: 'January 2027, 1 day logged' })).toBeVisible();
  });
});
