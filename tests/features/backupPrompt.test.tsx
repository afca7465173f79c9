import { screen } from '@testing-library/react-native';

import { pressButton, relaunchApp, renderJournal } from '../support/app';

const PROMPT_PATTERN = /entries are in no backup$/;

function renderHome(entryCount) {
  return renderJournal(Array(entryCount).fill({}));
}

test('Home does not ask while 29 entries are in no backup', async () => {
  await renderHome(29);

  expect(screen.queryByText(PROMPT_PATTERN)).toBeNull();
});

test('Home asks once 30 entries are in no backup', async () => {
  await renderHome(30);

  expect(screen.getByText('30 entries are in no backup')).toBeVisible();
});

test('Back up exports the journal and reports it', async () => {
  await renderHome(30);
  await pressButton('Back up');

  expect(screen.getByText('30 entries saved')).toBeOnTheScreen();
});

test.each(['Back up', 'Not now'])('%s ends the prompt, also after a relaunch', async (name) => {
  const services = await renderHome(30);
  await pressButton(name);
  await relaunchApp(services);

  expect(screen.queryByText(PROMPT_PATTERN)).toBeNull();
});
