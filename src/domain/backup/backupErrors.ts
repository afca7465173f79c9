import { InvalidZipError, type ZipProblem } from '@/zip/zipErrors';

import { StorageFullError } from '../journal/errors';

export type BackupProblem = ZipProblem | 'newerVersion';

/** The content of an archive prevents its import. An I/O error is never one of these. */
export class InvalidBackupError extends Error {
  override name = 'InvalidBackupError';
  readonly problem: BackupProblem;

  constructor(problem: BackupProblem, message: string, options?: ErrorOptions) {
    super(message, options);
    this.problem = problem;
  }
}

export function isInvalidArchiveError(
  error: unknown,
): error is InvalidBackupError | InvalidZipError {
  return error instanceof InvalidBackupError || error instanceof InvalidZipError;
}

/** The free-space check refused an export or import before it wrote anything. */
export class InsufficientSpaceError extends StorageFullError {
  override name = 'InsufficientSpaceError';
  readonly missingBytes: number;

  constructor(missingBytes: number) {
    super(`Available space is ${missingBytes} bytes below the required space`);
    this.missingBytes = missingBytes;
  }
}
