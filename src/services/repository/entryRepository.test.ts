import { compareWallOrder } from '@/domain/journal/entry';

import { createEntry } from '../../../tests/support/createEntry';
import { createDatabaseFile } from '../../../tests/support/databaseFile';
import { createSqliteDatabase } from '../../../tests/support/sqliteDatabase';
import { getSchemaChecksum } from './checkDatabase';
import { createEntryRepository } from './entryRepository';
import { DamagedDatabaseError } from './errors';
import { DATABASE_VERSION, SCHEMA_CHECKSUMS } from './migrations';

async function openRepository(database = createSqliteDatabase()) {
  const repository = createEntryRepository(database);
  await repository.applyMigrations();
  return { repository, ...database };
}

describe('applyMigrations', () => {
  test('brings a new database to the current version', async () => {
    const { repository } = await openRepository();

    expect(await repository.checkDatabase()).toBe(DATABASE_VERSION);
  });

  test('creates the schema that the last of SCHEMA_CHECKSUMS describes', async () => {
    const { connection } = await openRepository();

    expect(await getSchemaChecksum(connection)).toBe(SCHEMA_CHECKSUMS[DATABASE_VERSION]);
  });

  test('gives every version a schema of its own', () => {
    expect(new Set(SCHEMA_CHECKSUMS).size).toBe(DATABASE_VERSION + 1);
  });

  test('keeps the rows of a current database', async () => {
    const { repository } = await openRepository();
    const entries = [createEntry({ note: 'Windy' })];
    await repository.insertEntries(entries);

    await repository.applyMigrations();

    expect(await repository.listEntries()).toEqual(entries);
  });

  test('leaves neither a table nor a version when the disk fills up halfway', async () => {
    const database = createSqliteDatabase();
    const repository = createEntryRepository(database);
    // Room for the table and its primary key, but not for the index.
    database.sqlite.exec('PRAGMA max_page_count = 3');

    await expect(repository.applyMigrations()).rejects.toThrow('database or disk is full');

    expect(await repository.checkDatabase()).toBe(0);
    expect(database.sqlite.all('SELECT name FROM sqlite_schema')).toEqual([]);
  });
});

describe('listEntries', () => {
  test('sorts as compareWallOrder does', async () => {
    const { repository } = await openRepository();
    const entries = [
      createEntry({ entryDate: '2026-03-01', createdAt: 4 }),
      createEntry({ entryDate: '2026-03-05', createdAt: 1 }),
      createEntry({ entryDate: '2026-03-05', createdAt: 2 }),
      createEntry({ entryDate: '2025-12-31', createdAt: 3 }),
    ];
    await repository.insertEntries(entries);

    expect(await repository.listEntries()).toEqual(entries.sort(compareWallOrder));
  });

  test('rejects an invalid row, and names its column', async () => {
    const { repository } = await openRepository();
    await repository.insertEntries([createEntry({ entryDate: '2027-81-03' })]);

    await expect(repository.listEntries()).rejects.toEqual(
      new DamagedDatabaseError('entryDate is invalid at rowIndex 0'),
    );
  });

  test('reads the wall-order index and needs no sort', async () => {
    const { repository, connection, sqlite } = await openRepository();
    const getAllAsync = jest.spyOn(connection, 'getAllAsync');
    await repository.listEntries();

    const plan = sqlite.all(`EXPLAIN QUERY PLAN ${getAllAsync.mock.lastCall[0]}`);

    const steps = plan.map(({ detail }) => detail);
    expect(steps).toContain('SCAN entries USING INDEX entries_wall_order');
    expect(steps.join()).not.toContain('TEMP B-TREE');
  });
});

describe('insertEntries', () => {
  test('inserts no row of a batch that overflows the disk, and reports the cause', async () => {
    const { repository, sqlite } = await openRepository();
    sqlite.exec('PRAGMA max_page_count = 1');
    const entries = Array.from({ length: 100 }, () => createEntry());

    await expect(repository.insertEntries(entries)).rejects.toThrow('database or disk is full');

    expect(await repository.listEntries()).toEqual([]);
  });

  test('does not roll back a concurrent delete when it fails', async () => {
    const { repository } = await openRepository();
    const [deletedEntry, duplicateEntry] = [createEntry(), createEntry()];
    await repository.insertEntries([deletedEntry]);

    await Promise.allSettled([
      repository.insertEntries([duplicateEntry, duplicateEntry]),
      repository.deleteEntry(deletedEntry.id),
    ]);

    expect(await repository.listEntries()).toEqual([]);
  });
});

describe.each([
  ['NUL', 'Before\0after\0'],
  ['JSON syntax', '{"a": "\\u0041"} \\ \n'],
  ['only digits', '007'],
  ['nothing', ''],
  ['emoji', '👨‍👩‍👧‍👦 Tromsø'],
])('a note with %s', (_content, note) => {
  test('survives an insert', async () => {
    const { repository } = await openRepository();

    await repository.insertEntries([createEntry({ note })]);

    expect(await repository.listEntries()).toMatchObject([{ note }]);
  });

  test('survives an update', async () => {
    const { repository } = await openRepository();
    const entry = createEntry({ note: 'Windy' });
    await repository.insertEntries([entry]);

    await repository.updateEntry({ ...entry, note });

    expect(await repository.listEntries()).toMatchObject([{ note }]);
  });
});

test('runWithClosedFile closes the connection before its task', async () => {
  const { repository, sqlite } = await openRepository();
  let wasOpen;

  await repository.runWithClosedFile(async () => void (wasOpen = sqlite.isOpen));

  expect(wasOpen).toBe(false);
});

test('deleteEntry erases the note from the database file', async () => {
  const database = createDatabaseFile();
  const { repository } = await openRepository(database);
  const entry = createEntry({ note: 'Private thought' });
  await repository.insertEntries([entry, createEntry({ note: 'Remaining thought' })]);

  await repository.deleteEntry(entry.id);

  expect((await database.readFile()).includes('Remaining thought')).toBe(true);
  expect((await database.readFile()).includes('Private thought')).toBe(false);
});
