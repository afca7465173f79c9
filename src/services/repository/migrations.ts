import type { SqlConnection } from '../database.service';
import { runTransaction } from './transaction';

/** The script at index N upgrades version N to N + 1. Append only: released scripts never change. */
const MIGRATIONS = [
  `CREATE TABLE entries (
     id TEXT PRIMARY KEY NOT NULL,
     entryDate TEXT NOT NULL,
     createdAt INTEGER NOT NULL,
     updatedAt INTEGER NOT NULL,
     photoPath TEXT NOT NULL,
     thumbPath TEXT NOT NULL,
     photoWidth INTEGER NOT NULL,
     photoHeight INTEGER NOT NULL,
     angleDeg REAL NOT NULL,
     detectedAngleDeg REAL NOT NULL,
     direction TEXT NOT NULL CHECK (direction IN ('level', 'clockwise', 'counterclockwise')),
     confidence REAL NOT NULL,
     note TEXT NOT NULL
   );
   CREATE INDEX entries_wall_order ON entries (entryDate DESC, createdAt DESC);`,
  `ALTER TABLE entries ADD COLUMN isFavorite INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE entries ADD COLUMN horizonY REAL;
   ALTER TABLE entries ADD COLUMN horizonVisibleX REAL;
   ALTER TABLE entries ADD COLUMN fingerprint TEXT;`,
];

export const DATABASE_VERSION = MIGRATIONS.length;

/**
 * The result of `getSchemaChecksum` for each version. Every migration must change the schema: a
 * released app treats a higher `user_version` with a known schema checksum as damage.
 */
export const SCHEMA_CHECKSUMS = [0, 0x16c4ae21, 0xc528021d];

/** Returns 0 for a database that has just been created. */
export async function getDatabaseVersion(connection: SqlConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (!row) throw new Error('PRAGMA user_version returned no row');
  return row.user_version;
}

export async function applyMigrations(connection: SqlConnection): Promise<void> {
  const storedVersion = await getDatabaseVersion(connection);
  for (const [version, script] of MIGRATIONS.entries()) {
    if (version < storedVersion) continue;
    await runTransaction(connection, () =>
      connection.execAsync(`${script} PRAGMA user_version = ${version + 1};`),
    );
  }
}
