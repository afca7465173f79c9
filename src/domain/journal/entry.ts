import type { Size } from '../photo/photoSize';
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
}

/** Newest date first, then newest creation time. Matches the `entries_wall_order` index. */
export function compareWallOrder(left: Entry, right: Entry): number {
  if (left.entryDate !== right.entryDate) return left.entryDate > right.entryDate ? -1 : 1;
  return right.createdAt - left.createdAt;
}

export function isAdjusted(entry: Pick<Entry, 'angleDeg' | 'detectedAngleDeg'>): boolean {
  return entry.angleDeg !== entry.detectedAngleDeg;
}

export function getPhotoSize(entry: Entry): Size {
  return { width: entry.photoWidth, height: entry.photoHeight };
}
