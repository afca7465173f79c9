import { screen } from '@testing-library/react-native';

import { pickPhoto, pressButton, renderJournal } from '../support/app';
import { createDailyFields } from '../support/dailyFields';
import { createPhoto, readStoredEntries } from '../support/journal';

function getLatestCard() {
  return screen.getByRole('button', { name: /^Latest entry/ });
}

describe('first run', () => {
  test('a sample shows a measurement', async () => {
    await renderJournal([]);

    expect(screen.getByRole('img', { name: /^Sample photo/ })).toHaveTextContent(/Sample · 3\.2°/);
  });

  test('the sample is gone once there is an entry', async () => {
    await renderJournal([{}]);

    expect(screen.queryByRole('img', { name: /^Sample photo/ })).toBeNull();
  });

  test('Insights is hidden until there is an entry', async () => {
    await renderJournal([]);

    expect(screen.queryByRole('button', { name: 'Insights' })).toBeNull();
  });
});

describe('the streak', () => {
  test('a first entry today says that today is logged', async () => {
    await renderJournal([{ entryDate: '2027-01-10' }]);

    expect(screen.getByText('Logged today')).toBeVisible();
  });

  test('a streak that reaches today says both', async () => {
    await renderJournal(createDailyFields(4, '2027-01-10'));

    expect(getLatestCard()).toHaveAccessibleName(/Logged today, 4 days in a row/);
  });

  test("a streak that awaits today's entry is still shown", async () => {
    await renderJournal(createDailyFields(3));

    expect(getLatestCard()).toHaveAccessibleName(/clockwise\. 3 days in a row$/);
  });

  test('a streak that has ended is not mentioned', async () => {
    await renderJournal(createDailyFields(3, '2027-01-08'));

    expect(getLatestCard()).not.toHaveTextContent(/in a row|Logged/);
  });
});

describe('the week', () => {
  test('a day shows its weekday and date', async () => {
    await renderJournal([{ entryDate: '2027-01-04' }]);

    expect(screen.getByRole('button', { name: /^January 4, 2027/ })).toHaveTextContent('M 4');
  });

  test('a day opens its entry', async () => {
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
});

describe('on this day', () => {
  const FIELD_SETS = [
    { entryDate: '2027-01-09' },
    { id: 'last-year', entryDate: '2026-01-10', note: 'Storm' },
    { entryDate: '2025-01-10' },
    { id: 'first-year', entryDate: '2020-01-10', note: 'Ice' },
  ];

  test('the card opens the entry from a year ago', async () => {
    await renderJournal(FIELD_SETS);
    await pressButton('One year ago today. Storm');

    expect(screen).toHavePathname('/entry/last-year');
  });

  test('the heading leads to the earliest year', async () => {
    await renderJournal(FIELD_SETS);
    await pressButton('On this day, 2 more years');
    await pressButton('7 years ago today. Ice');

    expect(screen).toHavePathname('/entry/first-year');
  });
});
