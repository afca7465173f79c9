import { createEntry } from '../../../tests/support/createEntry';
import { countByDirection, getLean, getStreak, getTypicalTilt } from './statistics';

function createEntries(anglesDeg) {
  return anglesDeg.map((angleDeg) => createEntry({ angleDeg }));
}

test('the typical tilt is the median distance from level', () => {
  expect(getTypicalTilt(createEntries([-1, 2, -3, 40]))).toBe(2.5);
});

test('no entries have no typical tilt', () => {
  expect(getTypicalTilt([])).toBeNull();
});

test('a level shot is one whose badge reads Level', () => {
  expect(countByDirection(createEntries([0, -0.04, 0.05])).level).toBe(2);
});

test.each([
  ['includes today', ['2027-01-10', '2027-01-09'], 2],
  ['survives until today ends', ['2027-01-09', '2027-01-08'], 2],
  ['stops at a missed day', ['2027-01-10', '2027-01-08'], 1],
  ['counts a day once', ['2027-01-10', '2027-01-10'], 1],
  ['is 0 after a missed yesterday', ['2027-01-08'], 0],
])('the streak %s', (_description, entryDates, expectedStreak) => {
  const entries = entryDates.map((entryDate) => createEntry({ entryDate }));

  expect(getStreak(entries, '2027-01-10')).toBe(expectedStreak);
});

test('six entries are too few for a lean', () => {
  expect(getLean(createEntries(Array(6).fill(-1)))).toEqual({
    type: 'tooFewEntries',
    missingCount: 1,
  });
});

test('seven clockwise entries are a lean', () => {
  expect(getLean(createEntries(Array(7).fill(-0.6)))).toEqual({ type: 'leaning', angleDeg: -0.6 });
});

test('a small majority is not a lean', () => {
  expect(getLean(createEntries([-1, -1, -1, -1, -1, 1, 1, 1]))).toEqual({ type: 'balanced' });
});
