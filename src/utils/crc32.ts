import { buf as computeSignedCrc32, str as computeSignedTextCrc32 } from 'crc-32';

/** Unsigned, as a zip stores it. `previousCrc32` continues the checksum of earlier bytes. */
export function computeCrc32(bytes: Uint8Array, previousCrc32 = 0): number {
  return computeSignedCrc32(bytes, previousCrc32) >>> 0;
}

/** Unsigned, over the UTF-8 bytes of `text`. */
export function computeTextCrc32(text: string): number {
  return computeSignedTextCrc32(text) >>> 0;
}
