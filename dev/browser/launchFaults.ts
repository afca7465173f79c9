import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '@/services/database.service';
import { DATABASE_VERSION } from '@/services/repository/migrations';
import type { Services } from '@/services/services';

function throwError(message: string): never {
  throw new Error(message);
}

async function openNewerDatabase(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(':memory:');
  await connection.execAsync(`PRAGMA user_version = ${DATABASE_VERSION + 1}`);
  return connection;
}

/** Returns the services that produce the error screen named by `fault`. Stored data is untouched. */
export function createFaultyServices(services: Services, fault: string | null): Partial<Services> {
  switch (fault) {
    case 'unreadable':
      return { database: { openConnection: async () => throwError('file is not a database') } };
    case 'storageFull':
      return { database: { openConnection: async () => throwError('database or disk is full') } };
    case 'newerVersion':
      return { database: { openConnection: openNewerDatabase } };
    case 'crash':
      return { files: { ...services.files, getUri: () => throwError('launchFault is "crash"') } };
    default:
      return {};
  }
}
