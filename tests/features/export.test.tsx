import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderJournal } from '../support/app';
import { createPaidServices, createTestServices } from '../support/testServices';

function openExport(services) {
  return renderJournal([{ id: 'first', note: 'Windy' }], '/export?id=first', services);
}

test.each([
  ['Measured', 'Share photo', /measured\.jpg$/],
  ['Straightened', 'Share photo', /straightened\.jpg$/],
  ['Plain', 'Share photo', /plain\.jpg$/],
  ['Postcard', 'Share postcard', /postcard\.jpg$/],
])('shares the %s format', async (formatLabel, buttonLabel, expectedFileName) => {
  const { sharing } = await openExport(createPaidServices());

  await pressButton(formatLabel, 'radio');
  await pressButton(buttonLabel);

  expect(sharing.shareFile).toHaveBeenCalledWith(expect.stringMatching(expectedFileName));
});

test('a free user sees the selected format', async () => {
  await openExport(createTestServices());

  await pressButton('Postcard', 'radio');

  expect(screen.getByLabelText('Postcard image')).toBeOnTheScreen();
});

test('sharing opens the Paywall for a free user', async () => {
  await openExport(createTestServices());

  await pressButton('Share photo');

  expect(screen).toHavePathname('/paywall');
});

test('a missing photo is explained', async () => {
  const { files } = await openExport(createPaidServices());
  await files.deleteFile('photos/first.jpg');

  await pressButton('Plain', 'radio');

  expect(screen.getByText("This photo couldn't be opened")).toBeVisible();
});

test('a missing photo cannot be shared', async () => {
  const { files } = await openExport(createTestServices());
  await files.deleteFile('photos/first.jpg');

  await pressButton('Plain', 'radio');

  expect(screen.getByRole('button', { name: 'Share photo' })).toBeDisabled();
});

test('an unknown id says that the entry is gone', async () => {
  await renderJournal([], '/export?id=first');
  await advanceTime();

  expect(screen.getByText('This entry is no longer in your journal')).toBeVisible();
});
