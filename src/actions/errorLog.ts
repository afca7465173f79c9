import type { ServicesContext } from './context';

/** `operation` is a constant that names what failed, such as `saveEntry`. */
export function logError({ services }: ServicesContext, operation: string, error: unknown): void {
  services.logger.logError(operation, error);
}

/** Awaits a step whose failure is harmless. Logs a rejection, and then resolves with null. */
export async function logRejection<Result>(
  context: ServicesContext,
  operation: string,
  promise: Promise<Result>,
): Promise<Result | null> {
  try {
    return await promise;
  } catch (error) {
    logError(context, operation, error);
    return null;
  }
}
