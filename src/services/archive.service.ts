import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';

import { PartialFileError } from '@/domain/backup/backupErrors';
import type { ZipInput } from '@/zip/zipReader';
import type { ZipOutput } from '@/zip/zipWriter';

import { ensureParentDirectory } from './files.service';

export interface ArchiveWriter extends ZipOutput {
  close(): Promise<void>;
}

export interface ArchiveReader extends ZipInput {
  close(): Promise<void>;
}

export interface PickedArchive {
  uri: string;
  /** The space that `transferToCache` needs: 0 if the picker has already made a local copy. */
  transferBytes: number;
}

/**
 * Files that are too large for memory, and the system dialogs that choose them. Every `path` is
 * relative to the cache directory.
 *
 * Handles open only there. On a content:// URI, expo-file-system 57 keeps no reference to the
 * ParcelFileDescriptor, so a garbage collection can close the handle while it is in use.
 */
export interface ArchiveService {
  /** Resolves with the directory's URI, or null if the user cancels. */
  pickDirectory(): Promise<string | null>;
  /** Null if the user cancels, and also if the picker fails: the library reports both alike. */
  pickArchive(): Promise<PickedArchive | null>;
  /** Moves the picker's copy to `path`, or copies the user's file if the picker made none. */
  transferToCache(pickedUri: string, path: string): Promise<void>;
  /** Resolves once the whole file is in the picked directory. Never replaces a file. */
  moveToDirectory(path: string, directoryUri: string): Promise<void>;
  openWriter(path: string): Promise<ArchiveWriter>;
  openReader(path: string): Promise<ArchiveReader>;
  /** Deletes the copies that the picker made for a run that ended before `transferToCache`. */
  clearPickerCopies(): Promise<void>;
}

/** Android's document providers disagree on the type of a zip file. */
const ZIP_MIME_TYPES = [
  'application/zip',
  'application/x-zip-compressed',
  'application/octet-stream',
];
/** iOS and Android respectively. */
const CANCELLATION_CODES: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

/** iOS returns a file:// copy. Android returns the content:// URI of the user's own file. */
function isPickerCopy(uri: string): boolean {
  return uri.startsWith('file:');
}

async function pickDirectory(): Promise<string | null> {
  try {
    return (await Directory.pickDirectoryAsync()).uri;
  } catch (error) {
    const code = error instanceof Error && 'code' in error ? error.code : null;
    if (CANCELLATION_CODES.includes(code)) return null;
    throw error;
  }
}

/** Deletes the child named `fileName`, unless it is one of `previousUris`. */
function deleteAddedFile(directory: Directory, fileName: string, previousUris: Set<string>): void {
  // A provider's URIs can be opaque ids, and only `info` has the names.
  if (!directory.info().files?.includes(fileName)) return;
  const addedChildren = directory.list().filter(({ uri }) => !previousUris.has(uri));
  if (addedChildren.length > 1) {
    throw new Error(`Cannot identify the archive among ${addedChildren.length} added files`);
  }
  addedChildren[0]?.delete();
}

async function moveToDirectory(path: string, directoryUri: string): Promise<void> {
  const file = new File(Paths.cache, path);
  const { name } = file;
  const directory = new Directory(directoryUri);
  const previousUris = new Set(directory.list().map(({ uri }) => uri));
  try {
    await file.move(directory);
  } catch (moveError) {
    // A move between volumes is a copy, and a failed one leaves a truncated archive.
    try {
      deleteAddedFile(directory, name, previousUris);
    } catch (deleteError) {
      throw new PartialFileError(name, {
        cause: new Error(`${moveError}, and then ${deleteError}`),
      });
    }
    throw moveError;
  }
}

async function clearPickerCopies(): Promise<void> {
  // iOS copies a picked file to tmp/BUNDLE_ID-Inbox. Android has no such directory.
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  if (!temporaryDirectory.exists) return;
  for (const child of temporaryDirectory.list()) {
    if (child.name.endsWith('-Inbox')) child.delete();
  }
}

export function createArchiveService(): ArchiveService {
  return {
    pickDirectory,
    async pickArchive() {
      const { result: file } = await File.pickFileAsync({ mimeTypes: ZIP_MIME_TYPES });
      return file && { uri: file.uri, transferBytes: isPickerCopy(file.uri) ? 0 : file.size };
    },
    async transferToCache(pickedUri, path) {
      const destination = ensureParentDirectory(new File(Paths.cache, path));
      if (isPickerCopy(pickedUri)) return new File(pickedUri).move(destination);
      // `File.copy` transfers as many bytes as the descriptor reports, which is 0 for the pipe of a
      // streaming provider. `copyAsync` reads to the end of the stream.
      return copyAsync({ from: pickedUri, to: destination.uri });
    },
    moveToDirectory,
    async openWriter(path) {
      const file = ensureParentDirectory(new File(Paths.cache, path));
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        writeBytes: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },
    async openReader(path) {
      const file = new File(Paths.cache, path);
      const handle = file.open(FileMode.ReadOnly);
      return {
        byteCount: file.size,
        async readBytes(offset, length) {
          handle.offset = offset;
          return handle.readBytes(length);
        },
        close: async () => handle.close(),
      };
    },
    clearPickerCopies,
  };
}
