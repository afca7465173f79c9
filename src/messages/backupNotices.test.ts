import { describeExport } from './backupNotices';

const REPORT = {
  fileName: 'backup.zip',
  entryCount: 2,
  missingPhotoDates: [],
  damagedPhotoDates: [],
  unreadableCount: 0,
};

test('an export names a missing photo', () => {
  const { lines } = describeExport({ ...REPORT, missingPhotoDates: ['2026-03-05'] });

  expect(lines).toContainEqual({
    kind: 'warning',
    text: '1 photo left out: missing from this phone',
    detail: expect.stringMatching(/^March\s5,\s2026$/),
  });
});

test('a long list of dates ends with the count of the rest', () => {
  const { lines } = describeExport({ ...REPORT, damagedPhotoDates: Array(20).fill('2026-03-05') });

  expect(lines[1].detail).toMatch(/ · and\s8\smore$/);
});

test('an export that lacks entries is called incomplete', () => {
  expect(describeExport({ ...REPORT, unreadableCount: 1 }).title).toBe('Incomplete backup saved');
});
