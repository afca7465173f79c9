import { Database } from 'node-sqlite3-wasm';

/** A `DatabaseService` on real SQLite, in memory unless `filePath` is given. See `databaseFile`. */
export function createSqliteDatabase(filePath = ':memory:') {
  const sqlite = new Database(filePath);
  const connection = {
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters.map(truncateAtNul)),
    getAllAsync: async (sql, parameters) => sqlite.all(sql, parameters),
    closeAsync: async () => sqlite.close(),
  };
  return { sqlite, connection, openConnection: async () => connection };
}

/** As expo-sqlite binds a string on iOS. */
function truncateAtNul(parameter) {
  return typeof parameter === 'string' ? parameter.split('\0')[0] : parameter;
}
