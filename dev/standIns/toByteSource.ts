import type { ByteSource } from '@/domain/photo/imageTruncation';

export function toByteSource(bytes: Uint8Array): ByteSource {
  return {
    byteCount: bytes.length,
    readRange: (offset, length) => bytes.subarray(offset, offset + length),
  };
}
