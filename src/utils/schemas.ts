import * as v from '@badrap/valita';

/** Drops unknown keys, which another version of the app can have written. */
export const STRIP_UNKNOWN_KEYS = { mode: 'strip' } as const;

export function createEnumSchema<const Value extends string>(
  values: readonly Value[],
): v.Type<Value> {
  return v.union(...values.map((value) => v.literal(value)));
}

/** Returns a schema for an object's field that gives null if the field is missing or null. */
export function allowMissing<Value>(schema: v.Type<Value>): v.Type<Value | null> {
  return schema.nullable().optional(() => null);
}

/** Returns a schema for an object's field that gives `fallback` if the field is missing or invalid. */
export function addFallback<Value, const Fallback>(
  schema: v.Type<Value>,
  fallback: Fallback,
): v.Type<Value | Fallback> {
  return v
    .unknown()
    .optional()
    .map((value) => {
      const result = schema.try(value, STRIP_UNKNOWN_KEYS);
      return result.ok ? result.value : fallback;
    });
}
