import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DATABASE_VERSION } from '@/services/repository/migrations';

import { createMemoryFiles } from './memoryFiles';
import { createJournalServices, TWO_ENTRIES } from './scenarios';
import { createSqliteDatabase } from './sqliteDatabase';

export const PAGE_BYTES = 4096;
/** 7,000 bytes, for which SQLite adds an overflow page. */
export const LARGE_NOTE = '👨‍👩‍👧‍👦'.repeat(280);
/** The offset of the two-byte cell count in the header of a b-tree page. */
const CELL_COUNT_OFFSET = 3;

const cleanupTasks = [];

afterEach(() => {
  for (const runCleanup of cleanupTasks.splice(0)) runCleanup();
});

/**
 * A `DatabaseService` on a SQLite file on disk, which is deleted after the test. `files` stands for
 * the documents directory that `moveFile` moves it to. `sqlite` is the latest connection.
 */
export function createDatabaseFile(files) {
  const directory = mkdtempSync(path.join(tmpdir(), 'evenline-'));
  const filePath = path.join(directory, 'evenline.db');

  const connections = [];

  function removeFile() {
    // Killed processes and test helpers leave theirs open.
    for (const sqlite of connections.splice(0)) if (sqlite.isOpen) sqlite.close();
    rmSync(filePath, { force: true });
  }

  const database = {
    filePath,
    sqlite: null,
    async openConnection() {
      const { sqlite, connection } = createSqliteDatabase(filePath);
      // For speed: no test cuts the power. A damaged file rejects it, as it will the next query.
      await Promise.allSettled([connection.execAsync('PRAGMA synchronous = OFF')]);
      connections.push(sqlite);
      database.sqlite = sqlite;
      return connection;
    },
    readFile: async () => readFileSync(filePath),
    async moveFile(destinationPath) {
      await files.writeBytes(destinationPath, readFileSync(filePath));
      removeFile();
    },
    deleteFile: async () => removeFile(),
    /** Writes in place, under any open connection. */
    writeFile: (bytes) => writeFileSync(filePath, bytes),
  };
  cleanupTasks.push(() => {
    removeFile();
    rmSync(directory, { recursive: true });
  });
  return database;
}

/** Lets `mutateBytes` change the file's bytes, or return others. */
export async function damageFile(database, mutateBytes) {
  const bytes = await database.readFile();
  const result = mutateBytes(bytes);
  database.writeFile(result instanceof Uint8Array ? result : bytes);
  // An open connection would otherwise answer from its cached pages.
  if (database.sqlite?.isOpen) database.sqlite.exec('PRAGMA shrink_memory');
}

/** Returns the offset of the root page of the table or index called `name`. */
export function getRootPageOffset(database, name) {
  const { rootpage } = database.sqlite.get(
    'SELECT rootpage FROM sqlite_schema WHERE name = ?',
    name,
  );
  return (rootpage - 1) * PAGE_BYTES;
}

/** Damages a one-page table or index so that a query through it omits a row, without an error. */
export async function hideLastRow(database, name) {
  const offset = getRootPageOffset(database, name) + CELL_COUNT_OFFSET;
  await damageFile(database, (bytes) =>
    bytes.writeUInt16BE(bytes.readUInt16BE(offset) - 1, offset),
  );
}

/** Like `createJournalServices`, with the database in a file that a test can damage. */
export async function createFileJournalServices(fieldSets) {
  const files = createMemoryFiles('file:///documents');
  return createJournalServices(fieldSets, { files, database: createDatabaseFile(files) });
}

/** Returns a journal of `TWO_ENTRIES` that a later release has migrated. */
export async function createNewerJournalServices() {
  const services = await createFileJournalServices(TWO_ENTRIES);
  services.database.sqlite.exec(
    `ALTER TABLE entries ADD COLUMN mood TEXT; PRAGMA user_version = ${DATABASE_VERSION + 1}`,
  );
  return services;
}
