/** Walks the segments of a JPEG (ITU T.81, annex B) without decoding its pixels. */
import { concatenateBytes, createDataView } from '@/utils/bytes';

import { readExifOrientation } from './exifOrientation';
import type { Size } from './photoSize';

const MARKER_PREFIX = 0xff;
const FIRST_SEGMENT_MARKER = 0xc0;
/** Baseline, extended and progressive: the kinds that phones decode. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const APP1 = 0xe1;
const APP2 = 0xe2;
const ADOBE_APP14 = 0xee;
const APP15 = 0xef;

const MARKER_LENGTH = 2;
const SEGMENT_HEADER_LENGTH = 4;
const MIN_FRAME_LENGTH = 9;
/** A photo has a few dozen. The limit bounds the memory that a malformed file takes. */
const MAX_SEGMENT_COUNT = 10_000;
const EXIF_IDENTIFIER = 'Exif\0\0';
const ICC_IDENTIFIER = 'ICC_PROFILE';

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
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== START_OF_IMAGE) return null;
  const view = createDataView(bytes);
  const segments: Segment[] = [];
  let offset = MARKER_LENGTH;
  while (bytes[offset] === MARKER_PREFIX) {
    // A repeated prefix is padding.
    while (bytes[offset + 1] === MARKER_PREFIX) offset += 1;
    const marker = bytes[offset + 1] ?? 0;
    if (marker === END_OF_IMAGE) return segments;
    if (marker < FIRST_SEGMENT_MARKER || offset + SEGMENT_HEADER_LENGTH > bytes.length) break;

    const headerEnd = offset + MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
    const endOffset = marker === START_OF_SCAN ? findScanEnd(bytes, headerEnd) : headerEnd;
    segments.push({ marker, bytes: bytes.subarray(offset, endOffset) });
    if (segments.length > MAX_SEGMENT_COUNT) break;
    offset = endOffset;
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

function hasIdentifier({ bytes }: Segment, identifier: string): boolean {
  return [...identifier].every(
    (character, index) => bytes[SEGMENT_HEADER_LENGTH + index] === character.charCodeAt(0),
  );
}

/** False if a viewer must rotate or flip the pixels, as the EXIF data says. */
export function isUprightJpeg({ segments }: JpegStructure): boolean {
  const exif = segments.find(
    (segment) => segment.marker === APP1 && hasIdentifier(segment, EXIF_IDENTIFIER),
  );
  const tiffBytes = exif?.bytes.subarray(SEGMENT_HEADER_LENGTH + EXIF_IDENTIFIER.length);
  return !tiffBytes || readExifOrientation(tiffBytes) <= 1;
}

/** The colour profile and Adobe's colour transform decide how the pixels look, so they stay. */
function isMetadata(segment: Segment): boolean {
  const { marker } = segment;
  if (marker === APP2) return !hasIdentifier(segment, ICC_IDENTIFIER);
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
