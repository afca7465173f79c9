import * as v from 'valibot';

import type { AppContext } from './context';

/** Returns null if the value at `key` is missing, unreadable or does not match `schema`. */
export async function readStoredValue<Value>(
  { services }: AppContext,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): Promise<Value | null> {
  const json = await services.storage.getItem(key).catch(() => null);
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), json);
  return result.success ? result.output : null;
}

/**
 * Resolves with whether `value` was written. Never rejects: the stores hold every such value too,
 * and a full disk must not fail the action that changed it.
 */
export async function writeStoredValue(
  { services }: AppContext,
  key: string,
  value: unknown,
): Promise<boolean> {
  try {
    await services.storage.setItem(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
