import { Inflate } from 'fflate';

import { createTimeSlicedYield } from '@/utils/yieldToEventLoop';

import { InvalidZipError, runDecoder } from './zipErrors';

/** Deflate expands about 1,000 times at most, so one chunk cannot exhaust memory. */
const INPUT_CHUNK_BYTES = 8192;
/** Twice the longest block that fflate buffers whole. */
const MAX_STALLED_BYTES = 131_072;
const TIME_SLICE_MS = 30;

/** Passes the output to `onChunk` as it is produced. An error that `onChunk` throws ends the work. */
export async function inflateChunks(
  compressedBytes: Uint8Array,
  onChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  const yieldIfDue = createTimeSlicedYield(TIME_SLICE_MS);
  const outputChunks: Uint8Array[] = [];
  const inflate = new Inflate((chunk) => chunk.length > 0 && outputChunks.push(chunk));
  let productiveOffset = 0;

  for (let start = 0; start < compressedBytes.length; start += INPUT_CHUNK_BYTES) {
    const end = start + INPUT_CHUNK_BYTES;
    const isLast = end >= compressedBytes.length;
    runDecoder('a deflate stream', () =>
      inflate.push(compressedBytes.subarray(start, end), isLast),
    );
    if (outputChunks.length > 0) productiveOffset = end;
    // After the stream's last block, fflate copies all unread input at each push: quadratic time.
    if (end - productiveOffset > MAX_STALLED_BYTES) {
      const message = `Deflate stream has no output after offset ${productiveOffset} of ${compressedBytes.length}`;
      throw new InvalidZipError('damaged', message);
    }
    for (const chunk of outputChunks.splice(0)) onChunk(chunk);
    await yieldIfDue();
  }
}
