import { getFileName } from '@/domain/journal/storagePaths';

/** Stands for the directory to which iOS copies a picked file. */
const INBOX_DIRECTORY = 'Inbox';
const PICKER_COPY_PATH = `${INBOX_DIRECTORY}/backup.zip`;
const CONTENT_URI = 'content://documents/backup.zip';

/** An `ArchiveService` on the `FileService` `cache`. */
export function createMemoryArchive(cache) {
  let pickedBytes;
  const archive = {
    /** True as on iOS. False as on Android, whose picker returns the user's own file. */
    copiesPickedFile: true,
    /** The bytes of the files that the user chooses next. Without one, the user cancels. */
    selections: [],
    /** Null makes the user cancel the directory picker. */
    directoryUri: 'file:///backups',
    /** The content of that directory, by file name. */
    savedFiles: new Map(),
    pickDirectory: async () => archive.directoryUri,
    async pickArchive() {
      pickedBytes = archive.selections.shift();
      if (!pickedBytes) return null;
      if (!archive.copiesPickedFile) return { uri: CONTENT_URI, transferBytes: pickedBytes.length };
      await cache.writeBytes(PICKER_COPY_PATH, pickedBytes);
      return { uri: cache.getUri(PICKER_COPY_PATH), transferBytes: 0 };
    },
    transferToCache: (pickedUri, path) =>
      pickedUri === CONTENT_URI
        ? cache.writeBytes(path, pickedBytes)
        : cache.moveFile(PICKER_COPY_PATH, path),
    async moveToDirectory(path) {
      archive.savedFiles.set(getFileName(path), await cache.readBytes(path));
      await cache.deleteFile(path);
    },
    async openWriter(path) {
      const chunks = [];
      await cache.writeBytes(path, new Uint8Array());
      return {
        async writeBytes(bytes) {
          chunks.push(bytes);
          await cache.writeBytes(path, Buffer.concat(chunks));
        },
        close: async () => undefined,
      };
    },
    async openReader(path) {
      const bytes = await cache.readBytes(path);
      return {
        byteCount: bytes.length,
        readBytes: async (offset, length) => bytes.slice(offset, offset + length),
        close: async () => undefined,
      };
    },
    clearPickerCopies: () => cache.deleteDirectory(INBOX_DIRECTORY),
  };
  return archive;
}
