import { parseEntryDate, shiftEntryDate } from '@/domain/calendar/entryDate';
import type { Entry } from '@/domain/journal/entry';
import { getEntryPaths } from '@/domain/journal/storagePaths';
import { getDirection, roundAngleDeg } from '@/domain/tilt/tilt';

import { createRandomGenerator } from '../scenes/random';
import type { SceneOptions } from '../scenes/renderScene';

/** A larger journal repeats its scenes, because each takes a tenth of a second to render. */
const SCENE_COUNT = 23;
const SCENE_KINDS = ['sea', 'ridge', 'sea', 'skyline', 'ridge'] as const;
const LEVEL_SCENE_INTERVAL = 7;
/** One day is left without an entry after this many. */
const STREAK_LENGTH = 23;

const NOTES = [
  'Cold, still, and nobody else out yet.',
  'First walk after the storm',
  '',
  'Café on the pier, then the long way home.',
  'Windy. Stayed until the light went and the tide took the last of the sand.',
  'Fog lifted for about a minute',
  '',
  'From the ferry 🌊',
];

/** Returns the scene of the sample entry at `index`. Most lean slightly clockwise. */
export function getSampleScene(index: number): SceneOptions {
  const seed = index % SCENE_COUNT;
  const getRandom = createRandomGenerator(seed);
  const isLevel = seed % LEVEL_SCENE_INTERVAL === 2;
  return {
    kind: SCENE_KINDS[seed % SCENE_KINDS.length] ?? 'sea',
    angleDeg: isLevel ? 0 : roundAngleDeg(getRandom(-2.4, 1.2) + getRandom(-2.4, 1.2)),
    width: 960,
    height: 720,
    seed,
  };
}

/** Returns the sample entry at `index` in wall order. Index 0 is dated the day before `today`. */
export function createSampleEntry(index: number, today: string): Entry {
  const { angleDeg, width, height } = getSampleScene(index);
  const id = `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
  const entryDate = shiftEntryDate(today, -1 - index - Math.floor(index / STREAK_LENGTH));
  const createdAt = parseEntryDate(entryDate).getTime();
  return {
    id,
    entryDate,
    createdAt,
    updatedAt: createdAt,
    ...getEntryPaths(id),
    photoWidth: width,
    photoHeight: height,
    angleDeg,
    detectedAngleDeg: angleDeg,
    direction: getDirection(angleDeg),
    confidence: 1,
    note: NOTES[index % NOTES.length] ?? '',
    isFavorite: false,
    horizonY: 0.5,
    horizonVisibleX: 0.5,
    fingerprint: null,
  };
}
