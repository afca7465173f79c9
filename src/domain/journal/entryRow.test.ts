import { createEntry } from '../../../tests/support/createEntry';
import { ENTRY_COLUMNS, findInvalidColumn, toUncheckedRow } from './entryRow';

function createRow(fields = {}) {
  return { ...createEntry({ angleDeg: -2.3 }), isFavorite: 0, ...fields };
}

test.each([
  ['entryDate', '2024-02-29'],
  ['createdAt', 0],
  ['detectedAngleDeg', 45],
  ['horizonY', 1.2],
  ['note', '\0'],
])('accepts %s %j', (column, value) => {
  expect(findInvalidColumn(createRow({ [column]: value }))).toBeNull();
});

test.each([
  ['id', 7],
  ['entryDate', '2027-81-03'],
  ['entryDate', '2027-02-29'],
  ['entryDate', '2027-04-31'],
  ['createdAt', 1e20],
  ['updatedAt', null],
  ['photoPath', '../other.jpg'],
  ['thumbPath', 'thumbnails/other.jpg'],
  ['photoWidth', 0],
  ['photoHeight', 480.5],
  ['angleDeg', -Infinity],
  ['detectedAngleDeg', '2.3'],
  ['direction', 'level'],
  ['confidence', 1.1],
  ['note', null],
  ['isFavorite', 2],
  ['horizonY', 1e300],
  ['horizonVisibleX', ''],
  ['fingerprint', 0],
])('rejects %s %j', (column, value) => {
  expect(findInvalidColumn(createRow({ [column]: value }))).toBe(column);
});

test('toUncheckedRow follows the order of ENTRY_COLUMNS', () => {
  const expectedPairs = ENTRY_COLUMNS.map((column) => [column, column]);

  expect(Object.entries(toUncheckedRow(ENTRY_COLUMNS))).toEqual(expectedPairs);
});
