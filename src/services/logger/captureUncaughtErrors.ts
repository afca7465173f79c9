import type { LoggerService } from '../logger.service';

/** The hook through which React Native itself reports rejections, in development builds only. */
interface HermesRuntime {
  enablePromiseRejectionTracker(options: {
    allRejections: boolean;
    onUnhandled: (id: number, error: unknown) => void;
  }): void;
}

/** Logs the exceptions and rejections that nothing handles. A fatal exception stays fatal. */
export function captureUncaughtErrors(logger: LoggerService): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.logError('uncaughtException', error);
    // The default handler terminates the process.
    void logger.flushLog().then(() => defaultHandler(error, isFatal));
  });

  (HermesInternal as HermesRuntime).enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => logger.logError('unhandledRejection', error),
  });
}
