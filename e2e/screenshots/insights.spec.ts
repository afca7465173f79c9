import { test } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { captureState } from './captureState';

test('one entry', async ({ page }) => {
  await openApp(page, '/insights?entryCount=1');
  await captureState(page, 'insights-one-entry');
});

test('three years', async ({ page }) => {
  await openApp(page, '/insights?entryCount=1050&purchased=annual');
  await getButton(page, 'Previous year').click();
  await captureState(page, 'insights', { subject: page.getByRole('tablist') });
  await page.getByRole('tab', { name: 'All' }).click();
  await captureState(page, 'insights-chart', { subject: page.getByText(/^A bar is/) });
  await captureState(page, 'insights-calendar', { subject: page.getByText(/^Brighter/) });
  await getButton(page, /^Level shots/).click();
  await captureState(page, 'insights-level-shots');
});

test('empty range', async ({ page }) => {
  await page.clock.setSystemTime(new Date(2026, 9, 10, 12));
  await openApp(page, '/insights?entryCount=12');
  await page.clock.setSystemTime(new Date(2027, 0, 10, 12));
  await openApp(page, '/insights');
  await captureState(page, 'insights-empty-range');
});

test('list without entries', async ({ page }) => {
  await openApp(page, '/range?startDate=2025-02-01&endDate=2025-02-28');
  await captureState(page, 'insights-empty-list');
});
