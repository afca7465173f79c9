import { Mutex } from 'async-mutex';

import type { FileService } from './files.service';
import { formatError } from './logger/formatError';

const LOG_PATH = 'logs/errors.log';
export const MAX_LOG_BYTES = 32 * 1024;

/** A record's later lines are indented. */
const RECORD_SEPARATOR = /\n(?=\S)/;

/** An error log that stays on the phone. Its oldest records are dropped past `MAX_LOG_BYTES`. */
export interface LoggerService {
  /** Never throws. `operation` is a constant that names what failed, such as `saveEntry`. */
  logError(operation: string, error: unknown): void;
  /** Resolves when every earlier `logError` has been written or has failed. */
  flushLog(): Promise<void>;
  /** Returns the newest whole records that fit in `maxBytes`, oldest first. */
  readLines(maxBytes?: number): Promise<string[]>;
  clearLog(): Promise<void>;
}

function encodeRecords(records: string[]): Uint8Array {
  return new TextEncoder().encode(records.join('\n'));
}

function selectNewestRecords(records: string[], maxBytes: number): string[] {
  let byteCount = 0;
  const lastExcludedIndex = records.findLastIndex((record) => {
    byteCount += new TextEncoder().encode(`${record}\n`).length;
    return byteCount > maxBytes;
  });
  return records.slice(lastExcludedIndex + 1);
}

export function createLoggerService(files: FileService): LoggerService {
  const mutex = new Mutex();

  async function readRecords(): Promise<string[]> {
    if (!(await files.hasFile(LOG_PATH))) return [];
    const text = new TextDecoder().decode(await files.readBytes(LOG_PATH));
    return text.split(RECORD_SEPARATOR).filter(Boolean);
  }

  async function appendRecord(time: Date, operation: string, error: unknown): Promise<void> {
    const description = `${operation}: ${formatError(error)}`;
    // A recurring error, such as an offline billing query, would otherwise displace all others.
    const records = (await readRecords()).filter((record) => !record.endsWith(description));
    records.push(`${time.toISOString()} ${description}`);
    await files.writeBytes(LOG_PATH, encodeRecords(selectNewestRecords(records, MAX_LOG_BYTES)));
  }

  return {
    logError(operation, error) {
      const time = new Date();
      // A failure to write the log has nowhere to be reported.
      void Promise.allSettled([mutex.runExclusive(() => appendRecord(time, operation, error))]);
    },
    flushLog: () => mutex.waitForUnlock(),
    async readLines(maxBytes = MAX_LOG_BYTES) {
      const records = await mutex.runExclusive(readRecords);
      return selectNewestRecords(records, maxBytes).flatMap((record) => record.split('\n'));
    },
    clearLog: () => mutex.runExclusive(() => files.deleteFile(LOG_PATH)),
  };
}
