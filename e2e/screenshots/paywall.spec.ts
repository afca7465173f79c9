import { expect, type Page, test } from '@playwright/test';

import { getButton, getVisibleText, openApp } from '../support/app';
import { captureState } from './captureState';

/** The preview shows its controls only in a wide window. */
async function setBillingState(page: Page, state: string): Promise<void> {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.getByRole('group', { name: 'Billing state' }).getByText(state).click();
}

const INITIAL_STATES = [
  { name: 'trial', query: '', expectedText: 'First 7 days free' },
  { name: 'monthly-subscriber', query: 'purchased=monthly', expectedText: 'Switch to annual' },
  { name: 'annual-subscriber', query: 'purchased=annual', expectedText: 'Buy lifetime' },
  { name: 'loading', query: 'billingState=slow', expectedText: 'Loading plans…' },
  { name: 'unavailable', query: 'billingState=offline', expectedText: 'Try again' },
];

for (const { name, query, expectedText } of INITIAL_STATES) {
  test(`paywall-${name}`, async ({ page }) => {
    await openApp(page, `/settings?${query}`);
    await getButton(page, 'Upgrade').click();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await captureState(page, `paywall-${name}`);
  });
}

const MESSAGES = [
  { state: 'refusing', buttonName: 'Start free trial', expectedText: 'Purchase failed' },
  { state: 'cancelled', buttonName: 'Start free trial', expectedText: 'Purchase cancelled' },
  { state: 'online', buttonName: 'Restore', expectedText: 'No purchases to restore' },
];

for (const { state, buttonName, expectedText } of MESSAGES) {
  test(`paywall-message-${state}`, async ({ page }) => {
    await openApp(page, `/paywall?billingState=${state}`);
    await captureState(page, `paywall-message-${state}`, async () => {
      await getButton(page, buttonName).click();
      await expect(getVisibleText(page, expectedText)).toBeVisible();
    });
  });
}

test('paywall-purchasing', async ({ page }) => {
  await openApp(page, '/paywall');
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await setBillingState(page, 'slow');
  await getButton(page, 'Start free trial').click();
  await expect(getVisibleText(page, 'Purchasing…')).toBeVisible();
  await captureState(page, 'paywall-purchasing');
});

test('paywall-restoring', async ({ page }) => {
  await openApp(page, '/paywall');
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await setBillingState(page, 'slow');
  await getButton(page, 'Restore').click();
  await expect(getButton(page, 'Restore')).toBeDisabled();
  await captureState(page, 'paywall-restoring');
});

test('paywall-pending', async ({ page }) => {
  await openApp(page, '/paywall?billingState=pending');
  await getButton(page, 'Start free trial').click();
  await expect(getVisibleText(page, 'Purchase pending')).toBeVisible();
  await captureState(page, 'paywall-pending');
});

test('paywall-lifetime-owner', async ({ page }) => {
  await openApp(page, '/settings?purchased=lifetime');
  await expect(getVisibleText(page, 'Lifetime, active')).toBeVisible();
  await openApp(page, '/paywall');
  await expect(getVisibleText(page, 'You have it all')).toBeVisible();
  await captureState(page, 'paywall-lifetime-owner');
});
