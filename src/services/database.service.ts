import { openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the repository calls. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface DatabaseService {
  openConnection(): Promise<SqlConnection>;
}

export function createDatabaseService(): DatabaseService {
  return { openConnection: () => openDatabaseAsync('evenline.db') };
}
