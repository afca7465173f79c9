/** Random access to bytes that need not be in memory, such as those of an open file. */
export interface ByteSource {
  byteCount: number;
  /** The range never extends past `byteCount`. */
  readRange(offset: number, length: number): Uint8Array;
}

export function toByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readRange: (offset, length) => bytes.subarray(offset, offset + length),
  };
}
