import { createEntry } from '../../../tests/support/createEntry';
import { createTiltSeries } from './tiltSeries';

const TODAY = '2027-01-10';

test('30 days have one bar a day, and omit older entries', () => {
  const entries = [
    createEntry({ entryDate: TODAY, angleDeg: 1 }),
    createEntry({ entryDate: '2026-12-12', angleDeg: -2 }),
    createEntry({ entryDate: '2026-12-11', angleDeg: 9 }),
  ];

  const { bars } = createTiltSeries(entries, 'month', TODAY);

  expect(bars.map((bar) => bar.entries.length)).toEqual([1, ...Array(28).fill(0), 1]);
});

test('opposite shots on one day show in both directions, and not as level', () => {
  const entries = [1.2, -1.2].map((angleDeg) => createEntry({ entryDate: TODAY, angleDeg }));

  expect(createTiltSeries(entries, 'month', TODAY).bars.at(-1).tiltsDeg).toEqual({
    level: null,
    clockwise: 1.2,
    counterclockwise: 1.2,
  });
});

test('a bar of two shots has the tilt of one of them, and not their average', () => {
  const entries = [1, 3].map((angleDeg) => createEntry({ entryDate: TODAY, angleDeg }));

  expect(createTiltSeries(entries, 'month', TODAY).bars.at(-1).tiltsDeg.counterclockwise).toBe(3);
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

test("a year's bar holds a week", () => {
  const entries = [
    createEntry({ entryDate: TODAY, angleDeg: 1 }),
    createEntry({ entryDate: '2027-01-04', angleDeg: 2 }),
    createEntry({ entryDate: '2027-01-03', angleDeg: 9 }),
  ];

  expect(createTiltSeries(entries, 'year', TODAY).bars.at(-1)).toMatchObject({
    startDate: '2027-01-04',
    endDate: TODAY,
    entries: entries.slice(0, 2),
  });
});

test('the oldest bar does not reach before the range', () => {
  const series = createTiltSeries([], 'year', TODAY);

  expect(series.bars[0].startDate).toBe(series.startDate);
});

test('the whole range starts with the oldest entry', () => {
  const series = createTiltSeries(
    [createEntry({ entryDate: '2017-05-01', angleDeg: 3 })],
    'all',
    TODAY,
  );

  expect(series.startDate).toBe('2017-05-01');
  expect(series.bars[0].tiltsDeg.counterclockwise).toBe(3);
});

test('an entry dated tomorrow in another time zone is included', () => {
  const entries = [createEntry({ entryDate: '2027-01-11', angleDeg: 3 })];

  expect(createTiltSeries(entries, 'month', TODAY).bars.at(-1).entries).toEqual(entries);
});

test('an entry dated far in the future does not move the range', () => {
  const currentEntry = createEntry({ entryDate: TODAY });
  const entries = [createEntry({ entryDate: '2999-01-01' }), currentEntry];

  expect(createTiltSeries(entries, 'month', TODAY).entries).toEqual([currentEntry]);
});
