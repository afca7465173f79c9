import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { ArchiveWriter } from '@/services/archive.service';

export interface ZipWriter {
  /** For data that is already compressed, such as a JPEG. Resolves with its CRC-32. */
  addStoredItem(name: string, bytes: Uint8Array): Promise<number>;
  addDeflatedItem(name: string, bytes: Uint8Array): Promise<void>;
  /** Completes the archive. */
  writeCentralDirectory(): Promise<void>;
}

/** Writes each item to `output` before it resolves, so that memory holds one item at a time. */
export function createZipWriter(output: ArchiveWriter): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await output.writeBytes(chunk);
  }

  async function addItem(item: ZipPassThrough | ZipDeflate, bytes: Uint8Array): Promise<void> {
    zip.add(item);
    item.push(bytes, true);
    await flushChunks();
  }

  return {
    async addStoredItem(name, bytes) {
      const item = new ZipPassThrough(name);
      await addItem(item, bytes);
      return item.crc >>> 0;
    },
    addDeflatedItem: (name, bytes) => addItem(new ZipDeflate(name), bytes),
    async writeCentralDirectory() {
      zip.end();
      await flushChunks();
    },
  };
}
