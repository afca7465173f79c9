import { shiftEntryDate, toEntryDate } from '../calendar/entryDate';
import type { Size } from '../photo/photoSize';
import { DIRECTIONS, getDirection, roundAngleDeg } from '../tilt/tilt';
import type { Entry } from './entry';
import {
  isAngle,
  isCalendarDate,
  isConfidence,
  isHorizonFraction,
  isTimestamp,
  type UncheckedRow,
} from './entryRow';
import { getEntryPaths, getFileName, type ImagePaths } from './storagePaths';

/** No photograph is older. */
const MIN_PLAUSIBLE_DATE = '1826-01-01';
/** What a decoder puts in place of bytes that are not UTF-8. */
const REPLACEMENT_CHARACTER = '\uFFFD';

export interface RepairedRow {
  entry: Entry;
  /** True if the date, angle or note may differ from what the user saved. */
  needsReview: boolean;
}

/** Only a whole path counts: a damaged length shifts both paths, and cuts the id in both alike. */
function getIdFromPath(row: UncheckedRow, column: keyof ImagePaths): string | null {
  const id = getFileName(String(row[column])).replace(/\.jpg$/, '');
  return row[column] === getEntryPaths(id)[column] ? id : null;
}

/**
 * A row holds its id three times: by itself and in both paths. Returns the copy that names one of
 * `photoPaths`, or else one that another copy confirms. Null means that the row is not an entry's.
 */
export function findRowId(row: UncheckedRow, photoPaths: ReadonlySet<string>): string | null {
  const ids = [row.id, getIdFromPath(row, 'photoPath'), getIdFromPath(row, 'thumbPath')].filter(
    (id): id is string => typeof id === 'string' && /^[\w-]+$/.test(id),
  );
  return (
    ids.find((id, index) => ids.includes(id, index + 1)) ??
    ids.find((id) => photoPaths.has(getEntryPaths(id).photoPath)) ??
    null
  );
}

function repairDate({ entryDate, createdAt, updatedAt }: UncheckedRow, today: string): string {
  const [creationDate, updateDate] = [createdAt, updatedAt].map((timestamp) =>
    isTimestamp(timestamp) ? toEntryDate(new Date(timestamp)) : null,
  );
  // The row's own time counts too, in case the clock is behind. One day ahead is a time zone.
  const latestDate = isCalendarDate(updateDate) && updateDate > today ? updateDate : today;
  const maxDate = shiftEntryDate(latestDate, 1);
  const isPlausible = (date: unknown): date is string =>
    isCalendarDate(date) && date >= MIN_PLAUSIBLE_DATE && date <= maxDate;
  return [entryDate, creationDate, updateDate].find(isPlausible) ?? today;
}

/** Returns null if neither the corrected nor the detected angle can be trusted. */
function repairAngle({ angleDeg, detectedAngleDeg, direction }: UncheckedRow): number | null {
  const isDirectionIntact = DIRECTIONS.some((name) => name === direction);
  const isTrusted = (angle: unknown): angle is number =>
    isAngle(angle) && (!isDirectionIntact || getDirection(angle) === direction);
  return [angleDeg, detectedAngleDeg].find(isTrusted) ?? null;
}

/** Returns a valid entry with every intact value of `row`, and the best substitute for the others. */
export function repairRow(
  row: UncheckedRow,
  { id, photoSize, today }: { id: string; photoSize: Size; today: string },
): RepairedRow {
  const trustedAngleDeg = repairAngle(row);
  const angleDeg = roundAngleDeg(trustedAngleDeg ?? 0);
  const createdAt = [row.createdAt, row.updatedAt].find(isTimestamp) ?? 0;
  const entry: Entry = {
    id,
    entryDate: repairDate(row, today),
    createdAt,
    updatedAt: isTimestamp(row.updatedAt) ? row.updatedAt : createdAt,
    ...getEntryPaths(id),
    photoWidth: photoSize.width,
    photoHeight: photoSize.height,
    angleDeg,
    detectedAngleDeg: isAngle(row.detectedAngleDeg) ? row.detectedAngleDeg : angleDeg,
    direction: getDirection(angleDeg),
    confidence: trustedAngleDeg !== null && isConfidence(row.confidence) ? row.confidence : 0,
    note: typeof row.note === 'string' ? row.note : '',
    // A row that version 1 wrote ends before these four.
    isFavorite: row.isFavorite === 1,
    horizonY: isHorizonFraction(row.horizonY) ? row.horizonY : null,
    horizonVisibleX: isHorizonFraction(row.horizonVisibleX) ? row.horizonVisibleX : null,
    fingerprint: typeof row.fingerprint === 'string' ? row.fingerprint : null,
  };
  const needsReview =
    entry.entryDate !== row.entryDate ||
    entry.angleDeg !== row.angleDeg ||
    entry.note !== row.note ||
    entry.note.includes(REPLACEMENT_CHARACTER);
  return { entry, needsReview };
}
