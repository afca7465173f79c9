import { parseExifTimestamp } from './exifDate';

test('the date and the time are taken as written', () => {
  expect(parseExifTimestamp('2026:03:05 23:30:00')).toEqual({
    takenDate: '2026-03-05',
    takenTime: '23:30:00',
  });
});

test('a date without a valid time is kept', () => {
  expect(parseExifTimestamp('1975:08:02 99:99:99')).toEqual({
    takenDate: '1975-08-02',
    takenTime: null,
  });
});

test.each([
  undefined,
  '',
  '0000:00:00 00:00:00',
  '0001:01:01 00:00:00',
  '1970:01:01 01:00:00',
  '2026:02:31 10:00:00',
  '9999:12:31 10:00:00',
])('%p holds no date', (timestamp) => {
  expect(parseExifTimestamp(timestamp)).toEqual({ takenDate: null, takenTime: null });
});
