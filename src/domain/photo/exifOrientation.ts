import { createDataView } from '@/utils/bytes';

const TIFF_HEADER_LENGTH = 8;
/** "II" */
const LITTLE_ENDIAN_MARK = 0x4949;
const TAG_COUNT_LENGTH = 2;
const TAG_LENGTH = 12;
const TAG_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;
const UPRIGHT = 1;

/** `tiffBytes` is the content of an EXIF segment. Returns 1, upright, if it has no orientation. */
export function readExifOrientation(tiffBytes: Uint8Array): number {
  if (tiffBytes.length < TIFF_HEADER_LENGTH) return UPRIGHT;
  const view = createDataView(tiffBytes);
  const isLittleEndian = view.getUint16(0) === LITTLE_ENDIAN_MARK;
  const tagsOffset = view.getUint32(4, isLittleEndian) + TAG_COUNT_LENGTH;
  if (tagsOffset > tiffBytes.length) return UPRIGHT;

  const tagCount = view.getUint16(tagsOffset - TAG_COUNT_LENGTH, isLittleEndian);
  const endOffset = Math.min(tagsOffset + tagCount * TAG_LENGTH, tiffBytes.length);
  for (let offset = tagsOffset; offset + TAG_LENGTH <= endOffset; offset += TAG_LENGTH) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(offset + TAG_VALUE_OFFSET, isLittleEndian);
    }
  }
  return UPRIGHT;
}
