import { maxTime } from 'date-fns/constants';

import { getDirection, MAX_TILT_DEG } from '../tilt/tilt';
import type { Entry } from './entry';
import { getEntryPaths } from './storagePaths';

/** In the table's order, which is also the order of the values in a record of the database file. */
export const ENTRY_COLUMNS = [
  'id',
  'entryDate',
  'createdAt',
  'updatedAt',
  'photoPath',
  'thumbPath',
  'photoWidth',
  'photoHeight',
  'angleDeg',
  'detectedAngleDeg',
  'direction',
  'confidence',
  'note',
  'isFavorite',
  'horizonY',
  'horizonVisibleX',
  'fingerprint',
] as const satisfies (keyof Entry)[];

export type EntryColumn = (typeof ENTRY_COLUMNS)[number];

/** A row as it was read. In a damaged file, any column can hold any value. */
export type UncheckedRow = Record<EntryColumn, unknown>;

const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
const MAX_JPEG_SIDE_PX = 65_535;
/** A steep horizon can cross the centre column outside the photo, so this is more than 1. */
const MAX_HORIZON_FRACTION = 100;

/** `values` are in the order of `ENTRY_COLUMNS`. On Hermes, a literal is faster than a loop. */
export function toUncheckedRow(values: unknown[]): UncheckedRow {
  return {
    id: values[0],
    entryDate: values[1],
    createdAt: values[2],
    updatedAt: values[3],
    photoPath: values[4],
    thumbPath: values[5],
    photoWidth: values[6],
    photoHeight: values[7],
    angleDeg: values[8],
    detectedAngleDeg: values[9],
    direction: values[10],
    confidence: values[11],
    note: values[12],
    isFavorite: values[13],
    horizonY: values[14],
    horizonVisibleX: values[15],
    fingerprint: values[16],
  };
}

function isNumberBetween(value: unknown, min: number, max: number): value is number {
  return typeof value === 'number' && value >= min && value <= max;
}

export function isCalendarDate(value: unknown): value is string {
  if (typeof value !== 'string' || !DATE_PATTERN.test(value)) return false;
  const day = Number(value.slice(8));
  // A day past the end of its month rolls over, or does not parse.
  return day <= 28 || new Date(value).getUTCDate() === day;
}

export function isTimestamp(value: unknown): value is number {
  return isNumberBetween(value, -maxTime, maxTime);
}

export function isPhotoSide(value: unknown): value is number {
  return isNumberBetween(value, 1, MAX_JPEG_SIDE_PX) && Number.isInteger(value);
}

export function isAngle(value: unknown): value is number {
  return isNumberBetween(value, -MAX_TILT_DEG, MAX_TILT_DEG);
}

export function isConfidence(value: unknown): value is number {
  return isNumberBetween(value, 0, 1);
}

export function isHorizonFraction(value: unknown): value is number {
  return isNumberBetween(value, -MAX_HORIZON_FRACTION, MAX_HORIZON_FRACTION);
}

/** Returns the first column of `row` whose value no entry can have, or null if the row is valid. */
export function findInvalidColumn(row: UncheckedRow): EntryColumn | null {
  if (typeof row.id !== 'string') return 'id';
  const { photoPath, thumbPath } = getEntryPaths(row.id);
  if (!isCalendarDate(row.entryDate)) return 'entryDate';
  if (!isTimestamp(row.createdAt)) return 'createdAt';
  if (!isTimestamp(row.updatedAt)) return 'updatedAt';
  if (row.photoPath !== photoPath) return 'photoPath';
  if (row.thumbPath !== thumbPath) return 'thumbPath';
  if (!isPhotoSide(row.photoWidth)) return 'photoWidth';
  if (!isPhotoSide(row.photoHeight)) return 'photoHeight';
  if (!isAngle(row.angleDeg)) return 'angleDeg';
  if (!isAngle(row.detectedAngleDeg)) return 'detectedAngleDeg';
  if (row.direction !== getDirection(row.angleDeg)) return 'direction';
  if (!isConfidence(row.confidence)) return 'confidence';
  if (typeof row.note !== 'string') return 'note';
  if (row.isFavorite !== 0 && row.isFavorite !== 1) return 'isFavorite';
  if (row.horizonY !== null && !isHorizonFraction(row.horizonY)) return 'horizonY';
  if (row.horizonVisibleX !== null && !isHorizonFraction(row.horizonVisibleX)) {
    return 'horizonVisibleX';
  }
  if (row.fingerprint !== null && typeof row.fingerprint !== 'string') return 'fingerprint';
  return null;
}
