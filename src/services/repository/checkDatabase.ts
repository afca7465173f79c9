import { computeTextCrc32 } from '@/utils/crc32';

import type { SqlConnection } from '../database.service';
import { DamagedDatabaseError, NewerDatabaseError } from './errors';
import { DATABASE_VERSION, getDatabaseVersion, SCHEMA_CHECKSUMS } from './migrations';

/** A checksum of the `CREATE` statements, without their white space. 0 for an empty database. */
export async function getSchemaChecksum(connection: SqlConnection): Promise<number> {
  const rows = await connection.getAllAsync<{ sql: unknown }>(
    'SELECT sql FROM sqlite_schema WHERE sql IS NOT NULL ORDER BY name',
    [],
  );
  const schema = rows.map(({ sql }) => String(sql)).join('');
  return computeTextCrc32(schema.replace(/\s/g, ''));
}

/** `user_version` can be damaged like any other bytes, so the schema has to confirm it. */
async function checkVersion(connection: SqlConnection): Promise<number> {
  const userVersion = await getDatabaseVersion(connection);
  const checksum = await getSchemaChecksum(connection);
  if (checksum === SCHEMA_CHECKSUMS[userVersion]) return userVersion;

  const isReleasedSchema = SCHEMA_CHECKSUMS.indexOf(checksum) > 0;
  if (userVersion > DATABASE_VERSION && !isReleasedSchema) {
    throw new NewerDatabaseError(`user_version ${userVersion} exceeds ${DATABASE_VERSION}`);
  }
  throw new DamagedDatabaseError(`Schema checksum ${checksum} is not user_version ${userVersion}`);
}

/** Returns the version of an intact database, 0 if it has just been created. Writes nothing. */
export async function checkDatabase(connection: SqlConnection): Promise<number> {
  const version = await checkVersion(connection);
  // Without this, a damaged page can make a query omit rows with no error.
  const [row] = await connection.getAllAsync<{ integrity_check: string }>(
    'PRAGMA integrity_check(1)',
    [],
  );
  if (row?.integrity_check !== 'ok') {
    throw new DamagedDatabaseError(`integrity_check returned ${row?.integrity_check}`);
  }
  // Deletes nothing, but fails if damage has marked the file as read-only.
  if (version > 0) await connection.execAsync('DELETE FROM entries WHERE FALSE');
  return version;
}
