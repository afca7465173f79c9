import { expect, test } from '@playwright/test';

import { getButton, getVisibleText, openApp } from '../support/app';
import { captureState } from './captureState';

function editCachedEntitlement(page, fields) {
  return page.evaluate((changes) => {
    const entitlement = JSON.parse(localStorage.getItem('entitlement'));
    localStorage.setItem('entitlement', JSON.stringify({ ...entitlement, ...changes }));
  }, fields);
}

const INITIAL_STATES = [
  { name: 'settings-free', url: '/settings', expectedText: 'Free' },
  {
    name: 'settings-monthly',
    url: '/settings?purchased=monthly&entryCount=3',
    expectedText: 'Monthly, active',
  },
  {
    name: 'settings-lifetime',
    url: '/settings?purchased=lifetime',
    expectedText: 'Lifetime, active',
  },
  { name: 'legal-privacy', url: '/privacy', expectedText: 'Your journal' },
  { name: 'legal-terms', url: '/terms', expectedText: 'Using Evenline' },
];

for (const { name, url, expectedText } of INITIAL_STATES) {
  test(name, async ({ page }) => {
    await openApp(page, url);
    await expect(getVisibleText(page, expectedText)).toBeVisible();
    await captureState(page, name);
  });
}

test('settings-trial', async ({ page }) => {
  await openApp(page, '/settings');
  await getButton(page, 'Upgrade').click();
  await getButton(page, 'Start free trial').click();
  await expect(getVisibleText(page, 'Free trial, active')).toBeVisible();
  await expect(getVisibleText(page, 'Everything is unlocked')).toBeHidden();
  await captureState(page, 'settings-trial');
});

test('settings-cancelled', async ({ page }) => {
  await openApp(page, '/settings?purchased=monthly');
  await expect(getVisibleText(page, 'Monthly, active')).toBeVisible();
  // Fake billing always renews, so this state comes from the cached entitlement.
  await editCachedEntitlement(page, { willRenew: false });
  await openApp(page, '/settings?billingState=offline');
  await expect(page.getByText("Won't renew")).toBeVisible();
  await captureState(page, 'settings-cancelled');
});

test('settings-unconfirmed', async ({ page }) => {
  await openApp(page, '/settings?purchased=monthly');
  await expect(getVisibleText(page, 'Monthly, active')).toBeVisible();
  await editCachedEntitlement(page, { expiresAt: 0 });
  await openApp(page, '/settings?billingState=offline');
  await expect(page.getByText('could not be confirmed')).toBeVisible();
  await captureState(page, 'settings-unconfirmed');
});

test('settings-pending', async ({ page }) => {
  await openApp(page, '/settings?billingState=pending');
  await getButton(page, 'Upgrade').click();
  await getButton(page, 'Start free trial').click();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Monthly purchase pending')).toBeVisible();
  await captureState(page, 'settings-pending');
});

test('settings-lifetime-renewing', async ({ page }) => {
  await openApp(page, '/settings?purchased=annual');
  await getButton(page, 'Upgrade').click();
  await getButton(page, 'Buy lifetime').click();
  await expect(page.getByText('Your subscription still renews')).toBeVisible();
  await captureState(page, 'settings-lifetime-renewing');
});

test('settings-restored', async ({ page }) => {
  await openApp(page, '/settings?purchased=annual');
  await captureState(page, 'settings-restored', {
    prepareState: async () => {
      await getButton(page, 'Restore purchases').click();
      await expect(getVisibleText(page, 'Purchases restored')).toBeVisible();
    },
  });
});

test('settings-lapsed', async ({ page }) => {
  await openApp(page, '/settings?purchased=annual');
  await expect(getVisibleText(page, 'Annual, active')).toBeVisible();
  await openApp(page, '/settings?purchased=none');
  await expect(page.getByText('Your annual plan has ended')).toBeVisible();
  await captureState(page, 'settings-lapsed');
});

test('settings-restoring', async ({ page }) => {
  await openApp(page, '/settings?billingState=slow');
  await getButton(page, 'Restore purchases').click();
  await expect(getButton(page, 'Restore purchases')).toBeDisabled();
  await captureState(page, 'settings-restoring');
});

test('settings-no-mail-app', async ({ page }) => {
  await openApp(page, '/settings');
  // In a browser, expo-mail-composer opens its draft with window.open.
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No app handles mailto: URLs');
    };
  });
  await getButton(page, 'Contact support').click();
  await expect(getVisibleText(page, 'No mail app found')).toBeVisible();
  await captureState(page, 'settings-no-mail-app');
});

test('settings-delete-all', async ({ page }) => {
  await openApp(page, '/settings?entryCount=3');
  await getButton(page, 'Delete all entries').click();
  await captureState(page, 'settings-delete-first');
  await getButton(page, 'Continue').click();
  await captureState(page, 'settings-delete-second');
  await getButton(page, 'Delete all').click();
  await expect(getVisibleText(page, 'All entries deleted')).toBeVisible();
  await captureState(page, 'settings-deleted');
});
