import { createTimestampConverter } from './localTime';

test.each([
  ['in winter', 'Europe/London', '2027-03-27T20:00', '2027-03-27T20:00Z'],
  ['on the first day of summer time', 'Europe/London', '2027-03-28T20:00', '2027-03-28T19:00Z'],
  ['on the evening before a change', 'Australia/Sydney', '2027-04-03T20:00', '2027-04-03T09:00Z'],
  ['just after a change', 'America/New_York', '2027-03-14T04:00', '2027-03-14T08:00Z'],
  ['at midnight', 'Asia/Kolkata', '2027-01-10T00:00', '2027-01-09T18:30Z'],
  ['in an hour that is skipped', 'Europe/Paris', '2027-03-28T02:30', '2027-03-28T01:30Z'],
])('converts a local time %s', (_case, timeZone, localDateTime, expected) => {
  expect(createTimestampConverter(timeZone)(localDateTime)).toBe(Date.parse(expected));
});
