import { parseEntryDate, shiftEntryDate } from '@/domain/calendar/entryDate';
import type { Entry } from '@/domain/journal/entry';
import { getEntryPaths } from '@/domain/journal/storagePaths';
import { getDirection, roundAngleDeg } from '@/domain/tilt/tilt';

import { createRandomGenerator } from '../scenes/random';
import type { SceneOptions } from '../scenes/renderScene';

/** A larger journal repeats its scenes, because each takes a tenth of a second to render. */
const SCENE_COUNT = 23;
const SCENE_KINDS = ['sea', 'ridge', 'sea', 'skyline', 'ridge'] as const;
const SCENE_SIZES = [
  { width: 960, height: 720 },
  { width: 1020, height: 680 },
  { width: 720, height: 960 },
  { width: 1120, height: 630 },
  { width: 960, height: 720 },
  { width: 820, height: 820 },
  { width: 1680, height: 420 },
  { width: 630, height: 1120 },
] as const;
const HORIZON_YS = [0.68, 0.33, 0.85, 0.58, 0.15, 0.76, 0.44, 0.24, 0.62] as const;
const LEVEL_SCENE_INTERVAL = 7;
const FAVORITE_INTERVAL = 9;
const ESTIMATE_INTERVAL = 11;
const ESTIMATE_CONFIDENCE = 0.45;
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
export function getSampleScene(index: number): Required<SceneOptions> {
  const seed = index % SCENE_COUNT;
  const getRandom = createRandomGenerator(seed);
  const isLevel = seed % LEVEL_SCENE_INTERVAL === 2;
  return {
    kind: SCENE_KINDS[seed % SCENE_KINDS.length] ?? 'sea',
    angleDeg: isLevel ? 0 : roundAngleDeg(getRandom(-2.4, 1.2) + getRandom(-2.4, 1.2)),
    ...(SCENE_SIZES[seed % SCENE_SIZES.length] ?? SCENE_SIZES[0]),
    horizonY: HORIZON_YS[seed % HORIZON_YS.length] ?? 0.5,
    seed,
  };
}

/** Returns the sample entry at `index` in wall order. Index 0 is dated the day before `today`. */
export function createSampleEntry(index: number, today: string): Entry {
  const { angleDeg, horizonY, width, height } = getSampleScene(index);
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
    confidence: index % ESTIMATE_INTERVAL === 5 ? ESTIMATE_CONFIDENCE : 1,
    note: NOTES[index % NOTES.length] ?? '',
    isFavorite: index % FAVORITE_INTERVAL === 3,
    horizonY,
    horizonVisibleX: 0.5,
    fingerprint: null,
  };
}
