import * as fc from 'fast-check';

import { createEntry } from '../../../tests/support/createEntry';
import { ENTRY_COLUMNS, findInvalidColumn } from './entryRow';
import { findRowId, repairRow } from './repairRow';

const CREATION_TIME = new Date(2026, 2, 7, 12).getTime();
const ENTRY = createEntry({
  id: 'first',
  entryDate: '2026-03-05',
  createdAt: CREATION_TIME,
  updatedAt: CREATION_TIME,
  angleDeg: -2.5,
  detectedAngleDeg: -2.3,
  note: 'Windy',
});

function repairFields(fields, today = '2027-01-10') {
  const photoSize = { width: ENTRY.photoWidth, height: ENTRY.photoHeight };
  return repairRow({ ...ENTRY, isFavorite: 0, ...fields }, { id: ENTRY.id, photoSize, today });
}

describe('findRowId', () => {
  test.each(['id', 'photoPath', 'thumbPath'])('outvotes a damaged %s', (column) => {
    const row = { ...ENTRY, [column]: ENTRY[column].replace('first', 'firsu') };

    expect(findRowId(row, new Set())).toBe('first');
  });

  test('takes the only copy that names a photo', () => {
    expect(findRowId({ id: 'first' }, new Set([ENTRY.photoPath]))).toBe('first');
  });

  test('ignores two paths that a damaged length has cut alike', () => {
    const row = { id: 'first', photoPath: 'photos/fir', thumbPath: 'st.jpgthumbnails/fir' };

    expect(findRowId(row, new Set([ENTRY.photoPath]))).toBe('first');
  });

  test('rejects a record that is not an entry', () => {
    expect(findRowId({ id: 'table' }, new Set([ENTRY.photoPath]))).toBeNull();
  });
});

describe('repairRow', () => {
  test.each([{}, { photoPath: 'qhotos/first.jpg' }, { direction: 'clockwisd' }, { updatedAt: '' }])(
    'restores the entry exactly from %j',
    (fields) => {
      expect(repairFields(fields)).toEqual({ entry: ENTRY, needsReview: false });
    },
  );

  test.each(['2026-83-05', '2826-03-05', '0026-03-05', null])(
    'replaces the date %j with the day of creation',
    (entryDate) => {
      const expectedRow = { entry: { entryDate: '2026-03-07' }, needsReview: true };
      expect(repairFields({ entryDate })).toMatchObject(expectedRow);
    },
  );

  test('keeps the date when the clock is in 1970', () => {
    expect(repairFields({}, '1970-01-01').entry.entryDate).toBe('2026-03-05');
  });

  test.each([1e300, 2.5])('replaces the angle %j with the detected one', (angleDeg) => {
    const expectedRow = { entry: { angleDeg: -2.3 }, needsReview: true };
    expect(repairFields({ angleDeg })).toMatchObject(expectedRow);
  });

  test('has no confidence in a row that has lost both angles', () => {
    const { entry } = repairFields({ angleDeg: null, detectedAngleDeg: null });

    expect(entry).toMatchObject({ angleDeg: 0, confidence: 0 });
  });

  test('asks for a review of a note with undecodable bytes', () => {
    expect(repairFields({ note: 'Win\uFFFDy' }).needsReview).toBe(true);
  });

  test('returns a valid entry for any values', () => {
    const values = fc.oneof(fc.double(), fc.maxSafeInteger(), fc.string(), fc.constant(null));
    const rows = fc.dictionary(fc.constantFrom(...ENTRY_COLUMNS), values);
    fc.assert(
      fc.property(rows, (fields) => {
        const { entry } = repairFields(fields);
        expect(findInvalidColumn({ ...entry, isFavorite: Number(entry.isFavorite) })).toBeNull();
      }),
      { seed: 11, numRuns: 1000 },
    );
  });
});
