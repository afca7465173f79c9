import { Directory, File, Paths } from 'expo-file-system';

import { StorageFullError } from '@/domain/journal/errors';

import { createFileService, deletePathIfExists } from './files.service';

jest.mock('expo-file-system/legacy', () => ({ getFreeDiskStorageAsync: async () => 9e9 }));

// These tests run on the in-memory native module that expo-file-system publishes for Jest.
const root = new Directory(Paths.document, 'journal');
const files = createFileService(root);
const BYTES = Uint8Array.of(1, 2, 3, 4);

afterEach(() => {
  jest.restoreAllMocks();
  deletePathIfExists(root);
});

test('getUri resolves a path against the root', () => {
  expect(files.getUri('photos/a.jpg')).toBe(`${Paths.document.uri}journal/photos/a.jpg`);
});

test('writeBytes creates the file and its parents', async () => {
  await files.writeBytes('exports/images/a.jpg', BYTES);

  expect(await files.readBytes('exports/images/a.jpg')).toEqual(BYTES);
});

test('writeBytes rejects a short write that the native module does not report', async () => {
  const { write } = File.prototype;
  jest.spyOn(File.prototype, 'write').mockImplementation(function (bytes) {
    write.call(this, bytes.slice(0, 2));
  });

  await expect(files.writeBytes('draft/a.jpg', BYTES)).rejects.toThrow(StorageFullError);
});

test('moveFile creates the destination directory and removes the source', async () => {
  await files.writeBytes('draft/a.jpg', BYTES);

  await files.moveFile('draft/a.jpg', 'photos/a.jpg');

  expect(await files.readBytes('photos/a.jpg')).toEqual(BYTES);
  expect(await files.hasFile('draft/a.jpg')).toBe(false);
});

test('moveFile replaces an existing file', async () => {
  await files.writeBytes('draft/a.jpg', BYTES);
  await files.writeBytes('photos/a.jpg', Uint8Array.of(9));

  await files.moveFile('draft/a.jpg', 'photos/a.jpg');

  expect(await files.readBytes('photos/a.jpg')).toEqual(BYTES);
});

test('listFiles returns relative paths without a native call for each file', async () => {
  await files.writeBytes('photos/a.jpg', BYTES);
  await files.writeBytes('photos/b.jpg', BYTES);
  // The constructor of `File` calls this native method.
  const validatePath = jest.spyOn(File.prototype, 'validatePath');

  expect(await files.listFiles('photos')).toEqual(['photos/a.jpg', 'photos/b.jpg']);
  expect(validatePath).not.toHaveBeenCalled();
});

test('getDirectoryBytes sums the sizes of the files', async () => {
  await files.writeBytes('photos/a.jpg', BYTES);
  await files.writeBytes('photos/b.jpg', BYTES);

  expect(await files.getDirectoryBytes('photos')).toBe(2 * BYTES.length);
});

test('getAvailableBytes includes purgeable space', async () => {
  jest.spyOn(Paths, 'availableDiskSpace', 'get').mockReturnValue(1e6);

  expect(await files.getAvailableBytes()).toBe(9e9);
});

test('deleteDirectory deletes the files in it', async () => {
  await files.writeBytes('photos/a.jpg', BYTES);

  await files.deleteDirectory('photos');

  expect(await files.hasFile('photos/a.jpg')).toBe(false);
});

test.each([
  ['listFiles', []],
  ['getDirectoryBytes', 0],
  ['deleteFile', undefined],
  ['deleteDirectory', undefined],
])('%s accepts a path that does not exist', async (methodName, expectedResult) => {
  await expect(files[methodName]('missing')).resolves.toEqual(expectedResult);
});
