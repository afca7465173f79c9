import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { PartialFileError } from '@/domain/backup/backupErrors';

import { createFile } from '../../tests/support/nativeFiles';
import { createArchiveService } from './archive.service';
import { deletePathIfExists } from './files.service';

const PATH = 'exports/backup.zip';
const archive = createArchiveService();
const destination = new Directory(Paths.cache, 'destination');

beforeEach(() => {
  deletePathIfExists(new Directory(Paths.cache, 'exports'));
  deletePathIfExists(destination);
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

  test("copies the user's own file whole, also from a streaming provider", async () => {
    const { uri } = createFile('content://documents/backup.zip');
    // As on Android, where the first copies the size of a pipe and the second reads its stream.
    jest.spyOn(File.prototype, 'copy').mockImplementation(async (file) => file.create());
    copyAsync.mockImplementation(async ({ from, to }) =>
      new File(to).write(await new File(from).text()),
    );

    await archive.transferToCache(uri, PATH);

    expect([await new File(uri).text(), await new File(Paths.cache, PATH).text()]).toEqual([
      'PK',
      'PK',
    ]);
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

  describe('after a failure in a provider with opaque ids', () => {
    /** Fails after the directory has gained the files `addedIds`, whose names are `addedNames`. */
    function failMove(addedIds, addedNames) {
      createFile(destination, 'id-1');
      jest
        .spyOn(Directory.prototype, 'info')
        .mockReturnValue({ files: ['old.zip', ...addedNames] });
      jest.spyOn(File.prototype, 'move').mockImplementation(async () => {
        for (const id of addedIds) createFile(destination, id);
        throw new Error('ENOSPC');
      });
      return archive.moveToDirectory(PATH, destination.uri);
    }

    const listIds = () => destination.list().map(({ name }) => name);

    test('deletes the partial copy alone', async () => {
      await expect(failMove(['id-2'], ['backup.zip'])).rejects.toThrow('ENOSPC');
      expect(listIds()).toEqual(['id-1']);
    });

    test('keeps a file that another app added meanwhile', async () => {
      await expect(failMove(['id-2'], ['other.pdf'])).rejects.toThrow('ENOSPC');
      expect(listIds()).toEqual(['id-1', 'id-2']);
    });

    test('reports a partial copy that it cannot tell from another new file', async () => {
      const result = failMove(['id-2', 'id-3'], ['backup.zip', 'other.pdf']);

      await expect(result).rejects.toThrow(PartialFileError);
      expect(listIds()).toEqual(['id-1', 'id-2', 'id-3']);
    });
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
