import * as fc from 'fast-check';

import { createDatabaseFile, PAGE_BYTES } from '../../../tests/support/databaseFile';
import { scanRecords } from './scanRecords';

async function createTable(values) {
  const database = createDatabaseFile();
  await database.openConnection();
  database.sqlite.exec('PRAGMA secure_delete = ON; CREATE TABLE items (value); BEGIN');
  for (const value of values) database.sqlite.run('INSERT INTO items VALUES (?)', [value]);
  database.sqlite.exec('COMMIT');
  return database;
}

async function scanValues(database) {
  return scanRecords(await database.readFile(), 1).flat();
}

test('reads numbers of every width, null and text', async () => {
  const integers = [0, 1, -128, 300, -70_000, 2 ** 31 - 1, 1_799_496_000_000, -(2 ** 52)];
  const values = [...integers.map(BigInt), -2.3, null, '', '\uFEFFTromsø 🌊'];

  const scannedValues = await scanValues(await createTable(values));

  expect(scannedValues).toEqual([...integers, ...values.slice(integers.length)]);
});

test.each([4058, 4059, 4600, 8200, 13_000])('reads a text of %d bytes', async (byteCount) => {
  const text = '0123456789'.repeat(1300).slice(0, byteCount);

  expect(await scanValues(await createTable([text]))).toEqual([text]);
});

test('reads no deleted or replaced row', async () => {
  const texts = Array.from({ length: 600 }, (_, index) => `${index}`.padEnd(index % 300, '.'));
  const database = await createTable(texts);
  database.sqlite.exec(`UPDATE items SET value = value || value WHERE rowid % 5 = 0;
    DELETE FROM items WHERE rowid % 3 = 0 OR rowid BETWEEN 100 AND 400`);

  const scannedValues = await scanValues(database);

  const expectedValues = database.sqlite.all('SELECT value FROM items').map(({ value }) => value);
  expect(scannedValues.sort()).toEqual(expectedValues.sort());
});

test('does not throw on a leaf page of arbitrary bytes', () => {
  const pages = fc.uint8Array({ minLength: 1, maxLength: PAGE_BYTES, size: 'max' });
  fc.assert(
    fc.property(pages, (page) => {
      const file = Buffer.concat([Buffer.alloc(PAGE_BYTES), Buffer.of(13), page]);
      expect(() => scanRecords(file, 17)).not.toThrow();
    }),
    { seed: 11, numRuns: 30 },
  );
});
