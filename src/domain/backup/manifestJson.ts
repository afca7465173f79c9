import { InvalidBackupError } from './backupErrors';

const QUOTE = 0x22;
const COMMA = 0x2c;
const OPENING_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const OPENING_BRACE = 0x7b;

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

function decodeText(bytes: Uint8Array): string {
  // UTF-16 without a byte order mark is valid UTF-8 as long as its text is ASCII.
  if (bytes[0] === 0 || bytes[1] === 0) {
    throw new InvalidBackupError('encoding', 'Manifest starts with a zero byte');
  }
  try {
    // The decoder drops a byte order mark. Without `fatal`, another encoding would garble notes.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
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
