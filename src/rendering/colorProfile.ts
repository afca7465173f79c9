import {
  APP2,
  ICC_IDENTIFIER,
  isIccSegment,
  listSegmentsUntilScan,
  MARKER_LENGTH,
  MARKER_PREFIX,
  SEGMENT_HEADER_LENGTH,
} from '@/domain/photo/jpegSegments';
import { concatenateBytes, createDataView, hasSignature } from '@/utils/bytes';
import { toByteSource } from '@/utils/byteSource';

/** The bytes of an ICC profile for RGB data, such as the Display P3 of an iPhone's photos. */
export type ColorProfile = Uint8Array;

const APP0 = 0xe0;

/** An ICC segment starts with its marker, length, identifier, chunk number and chunk count. */
const ICC_HEADER_BYTES = 18;
const MAX_CHUNK_BYTES = 65_519;

const PROFILE_COLOR_SPACE_OFFSET = 16;

/** Splits a JPEG into its start marker, each header segment, and the rest. */
function splitJpeg(jpegBytes: Uint8Array): Uint8Array[] {
  const ranges = listSegmentsUntilScan(toByteSource(jpegBytes));
  return [
    jpegBytes.subarray(0, MARKER_LENGTH),
    ...ranges.map(({ offset, endOffset }) => jpegBytes.subarray(offset, endOffset)),
    jpegBytes.subarray(ranges.at(-1)?.endOffset ?? MARKER_LENGTH),
  ];
}

function createIccSegments(profile: ColorProfile): Uint8Array[] {
  const chunkCount = Math.ceil(profile.length / MAX_CHUNK_BYTES);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = profile.subarray(index * MAX_CHUNK_BYTES, (index + 1) * MAX_CHUNK_BYTES);
    const header = new Uint8Array(ICC_HEADER_BYTES);
    header.set([MARKER_PREFIX, APP2]);
    const segmentLength = ICC_HEADER_BYTES - MARKER_LENGTH + chunk.length;
    createDataView(header).setUint16(MARKER_LENGTH, segmentLength);
    const identifier = new TextEncoder().encode(ICC_IDENTIFIER);
    header.set([...identifier, index + 1, chunkCount], SEGMENT_HEADER_LENGTH);
    return concatenateBytes([header, chunk]);
  });
}

/** Returns null for a JPEG without an RGB profile, which viewers treat as sRGB. */
export function readColorProfile(jpegBytes: Uint8Array): ColorProfile | null {
  const segments = splitJpeg(jpegBytes).filter(isIccSegment);
  const profile = concatenateBytes(segments.map((segment) => segment.subarray(ICC_HEADER_BYTES)));
  return hasSignature(profile, PROFILE_COLOR_SPACE_OFFSET, 'RGB ') ? profile : null;
}

/** Returns a copy of `jpegBytes` with the same pixel values, and `profile` as its only profile. */
export function replaceColorProfile(
  jpegBytes: Uint8Array,
  profile: ColorProfile | null,
): Uint8Array {
  const segments = splitJpeg(jpegBytes).filter((segment) => !isIccSegment(segment));
  // JFIF requires its APP0 segment to come first.
  const insertionIndex = segments[1]?.[1] === APP0 ? 2 : 1;
  if (profile) segments.splice(insertionIndex, 0, ...createIccSegments(profile));
  return concatenateBytes(segments);
}
