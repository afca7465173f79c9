import { test } from '@playwright/test';

import { openApp } from '../support/app';
import { captureState } from './captureState';

function toggleReminder(page) {
  return page.getByRole('switch', { name: 'Daily reminder' }).click();
}

test('reminder on', async ({ page }) => {
  await openApp(page, '/settings?purchased=annual');
  await toggleReminder(page);
  const timeRow = page.getByRole('button', { name: /^Reminder time/ });
  await captureState(page, 'reminder-on', () => timeRow.scrollIntoViewIfNeeded());
  await timeRow.click();
  await captureState(page, 'reminder-time');
});

test('notifications denied', async ({ page }) => {
  await openApp(page, '/settings?notifications=denied');
  await toggleReminder(page);
  await captureState(page, 'reminder-denied');
});
