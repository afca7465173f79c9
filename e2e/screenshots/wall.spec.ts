import { test } from '@playwright/test';

import { getButton, openApp } from '../support/app';
import { captureState } from './captureState';

test('empty wall', async ({ page }) => {
  await openApp(page, '/wall');
  await captureState(page, 'wall-empty');
});

test('full wall', async ({ page }) => {
  await openApp(page, '/wall?entryCount=400&purchased=annual');
  await captureState(page, 'wall');
  await getButton(page, 'Jump to a month').click();
  await captureState(page, 'wall-months');
  await getButton(page, 'Close').click();
  await getButton(page, 'Search').click();
  await page.getByPlaceholder('Search notes').fill('cafe');
  await captureState(page, 'wall-search');
  await page.getByPlaceholder('Search notes').fill('volcano');
  await captureState(page, 'wall-no-results');
});
