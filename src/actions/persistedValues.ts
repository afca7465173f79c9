import type * as v from '@badrap/valita';

import { STRIP_UNKNOWN_KEYS } from '@/utils/schemas';

import type { AppContext } from './context';
import { logError, logRejection } from './errorLog';

/** Returns null if the value at `key` is missing, unreadable or does not match `schema`. */
export async function readPersistedValue<Value>(
  context: AppContext,
  key: string,
  schema: v.Type<Value>,
): Promise<Value | null> {
  const json = await logRejection(
    context,
    'readPersistedValue',
    context.services.storage.getItem(key),
  );
  // A cleared value is written as JSON's null.
  if (json === null || json === 'null') return null;
  try {
    return schema.parse(JSON.parse(json), STRIP_UNKNOWN_KEYS);
  } catch {
    // The thrown error can quote the value, which can be a note.
    const error = new Error(`Value at key ${key} does not match its schema`);
    logError(context, 'readPersistedValue', error);
    return null;
  }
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
