import { Mutex } from 'async-mutex';

import type { FileService } from './files.service';

const LOG_PATH = 'logs/errors.log';
const MAX_LINE_COUNT = 200;

/** A bounded error log that stays on the phone. */
export interface LoggerService {
  /** Never throws. `operation` is a constant that names what failed, such as `saveEntry`. */
  logError(operation: string, error: unknown): void;
  /** Oldest first. */
  readLines(): Promise<string[]>;
  clearLog(): Promise<void>;
}

export function createLoggerService(files: FileService): LoggerService {
  const mutex = new Mutex();

  async function readLines(): Promise<string[]> {
    if (!(await files.hasFile(LOG_PATH))) return [];
    return new TextDecoder().decode(await files.readBytes(LOG_PATH)).split('\n');
  }

  async function appendLine(line: string): Promise<void> {
    const lines = [...(await readLines()), line].slice(-MAX_LINE_COUNT);
    await files.writeBytes(LOG_PATH, new TextEncoder().encode(lines.join('\n')));
  }

  return {
    logError(operation, error) {
      const line = `${new Date().toISOString()} ${operation} ${String(error)}`;
      // A failure to write the log has nowhere to be reported.
      void Promise.allSettled([mutex.runExclusive(() => appendLine(line))]);
    },
    readLines: () => mutex.runExclusive(readLines),
    clearLog: () => mutex.runExclusive(() => files.deleteFile(LOG_PATH)),
  };
}
