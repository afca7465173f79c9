import { Mutex } from 'async-mutex';

import type { Entry } from '@/domain/journal/entry';

import type { DatabaseService, SqlConnection, SqlValue } from '../database.service';
import { applyMigrations, getDatabaseVersion } from './migrations';
import { runTransaction } from './transaction';

export interface EntryRepository {
  getVersion(): Promise<number>;
  applyMigrations(): Promise<void>;
  checkIntegrity(): Promise<boolean>;
  /** Returns every entry in wall order. */
  listEntries(): Promise<Entry[]>;
  /** Inserts all of `entries` or none. */
  insertEntries(entries: Entry[]): Promise<void>;
  /** Overwrites the row that has the id of `entry`. */
  updateEntry(entry: Entry): Promise<void>;
  deleteEntry(id: string): Promise<void>;
  deleteAllEntries(): Promise<void>;
}

const COLUMNS = [
  'id',
  'entryDate',
  'createdAt',
  'updatedAt',
  'photoPath',
  'thumbPath',
  'photoWidth',
  'photoHeight',
  'angleDeg',
  'detectedAngleDeg',
  'direction',
  'confidence',
  'note',
  'isFavorite',
  'horizonY',
  'horizonVisibleX',
  'fingerprint',
] as const satisfies (keyof Entry)[];

const COLUMN_LIST = COLUMNS.join(', ');
const INSERT_SQL = `INSERT INTO entries (${COLUMN_LIST}) VALUES (${COLUMNS.map(() => '?').join(', ')})`;
const UPDATE_SQL = `UPDATE entries SET ${COLUMNS.map((column) => `${column} = ?`).join(', ')} WHERE id = ?`;
const JSON_FIELDS = COLUMNS.map((column) => `'${column}', ${column}`).join(', ');
/** One JSON string crosses from native code far faster than a value for each column of each row. */
const SELECT_SQL = `SELECT json_group_array(json_object(${JSON_FIELDS})) AS json
  FROM (SELECT * FROM entries ORDER BY entryDate DESC, createdAt DESC)`;

/** SQLite has no boolean type. */
type EntryRow = Omit<Entry, 'isFavorite'> & { isFavorite: number };

function toSqlValues(entry: Entry): SqlValue[] {
  const row: EntryRow = { ...entry, isFavorite: Number(entry.isFavorite) };
  return COLUMNS.map((column) => row[column]);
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
      sharedConnection ??= await openConnection(database);
      return task(sharedConnection);
    });
  }

  function queryRows<Row>(sql: string): Promise<Row[]> {
    return runExclusive((connection) => connection.getAllAsync<Row>(sql, []));
  }

  async function runStatement(sql: string, ...parameters: SqlValue[]): Promise<void> {
    await runExclusive((connection) => connection.runAsync(sql, parameters));
  }

  return {
    getVersion: () => runExclusive(getDatabaseVersion),
    applyMigrations: () => runExclusive(applyMigrations),
    async checkIntegrity() {
      const [row] = await queryRows<{ integrity_check: string }>('PRAGMA integrity_check(1)');
      return row?.integrity_check === 'ok';
    },
    async listEntries() {
      const [row] = await queryRows<{ json: string }>(SELECT_SQL);
      if (!row) throw new Error('json_group_array returned no row');
      const entryRows = JSON.parse(row.json) as EntryRow[];
      return entryRows.map((entryRow) => ({ ...entryRow, isFavorite: entryRow.isFavorite === 1 }));
    },
    insertEntries: (entries) => runExclusive((connection) => insertEntries(connection, entries)),
    updateEntry: (entry) => runStatement(UPDATE_SQL, ...toSqlValues(entry), entry.id),
    deleteEntry: (id) => runStatement('DELETE FROM entries WHERE id = ?', id),
    deleteAllEntries: () => runStatement('DELETE FROM entries'),
  };
}
