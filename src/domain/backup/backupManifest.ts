import * as v from '@badrap/valita';

import { addFallback, allowMissing, createEnumSchema, STRIP_UNKNOWN_KEYS } from '@/utils/schemas';

import type { Entry } from '../journal/entry';
import { entryDateSchema } from '../journal/entryDateSchema';
import {
  isAngle,
  isConfidence,
  isHorizonFraction,
  isPhotoSide,
  isTimestamp,
} from '../journal/entryRow';
import { getEntryPaths } from '../journal/storagePaths';
import { DIRECTIONS, getDirection, roundAngleDeg } from '../tilt/tilt';
import { InvalidBackupError } from './backupErrors';
import { parseManifestJson } from './manifestJson';

export const MANIFEST_NAME = 'journal.json';
export const MAX_BACKUP_ENTRY_COUNT = 50_000;
/** A record has 19 values. */
export const MAX_MANIFEST_VALUE_COUNT = 24 * MAX_BACKUP_ENTRY_COUNT;

const BACKUP_FORMAT = 'evenline-backup';
const BACKUP_VERSION = 2;
const FINGERPRINT_PATTERN = /^[0-9a-f]{64}$/;
/** RFC 9562: versions 1 to 8, and the nil and max UUIDs. */
const UUID_PATTERN =
  /^([\da-f]{8}-[\da-f]{4}-[1-8][\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}|0{8}(-0{4}){3}-0{12}|f{8}(-f{4}){3}-f{12})$/i;

const idSchema = v
  .string()
  .assert((id) => UUID_PATTERN.test(id))
  .map((id) => id.toLowerCase());
const fingerprintSchema = v.string().assert((text) => FINGERPRINT_PATTERN.test(text));

// The predicates are the database's, so that no import writes a row that launch would refuse.
const timestampSchema = v.number().assert(isTimestamp);
const photoSideSchema = v.number().assert(isPhotoSide);
const angleSchema = v.number().assert(isAngle).map(roundAngleDeg);
const horizonSchema = addFallback(v.number().assert(isHorizonFraction), null);

const photoSchema = v.object({
  /** Relative to the manifest. Only ever a key into the archive's index, never a file path. */
  name: v.string(),
  /** Detects a photo that changed while the backup was unzipped, which the zip's own cannot. */
  crc32: v.number(),
});

/** The merge repairs a date in the future and a note that is too long, so they are valid here. */
const recordSchema = v.object({
  /** The only value of an archive that becomes part of a path. */
  id: idSchema,
  entryDate: entryDateSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  photoWidth: photoSideSchema,
  photoHeight: photoSideSchema,
  angleDeg: angleSchema,
  detectedAngleDeg: angleSchema,
  /** For people who read the file. Import derives it from `angleDeg`. */
  direction: addFallback(createEnumSchema(DIRECTIONS), 'level'),
  confidence: v.number().assert(isConfidence),
  note: allowMissing(v.string()).map((note) => note ?? ''),
  // Version 1 lacks these four. Background analysis fills in a null.
  isFavorite: v.boolean().optional(() => false),
  horizonY: horizonSchema,
  horizonVisibleX: horizonSchema,
  fingerprint: addFallback(fingerprintSchema, null),
  /** Null if the photo file was missing or damaged at export. */
  photo: photoSchema.nullable(),
});

/** The part of the manifest that every version keeps. */
const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.number().assert((version) => Number.isInteger(version) && version >= 1),
});
const bodySchema = v.object({ entries: v.array(v.unknown()) });

export type BackupPhoto = v.Infer<typeof photoSchema>;
export type BackupRecord = v.Infer<typeof recordSchema>;

/** What an entry and its record have in common. */
type SharedFields = Omit<BackupRecord, 'photo'>;

export interface ImportedRecord extends BackupRecord {
  /** The format version of its manifest. */
  version: number;
}

export interface Manifest {
  records: ImportedRecord[];
  /** Records that failed validation. They do not prevent the import of the others. */
  invalidCount: number;
}

export function getBackupPhotoName({ entryDate, id }: Entry): string {
  return `photos/${entryDate}_${id}.jpg`;
}

function pickSharedFields(source: SharedFields): SharedFields {
  return {
    id: source.id,
    entryDate: source.entryDate,
    note: source.note,
    angleDeg: source.angleDeg,
    detectedAngleDeg: source.detectedAngleDeg,
    direction: getDirection(source.angleDeg),
    confidence: source.confidence,
    createdAt: source.createdAt,
    updatedAt: source.updatedAt,
    photoWidth: source.photoWidth,
    photoHeight: source.photoHeight,
    isFavorite: source.isFavorite,
    horizonY: source.horizonY,
    horizonVisibleX: source.horizonVisibleX,
    fingerprint: source.fingerprint,
  };
}

export function toBackupRecord(entry: Entry, photo: BackupPhoto | null): BackupRecord {
  return { ...pickSharedFields(entry), photo };
}

export function toEntry(record: BackupRecord): Entry {
  return { ...pickSharedFields(record), ...getEntryPaths(record.id) };
}

export function encodeManifest(records: BackupRecord[], exportedAt: Date): Uint8Array {
  const manifest = { format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, entries: records };
  return new TextEncoder().encode(JSON.stringify(manifest, null, 2));
}

function parseRecords(values: unknown[], version: number): Manifest {
  const records = values.flatMap((value) => {
    const result = recordSchema.try(value, STRIP_UNKNOWN_KEYS);
    return result.ok ? [{ ...result.value, version }] : [];
  });
  if (records.length === 0 && values.length > 0) {
    throw new InvalidBackupError('invalidRecords', `All ${values.length} records are invalid`);
  }
  return { records, invalidCount: values.length - records.length };
}

/** Throws `InvalidBackupError` unless `bytes` is a manifest that this version can import. */
export function decodeManifest(bytes: Uint8Array): Manifest {
  const json = parseManifestJson(bytes);
  const header = headerSchema.try(json, STRIP_UNKNOWN_KEYS);
  if (!header.ok) {
    throw new InvalidBackupError('foreign', `${MANIFEST_NAME} has no ${BACKUP_FORMAT} header`);
  }
  const { version } = header.value;
  if (version > BACKUP_VERSION) {
    const message = `version ${version} exceeds ${BACKUP_VERSION}`;
    throw new InvalidBackupError('newerVersion', message);
  }
  const body = bodySchema.try(json, STRIP_UNKNOWN_KEYS);
  if (!body.ok) throw new InvalidBackupError('invalidRecords', 'entries is not an array');
  const { entries } = body.value;
  if (entries.length > MAX_BACKUP_ENTRY_COUNT) {
    const message = `Entry count ${entries.length} exceeds ${MAX_BACKUP_ENTRY_COUNT}`;
    throw new InvalidBackupError('tooLarge', message);
  }
  return parseRecords(entries, version);
}
