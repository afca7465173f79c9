import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../support/app';
import { fireAccessibilityAction } from '../support/events';

/** The reminder's default time is 18:00. */
async function openTimeDialog() {
  const services = await renderApp(undefined, '/settings');
  await pressButton('Daily reminder', 'switch');
  await pressButton(/^Reminder time/);
  return services;
}

function stepField(name, actionName) {
  return fireAccessibilityAction(screen.getByRole('adjustable', { name }), actionName);
}

function getFirstScheduledTime(services) {
  return services.notifications.scheduled[0].localDateTime.slice(-5);
}

test.each([
  ['Hour', 'increment', '19:00'],
  ['Hour', 'decrement', '17:00'],
  ['Minute', 'increment', '18:01'],
  ['Minute', 'decrement', '18:59'],
])("a screen reader's %s %s sets %s", async (name, actionName, expectedTime) => {
  const services = await openTimeDialog();

  await stepField(name, actionName);
  await pressButton('Set time');

  expect(getFirstScheduledTime(services)).toBe(expectedTime);
});

test('a screen reader hears the stepped time', async () => {
  await openTimeDialog();

  await stepField('Minute', 'increment');

  expect(screen.getByRole('adjustable', { name: 'Minute' })).toHaveAccessibilityValue({
    text: /^(18|6):01/,
  });
});

test("the library's unlabelled fields are hidden from a screen reader", async () => {
  await openTimeDialog();

  expect(screen.getByDisplayValue('00', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('00')).toBeNull();
});

test('Cancel keeps the previous time', async () => {
  const services = await openTimeDialog();
  await stepField('Hour', 'increment');

  await pressButton('Cancel');

  expect(getFirstScheduledTime(services)).toBe('18:00');
});
