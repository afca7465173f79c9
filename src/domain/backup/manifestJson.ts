import { InvalidBackupError } from './backupErrors';

const QUOTE = 0x22;
const COMMA = 0x2c;
const OPENING_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const OPENING_BRACE = 0x7b;
/**
 * Expo's decoder appends one character at a time, and such a string can take ten times its size
 * until it is searched. Each chunk is searched at once, which bounds that overhead.
 */
const DECODE_CHUNK_BYTES = 65_536;

/**
 * Returns a function that takes consecutive chunks of JSON, and throws `InvalidBackupError` once
 * they hold more than `maxValueCount` values. `JSON.parse` has no such limit, and allocates up to
 * twenty times the size of its input.
 */
export function createValueLimiter(maxValueCount: number): (chunk: Uint8Array) => void {
  let valueCount = 0;
  let isInString = false;
  let isEscaped = false;

  return (chunk) => {
    for (let index = 0; index < chunk.length && valueCount <= maxValueCount; index += 1) {
      const byte = chunk[index];
      if (isEscaped) isEscaped = false;
      else if (byte === QUOTE) isInString = !isInString;
      else if (isInString) isEscaped = byte === BACKSLASH;
      else if (byte === COMMA || byte === OPENING_BRACE || byte === OPENING_BRACKET)
        valueCount += 1;
    }
    if (valueCount > maxValueCount) {
      throw new InvalidBackupError('tooLarge', `JSON has more than ${maxValueCount} values`);
    }
  };
}

/** Throws unless `bytes` is UTF-8 without a NUL. The decoder drops a byte order mark. */
function decodeUtf8(bytes: Uint8Array): string {
  // Without `fatal`, another encoding would garble notes.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTES) {
    const end = start + DECODE_CHUNK_BYTES;
    const part = decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
    // UTF-16 without a byte order mark is valid UTF-8 as long as its text is ASCII.
    if (part.includes('\0')) throw new TypeError(`bytes has a NUL after offset ${start}`);
    parts.push(part);
  }
  return parts.join('');
}

function decodeText(bytes: Uint8Array): string {
  try {
    return decodeUtf8(bytes);
  } catch (cause) {
    throw new InvalidBackupError('encoding', 'Manifest is not UTF-8', { cause });
  }
}

export function parseManifestJson(bytes: Uint8Array): unknown {
  const text = decodeText(bytes);
  try {
    return JSON.parse(text);
  } catch {
    // The parser's error is no `cause`, because it can quote a note and errors are logged.
    throw new InvalidBackupError('syntax', `Manifest of ${bytes.length} bytes is not valid JSON`);
  }
}
