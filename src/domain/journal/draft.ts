import * as v from 'valibot';

const sizeSchema = v.object({ width: v.number(), height: v.number() });

const pickedPhotoSchema = v.object({
  /** The picker's cached copy, which still holds the original EXIF data. */
  uri: v.string(),
  ...sizeSchema.entries,
  /** The day on which the photo was taken, YYYY-MM-DD. */
  takenDate: v.nullable(v.string()),
});

const measurementSchema = v.object({
  status: v.literal('measured'),
  angleDeg: v.number(),
  detectedAngleDeg: v.number(),
  confidence: v.number(),
});

const analysisFailureSchema = v.picklist(['none', 'timeout', 'error', 'unreadable', 'storageFull']);

const analysisSchema = v.union([
  measurementSchema,
  v.object({ status: v.literal('measuring') }),
  v.object({ status: analysisFailureSchema }),
]);

const draftPhotoSchema = v.object({
  /** Becomes the entry's id. */
  id: v.string(),
  source: pickedPhotoSchema,
  /** Set once the draft directory holds the photo and its thumbnail; `source.uri` is then deleted. */
  storedSize: v.nullable(sizeSchema),
  analysis: analysisSchema,
});

export const draftSchema = v.object({
  entryDate: v.pipe(v.string(), v.isoDate()),
  note: v.string(),
  /** Null while the first pick is in progress. */
  photo: v.nullable(draftPhotoSchema),
});

export type PickedPhoto = v.InferOutput<typeof pickedPhotoSchema>;
export type Measurement = v.InferOutput<typeof measurementSchema>;
export type AnalysisFailure = v.InferOutput<typeof analysisFailureSchema>;
export type Analysis = v.InferOutput<typeof analysisSchema>;
export type DraftPhoto = v.InferOutput<typeof draftPhotoSchema>;
export type Draft = v.InferOutput<typeof draftSchema>;
