import { scrubMessage } from './scrubMessage';

const MAX_MESSAGE_LENGTH = 300;
const MAX_FRAME_COUNT = 5;
const MAX_FRAME_LENGTH = 120;
const MAX_CAUSE_COUNT = 3;

/** `JSON.parse` and valita copy their input into the message, and not always in quotes. */
const INPUT_ERROR_NAMES = ['SyntaxError', 'ValitaError'];

const FRAME_PATTERN = /^\s+at /;
const DIRECTORY_PATTERN = /[^\s(]*\//g;

function formatSummary(error: unknown): string {
  if (error instanceof Error && INPUT_ERROR_NAMES.includes(error.name)) return error.name;
  const prefix = error instanceof Error ? `${error.name}: ` : '';
  const message = error instanceof Error ? error.message : String(error);
  return prefix + scrubMessage(message).slice(0, MAX_MESSAGE_LENGTH);
}

function formatFrames({ stack = '', message }: Error): string[] {
  // `stack` starts with the message, whose lines can look like frames.
  return stack
    .replace(message, '')
    .split('\n')
    .filter((line) => FRAME_PATTERN.test(line))
    .slice(0, MAX_FRAME_COUNT)
    .map((frame) => frame.trim().replace(DIRECTORY_PATTERN, '').slice(0, MAX_FRAME_LENGTH));
}

function listCauses(error: unknown, maxCount: number): unknown[] {
  if (maxCount === 0 || !(error instanceof Error) || error.cause === undefined) return [];
  return [error.cause, ...listCauses(error.cause, maxCount - 1)];
}

/** Returns the scrubbed message of `error`, then its causes and top frames on indented lines. */
export function formatError(error: unknown): string {
  return [
    formatSummary(error),
    ...listCauses(error, MAX_CAUSE_COUNT).map((cause) => `caused by ${formatSummary(cause)}`),
    ...(error instanceof Error ? formatFrames(error) : []),
  ].join('\n  ');
}
