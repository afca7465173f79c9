import * as v from '@badrap/valita';

import { addFallback } from '@/utils/schemas';

/** The format version of everything in AsyncStorage. */
const SCHEMA_VERSION = 2;
/** The first moment whose year has five digits in some time zone. */
const MAX_TIMESTAMP = Date.UTC(9999, 11, 31);

const timestampSchema = v.number().assert((value) => value >= 0 && value <= MAX_TIMESTAMP);

/** A field that is invalid, or that version 1 lacks, takes its default and leaves the others whole. */
export const settingsSchema = v.object({
  schemaVersion: addFallback(v.literal(SCHEMA_VERSION), SCHEMA_VERSION),
  photoPermissionAsked: addFallback(v.boolean(), false),
  lastBackupAt: addFallback(timestampSchema, null),
  /** By entry id, the `updatedAt` that a backup holds. Null until an export or import records it. */
  backedUpVersions: addFallback(v.record(v.number()), null),
  backupPromptDismissedAt: addFallback(timestampSchema, null),
});

export type Settings = v.Infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
