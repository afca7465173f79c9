import type { SqlConnection } from '../database.service';

/**
 * Runs `task` in a transaction. After SQLITE_FULL, SQLite has already rolled back, and
 * expo-sqlite's own helpers replace that error with the failure of their ROLLBACK.
 */
export async function runTransaction(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    await task();
    await connection.execAsync('COMMIT');
  } catch (error) {
    // Its failure only means that SQLite has rolled back, and `error` holds the cause.
    await Promise.allSettled([connection.execAsync('ROLLBACK')]);
    throw error;
  }
}
