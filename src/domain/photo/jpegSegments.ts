/** Walks the segments of a JPEG (ITU T.81, annex B) without decoding its pixels. */
import { createDataView, hasSignature } from '@/utils/bytes';
import type { ByteSource } from '@/utils/byteSource';

export const MARKER_PREFIX = 0xff;
export const START_OF_IMAGE = 0xd8;
export const END_OF_IMAGE = 0xd9;
export const START_OF_SCAN = 0xda;
export const APP2 = 0xe2;
const FIRST_SEGMENT_MARKER = 0xc0;

export const MARKER_LENGTH = 2;
/** The marker, and a length that excludes the marker. */
export const SEGMENT_HEADER_LENGTH = 4;
/** A photo has a few dozen. The limit bounds the memory that a malformed file takes. */
export const MAX_SEGMENT_COUNT = 10_000;

export const ICC_IDENTIFIER = 'ICC_PROFILE\0';

export interface SegmentRange {
  marker: number;
  /** The offset of the marker's prefix. */
  offset: number;
  /** Exclusive. In a truncated file it can exceed the file's length. */
  endOffset: number;
}

export function hasJpegStart(bytes: Uint8Array): boolean {
  return bytes[0] === MARKER_PREFIX && bytes[1] === START_OF_IMAGE;
}

/** `segmentBytes` starts at the segment's marker. */
export function isIccSegment(segmentBytes: Uint8Array): boolean {
  return (
    segmentBytes[1] === APP2 && hasSignature(segmentBytes, SEGMENT_HEADER_LENGTH, ICC_IDENTIFIER)
  );
}

/** Returns null unless a segment starts at `startOffset`, or after padding that does. */
function readSegment(source: ByteSource, startOffset: number): SegmentRange | null {
  for (let offset = startOffset; offset + MARKER_LENGTH <= source.byteCount; offset++) {
    const header = source.readRange(
      offset,
      Math.min(SEGMENT_HEADER_LENGTH, source.byteCount - offset),
    );
    const marker = header[1]!;
    if (header[0] !== MARKER_PREFIX || marker < FIRST_SEGMENT_MARKER) return null;
    // A repeated prefix is padding.
    if (marker === MARKER_PREFIX) continue;
    if (marker === END_OF_IMAGE) return { marker, offset, endOffset: offset + MARKER_LENGTH };
    if (header.length < SEGMENT_HEADER_LENGTH) return null;
    const length = createDataView(header).getUint16(MARKER_LENGTH);
    return { marker, offset, endOffset: offset + MARKER_LENGTH + length };
  }
  return null;
}

/**
 * Returns the consecutive segments from `startOffset`, and reads only their headers. The last one
 * is the header of a scan or the end marker, unless the file is truncated or malformed before that.
 */
export function listSegmentsUntilScan(
  source: ByteSource,
  startOffset = MARKER_LENGTH,
): SegmentRange[] {
  const segments: SegmentRange[] = [];
  let segment = readSegment(source, startOffset);
  while (segment && segments.length < MAX_SEGMENT_COUNT) {
    segments.push(segment);
    if (segment.marker === START_OF_SCAN || segment.marker === END_OF_IMAGE) break;
    segment = readSegment(source, segment.endOffset);
  }
  return segments;
}
