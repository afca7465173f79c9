import { createMemoryFiles } from '../../tests/support/memoryFiles';
import { createLoggerService, MAX_LOG_BYTES } from './logger.service';

let files;
let logger;

beforeEach(() => {
  files = createMemoryFiles('file:///documents');
  logger = createLoggerService(files);
});

function removeTimestamps(lines) {
  return lines.map((line) => line.replace(/^\S+Z /, ''));
}

async function overfillLog() {
  for (let index = 0; index < 60; index++) logger.logError(`step${index}`, '海'.repeat(300));
  await logger.flushLog();
}

test('a record has the time, operation, message and stack', async () => {
  logger.logError('saveEntry', new Error('database is locked'));

  const [firstLine, secondLine] = await logger.readLines();
  expect(firstLine).toMatch(/^\d{4}-\d\d-\d\dT\S+Z saveEntry: Error: database is locked$/);
  expect(secondLine).toMatch(/^ {2}at .*logger\.service\.test\.ts:\d+:\d+/);
});

test('the log outlives the process', async () => {
  logger.logError('saveEntry', 'failed');
  await logger.flushLog();

  const lines = await createLoggerService(files).readLines();
  expect(removeTimestamps(lines)).toEqual(['saveEntry: failed']);
});

test('the file stays within MAX_LOG_BYTES', async () => {
  await overfillLog();

  const [bytes] = files.contents.values();
  expect(bytes.length).toBeLessThanOrEqual(MAX_LOG_BYTES);
  expect(bytes.length).toBeGreaterThan(MAX_LOG_BYTES - 1000);
});

test('readLines returns the newest records that fit in maxBytes', async () => {
  await overfillLog();

  const lines = await logger.readLines(2000);
  expect(lines.map((line) => /step\d+/.exec(line)[0])).toEqual(['step58', 'step59']);
});

test('a recurring error keeps only its latest record', async () => {
  logger.logError('reconcile', 'offline');
  logger.logError('saveEntry', 'failed');
  logger.logError('reconcile', 'offline');

  const lines = await logger.readLines();
  expect(removeTimestamps(lines)).toEqual(['saveEntry: failed', 'reconcile: offline']);
});

test('a failed write does not block later records', async () => {
  jest.spyOn(files, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  logger.logError('first', 'failed');
  logger.logError('second', 'failed');

  expect(removeTimestamps(await logger.readLines())).toEqual(['second: failed']);
});

test('clearLog also removes a record that is still being written', async () => {
  logger.logError('saveEntry', 'failed');
  await logger.clearLog();

  expect(await logger.readLines()).toEqual([]);
});
