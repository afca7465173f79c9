import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createSqliteDatabase } from '../support/sqliteDatabase';

/** The offset of the two-byte cell count in the header of a b-tree page. */
const CELL_COUNT_OFFSET = 3;

const cleanupTasks = [];

afterEach(() => {
  for (const runCleanup of cleanupTasks.splice(0)) runCleanup();
});

/** A SQLite file on disk, which is deleted after the test. */
export function createDatabaseFile() {
  const directory = mkdtempSync(path.join(tmpdir(), 'evenline-'));
  const filePath = path.join(directory, 'evenline.db');
  let database;
  cleanupTasks.push(() => {
    database?.sqlite.close();
    rmSync(directory, { recursive: true });
  });

  return {
    /** Returns a `DatabaseService` on a new connection, and closes the previous one. */
    open() {
      database?.sqlite.close();
      database = createSqliteDatabase(filePath);
      return database;
    },
    readBytes: () => readFileSync(filePath),
    writeBytes: (bytes) => writeFileSync(filePath, bytes),
  };
}

/** Damages a one-page index so that a query through it omits a row, without an error. */
export function hideLastIndexedRow(databaseFile, indexName) {
  const { pageOffset } = databaseFile.open().sqlite.get(
    `SELECT (rootpage - 1) * page_size AS pageOffset
       FROM sqlite_schema, pragma_page_size WHERE name = ?`,
    indexName,
  );
  const bytes = databaseFile.readBytes();
  const offset = pageOffset + CELL_COUNT_OFFSET;
  bytes.writeUInt16BE(bytes.readUInt16BE(offset) - 1, offset);
  databaseFile.writeBytes(bytes);
}
