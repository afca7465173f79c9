import { test } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { captureState } from './captureState';

function toggleReminder(page) {
  return page.getByRole('switch', { name: 'Daily reminder' }).click();
}

test('reminder on', async ({ page }) => {
  await openApp(page, '/settings?purchased=annual');
  await toggleReminder(page);
  const timeRow = page.getByRole('button', { name: /^Reminder time/ });
  await captureState(page, 'reminder-on', { subject: timeRow });
  await timeRow.click();
  await captureState(page, 'reminder-time');
});

test('notifications denied', async ({ page }) => {
  await openApp(page, '/settings?notifications=denied');
  await toggleReminder(page);
  await captureState(page, 'reminder-denied');
});

test('time by keyboard', async ({ page }) => {
  await openApp(page, '/settings');
  await toggleReminder(page);
  await getButton(page, /^Reminder time/).click();
  await getButton(page, 'Type the time').click();
  await captureState(page, 'reminder-time-keyboard');
});

test.describe('with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('time by dial', async ({ page }) => {
    await openApp(page, '/settings');
    await toggleReminder(page);
    await getButton(page, /^Reminder time/).click();
    await captureState(page, 'reminder-time-12-hour');
  });
});

test('notifications turned off later', async ({ page }) => {
  await openApp(page, '/settings');
  await toggleReminder(page);
  await getButton(page, /^Reminder time/).waitFor();
  await openApp(page, '/settings?notifications=denied');
  await captureState(page, 'reminder-blocked', {
    subject: getButton(page, 'Notifications are off for Evenline'),
  });
});
