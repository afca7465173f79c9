import type { Entitlement } from '../billing/entitlement';
import type { Size } from '../photo/photoSize';
import { type Direction, formatShortTiltLabel, formatTiltLabel } from '../tilt/tilt';
import type { Entry } from './entry';

/** What the home-screen widgets show. `targets/widget/WidgetSnapshot.swift` decodes it as JSON. */
export interface WidgetSnapshot {
  entryId: string | null;
  /** Relative to the widget's directory. */
  imagePath: string | null;
  label: string;
  /** Replaces `label` on a small widget. Null without an entry. */
  shortLabel: string | null;
  direction: Direction | null;
  locked: boolean;
  /** Epoch milliseconds at which the widget locks without the app being opened. */
  lockAt: number | null;
}

export const WIDGET_IMAGE_PATH = 'latest.jpg';

/** In pixels. Android needs a known aspect ratio, and iOS rejects images above about 2 MP. */
export const WIDGET_IMAGE_SIZE: Size = { width: 800, height: 600 };

const EMPTY_SNAPSHOT: WidgetSnapshot = {
  entryId: null,
  imagePath: null,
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

export function deriveWidgetSnapshot(
  latestEntry: Entry | undefined,
  entitlement: Entitlement,
): WidgetSnapshot {
  if (!entitlement.active) return LOCKED_SNAPSHOT;

  // A subscription renews while the app is closed, so only a cancelled one has a deadline.
  const lockAt = entitlement.willRenew ? null : entitlement.expiresAt;
  if (!latestEntry) return { ...EMPTY_SNAPSHOT, lockAt };

  return {
    entryId: latestEntry.id,
    imagePath: WIDGET_IMAGE_PATH,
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
