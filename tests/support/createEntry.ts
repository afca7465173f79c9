import { randomUUID } from 'node:crypto';

import { getEntryPaths } from '@/domain/journal/storagePaths';
import { getDirection } from '@/domain/tilt/tilt';

/** Returns a consistent `Entry` in which `fields` override the defaults. */
export function createEntry({ id = randomUUID(), angleDeg = -2.3, ...fields } = {}) {
  return {
    id,
    entryDate: '2026-03-05',
    createdAt: 1000,
    updatedAt: 1000,
    ...getEntryPaths(id),
    photoWidth: 640,
    photoHeight: 480,
    angleDeg,
    detectedAngleDeg: angleDeg,
    direction: getDirection(angleDeg),
    confidence: 0.9,
    note: '',
    isFavorite: false,
    horizonY: null,
    horizonVisibleX: null,
    fingerprint: null,
    ...fields,
  };
}
