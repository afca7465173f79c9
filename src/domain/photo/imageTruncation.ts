import { createDataView } from '@/utils/bytes';
export interface ByteSource {
  byteCount: number;
  /** The range never extends past `byteCount`. */
  readRange(offset: number, length: number): Uint8Array;
}

const HEADER_BYTES = 12;
const SEGMENT_HEADER_BYTES = 4;
const CHUNK_BYTES = 64 * 1024;

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_START = [JPEG_MARKER_PREFIX, 0xd8];
const JPEG_END = [JPEG_MARKER_PREFIX, 0xd9];
const PNG_SIGNATURE = encodeAscii('PNG');
const PNG_END = encodeAscii('IEND');
const WEBP_SIGNATURE = encodeAscii('WEBP');
const SAMSUNG_TRAILER_END = encodeAscii('SEFT');

function encodeAscii(text: string): number[] {
  return [...text].map((character) => character.charCodeAt(0));
}

function hasSequenceAt(bytes: Uint8Array, offset: number, sequence: number[]): boolean {
  return sequence.every((byte, index) => bytes[offset + index] === byte);
}

function readView(source: ByteSource, offset: number, length: number): DataView {
  return createDataView(source.readRange(offset, length));
}

/** Reads chunks backwards, so that a whole file usually costs one read. */
function hasSequenceAfter(source: ByteSource, startOffset: number, sequence: number[]): boolean {
  const [firstByte] = sequence;
  for (let endOffset = source.byteCount; endOffset > startOffset; endOffset -= CHUNK_BYTES) {
    // Chunks overlap, because `sequence` can span a boundary.
    const offset = Math.max(startOffset, endOffset - CHUNK_BYTES - sequence.length);
    const chunk = source.readRange(offset, endOffset - offset);
    for (let index = chunk.length - sequence.length; index >= 0; index -= 1) {
      if (chunk[index] === firstByte && hasSequenceAt(chunk, index, sequence)) return true;
    }
  }
  return false;
}

/** Skips the metadata segments, whose embedded thumbnail has an end marker of its own. */
function findJpegScanOffset(source: ByteSource): number {
  let offset = JPEG_START.length;
  while (offset + SEGMENT_HEADER_BYTES <= source.byteCount) {
    const header = readView(source, offset, SEGMENT_HEADER_BYTES);
    const marker = header.getUint8(1);
    if (header.getUint8(0) !== JPEG_MARKER_PREFIX || marker === JPEG_START_OF_SCAN) break;
    // A repeated prefix is padding. A segment's length excludes its two-byte marker.
    offset += marker === JPEG_MARKER_PREFIX ? 1 : 2 + header.getUint16(2);
  }
  return offset;
}

function isTruncatedJpeg(source: ByteSource): boolean {
  // Samsung panoramas omit the end marker, but their trailer shows that the file is whole.
  const trailerEndOffset = source.byteCount - SAMSUNG_TRAILER_END.length;
  if (hasSequenceAfter(source, trailerEndOffset, SAMSUNG_TRAILER_END)) return false;
  // A gain map or a video can follow the end marker.
  return !hasSequenceAfter(source, findJpegScanOffset(source), JPEG_END);
}

/** True for a JPEG, PNG or WebP file that ends before its pixels do. False for any other format. */
export function isTruncatedImage(source: ByteSource): boolean {
  if (source.byteCount < HEADER_BYTES) return true;
  const header = source.readRange(0, HEADER_BYTES);
  if (hasSequenceAt(header, 0, JPEG_START)) return isTruncatedJpeg(source);
  if (hasSequenceAt(header, 1, PNG_SIGNATURE)) return !hasSequenceAfter(source, 0, PNG_END);
  if (hasSequenceAt(header, 8, WEBP_SIGNATURE)) {
    // The length at offset 4 counts the bytes from offset 8.
    return source.byteCount < 8 + readView(source, 4, 4).getUint32(0, true);
  }
  return false;
}
