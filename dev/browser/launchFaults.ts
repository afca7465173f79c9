import { openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseService, SqlConnection } from '@/services/database.service';
import { DATABASE_VERSION } from '@/services/repository/migrations';
import type { Services } from '@/services/services';

/** One row gets an impossible date, and two are lost. */
const DAMAGE_SQL = `UPDATE entries SET entryDate = '2027-81-03' WHERE rowid = 2;
  DELETE FROM entries WHERE rowid IN (3, 4)`;

function throwError(message: string): never {
  throw new Error(message);
}

async function openNewerDatabase(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(':memory:');
  await connection.execAsync(`PRAGMA user_version = ${DATABASE_VERSION + 1}`);
  return connection;
}

function damageOnFirstOpen(database: DatabaseService): DatabaseService['openConnection'] {
  let isDamaged = false;
  return async () => {
    const connection = await database.openConnection();
    if (!isDamaged) await connection.execAsync(DAMAGE_SQL);
    isDamaged = true;
    return connection;
  };
}

/** Returns the services that produce the state named by `fault`. Only `damaged` changes any data. */
export function createFaultyServices(services: Services, fault: string | null): Partial<Services> {
  const replaceOpen = (openConnection: DatabaseService['openConnection']): Partial<Services> => ({
    database: { ...services.database, openConnection },
  });
  switch (fault) {
    case 'unreadable':
      return replaceOpen(async () => throwError('disk I/O error'));
    case 'storageFull':
      return replaceOpen(async () => throwError('database or disk is full'));
    case 'newerVersion':
      return replaceOpen(openNewerDatabase);
    case 'damaged':
      return replaceOpen(damageOnFirstOpen(services.database));
    case 'crash':
      return { files: { ...services.files, getUri: () => throwError('launchFault is "crash"') } };
    default:
      return {};
  }
}
