import { Directory, File, Paths } from 'expo-file-system';

import { createFile } from '../../tests/support/nativeFiles';
import { createArchiveService } from './archive.service';
import { deleteIfExists } from './files.service';

const PATH = 'exports/backup.zip';
const archive = createArchiveService();
const destination = new Directory(Paths.cache, 'destination');

beforeEach(() => {
  deleteIfExists(new Directory(Paths.cache, 'exports'));
  deleteIfExists(destination);
  destination.create();
});

afterEach(() => jest.restoreAllMocks());

test('a reader seeks in what a writer appended', async () => {
  const writer = await archive.openWriter(PATH);
  await writer.writeBytes(Uint8Array.of(1, 2));
  await writer.writeBytes(Uint8Array.of(3, 4));
  await writer.close();
  const reader = await archive.openReader(PATH);

  expect([...(await reader.readBytes(1, 2))]).toEqual([2, 3]);
});

describe('pickDirectory', () => {
  function rejectPick(code) {
    const error = Object.assign(new Error(code), { code });
    jest.spyOn(Directory, 'pickDirectoryAsync').mockRejectedValue(error);
  }

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('%s is null', async (code) => {
    rejectPick(code);

    expect(await archive.pickDirectory()).toBeNull();
  });

  test('another error rejects', async () => {
    rejectPick('ERR_PICKING_IN_PROGRESS');

    await expect(archive.pickDirectory()).rejects.toThrow('ERR_PICKING_IN_PROGRESS');
  });
});

describe('transferToCache', () => {
  test("moves the picker's copy", async () => {
    const { uri } = createFile(destination, 'copy.zip');
    await archive.transferToCache(uri, PATH);

    expect([new File(uri).exists, new File(Paths.cache, PATH).exists]).toEqual([false, true]);
  });

  test("copies the user's own file", async () => {
    const { uri } = createFile('content://documents/backup.zip');
    await archive.transferToCache(uri, PATH);

    expect([new File(uri).exists, new File(Paths.cache, PATH).exists]).toEqual([true, true]);
  });
});

describe('moveToDirectory', () => {
  beforeEach(() => void createFile(Paths.cache, PATH));

  test('keeps the file name', async () => {
    await archive.moveToDirectory(PATH, destination.uri);

    expect(destination.list().map(({ name }) => name)).toEqual(['backup.zip']);
  });

  test('deletes a partial copy', async () => {
    jest.spyOn(File.prototype, 'move').mockImplementation(async () => {
      createFile(destination, 'backup.zip');
      throw new Error('ENOSPC');
    });

    await expect(archive.moveToDirectory(PATH, destination.uri)).rejects.toThrow('ENOSPC');
    expect(destination.list()).toEqual([]);
  });

  test('keeps an existing file of the same name', async () => {
    const existingFile = createFile(destination, 'backup.zip');

    await expect(archive.moveToDirectory(PATH, destination.uri)).rejects.toThrow('already exists');
    expect(existingFile.exists).toBe(true);
  });
});

test("clearPickerCopies deletes only the picker's directory", async () => {
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  createFile(temporaryDirectory, 'app.evenline.journal-Inbox/backup.zip');
  createFile(temporaryDirectory, 'other.tmp');
  await archive.clearPickerCopies();

  expect(temporaryDirectory.list().map(({ name }) => name)).toEqual(['other.tmp']);
});
