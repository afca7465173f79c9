import { createEntry } from '../../../tests/support/createEntry';
import { findRecord, rankEntries } from './records';

const ESTIMATE_FIELDS = { confidence: 0.31 };

const entries = [
  createEntry({ angleDeg: 0, ...ESTIMATE_FIELDS }),
  createEntry({ angleDeg: 2 }),
  createEntry({ angleDeg: -0.3 }),
  createEntry({ angleDeg: -6 }),
  createEntry({ angleDeg: 30, ...ESTIMATE_FIELDS }),
];

test.each([
  ['minTilt', -0.3],
  ['maxTilt', -6],
])('the %s day ignores estimates', (type, expectedAngleDeg) => {
  expect(findRecord(entries, type).angleDeg).toBe(expectedAngleDeg);
});

test('an estimate that the user has corrected can hold a record', () => {
  const corrected = createEntry({ angleDeg: 9, detectedAngleDeg: 8, ...ESTIMATE_FIELDS });

  expect(findRecord([...entries, corrected], 'maxTilt')).toBe(corrected);
});

test('estimates alone give no record', () => {
  expect(findRecord([createEntry(ESTIMATE_FIELDS)], 'minTilt')).toBeUndefined();
});

test('a ranking goes from the record outwards', () => {
  expect(rankEntries(entries, 'maxTilt').map(({ angleDeg }) => angleDeg)).toEqual([-6, 2, -0.3]);
});
