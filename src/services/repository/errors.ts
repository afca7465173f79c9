/** The database file is corrupt, or holds a schema or a row that the app cannot have written. */
export class DamagedDatabaseError extends Error {
  override name = 'DamagedDatabaseError';
}

/** A newer version of the app has migrated the database. */
export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

/**
 * expo-sqlite has one code for all errors, so the message tells them apart. A damaged header can
 * mark the file as read-only, and a damaged record can turn a value into a BLOB or a huge string.
 */
const DAMAGE_PATTERN =
  /malformed|not a database|unsupported file format|readonly database|cannot hold BLOB|blob too big/;

/** Returns a `DamagedDatabaseError` if damage caused `error`, and otherwise `error` itself. */
export function classifySqliteError(error: unknown): unknown {
  const match = error instanceof DamagedDatabaseError ? null : DAMAGE_PATTERN.exec(String(error));
  // The rest of the message can quote the file's content.
  return match ? new DamagedDatabaseError(`SQLite reported: ${match[0]}`) : error;
}
