import { createMemoryFiles } from '../../../tests/support/memoryFiles';
import { createLoggerService } from '../logger.service';
import { captureUncaughtErrors } from './captureUncaughtErrors';

const originalHandler = ErrorUtils.getGlobalHandler();
let files;
let logger;

beforeEach(() => {
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  files = createMemoryFiles('file:///documents');
  logger = createLoggerService(files);
});

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  delete global.HermesInternal;
});

test('a fatal exception is written before the default handler receives it', async () => {
  const defaultHandlerCall = new Promise((resolve) => {
    ErrorUtils.setGlobalHandler((_error, isFatal) =>
      resolve({ isFatal, fileCount: files.contents.size }),
    );
  });
  captureUncaughtErrors(logger);

  ErrorUtils.getGlobalHandler()(new Error('failed'), true);

  expect(await defaultHandlerCall).toEqual({ isFatal: true, fileCount: 1 });
});

test('an unhandled rejection is logged', async () => {
  captureUncaughtErrors(logger);
  const [{ onUnhandled }] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;

  onUnhandled(1, new Error('failed'));

  expect((await logger.readLines())[0]).toMatch(/ unhandledRejection: Error: failed$/);
});
