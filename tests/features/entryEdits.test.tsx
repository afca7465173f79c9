import { screen } from '@testing-library/react-native';

import { openEntry, pressButton, relaunchApp, renderJournal, typeNote } from '../support/app';
import { pressCalendarDay } from '../support/events';
import { readStoredEntries } from '../support/journal';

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

  test('a relaunch reopens the unsaved edit', async () => {
    await relaunchApp(await editNote('Calm'));

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Calm');
  });

  test.each([
    ['saved', ['Save note']],
    ['cancelled', ['Cancel', 'Discard']],
    ['left', ['Back', 'Discard']],
  ])('a relaunch does not reopen an edit that was %s', async (_outcome, buttonNames) => {
    const services = await editNote('Calm');
    for (const buttonName of buttonNames) await pressButton(buttonName);
    await relaunchApp(services);

    expect(screen).toHavePathname('/');
  });

  test('a relaunch does not reopen an edit without changes', async () => {
    await relaunchApp(await editNote('Windy '));

    expect(screen).toHavePathname('/');
  });

  test('Back closes an editor without changes', async () => {
    await editNote('Windy');
    await pressButton('Back');
    await pressButton(/^Latest entry/);

    expect(screen.getByRole('button', { name: 'Edit note' })).toBeVisible();
  });

  test('a paste that replaces the note keeps its first 280 characters', async () => {
    await editNote('Good morning.');
    typeNote(`${'x'.repeat(360)}evening.`);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('x'.repeat(280));
  });

  test('a cut paste is reported', async () => {
    await editNote('x'.repeat(368));

    expect(screen.getByText('Too long, so it was cut')).toBeVisible();
  });
});

describe('favourite', () => {
  test('the star marks the entry', async () => {
    const services = await openEntry();
    await pressButton('Add to favourites');

    expect(await readStoredEntries(services)).toMatchObject([{ isFavorite: true }]);
  });

  test('the star of a favourite unmarks it', async () => {
    const services = await openEntry({ isFavorite: true });
    await pressButton('Remove from favourites');

    expect(await readStoredEntries(services)).toMatchObject([{ isFavorite: false }]);
  });

  test('a failed write is reported', async () => {
    const { database } = await openEntry();
    jest.spyOn(database.connection, 'runAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton('Add to favourites');

    expect(screen.getByText("The change couldn't be saved")).toBeOnTheScreen();
  });
});

describe('Change date', () => {
  const ENTRIES = [
    { id: 'newer', entryDate: '2027-01-05', note: 'Newer' },
    { id: 'older', entryDate: '2027-01-02', note: 'Older' },
  ];

  async function moveOlderEntryToJanuary8() {
    const services = await renderJournal(ENTRIES, '/entry/older');
    await pressButton('More');
    await pressButton('Change date');
    await pressCalendarDay(8);
    return services;
  }

  test('it stores the chosen day', async () => {
    const services = await moveOlderEntryToJanuary8();

    expect((await readStoredEntries(services))[0]).toMatchObject({
      id: 'older',
      entryDate: '2027-01-08',
    });
  });

  test('the screen stays on the entry', async () => {
    await moveOlderEntryToJanuary8();

    expect(screen.getByRole('heading', { name: 'January 8, 2027' })).toBeVisible();
  });

  test('Home shows the entry that is now the latest', async () => {
    await moveOlderEntryToJanuary8();
    await pressButton('Back');

    expect(screen.getByRole('button', { name: /^Latest entry.*Older/ })).toBeVisible();
  });
});

describe('Adjust tilt', () => {
  async function turnLineClockwise() {
    const services = await openEntry({ angleDeg: -2.3 });
    await pressButton('More');
    await pressButton('Adjust tilt');
    await pressButton('Turn the line clockwise');
    return services;
  }

  test('Done stores the new angle and keeps the detected one', async () => {
    const services = await turnLineClockwise();
    await pressButton('Done');

    expect(await readStoredEntries(services)).toMatchObject([
      { angleDeg: -2.4, detectedAngleDeg: -2.3 },
    ]);
  });

  test('the badge shows the new angle', async () => {
    await turnLineClockwise();
    await pressButton('Done');

    expect(screen.getByText('Tilted 2.4 degrees clockwise')).toBeVisible();
  });

  test('Close keeps the stored angle', async () => {
    const services = await turnLineClockwise();
    await pressButton('Close');

    expect(await readStoredEntries(services)).toMatchObject([{ angleDeg: -2.3 }]);
  });

  test('a failed write keeps the adjustment for another try', async () => {
    const services = await turnLineClockwise();
    jest
      .spyOn(services.database.connection, 'runAsync')
      .mockRejectedValueOnce(new Error('disk I/O error'));
    await pressButton('Done');
    await pressButton('Done');

    expect(await readStoredEntries(services)).toMatchObject([{ angleDeg: -2.4 }]);
  });
});
