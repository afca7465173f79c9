import { createEntry } from '../../../tests/support/createEntry';
import { createTiltSeries } from './tiltSeries';

const TODAY = '2027-01-10';

test('30 days have one bar a day, and omit older entries', () => {
  const entries = [
    createEntry({ entryDate: TODAY, angleDeg: 1 }),
    createEntry({ entryDate: '2026-12-12', angleDeg: -2 }),
    createEntry({ entryDate: '2026-12-11', angleDeg: 9 }),
  ];

  expect(createTiltSeries(entries, 'month', TODAY).anglesDeg).toEqual([
    -2,
    ...Array(28).fill(null),
    1,
  ]);
});

test.each([
  ['month', 1],
  ['year', 2],
  ['all', 3],
] as const)('the range "%s" holds %d of three entries', (range, expectedCount) => {
  const entryDates = ['2027-01-09', '2026-06-01', '2020-06-01'];
  const entries = entryDates.map((entryDate) => createEntry({ entryDate }));

  expect(createTiltSeries(entries, range, TODAY).entries).toHaveLength(expectedCount);
});

test("a year's bar is the median of a week", () => {
  const entries = [
    createEntry({ entryDate: TODAY, angleDeg: 1 }),
    createEntry({ entryDate: '2027-01-04', angleDeg: 2 }),
    createEntry({ entryDate: '2027-01-03', angleDeg: 9 }),
  ];

  expect(createTiltSeries(entries, 'year', TODAY).anglesDeg.slice(-2)).toEqual([9, 1.5]);
});

test('the whole range starts with the oldest entry', () => {
  const series = createTiltSeries(
    [createEntry({ entryDate: '2017-05-01', angleDeg: 3 })],
    'all',
    TODAY,
  );

  expect(series.startDate).toBe('2017-05-01');
  expect(series.anglesDeg[0]).toBe(3);
});

test('an entry dated tomorrow in another time zone is included', () => {
  const entries = [createEntry({ entryDate: '2027-01-11', angleDeg: 3 })];

  expect(createTiltSeries(entries, 'month', TODAY).anglesDeg.at(-1)).toBe(3);
});

test('an entry dated far in the future does not move the range', () => {
  const currentEntry = createEntry({ entryDate: TODAY });
  const entries = [createEntry({ entryDate: '2999-01-01' }), currentEntry];

  expect(createTiltSeries(entries, 'month', TODAY).entries).toEqual([currentEntry]);
});
