import { isValid } from 'date-fns/isValid';
import * as v from 'valibot';

import { parseEntryDate } from '../calendar/entryDate';
import type { Entry } from '../journal/entry';
import { getNoteLength, MAX_NOTE_LENGTH } from '../journal/note';
import { getEntryPaths } from '../journal/storagePaths';
import { DIRECTIONS, getDirection, MAX_TILT_DEG, roundAngleDeg } from '../tilt/tilt';
import { InvalidBackupError } from './backupErrors';

export const MANIFEST_NAME = 'journal.json';
export const MAX_BACKUP_ENTRY_COUNT = 50_000;

const BACKUP_FORMAT = 'evenline-backup';
const BACKUP_VERSION = 2;

const timestampSchema = v.pipe(v.number(), v.safeInteger());
const pixelCountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const angleSchema = v.pipe(
  v.number(),
  v.minValue(-MAX_TILT_DEG),
  v.maxValue(MAX_TILT_DEG),
  v.transform(roundAngleDeg),
);

const shareSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(1));

const photoSchema = v.object({
  /** Relative to the manifest. Only ever a key into the archive's index, never a file path. */
  name: v.string(),
  /** Detects a photo that changed while the backup was unzipped, which the zip's own cannot. */
  crc32: v.number(),
});

const recordSchema = v.object({
  /** The only value of an archive that becomes part of a path. */
  id: v.pipe(v.string(), v.uuid(), v.toLowerCase()),
  /** May be after today: the backup can come from a time zone that is a day ahead. */
  entryDate: v.pipe(
    v.string(),
    v.isoDate(),
    v.check((entryDate) => isValid(parseEntryDate(entryDate))),
  ),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  photoWidth: pixelCountSchema,
  photoHeight: pixelCountSchema,
  angleDeg: angleSchema,
  detectedAngleDeg: angleSchema,
  direction: v.picklist(DIRECTIONS),
  confidence: shareSchema,
  note: v.pipe(
    v.string(),
    v.check((note) => getNoteLength(note) <= MAX_NOTE_LENGTH),
  ),
  // Version 1 lacks these four.
  isFavorite: v.optional(v.boolean(), false),
  horizonY: v.nullish(shareSchema, null),
  horizonVisibleX: v.nullish(shareSchema, null),
  fingerprint: v.nullish(v.string(), null),
  /** Null if the photo file was missing at export. */
  photo: v.nullable(photoSchema),
});

/** The part of the manifest that every version keeps. */
const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});
const bodySchema = v.object({ entries: v.array(v.unknown()) });

export type BackupPhoto = v.InferOutput<typeof photoSchema>;
export type BackupRecord = v.InferOutput<typeof recordSchema>;

export interface Manifest {
  /** One per id. */
  records: BackupRecord[];
  /** Records that failed validation. They do not prevent the import of the others. */
  invalidCount: number;
}

export function getBackupPhotoName({ entryDate, id }: Entry): string {
  return `photos/${entryDate}_${id}.jpg`;
}

export function toBackupRecord(entry: Entry, photo: BackupPhoto | null): BackupRecord {
  return {
    id: entry.id,
    entryDate: entry.entryDate,
    note: entry.note,
    angleDeg: entry.angleDeg,
    detectedAngleDeg: entry.detectedAngleDeg,
    direction: entry.direction,
    confidence: entry.confidence,
    createdAt: entry.createdAt,
    updatedAt: entry.updatedAt,
    photoWidth: entry.photoWidth,
    photoHeight: entry.photoHeight,
    isFavorite: entry.isFavorite,
    horizonY: entry.horizonY,
    horizonVisibleX: entry.horizonVisibleX,
    fingerprint: entry.fingerprint,
    photo,
  };
}

export function toEntry(fields: Omit<BackupRecord, 'photo'>): Entry {
  return {
    ...fields,
    ...getEntryPaths(fields.id),
    direction: getDirection(fields.angleDeg),
  };
}

export function encodeManifest(records: BackupRecord[], exportedAt: Date): Uint8Array {
  const manifest = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, entries: records };
  return new TextEncoder().encode(JSON.stringify(manifest, null, 2));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // The decoder drops a byte order mark. Without `fatal`, another encoding would garble notes.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (cause) {
    throw new InvalidBackupError('damaged', `${MANIFEST_NAME} is not UTF-8 JSON`, { cause });
  }
}

function parseRecords(values: unknown[]): Manifest {
  const recordsById = new Map<string, BackupRecord>();
  let invalidCount = 0;
  for (const value of values) {
    const result = v.safeParse(recordSchema, value, { abortEarly: true });
    if (!result.success) {
      invalidCount += 1;
      continue;
    }
    const record = result.output;
    const duplicate = recordsById.get(record.id);
    if (!duplicate || record.updatedAt > duplicate.updatedAt) recordsById.set(record.id, record);
  }
  return { records: [...recordsById.values()], invalidCount };
}

/** Throws `InvalidBackupError` unless `bytes` is a manifest that this version can import. */
export function decodeManifest(bytes: Uint8Array): Manifest {
  const json = parseJson(bytes);
  if (!v.is(headerSchema, json)) {
    throw new InvalidBackupError('foreign', `${MANIFEST_NAME} has no ${BACKUP_FORMAT} header`);
  }
  if (json.version > BACKUP_VERSION) {
    const message = `version ${json.version} exceeds ${BACKUP_VERSION}`;
    throw new InvalidBackupError('newerVersion', message);
  }
  if (!v.is(bodySchema, json)) throw new InvalidBackupError('damaged', 'entries is not an array');
  if (json.entries.length > MAX_BACKUP_ENTRY_COUNT) {
    const message = `Entry count ${json.entries.length} exceeds ${MAX_BACKUP_ENTRY_COUNT}`;
    throw new InvalidBackupError('tooLarge', message);
  }
  return parseRecords(json.entries);
}
