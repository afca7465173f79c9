import { expect, type Page, test } from '@playwright/test';

import { getButton, getVisibleText, openApp } from '../support/app';
import { captureState } from './captureState';

// The controls exist only beside the phone frame, so these tests take the stand-ins themselves.
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.addEventListener('standInsCreated', ({ detail }) => (window.standIns = detail));
  }),
);

function setBillingState(page: Page, state: string): Promise<void> {
  return page.evaluate((value) => window.standIns.billing.setState(value), state);
}

const INITIAL_STATES = [
  { name: 'trial', query: '', expectedText: 'First 7 days free' },
  { name: 'one-entry', query: 'entryCount=1', expectedText: 'First 7 days free' },
  { name: 'three-entries', query: 'entryCount=3', expectedText: 'First 7 days free' },
  {
    name: 'monthly-subscriber',
    query: 'purchased=monthly&entryCount=40',
    expectedText: 'Switch to annual',
  },
  { name: 'annual-subscriber', query: 'purchased=annual', expectedText: 'Buy lifetime' },
  { name: 'loading', query: 'billingState=slow', expectedText: 'Loading plans…' },
  { name: 'unavailable', query: 'billingState=offline', expectedText: 'Try again' },
];

for (const { name, query, expectedText } of INITIAL_STATES) {
  test(`paywall-${name}`, async ({ page }) => {
    await openApp(page, `/settings?${query}`);
    await getButton(page, 'Upgrade').click();
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await captureState(page, `paywall-${name}`, { subject: getVisibleText(page, expectedText) });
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
    await captureState(page, `paywall-message-${state}`, {
      prepareState: async () => {
        await getButton(page, buttonName).click();
        await expect(getVisibleText(page, expectedText)).toBeVisible();
      },
    });
  });
}

test('paywall-purchasing', async ({ page }) => {
  await openApp(page, '/paywall');
  await expect(getButton(page, 'Start free trial')).toBeVisible();
  await setBillingState(page, 'slow');
  await getButton(page, 'Start free trial').click();
  await expect(getVisibleText(page, 'Purchasing…')).toBeVisible();
  await captureState(page, 'paywall-purchasing', { subject: getButton(page, 'Purchasing…') });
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
  await captureState(page, 'paywall-pending', { subject: getButton(page, 'Done') });
});

test('paywall-lifetime-owner', async ({ page }) => {
  await openApp(page, '/settings?purchased=lifetime');
  await expect(getVisibleText(page, 'Lifetime, active')).toBeVisible();
  await openApp(page, '/paywall');
  await expect(getVisibleText(page, 'You have it all')).toBeVisible();
  await captureState(page, 'paywall-lifetime-owner', {
    subject: getVisibleText(page, 'You have it all'),
  });
});
