import { parseExifDate } from './exifDate';

test('the calendar date is taken as written', () => {
  expect(parseExifDate('2026:03:05 23:30:00')).toBe('2026-03-05');
});

test.each([undefined, '', '0000:00:00 00:00:00', '2026:02:31 10:00:00'])(
  '%p holds no date',
  (timestamp) => {
    expect(parseExifDate(timestamp)).toBeNull();
  },
);
