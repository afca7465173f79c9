import { toByteSource } from '@/utils/byteSource';

import { listSegmentsUntilScan, MAX_SEGMENT_COUNT } from './jpegSegments';

const START = [0xff, 0xd8];
const APP1 = [0xff, 0xe1, 0, 4, 0xff, 0xd9];
const SCAN = [0xff, 0xda, 0, 3, 1];
const END = [0xff, 0xd9];

function listSegments(...parts) {
  return listSegmentsUntilScan(toByteSource(Uint8Array.from([...START, ...parts.flat()])));
}

test("skips a segment's content, and stops after the header of a scan", () => {
  expect(listSegments(APP1, SCAN, END)).toEqual([
    { marker: 0xe1, offset: 2, endOffset: 8 },
    { marker: 0xda, offset: 8, endOffset: 13 },
  ]);
});

test('stops after the end marker', () => {
  expect(listSegments(END, APP1)).toEqual([{ marker: 0xd9, offset: 2, endOffset: 4 }]);
});

test('skips padding before a marker', () => {
  expect(listSegments([0xff, 0xff], SCAN)).toEqual([{ marker: 0xda, offset: 4, endOffset: 9 }]);
});

test.each([
  ['a byte other than the prefix', [0x12, ...SCAN]],
  ['a reserved marker', [0xff, 0x34, 0, 2, ...SCAN]],
  ['a truncated length', [0xff, 0xe1, 0]],
  ['padding at the end of the file', [0xff, 0xff]],
])('stops before %s', (_description, bytes) => {
  expect(listSegments(APP1, bytes).map(({ marker }) => marker)).toEqual([0xe1]);
});

test('stops at MAX_SEGMENT_COUNT', () => {
  const parts = Array(MAX_SEGMENT_COUNT + 1).fill(APP1);

  expect(listSegments(...parts)).toHaveLength(MAX_SEGMENT_COUNT);
});
