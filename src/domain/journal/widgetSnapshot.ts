import type { Entitlement } from '../billing/entitlement';
import { type Direction, formatShortTiltLabel, formatTiltLabel } from '../tilt/tilt';
import type { Entry } from './entry';

/** How a widget of any shape crops the image and what it draws over it. */
export interface WidgetPhotoLayout {
  aspectRatio: number;
  /** A point on the horizon, as fractions of the image's width and height. */
  focalX: number;
  focalY: number;
  /** Null if the image already contains the line. */
  lineAngleDeg: number | null;
  isBadgeAtTop: boolean;
}

export interface WidgetEntry extends Entry {
  focalPoint: { x: number; y: number };
}

/** What the home-screen widgets show. `targets/widget/WidgetSnapshot.swift` decodes it as JSON. */
export interface WidgetSnapshot {
  entryId: string | null;
  /** Relative to the widget's directory. */
  imagePath: string | null;
  photoLayout: WidgetPhotoLayout | null;
  label: string;
  /** Replaces `label` on a small widget. Null without an entry. */
  shortLabel: string | null;
  direction: Direction | null;
  locked: boolean;
  /** Epoch milliseconds at which the widget locks without the app being opened. */
  lockAt: number | null;
}

export const WIDGET_IMAGE_PATH = 'latest.jpg';

/** After an update, a snapshot of version 1.0.0 stays until the app is opened. It has no layout. */
export const DEFAULT_PHOTO_LAYOUT: WidgetPhotoLayout = {
  aspectRatio: 4 / 3,
  focalX: 0.5,
  focalY: 0.5,
  lineAngleDeg: null,
  isBadgeAtTop: false,
};

/** A badge at the bottom would cover a horizon below this fraction of the height. */
const LOW_HORIZON_Y = 0.6;

const EMPTY_SNAPSHOT: WidgetSnapshot = {
  entryId: null,
  imagePath: null,
  photoLayout: null,
  label: 'No horizon yet',
  shortLabel: null,
  direction: null,
  locked: false,
  lockAt: null,
};

export const LOCKED_SNAPSHOT: WidgetSnapshot = {
  ...EMPTY_SNAPSHOT,
  label: 'Unlock with the paid plan',
  locked: true,
};

/** Shown while the snapshot is unreadable. It must not tell a paying user to pay. */
export const PLACEHOLDER_SNAPSHOT: WidgetSnapshot = {
  ...EMPTY_SNAPSHOT,
  label: 'Your latest horizon',
};

function getPhotoLayout({
  photoWidth,
  photoHeight,
  focalPoint,
  angleDeg,
}: WidgetEntry): WidgetPhotoLayout {
  return {
    aspectRatio: photoWidth / photoHeight,
    focalX: focalPoint.x,
    focalY: focalPoint.y,
    lineAngleDeg: angleDeg,
    isBadgeAtTop: focalPoint.y > LOW_HORIZON_Y,
  };
}

export function deriveWidgetSnapshot(
  latestEntry: WidgetEntry | undefined,
  entitlement: Entitlement,
): WidgetSnapshot {
  if (!entitlement.active) return LOCKED_SNAPSHOT;

  // A subscription renews while the app is closed, so only a cancelled one has a deadline.
  const lockAt = entitlement.willRenew ? null : entitlement.expiresAt;
  if (!latestEntry) return { ...EMPTY_SNAPSHOT, lockAt };

  return {
    entryId: latestEntry.id,
    imagePath: WIDGET_IMAGE_PATH,
    photoLayout: getPhotoLayout(latestEntry),
    label: formatTiltLabel(latestEntry.angleDeg),
    shortLabel: formatShortTiltLabel(latestEntry.angleDeg),
    direction: latestEntry.direction,
    locked: false,
    lockAt,
  };
}

export function applyLockDeadline(snapshot: WidgetSnapshot, now: number): WidgetSnapshot {
  return snapshot.lockAt !== null && now >= snapshot.lockAt ? LOCKED_SNAPSHOT : snapshot;
}

/** Returns the deep link that a tap on the widget opens. */
export function getWidgetUrl({ entryId, locked }: WidgetSnapshot): string {
  if (locked) return 'evenline://paywall';
  return entryId === null ? 'evenline://' : `evenline://entry/${entryId}`;
}
