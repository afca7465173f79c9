import { getFileName } from '@/domain/journal/storagePaths';
import type { ArchiveService } from '@/services/archive.service';
import type { FileService } from '@/services/files.service';

import type { PhoneConditions } from './phoneConditions';

const POLL_INTERVAL_MS = 100;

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
export function createBrowserArchive(
  cache: FileService,
  conditions: PhoneConditions,
): ArchiveService {
  const pickedUris: string[] = [];

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await cache.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
  }

  /** Waits while the `archive` condition is `pausingValue`, and rejects if it is `failing`. */
  async function applyCondition(pausingValue: 'paused' | 'pausedAtSave'): Promise<void> {
    while (conditions.getState().archive === pausingValue) {
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    }
    if (conditions.getState().archive === 'failing')
      throw new Error('The archive condition is "failing"');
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
      await applyCondition('pausedAtSave');
      const link = document.createElement('a');
      link.href = cache.getUri(path);
      link.download = getFileName(path);
      link.click();
      await cache.deleteFile(path);
    },
    async openWriter(path) {
      const chunks: Blob[] = [];
      return {
        async writeBytes(bytes) {
          await applyCondition('paused');
          chunks.push(new Blob([bytes.slice()]));
        },
        close: () => writeBlob(path, new Blob(chunks)),
      };
    },
    async openReader(path) {
      const blob = await fetchBlob(cache.getUri(path));
      return {
        byteCount: blob.size,
        async readBytes(offset, length) {
          await applyCondition('paused');
          return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
        },
        close: async () => undefined,
      };
    },
    async clearPickerCopies() {
      for (const uri of pickedUris.splice(0)) URL.revokeObjectURL(uri);
    },
  };
}
