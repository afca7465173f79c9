import { createStore, del, delMany, entries, set } from 'idb-keyval';

import { getFileName } from '@/domain/journal/storagePaths';
import type { FileService } from '@/services/files.service';

import type { PhoneConditions } from './phoneConditions';

/** Fails to load without making a request. */
const MISSING_FILE_URI = 'data:,';

/** Files as blobs in IndexedDB, so that they survive a reload. */
export async function createBrowserFiles(
  rootName: string,
  conditions: PhoneConditions,
): Promise<FileService> {
  const objectStore = createStore(`evenline-${rootName}`, 'files');
  const blobs = new Map(await entries<string, Blob>(objectStore));
  const objectUrls = new Map<string, string>();
  const isDiskFull = (): boolean => conditions.getState().storage === 'full';

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`ENOENT: ${path} does not exist`);
    return blob;
  }

  function listPaths(directory: string): string[] {
    return [...blobs.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  /** An object URL keeps its blob in memory until it is revoked. */
  function forgetBlob(path: string): void {
    URL.revokeObjectURL(objectUrls.get(path) ?? '');
    objectUrls.delete(path);
    blobs.delete(path);
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (isDiskFull()) throw new Error(`ENOSPC: cannot write ${path}`);
    await set(path, blob, objectStore);
    forgetBlob(path);
    blobs.set(path, blob);
  }

  async function deleteFile(path: string): Promise<void> {
    await del(path, objectStore);
    forgetBlob(path);
  }

  return {
    getUri(path) {
      const blob = blobs.get(path);
      if (!blob) return MISSING_FILE_URI;
      if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
      // The fragment names the download when the file is shared.
      return `${objectUrls.get(path)}#${getFileName(path)}`;
    },
    hasFile: async (path) => blobs.has(path),
    listFiles: async (directory) => listPaths(directory),
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeBytes: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    async moveFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, getBlob(sourcePath));
      await deleteFile(sourcePath);
    },
    deleteFile,
    async deleteDirectory(directory) {
      const paths = listPaths(directory);
      await delMany(paths, objectStore);
      for (const path of paths) forgetBlob(path);
    },
    getDirectoryBytes: async (directory) =>
      listPaths(directory).reduce((sum, path) => sum + getBlob(path).size, 0),
    getAvailableBytes: async () => (isDiskFull() ? 0 : Number.POSITIVE_INFINITY),
  };
}
