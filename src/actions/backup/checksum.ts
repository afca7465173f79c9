import { buf as computeSignedCrc32 } from 'crc-32';

/** Returns the unsigned CRC-32 of `bytes`, the value that zip tools list. */
export function computeCrc32(bytes: Uint8Array): number {
  return computeSignedCrc32(bytes) >>> 0;
}
