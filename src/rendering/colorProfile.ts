import { concatenateBytes, createDataView } from '@/utils/bytes';
/** The bytes of an ICC profile for RGB data, such as the Display P3 of an iPhone's photos. */
export type ColorProfile = Uint8Array;

const START_OF_IMAGE_BYTES = 2;
const APP0_MARKER = 0xffe0;
const APP2_MARKER = 0xffe2;
const START_OF_SCAN_MARKER = 0xffda;

/** An ICC segment starts with its marker, length, signature, chunk number and chunk count. */
const ICC_SIGNATURE = 'ICC_PROFILE\0';
const ICC_SIGNATURE_OFFSET = 4;
const ICC_HEADER_BYTES = 18;
const MAX_CHUNK_BYTES = 65_519;

const PROFILE_COLOR_SPACE_OFFSET = 16;

export function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
}

/** Splits a JPEG into its start marker, each header segment, and the rest. */
function splitJpeg(jpegBytes: Uint8Array): Uint8Array[] {
  const view = createDataView(jpegBytes);
  const segments = [jpegBytes.subarray(0, START_OF_IMAGE_BYTES)];
  let offset = START_OF_IMAGE_BYTES;
  while (
    offset + 4 <= jpegBytes.length &&
    jpegBytes[offset] === 0xff &&
    view.getUint16(offset) !== START_OF_SCAN_MARKER
  ) {
    const end = offset + 2 + view.getUint16(offset + 2);
    segments.push(jpegBytes.subarray(offset, end));
    offset = end;
  }
  return [...segments, jpegBytes.subarray(offset)];
}

function hasMarker(segment: Uint8Array, marker: number): boolean {
  return segment.length >= 2 && createDataView(segment).getUint16(0) === marker;
}

function isIccSegment(segment: Uint8Array): boolean {
  return (
    hasMarker(segment, APP2_MARKER) && hasSignature(segment, ICC_SIGNATURE_OFFSET, ICC_SIGNATURE)
  );
}

function createIccSegments(profile: ColorProfile): Uint8Array[] {
  const chunkCount = Math.ceil(profile.length / MAX_CHUNK_BYTES);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = profile.subarray(index * MAX_CHUNK_BYTES, (index + 1) * MAX_CHUNK_BYTES);
    const header = new Uint8Array(ICC_HEADER_BYTES);
    const view = createDataView(header);
    view.setUint16(0, APP2_MARKER);
    view.setUint16(2, ICC_HEADER_BYTES - 2 + chunk.length);
    const signature = new TextEncoder().encode(ICC_SIGNATURE);
    header.set([...signature, index + 1, chunkCount], ICC_SIGNATURE_OFFSET);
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
  const insertionIndex = segments[1] && hasMarker(segments[1], APP0_MARKER) ? 2 : 1;
  if (profile) segments.splice(insertionIndex, 0, ...createIccSegments(profile));
  return concatenateBytes(segments);
}
