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
});

test('search', async ({ page }) => {
  await openApp(page, '/search?entryCount=400&purchased=annual');
  await captureState(page, 'search-start');
  await page.getByPlaceholder('Notes or dates').fill('light');
  await captureState(page, 'search-words');
  await page.getByPlaceholder('Notes or dates').fill('july');
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await captureState(page, 'search-favorites');
  await page.getByPlaceholder('Notes or dates').fill('volcano');
  await captureState(page, 'search-no-results');
});
