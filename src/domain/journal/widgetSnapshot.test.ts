import { createEntry } from '../../../tests/support/createEntry';
import { type Entitlement, FREE_ENTITLEMENT } from '../billing/entitlement';
import { applyLockDeadline, deriveWidgetSnapshot, LOCKED_SNAPSHOT } from './widgetSnapshot';

const ENTRY = {
  ...createEntry({ id: 'entry-1', angleDeg: -2.3, photoWidth: 600, photoHeight: 400 }),
  focalPoint: { x: 0.4, y: 0.3 },
};
const EXPIRES_AT = 5000;
const RENEWING: Entitlement = {
  ...FREE_ENTITLEMENT,
  tier: 'monthly',
  active: true,
  expiresAt: EXPIRES_AT,
  willRenew: true,
};
const CANCELLED: Entitlement = { ...RENEWING, willRenew: false };
const LIFETIME: Entitlement = { ...CANCELLED, tier: 'lifetime', expiresAt: null };

describe('deriveWidgetSnapshot', () => {
  test('describes the latest entry of a paid user', () => {
    expect(deriveWidgetSnapshot(ENTRY, RENEWING)).toEqual({
      entryId: 'entry-1',
      imagePath: 'latest.jpg',
      photoLayout: {
        aspectRatio: 1.5,
        focalX: 0.4,
        focalY: 0.3,
        lineAngleDeg: -2.3,
        isBadgeAtTop: false,
      },
      label: 'Tilted 2.3 degrees clockwise',
      shortLabel: '2.3°',
      direction: 'clockwise',
      locked: false,
      lockAt: null,
    });
  });

  test('moves the badge to the top for a low horizon', () => {
    const entry = { ...ENTRY, focalPoint: { x: 0.5, y: 0.85 } };

    expect(deriveWidgetSnapshot(entry, RENEWING).photoLayout.isBadgeAtTop).toBe(true);
  });

  test("reveals nothing of a free user's entry", () => {
    expect(deriveWidgetSnapshot(ENTRY, FREE_ENTITLEMENT)).toEqual(LOCKED_SNAPSHOT);
  });

  test('locks for a free user without entries', () => {
    expect(deriveWidgetSnapshot(undefined, FREE_ENTITLEMENT).locked).toBe(true);
  });

  test('sets lockAt to the expiry of a cancelled subscription', () => {
    expect(deriveWidgetSnapshot(ENTRY, CANCELLED).lockAt).toBe(EXPIRES_AT);
  });

  test('sets lockAt on an empty journal too', () => {
    expect(deriveWidgetSnapshot(undefined, CANCELLED).lockAt).toBe(EXPIRES_AT);
  });

  test('sets no lockAt for a lifetime purchase', () => {
    expect(deriveWidgetSnapshot(ENTRY, LIFETIME).lockAt).toBeNull();
  });
});

describe('applyLockDeadline', () => {
  const snapshot = deriveWidgetSnapshot(ENTRY, CANCELLED);

  test('keeps the snapshot before lockAt', () => {
    expect(applyLockDeadline(snapshot, EXPIRES_AT - 1)).toBe(snapshot);
  });

  test('locks at lockAt', () => {
    expect(applyLockDeadline(snapshot, EXPIRES_AT)).toEqual(LOCKED_SNAPSHOT);
  });

  test('keeps a renewing subscription unlocked after its expiry', () => {
    expect(applyLockDeadline(deriveWidgetSnapshot(ENTRY, RENEWING), EXPIRES_AT + 1).locked).toBe(
      false,
    );
  });
});
