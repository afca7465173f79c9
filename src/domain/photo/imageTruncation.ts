import { createDataView, hasSignature } from '@/utils/bytes';
import type { ByteSource } from '@/utils/byteSource';

import { hasJpegStart, listSegmentsUntilScan } from './jpegSegments';

const HEADER_BYTES = 12;
const CHUNK_BYTES = 64 * 1024;

const JPEG_END = '\xff\xd9';
const PNG_SIGNATURE = 'PNG';
const PNG_END = 'IEND';
const WEBP_SIGNATURE = 'WEBP';
const SAMSUNG_TRAILER_END = 'SEFT';

/** Reads chunks backwards, so that a whole file usually costs one read. */
function hasSignatureAfter(source: ByteSource, startOffset: number, signature: string): boolean {
  const firstByte = signature.charCodeAt(0);
  for (let endOffset = source.byteCount; endOffset > startOffset; endOffset -= CHUNK_BYTES) {
    // Chunks overlap, because `signature` can span a boundary.
    const offset = Math.max(startOffset, endOffset - CHUNK_BYTES - signature.length);
    const chunk = source.readRange(offset, endOffset - offset);
    for (let index = chunk.length - signature.length; index >= 0; index -= 1) {
      if (chunk[index] === firstByte && hasSignature(chunk, index, signature)) return true;
    }
  }
  return false;
}

function isTruncatedJpeg(source: ByteSource): boolean {
  // Samsung panoramas omit the end marker, but their trailer shows that the file is whole.
  const trailerEndOffset = source.byteCount - SAMSUNG_TRAILER_END.length;
  if (hasSignatureAfter(source, trailerEndOffset, SAMSUNG_TRAILER_END)) return false;
  // Skips the metadata segments, whose embedded thumbnail has an end marker of its own.
  const scanOffset = listSegmentsUntilScan(source).at(-1)?.endOffset ?? 0;
  // A gain map or a video can follow the end marker.
  return !hasSignatureAfter(source, scanOffset, JPEG_END);
}

/** True for a JPEG, PNG or WebP file that ends before its pixels do. False for any other format. */
export function isTruncatedImage(source: ByteSource): boolean {
  if (source.byteCount < HEADER_BYTES) return true;
  const header = source.readRange(0, HEADER_BYTES);
  if (hasJpegStart(header)) return isTruncatedJpeg(source);
  if (hasSignature(header, 1, PNG_SIGNATURE)) return !hasSignatureAfter(source, 0, PNG_END);
  if (hasSignature(header, 8, WEBP_SIGNATURE)) {
    // The length at offset 4 counts the bytes from offset 8.
    return source.byteCount < 8 + createDataView(header).getUint32(4, true);
  }
  return false;
}
