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
  await captureState(page, 'insights', () => page.getByRole('tablist').scrollIntoViewIfNeeded());
  await page.getByRole('tab', { name: 'All' }).click();
  await captureState(page, 'insights-all', () =>
    page.getByText(/^Brighter/).scrollIntoViewIfNeeded(),
  );
});
