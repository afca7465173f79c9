import {
  InsufficientSpaceError,
  InvalidBackupError,
  PartialFileError,
} from '@/domain/backup/backupErrors';

import { describeFailure, EXPORT_FAILURE_TEXT, IMPORT_FAILURE_TEXT } from './backupFailures';

test.each([
  ['damaged', 'This backup is incomplete or damaged'],
  ['foreign', "This isn't an Evenline backup"],
  ['encoding', "This backup's text isn't UTF-8"],
  ['syntax', "This backup's journal.json has a mistake"],
  ['invalidRecords', "This backup's entries can't be read"],
  ['newerVersion', 'This backup is from a newer Evenline'],
] as const)('the problem %s reads "%s"', (problem, expectedTitle) => {
  const error = new InvalidBackupError(problem, 'Invalid archive');

  expect(describeFailure(error, IMPORT_FAILURE_TEXT).title).toBe(expectedTitle);
});

test('too little space says how much to free', () => {
  expect(describeFailure(new InsufficientSpaceError(12_000_000), EXPORT_FAILURE_TEXT)).toEqual({
    title: 'Not enough storage',
    description: 'Free up at least 12 MB on this phone, then try again.',
  });
});

test('an incomplete file that may remain is named', () => {
  const { description } = describeFailure(new PartialFileError('a.zip', {}), EXPORT_FAILURE_TEXT);

  expect(description).toMatch(/^If a\.zip is in your folder, delete it/);
});
