import { Platform } from 'react-native';

/** Android reads a value through a 2 MiB `CursorWindow`. A larger one is written, but never read. */
const ANDROID_MAX_VALUE_BYTES = 2_000_000;
/** Room for the other fields of the value that holds a record. */
const RESERVED_BYTES = 1000;

/** Returns the leading pairs of `record` that fit in one AsyncStorage value. Its keys must be ASCII. */
export function truncateToValueLimit(record: Record<string, number>): Record<string, number> {
  if (Platform.OS !== 'android') return record;

  const truncatedRecord: Record<string, number> = {};
  let remainingBytes = ANDROID_MAX_VALUE_BYTES - RESERVED_BYTES;
  for (const [key, value] of Object.entries(record)) {
    remainingBytes -= `"${key}":${value},`.length;
    if (remainingBytes < 0) break;
    truncatedRecord[key] = value;
  }
  return truncatedRecord;
}
