import { deflateSync } from 'fflate';

import { computeCrc32 } from '@/utils/crc32';

import { DEFLATE_METHOD, STORE_METHOD, type ZipItem } from './zipFormat';
import { encodeDirectory, encodeLocalHeader, toDosTime } from './zipHeaders';

export interface ZipOutput {
  /** Appends `bytes`. */
  writeBytes(bytes: Uint8Array): Promise<void>;
}

/** Both methods that add an item resolve with its CRC-32. */
export interface ZipWriter {
  /** For data that is already compressed, such as a JPEG. */
  addStoredItem(name: string, bytes: Uint8Array): Promise<number>;
  addDeflatedItem(name: string, bytes: Uint8Array): Promise<number>;
  /** Completes the archive. */
  writeCentralDirectory(): Promise<void>;
}

/** Writes each item to `output` before it resolves, so that memory holds one item at a time. */
export function createZipWriter(output: ZipOutput, modifiedAt: Date): ZipWriter {
  const dosTime = toDosTime(modifiedAt);
  const items: ZipItem[] = [];
  let offset = 0;

  async function addItem(
    name: string,
    bytes: Uint8Array,
    compressionMethod: number,
  ): Promise<number> {
    const data = compressionMethod === DEFLATE_METHOD ? deflateSync(bytes) : bytes;
    const item: ZipItem = {
      name,
      isEncrypted: false,
      compressionMethod,
      crc32: computeCrc32(bytes),
      compressedSize: data.length,
      size: bytes.length,
      offset,
    };
    const header = encodeLocalHeader(item, dosTime);
    await output.writeBytes(header);
    await output.writeBytes(data);
    items.push(item);
    offset += header.length + data.length;
    return item.crc32;
  }

  return {
    addStoredItem: (name, bytes) => addItem(name, bytes, STORE_METHOD),
    addDeflatedItem: (name, bytes) => addItem(name, bytes, DEFLATE_METHOD),
    writeCentralDirectory: () => output.writeBytes(encodeDirectory(items, dosTime, offset)),
  };
}
