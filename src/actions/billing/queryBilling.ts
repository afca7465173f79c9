import pTimeout from 'p-timeout';

import type { AppContext } from '../context';
import { logRejection } from '../errorLog';

export const BILLING_TIMEOUT_MS = 10_000;

/** Logs a failure and resolves with null if `query` rejects or exceeds `BILLING_TIMEOUT_MS`. */
export function queryBilling<Result>(
  context: AppContext,
  operation: string,
  query: Promise<Result>,
): Promise<Result | null> {
  return logRejection(context, operation, pTimeout(query, { milliseconds: BILLING_TIMEOUT_MS }));
}
