import { formatByteCount } from './formatByteCount';

test.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1 MB'],
  [980_000_000, '980 MB'],
  [999_600_000, '1 GB'],
  [8_740_000_000, '8.7 GB'],
])('%i bytes read "%s"', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});
