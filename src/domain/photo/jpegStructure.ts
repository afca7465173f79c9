/** Checks that a JPEG is whole, and removes its metadata, without decoding its pixels. */
import { concatenateBytes, createDataView, hasSignature } from '@/utils/bytes';
import { toByteSource } from '@/utils/byteSource';

import { readExifOrientation } from './exifOrientation';
import {
  APP2,
  END_OF_IMAGE,
  hasJpegStart,
  isIccSegment,
  listSegmentsUntilScan,
  MARKER_LENGTH,
  MARKER_PREFIX,
  MAX_SEGMENT_COUNT,
  SEGMENT_HEADER_LENGTH,
  START_OF_IMAGE,
  START_OF_SCAN,
} from './jpegSegments';
import type { Size } from './photoSize';

/** Baseline, extended and progressive: the kinds that phones decode. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const APP1 = 0xe1;
const ADOBE_APP14 = 0xee;
const APP15 = 0xef;

const MIN_FRAME_LENGTH = 9;
const EXIF_IDENTIFIER = 'Exif\0\0';

interface Segment {
  marker: number;
  /** From the marker on. A scan includes its compressed data. */
  bytes: Uint8Array;
}

/** The size is that of the pixels as stored, before any EXIF orientation. */
export interface JpegStructure extends Size {
  bytes: Uint8Array;
  segments: Segment[];
}

/** In compressed data, the prefix is followed only by 0 or by a restart marker. */
function findScanEnd(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const nextByte = bytes[offset + 1] ?? MARKER_PREFIX;
    const isData = nextByte === 0 || (nextByte >= FIRST_RESTART && nextByte <= LAST_RESTART);
    if (!isData) return offset;
    offset = bytes.indexOf(MARKER_PREFIX, offset + MARKER_LENGTH);
  }
  return bytes.length;
}

/** Returns the segments up to the end marker, or null if they do not lead to one. */
function listSegments(bytes: Uint8Array): Segment[] | null {
  if (!hasJpegStart(bytes)) return null;
  const source = toByteSource(bytes);
  const segments: Segment[] = [];
  let startOffset = MARKER_LENGTH;
  // A progressive JPEG has several scans.
  while (segments.length <= MAX_SEGMENT_COUNT) {
    const ranges = listSegmentsUntilScan(source, startOffset);
    const lastRange = ranges.pop();
    for (const { marker, offset, endOffset } of ranges) {
      segments.push({ marker, bytes: bytes.subarray(offset, endOffset) });
    }
    if (lastRange?.marker === END_OF_IMAGE) return segments;
    if (lastRange?.marker !== START_OF_SCAN) return null;
    startOffset = findScanEnd(bytes, lastRange.endOffset);
    segments.push({ marker: START_OF_SCAN, bytes: bytes.subarray(lastRange.offset, startOffset) });
  }
  return null;
}

/**
 * Returns null unless `bytes` is a whole JPEG. That detects truncation and most overwritten
 * ranges, but not a changed bit in the compressed data, which has no checksum.
 */
export function inspectJpeg(bytes: Uint8Array): JpegStructure | null {
  const segments = listSegments(bytes);
  if (!segments?.some(({ marker }) => marker === START_OF_SCAN)) return null;
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame || frame.bytes.length < MIN_FRAME_LENGTH) return null;

  const view = createDataView(frame.bytes);
  const size = { height: view.getUint16(5), width: view.getUint16(7) };
  return size.width > 0 && size.height > 0 ? { ...size, bytes, segments } : null;
}

/** False if a viewer must rotate or flip the pixels, as the EXIF data says. */
export function isUprightJpeg({ segments }: JpegStructure): boolean {
  const exif = segments.find(
    ({ marker, bytes }) =>
      marker === APP1 && hasSignature(bytes, SEGMENT_HEADER_LENGTH, EXIF_IDENTIFIER),
  );
  const tiffBytes = exif?.bytes.subarray(SEGMENT_HEADER_LENGTH + EXIF_IDENTIFIER.length);
  return !tiffBytes || readExifOrientation(tiffBytes) <= 1;
}

/** The colour profile and Adobe's colour transform decide how the pixels look, so they stay. */
function isMetadata({ marker, bytes }: Segment): boolean {
  if (marker === APP2) return !isIccSegment(bytes);
  return marker >= APP1 && marker <= APP15 && marker !== ADOBE_APP14;
}

/** Returns the same pixels without EXIF, XMP or IPTC data, or anything after the end marker. */
export function removeJpegMetadata({ bytes, segments }: JpegStructure): Uint8Array {
  const parts = [
    Uint8Array.of(MARKER_PREFIX, START_OF_IMAGE),
    ...segments.filter((segment) => !isMetadata(segment)).map((segment) => segment.bytes),
    Uint8Array.of(MARKER_PREFIX, END_OF_IMAGE),
  ];
  const byteCount = parts.reduce((sum, part) => sum + part.length, 0);
  return byteCount === bytes.length ? bytes : concatenateBytes(parts);
}
