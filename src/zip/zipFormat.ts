/** The records of a zip file, from PKWARE's APPNOTE, section 4.3. `length` omits variable fields. */
export const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
export const DIRECTORY_HEADER = { signature: 0x02014b50, length: 46 };
export const ZIP64_END_RECORD = { signature: 0x06064b50, length: 56 };
export const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
export const END_RECORD = { signature: 0x06054b50, length: 22 };

export const STORE_METHOD = 0;
export const DEFLATE_METHOD = 8;

export const ZIP64_EXTRA_FIELD_ID = 1;
/** A 32-bit field with this value has its real value in a Zip64 field. */
export const ZIP64_MARKER = 0xffffffff;
export const UINT32_RANGE = 2 ** 32;

export interface ZipItem {
  name: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  compressedSize: number;
  size: number;
  /** The offset of the item's local header in the file. */
  offset: number;
}
