import { File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { createDatabaseService } from './database.service';
import { createFileService } from './files.service';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const DATABASE_PATH = 'SQLite/evenline.db';
const FILE_BYTES = Uint8Array.of(1, 2, 3);
const files = createFileService(Paths.document);

beforeEach(() => files.writeBytes(DATABASE_PATH, FILE_BYTES));

test("openConnection bypasses expo-sqlite's shared connections", async () => {
  await createDatabaseService().openConnection();

  expect(openDatabaseAsync).toHaveBeenCalledWith('evenline.db', { useNewConnection: true });
});

test("readFile reads from expo-sqlite's default directory", async () => {
  expect(await createDatabaseService().readFile()).toEqual(FILE_BYTES);
});

test('moveFile renames the file into a directory that does not exist yet', async () => {
  await createDatabaseService().moveFile('repair/pending.db');

  expect(await files.readBytes('repair/pending.db')).toEqual(FILE_BYTES);
  expect(new File(Paths.document, DATABASE_PATH).exists).toBe(false);
});

test('deleteFile can be repeated', async () => {
  const database = createDatabaseService();

  await database.deleteFile();
  await database.deleteFile();

  expect(await files.hasFile(DATABASE_PATH)).toBe(false);
});
