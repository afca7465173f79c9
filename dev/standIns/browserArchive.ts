import { getFileName } from '@/domain/storagePaths';
import type { ArchiveService } from '@/services/archive.service';
import type { FileService } from '@/services/files.service';

function chooseZipFile(): Promise<File | null> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.zip';
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

async function fetchBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Picks with the browser's file chooser, and downloads in place of a directory picker. */
export function createBrowserArchive(cache: FileService): ArchiveService {
  const pickedUris: string[] = [];

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await cache.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
  }

  return {
    pickDirectory: async () => 'downloads:',
    async pickArchive() {
      const file = await chooseZipFile();
      if (!file) return null;
      const uri = URL.createObjectURL(file);
      pickedUris.push(uri);
      return { uri, transferBytes: file.size };
    },
    transferToCache: async (pickedUri, path) => writeBlob(path, await fetchBlob(pickedUri)),
    async moveToDirectory(path) {
      const link = document.createElement('a');
      link.href = cache.getUri(path);
      link.download = getFileName(path);
      link.click();
      await cache.deleteFile(path);
    },
    async openWriter(path) {
      const chunks: Blob[] = [];
      return {
        writeBytes: async (bytes) => void chunks.push(new Blob([bytes.slice()])),
        close: () => writeBlob(path, new Blob(chunks)),
      };
    },
    async openReader(path) {
      const blob = await fetchBlob(cache.getUri(path));
      return {
        byteCount: blob.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
        close: async () => undefined,
      };
    },
    async clearPickerCopies() {
      for (const uri of pickedUris.splice(0)) URL.revokeObjectURL(uri);
    },
  };
}
