import * as v from '@badrap/valita';

import { allowMissing, createEnumSchema } from '@/utils/schemas';

import { getDirection } from '../tilt/tilt';
import type { Entry } from './entry';
import { getEntryPaths } from './storagePaths';

const sizeSchema = v.object({ width: v.number(), height: v.number() });

// A field with a default is absent from a draft that version 1.0.0 persisted.
const pickedPhotoSchema = v.object({
  /** The picker's cached copy, which still holds the original EXIF data. */
  uri: v.string(),
  ...sizeSchema.shape,
  /** The local day on which the photo was taken, YYYY-MM-DD. */
  takenDate: v.string().nullable(),
  /** The local time on that day, HH:MM:SS. */
  takenTime: allowMissing(v.string()),
});

const measurementSchema = v.object({
  status: v.literal('measured'),
  angleDeg: v.number(),
  detectedAngleDeg: v.number(),
  confidence: v.number(),
  horizonY: allowMissing(v.number()),
  horizonVisibleX: allowMissing(v.number()),
});

/** `expired` is a photo that was still not stored when a later launch deleted the picker's copy. */
const analysisFailureSchema = createEnumSchema([
  'none',
  'timeout',
  'error',
  'unreadable',
  'storageFull',
  'expired',
]);

const analysisSchema = v.union(
  measurementSchema,
  v.object({ status: v.literal('measuring') }),
  v.object({ status: analysisFailureSchema }),
);

export const unsavedPhotoSchema = v.object({
  /** Becomes the entry's id, and names the photo's files. */
  id: v.string(),
  source: pickedPhotoSchema,
  /** Set once the photo and its thumbnail are whole at their paths. `source.uri` is then deleted. */
  storedSize: sizeSchema.nullable(),
  fingerprint: allowMissing(v.string()),
  analysis: analysisSchema,
});

export type PickedPhoto = v.Infer<typeof pickedPhotoSchema>;
export type Measurement = v.Infer<typeof measurementSchema>;
export type AnalysisFailure = v.Infer<typeof analysisFailureSchema>;
export type Analysis = v.Infer<typeof analysisSchema>;
/** A picked photo that is not an entry yet. */
export type UnsavedPhoto = v.Infer<typeof unsavedPhotoSchema>;

export function createUnsavedPhoto(id: string, source: PickedPhoto): UnsavedPhoto {
  return { id, source, storedSize: null, fingerprint: null, analysis: { status: 'measuring' } };
}

/** False once neither the picker's copy nor a stored photo can be shown or measured. */
export function hasImage({ analysis }: UnsavedPhoto): boolean {
  return analysis.status !== 'unreadable' && analysis.status !== 'expired';
}

/** `photo` must be measured and stored. */
export function buildEntry(
  { id, storedSize, fingerprint, analysis }: UnsavedPhoto,
  { entryDate, note, createdAt }: Pick<Entry, 'entryDate' | 'note' | 'createdAt'>,
): Entry {
  if (analysis.status !== 'measured') throw new Error(`Photo ${id} has status ${analysis.status}`);
  if (!storedSize) throw new Error(`Photo ${id} has no storedSize`);
  return {
    id,
    entryDate,
    createdAt,
    updatedAt: createdAt,
    ...getEntryPaths(id),
    photoWidth: storedSize.width,
    photoHeight: storedSize.height,
    angleDeg: analysis.angleDeg,
    detectedAngleDeg: analysis.detectedAngleDeg,
    direction: getDirection(analysis.angleDeg),
    confidence: analysis.confidence,
    note: note.trim(),
    isFavorite: false,
    horizonY: analysis.horizonY,
    horizonVisibleX: analysis.horizonVisibleX,
    fingerprint,
  };
}
