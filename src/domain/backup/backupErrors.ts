import { InvalidZipError, type ZipProblem } from '@/zip/zipErrors';

import { StorageFullError } from '../journal/errors';

export type BackupProblem =
  ZipProblem | 'newerVersion' | 'nested' | 'encoding' | 'syntax' | 'invalidRecords';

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

/** An export found no entry to write. */
export class EmptyJournalError extends Error {
  override name = 'EmptyJournalError';
}

/** An export failed, and its incomplete file may remain in the directory that the user picked. */
export class PartialFileError extends Error {
  override name = 'PartialFileError';
  readonly fileName: string;

  constructor(fileName: string, options: ErrorOptions) {
    super('Cannot delete the incomplete archive from the destination', options);
    this.fileName = fileName;
  }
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
