import { Database } from 'node-sqlite3-wasm';

import { getFileName, PHOTO_DIRECTORY, RECOVERY_DIRECTORY } from '@/domain/journal/storagePaths';

import { createRandomGenerator } from '../../dev/scenes/random';
import { getEntries, launchProcess } from '../support/appProcess';
import { createEntry } from '../support/createEntry';
import {
  createDatabaseFile,
  createFileJournalServices,
  LARGE_NOTE,
  PAGE_BYTES,
} from '../support/databaseFile';
import { readStoredEntries } from '../support/journal';
import { createTestServices } from '../support/testServices';

const SEED = 11;
const ENTRY_COUNT = 40;
/** For each of the two regions. Raise it for a longer search. */
const BIT_COUNT = Number(process.env.DAMAGED_BIT_COUNT ?? 200);

let journal;

/** A table with an interior page, several leaves and an overflow page. */
async function createJournal() {
  const services = await createFileJournalServices(
    Array.from({ length: ENTRY_COUNT }, (_, index) => ({
      id: `00000000-0000-4000-8000-${String(index * 7919).padStart(12, '0')}`,
      entryDate: `2026-03-${String((index % 28) + 1).padStart(2, '0')}`,
      createdAt: 1_775_000_000_000 + index,
      updatedAt: 1_775_000_000_000 + index,
      angleDeg: (index % 3) * 2.25 - 2.25,
      note: index === 20 ? LARGE_NOTE : `Day ${index}: wind from the west, and the long way home`,
      isFavorite: index % 5 === 0,
      horizonY: 0.25,
      horizonVisibleX: 0.5,
      fingerprint: '0'.repeat(64),
    })),
  );
  return {
    entries: await readStoredEntries(services),
    fileBytes: await services.database.readFile(),
    fileContents: services.files.contents,
    rowids: services.database.sqlite.all('SELECT rowid FROM entries').map(({ rowid }) => rowid),
  };
}

/** Asks SQLite for each row by itself, which reaches more than a scan that stops at the damage. */
function listReadableEntries(database) {
  const sqlite = new Database(database.filePath, { readOnly: true });
  const rows = journal.rowids.flatMap((rowid) => {
    try {
      return sqlite.all('SELECT id, note FROM entries WHERE rowid = ?', rowid);
    } catch {
      return [];
    }
  });
  sqlite.close();
  return journal.entries.flatMap(({ id, note }) => {
    const row = rows.find((candidate) => candidate.id === id);
    // Where the damage is in the note itself, only the entry's presence is expected.
    return row ? [row.note === note ? { id, note } : { id }] : [];
  });
}

async function listPhotoNames({ files }) {
  const paths = [
    ...(await files.listFiles(PHOTO_DIRECTORY)),
    ...(await files.listFiles(RECOVERY_DIRECTORY)),
  ];
  return paths.map(getFileName).sort();
}

async function expectRecoveredJournal(damagedBytes) {
  const services = createTestServices();
  for (const [path, bytes] of journal.fileContents) services.files.contents.set(path, bytes);
  services.database = createDatabaseFile(services.files);
  services.database.writeFile(damagedBytes);
  const expectedEntries = listReadableEntries(services.database);
  const expectedPhotoNames = await listPhotoNames(services);

  const appProcess = await launchProcess(services);

  const { repository, stores } = appProcess.context;
  expect(stores.launch.getState().status).toBe('ready');
  expect(await listPhotoNames(services)).toEqual(expectedPhotoNames);
  const entriesById = new Map(getEntries(appProcess).map((entry) => [entry.id, entry]));
  expect(expectedEntries.map(({ id }) => entriesById.get(id))).toMatchObject(expectedEntries);
  // The database is usable, not only readable.
  await repository.insertEntries([createEntry({ angleDeg: 0, note: LARGE_NOTE })]);
  await repository.checkDatabase();
  await services.database.deleteFile();
}

async function runCase(description, damagedBytes) {
  await expectRecoveredJournal(damagedBytes).catch((error) => {
    error.message = `With ${description}: ${error.message}`;
    throw error;
  });
}

beforeAll(async () => {
  journal = await createJournal();
});

describe('the app opens, with every photo and every row that SQLite can read,', () => {
  test.each([
    ['zeroed', () => 0],
    ['overwritten with noise', (getRandom) => getRandom(0, 256)],
  ])('when any one page is %s', async (_damage, getByte) => {
    const getRandom = createRandomGenerator(SEED);
    for (let offset = 0; offset < journal.fileBytes.length; offset += PAGE_BYTES) {
      const bytes = Buffer.from(journal.fileBytes);
      for (let index = 0; index < PAGE_BYTES; index += 1)
        bytes[offset + index] = getByte(getRandom);
      await runCase(`page ${offset / PAGE_BYTES + 1}`, bytes);
    }
  });

  test('when the file is cut off in any one page', async () => {
    for (let length = PAGE_BYTES / 2; length < journal.fileBytes.length; length += PAGE_BYTES) {
      await runCase(`${length} bytes`, journal.fileBytes.subarray(0, length));
    }
  });

  test.each([
    // Most of a file's bytes are values or unused, so the structure gets a sample of its own.
    [
      "a page's header or pointers",
      (offset) => offset % PAGE_BYTES < (offset < PAGE_BYTES ? 120 : 40),
    ],
    ['a byte that is not zero', (offset) => journal.fileBytes[offset] !== 0],
  ])('when one bit flips in %s', async (_region, isInRegion) => {
    const getRandom = createRandomGenerator(SEED);
    const offsets = [...journal.fileBytes.keys()].filter(isInRegion);
    for (let caseIndex = 0; caseIndex < BIT_COUNT; caseIndex += 1) {
      const offset = offsets[Math.floor(getRandom(0, offsets.length))];
      const bitIndex = Math.floor(getRandom(0, 8));
      const bytes = Buffer.from(journal.fileBytes);
      bytes[offset] ^= 1 << bitIndex;
      await runCase(`bit ${bitIndex} at offset ${offset}`, bytes);
    }
  });
});
