import { Mutex } from 'async-mutex';

import type { Entry } from '@/domain/journal/entry';
import { ENTRY_COLUMNS, findInvalidColumn, toUncheckedRow } from '@/domain/journal/entryRow';

import type { DatabaseService, SqlConnection, SqlValue } from '../database.service';
import { checkDatabase } from './checkDatabase';
import { classifySqliteError, DamagedDatabaseError } from './errors';
import { applyMigrations } from './migrations';
import { runTransaction } from './transaction';

/** Any method rejects with `DamagedDatabaseError` when it meets damage. */
export interface EntryRepository {
  /** Checks the whole file and resolves with its version. May reject with `NewerDatabaseError`. */
  checkDatabase(): Promise<number>;
  applyMigrations(): Promise<void>;
  /** Returns every entry in wall order. An invalid row counts as damage. */
  listEntries(): Promise<Entry[]>;
  /** Inserts all of `entries` or none. */
  insertEntries(entries: Entry[]): Promise<void>;
  /** Overwrites the row that has the id of `entry`. */
  updateEntry(entry: Entry): Promise<void>;
  deleteEntry(id: string): Promise<void>;
  deleteAllEntries(): Promise<void>;
  /** Closes the connection and runs `task` on the file. The next query opens a new connection. */
  runWithClosedFile(task: () => Promise<void>): Promise<void>;
}

const COLUMN_LIST = ENTRY_COLUMNS.join(', ');
/** On iOS, expo-sqlite cuts a bound string at its first NUL, so the note is bound as JSON. */
const PARAMETER_LIST = ENTRY_COLUMNS.map((column) => (column === 'note' ? "? ->> '$'" : '?')).join(
  ', ',
);
const INSERT_SQL = `INSERT INTO entries (${COLUMN_LIST}) VALUES (${PARAMETER_LIST})`;
const UPDATE_SQL = `UPDATE entries SET (${COLUMN_LIST}) = (${PARAMETER_LIST}) WHERE id = ?`;
/** One JSON string crosses from native code far faster than a value for each column of each row. */
const SELECT_SQL = `SELECT json_group_array(json_array(${COLUMN_LIST})) AS json
  FROM (SELECT * FROM entries ORDER BY entryDate DESC, createdAt DESC)`;

function toSqlValues(entry: Entry): SqlValue[] {
  const row = { ...entry, note: JSON.stringify(entry.note), isFavorite: Number(entry.isFavorite) };
  return ENTRY_COLUMNS.map((column) => row[column]);
}

function parseRows(json: string): unknown[][] {
  try {
    return JSON.parse(json) as unknown[][];
  } catch {
    // On Android, a byte that is not UTF-8 can absorb a quote. The parser's message quotes notes.
    throw new DamagedDatabaseError(`The ${json.length} characters of rows are not JSON`);
  }
}

/** Validates `json`, the result of `SELECT_SQL`. */
export function parseEntries(json: string): Entry[] {
  return parseRows(json).map((values, rowIndex) => {
    const row = toUncheckedRow(values);
    const column = findInvalidColumn(row);
    if (column) throw new DamagedDatabaseError(`${column} is invalid at rowIndex ${rowIndex}`);
    // SQLite has no boolean type. In place, because copying every row costs more than validating it.
    row.isFavorite = row.isFavorite === 1;
    return row as Entry;
  });
}

async function listEntries(connection: SqlConnection): Promise<Entry[]> {
  const [row] = await connection.getAllAsync<{ json: string }>(SELECT_SQL, []);
  if (!row) throw new Error('json_group_array returned no row');
  return parseEntries(row.json);
}

async function openConnection(database: DatabaseService): Promise<SqlConnection> {
  const connection = await database.openConnection();
  // Overwrites deleted rows, so that a deleted note cannot be read from the file.
  await connection.execAsync('PRAGMA secure_delete = ON');
  return connection;
}

async function insertEntries(connection: SqlConnection, entries: Entry[]): Promise<void> {
  await runTransaction(connection, async () => {
    for (const entry of entries) {
      await connection.runAsync(INSERT_SQL, toSqlValues(entry));
    }
  });
}

export function createEntryRepository(database: DatabaseService): EntryRepository {
  const mutex = new Mutex();
  let sharedConnection: SqlConnection | undefined;

  /** Serializes reads too: a concurrent query joins a transaction and overwrites error messages. */
  function runExclusive<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    return mutex.runExclusive(async () => {
      try {
        sharedConnection ??= await openConnection(database);
        return await task(sharedConnection);
      } catch (error) {
        throw classifySqliteError(error);
      }
    });
  }

  async function runStatement(sql: string, ...parameters: SqlValue[]): Promise<void> {
    await runExclusive((connection) => connection.runAsync(sql, parameters));
  }

  return {
    checkDatabase: () => runExclusive(checkDatabase),
    applyMigrations: () => runExclusive(applyMigrations),
    listEntries: () => runExclusive(listEntries),
    insertEntries: (entries) => runExclusive((connection) => insertEntries(connection, entries)),
    updateEntry: (entry) => runStatement(UPDATE_SQL, ...toSqlValues(entry), entry.id),
    deleteEntry: (id) => runStatement('DELETE FROM entries WHERE id = ?', id),
    deleteAllEntries: () => runStatement('DELETE FROM entries'),
    runWithClosedFile: (task) =>
      mutex.runExclusive(async () => {
        const connection = sharedConnection;
        sharedConnection = undefined;
        await connection?.closeAsync();
        await task();
      }),
  };
}
