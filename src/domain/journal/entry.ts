import type { Size } from '../photo/photoSize';
import { MIN_MEASUREMENT_CONFIDENCE } from '../tilt/confidence';
import type { Direction } from '../tilt/tilt';

export interface Entry {
  id: string;
  /** Local calendar date, YYYY-MM-DD. */
  entryDate: string;
  createdAt: number;
  updatedAt: number;
  /** Relative to the documents directory, which moves when iOS updates the app. */
  photoPath: string;
  thumbPath: string;
  photoWidth: number;
  photoHeight: number;
  /** Includes the user's correction. Positive means that the right end is higher. */
  angleDeg: number;
  detectedAngleDeg: number;
  direction: Direction;
  confidence: number;
  note: string;
  isFavorite: boolean;
  /** The horizon's height at the centre column, as a fraction of `photoHeight` from the top. */
  horizonY: number | null;
  /** Where the horizon is least obstructed, as a fraction of `photoWidth` from the left. */
  horizonVisibleX: number | null;
  /** Identifies the photo by its pixels. Null, like the two above, until the photo is analysed. */
  fingerprint: string | null;
}

/** What the user can change on a saved entry. */
export type EntryEdit = Partial<
  Pick<Entry, 'entryDate' | 'note' | 'angleDeg' | 'horizonY' | 'horizonVisibleX' | 'isFavorite'>
>;

/** Newest date first, then newest creation time. Matches the `entries_wall_order` index. */
export function compareWallOrder(left: Entry, right: Entry): number {
  if (left.entryDate !== right.entryDate) return left.entryDate > right.entryDate ? -1 : 1;
  return right.createdAt - left.createdAt;
}

export function isAdjusted(entry: Pick<Entry, 'angleDeg' | 'detectedAngleDeg'>): boolean {
  return entry.angleDeg !== entry.detectedAngleDeg;
}

/** An angle that the user has corrected is no longer an estimate. */
export function isEstimate(
  entry: Pick<Entry, 'angleDeg' | 'detectedAngleDeg' | 'confidence'>,
): boolean {
  return entry.confidence < MIN_MEASUREMENT_CONFIDENCE && !isAdjusted(entry);
}

export function getPhotoSize(entry: Entry): Size {
  return { width: entry.photoWidth, height: entry.photoHeight };
}
