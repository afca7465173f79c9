import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService } from '@/services/database.service';
import type { FileService } from '@/services/files.service';

/** Real SQLite. Its file is outside `files` in a browser, so only SQLite can read or delete it. */
export function createBrowserDatabase(files: FileService, name = 'evenline.db'): DatabaseService {
  const openConnection = (): ReturnType<typeof openDatabaseAsync> =>
    openDatabaseAsync(name, { useNewConnection: true });

  async function readFile(): Promise<Uint8Array> {
    const connection = await openConnection();
    return connection.serializeAsync().finally(() => connection.closeAsync());
  }

  return {
    openConnection,
    readFile,
    async moveFile(destinationPath) {
      await files.writeBytes(destinationPath, await readFile());
      await deleteDatabaseAsync(name);
    },
    deleteFile: () => deleteDatabaseAsync(name),
  };
}
