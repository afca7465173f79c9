import { Database } from 'node-sqlite3-wasm';

/** A `DatabaseService` on real SQLite, in memory unless `filePath` is given. */
export function createSqliteDatabase(filePath = ':memory:') {
  const sqlite = new Database(filePath);
  const connection = {
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    getAllAsync: async (sql, parameters) => sqlite.all(sql, parameters),
  };
  return { sqlite, connection, openConnection: async () => connection };
}
