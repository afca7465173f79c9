import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime, pressButton, renderApp, renderJournal, typeNote } from '../support/app';
import { createDatedPhoto } from '../support/batch';
import { createPaidServices } from '../support/testServices';

const ENTRIES = [
  { id: 'first', entryDate: '2027-01-09', angleDeg: -2.3 },
  { id: 'second', entryDate: '2026-12-20', angleDeg: 1.5 },
];

const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');

beforeEach(() => announce.mockClear());

test.each([
  {
    url: '/entry/first',
    button: 'Older entry',
    expectedSpeech: 'December 20, 2026, Tilted 1.5 degrees counter-clockwise',
  },
  { url: '/montage', button: 'Previous month', expectedSpeech: 'December 2026' },
  { url: '/insights', button: 'Previous year', expectedSpeech: '2026, 1 day logged' },
])('$button speaks what it shows', async ({ url, button, expectedSpeech }) => {
  await renderJournal(ENTRIES, url);

  await pressButton(button);

  expect(announce.mock.calls).toEqual([[expectedSpeech]]);
});

test("the ruler's step button speaks the new tilt", async () => {
  await renderJournal(ENTRIES, '/entry/first');
  await pressButton('More');
  await pressButton('Adjust tilt');

  await pressButton('Turn the line clockwise');

  expect(announce).toHaveBeenLastCalledWith('Tilted 2.4 degrees clockwise');
});

test('the label of a list row includes its estimate mark', async () => {
  await renderJournal([{ confidence: 0.35 }], '/search');

  expect(screen.getByTestId('entry-row')).toHaveAccessibleName(/clockwise, estimate$/);
});

test("a past day's note says that it can be edited", async () => {
  const services = await renderApp(createPaidServices());
  services.picker.selections.push([
    createDatedPhoto(19),
    createDatedPhoto(20, { takenDate: null }),
  ]);
  await pressButton('Add past days');
  await advanceTime(1000);
  await pressButton('Add a note');
  typeNote('Windy');
  await pressButton('Choose a date');
  await pressButton('Today');

  expect(screen.getByHintText('Edits the note')).toHaveAccessibleName('Windy');
});

describe.each([
  { url: '/entry/first', name: 'Share' },
  { url: '/export?id=first', name: 'Share photo' },
  { url: '/montage/export', name: 'Share poster' },
])('$name', ({ url, name }) => {
  test('says that it is locked on the free plan', async () => {
    await renderJournal(ENTRIES, url);

    expect(screen.getByHintText('Needs the paid plan')).toHaveAccessibleName(name);
  });

  test('has no hint on a paid plan', async () => {
    await renderJournal(ENTRIES, url, createPaidServices());

    expect(screen.getByRole('button', { name }).props.accessibilityHint).toBeUndefined();
  });
});
