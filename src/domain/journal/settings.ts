import * as v from 'valibot';

/** The format version of everything in AsyncStorage. */
const SCHEMA_VERSION = 2;
/** The first moment whose year has five digits in some time zone. */
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);

const timestampSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_TIMESTAMP));

/** A field that is invalid, or that version 1 lacks, takes its default and leaves the others whole. */
export const settingsSchema = v.object({
  schemaVersion: v.fallback(v.literal(SCHEMA_VERSION), SCHEMA_VERSION),
  photoPermissionAsked: v.fallback(v.boolean(), false),
  lastBackupAt: v.fallback(v.nullable(timestampSchema), null),
  /** By entry id, the `updatedAt` that a backup holds. Null until an export or import records it. */
  backedUpVersions: v.fallback(v.nullable(v.record(v.string(), v.number())), null),
  backupPromptDismissedAt: v.fallback(v.nullable(timestampSchema), null),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = v.getFallbacks(settingsSchema);
