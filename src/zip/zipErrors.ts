export type ZipProblem = 'foreign' | 'damaged' | 'tooLarge' | 'unsupported';

/** The content of a zip file prevents reading it. An I/O error is never one of these. */
export class InvalidZipError extends Error {
  override name = 'InvalidZipError';
  readonly problem: ZipProblem;

  constructor(problem: ZipProblem, message: string, options?: ErrorOptions) {
    super(message, options);
    this.problem = problem;
  }
}

/** `decode` does no I/O, so its failure can only mean that the archive is damaged. */
export function runDecoder<Result>(subject: string, decode: () => Result): Result {
  try {
    return decode();
  } catch (cause) {
    throw new InvalidZipError('damaged', `Cannot decode ${subject}`, { cause });
  }
}
