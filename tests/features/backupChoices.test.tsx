import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderJournal } from '../support/app';
import { createBackup } from '../support/backup';
import { listNotes, readStoredEntries } from '../support/journal';

const ENTRY_COUNT = 12;

let backup;

beforeAll(async () => {
  const fields = { note: 'Theirs', isFavorite: true, updatedAt: 2000 };
  backup = await createBackup(Array(ENTRY_COUNT).fill(fields));
});

/** Opens the confirmation on a phone that has an older edit of the first `changeCount` entries. */
async function openConfirmation(changeCount) {
  const olderFields = { note: 'Mine', isFavorite: false, updatedAt: 1000 };
  const entries = backup.entries.map((entry, index) =>
    index < changeCount ? { ...entry, ...olderFields } : entry,
  );
  const services = await renderJournal(entries, '/settings');
  services.archive.selections.push(backup.zipBytes);
  await pressButton('Import backup');
  return services;
}

async function importAndListNotes(services) {
  await pressButton('Import');
  return listNotes(await readStoredEntries(services));
}

test('both versions show the fields that differ', async () => {
  await openConfirmation(1);

  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    'On this phone: “Mine”, Not a favourite',
    'In the backup, newer: “Theirs”, Favourite',
  ]);
});

test('the newer version is the default', async () => {
  const services = await openConfirmation(1);

  expect((await importAndListNotes(services))[0]).toBe('Theirs');
});

test('the user keeps their own version of one entry', async () => {
  const services = await openConfirmation(2);

  fireEvent.press(screen.getAllByRole('radio', { name: /^On this phone/ })[0]);

  expect((await importAndListNotes(services)).slice(0, 2)).toEqual(['Mine', 'Theirs']);
});

test('Keep all of mine includes the entries that are not shown yet', async () => {
  const services = await openConfirmation(ENTRY_COUNT);
  await pressButton('Keep all of mine');

  expect(await importAndListNotes(services)).toEqual(Array(ENTRY_COUNT).fill('Mine'));
  expect(screen.getByText('12 entries kept as on this phone')).toBeOnTheScreen();
});

test('Show more reaches every entry', async () => {
  await openConfirmation(ENTRY_COUNT);
  await pressButton('Show more (2)');

  expect(screen.getAllByRole('radio', { name: /^On this phone/ })).toHaveLength(ENTRY_COUNT);
});
