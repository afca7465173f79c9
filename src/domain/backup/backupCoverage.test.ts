import { createEntry } from '../../../tests/support/createEntry';
import { getBackupGap, isBackupPromptDue, toVersions } from './backupCoverage';

const entry = createEntry({ createdAt: 1000, updatedAt: 2000 });

describe('getBackupGap', () => {
  const settings = { backedUpVersions: toVersions([entry]), lastBackupAt: 3000 };

  test('an exported entry leaves no gap', () => {
    expect(getBackupGap([entry], settings)).toEqual({ missingEntries: [], editedCount: 0 });
  });

  test('an entry that was not exported is missing, whatever the clock said', () => {
    const newEntry = createEntry({ createdAt: 1, updatedAt: 1 });

    expect(getBackupGap([newEntry], settings).missingEntries).toEqual([newEntry]);
  });

  test('an edit after the export counts', () => {
    expect(getBackupGap([{ ...entry, updatedAt: 2001 }], settings).editedCount).toBe(1);
  });

  test.each([
    [null, { missingEntries: [entry], editedCount: 0 }],
    [500, { missingEntries: [entry], editedCount: 0 }],
    [1500, { missingEntries: [], editedCount: 1 }],
    [2500, { missingEntries: [], editedCount: 0 }],
  ])('version 1 settings infer the gap from lastBackupAt %s', (lastBackupAt, expectedGap) => {
    expect(getBackupGap([entry], { backedUpVersions: null, lastBackupAt })).toEqual(expectedGap);
  });
});

test.each([
  [29, null, false],
  [30, null, true],
  [30, 1000, false],
  [30, 999, true],
])(
  'with %i entries created at 1000 and dismissedAt %s, isBackupPromptDue is %s',
  (entryCount, dismissedAt, expectedResult) => {
    const gap = { missingEntries: Array(entryCount).fill(entry), editedCount: 0 };

    expect(isBackupPromptDue(gap, dismissedAt)).toBe(expectedResult);
  },
);
