import * as v from 'valibot';

export const settingsSchema = v.object({
  /** The format version of everything in AsyncStorage. */
  schemaVersion: v.number(),
  photoPermissionAsked: v.boolean(),
  lastBackupAt: v.nullable(v.number()),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: 1,
  photoPermissionAsked: false,
  lastBackupAt: null,
};
