import { Directory, File, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';

import { StorageFullError } from '@/domain/journal/errors';

/** File I/O under one root directory. Paths are relative, and parents are created as needed. */
export interface FileService {
  getUri(path: string): string;
  hasFile(path: string): Promise<boolean>;
  /** Returns the paths of the files in `directory`, or none if it does not exist. */
  listFiles(directory: string): Promise<string[]>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Not atomic: a failure can leave a partial file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** An atomic rename, unless it replaces a file at `destinationPath`. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Does nothing if `path` does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Does nothing if `directory` does not exist. */
  deleteDirectory(directory: string): Promise<void>;
  getDirectoryBytes(directory: string): Promise<number>;
  /** Includes the space that iOS frees on demand, which `Paths.availableDiskSpace` leaves out. */
  getAvailableBytes(): Promise<number>;
}

export function createFileService(root: Directory): FileService {
  return {
    getUri: (path) => Paths.join(root, path),
    hasFile: async (path) => new File(root, path).exists,
    async listFiles(path) {
      const directory = new Directory(root, path);
      // `list()` constructs a native object and parses URLs for every file. `info()` is one call.
      const names = directory.exists ? (directory.info().files ?? []) : [];
      return names.map((name) => `${path}/${name}`);
    },
    readBytes: async (path) => new File(root, path).bytes(),
    async writeBytes(path, bytes) {
      const file = ensureParentDirectory(new File(root, path));
      file.write(bytes);
      // Android ignores the count of a short write, which is how a disk that fills up reports it.
      if (file.size !== bytes.length) {
        throw new StorageFullError(`Wrote ${file.size} of ${bytes.length} bytes to ${path}`);
      }
    },
    async moveFile(sourcePath, destinationPath) {
      const destination = ensureParentDirectory(new File(root, destinationPath));
      await new File(root, sourcePath).move(destination, { overwrite: true });
    },
    deleteFile: async (path) => deletePathIfExists(new File(root, path)),
    deleteDirectory: async (path) => deletePathIfExists(new Directory(root, path)),
    async getDirectoryBytes(path) {
      const directory = new Directory(root, path);
      return directory.exists ? (directory.size ?? 0) : 0;
    },
    getAvailableBytes: getFreeDiskStorageAsync,
  };
}

export function deletePathIfExists(target: File | Directory): void {
  if (target.exists) target.delete();
}

/** Creates the missing directories above `file`, and returns `file`. */
export function ensureParentDirectory(file: File): File {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}
