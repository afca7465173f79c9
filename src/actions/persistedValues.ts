import * as v from 'valibot';

import type { AppContext } from './context';
import { logError, logRejection } from './errorLog';

/** Returns null if the value at `key` is missing, unreadable or does not match `schema`. */
export async function readPersistedValue<Value>(
  context: AppContext,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const json = await logRejection(
    context,
    'readPersistedValue',
    context.services.storage.getItem(key),
  );
  // A cleared value is written as JSON's null.
  if (json === null || json === 'null') return null;
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  if (result.success) return result.output;
  // Valibot's issues quote the value, which can be a note.
  logError(
    context,
    'readPersistedValue',
    new Error(`Value at key ${key} does not match its schema`),
  );
  return null;
}

/**
 * Resolves with whether `value` was written. Never rejects: the stores hold every such value too,
 * and a full disk must not fail the action that changed it.
 */
export async function writePersistedValue(
  context: AppContext,
  key: string,
  value: unknown,
): Promise<boolean> {
  try {
    await context.services.storage.setItem(key, JSON.stringify(value));
    return true;
  } catch (error) {
    logError(context, 'writePersistedValue', error);
    return false;
  }
}
