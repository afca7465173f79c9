import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { deletePathIfExists, ensureParentDirectory } from './files.service';

const DATABASE_NAME = 'evenline.db';
/** expo-sqlite's default location on both platforms, relative to the documents directory. */
const DATABASE_PATH = `SQLite/${DATABASE_NAME}`;

export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the repository calls. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface DatabaseService {
  /** Creates the database file if it does not exist. */
  openConnection(): Promise<SqlConnection>;
  readFile(): Promise<Uint8Array>;
  /** Renames the file to `destinationPath` under the documents directory. It must be closed. */
  moveFile(destinationPath: string): Promise<void>;
  /** The file must be closed. Does nothing if it does not exist. */
  deleteFile(): Promise<void>;
}

export function createDatabaseService(): DatabaseService {
  const getFile = (): File => new File(Paths.document, DATABASE_PATH);
  return {
    // A cached connection is shared: `closeAsync` may leave it open, and on Android the garbage
    // collection of any of its wrappers closes it.
    openConnection: () => openDatabaseAsync(DATABASE_NAME, { useNewConnection: true }),
    readFile: async () => getFile().bytes(),
    moveFile: async (destinationPath) =>
      getFile().move(ensureParentDirectory(new File(Paths.document, destinationPath))),
    deleteFile: async () => deletePathIfExists(getFile()),
  };
}
