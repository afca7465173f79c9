import { expect, test } from '@playwright/test';

import { getButton, openApp } from './support/app';

async function openTimeDialog(page) {
  await openApp(page, '/settings');
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await getButton(page, /^Reminder time/).click();
  return page.getByTestId('modal-surface');
}

/** The dial takes the pointer events of its numbers. */
function tapDialNumber(dialog, text) {
  return dialog.getByText(text, { exact: true }).click({ force: true });
}

/** A field drops its leading zero on focus, which would undo the selection that `fill` makes. */
async function typeIntoField(field, text) {
  await field.click();
  await field.fill(text);
}

test('the dial sets the hour and then the minute', async ({ page }) => {
  const dialog = await openTimeDialog(page);

  await tapDialNumber(dialog, '7');
  await tapDialNumber(dialog, '30');
  await getButton(page, 'Set time').click();

  await expect(getButton(page, /^Reminder time/)).toContainText('7:30');
});

test('the time can be typed', async ({ page }) => {
  const dialog = await openTimeDialog(page);
  await getButton(page, 'Type the time').click();

  await typeIntoField(dialog.locator('input').first(), '21');
  await typeIntoField(dialog.locator('input').last(), '45');
  await getButton(page, 'Set time').click();

  await expect(getButton(page, /^Reminder time/)).toContainText('21:45');
});

test.describe('with a 12-hour clock on a 320 pt screen', () => {
  test.use({ locale: 'en-US', viewport: { width: 320, height: 568 } });

  test('an evening hour can be erased and typed again', async ({ page }) => {
    const dialog = await openTimeDialog(page);
    await getButton(page, 'Type the time').click();

    await dialog.locator('input').first().click();
    for (const key of ['End', 'Backspace', 'Backspace', '9']) await page.keyboard.press(key);

    await expect(dialog.locator('input').first()).toHaveValue('9');
  });

  test('the picker keeps a margin inside its dialog', async ({ page }) => {
    const dialog = await openTimeDialog(page);
    const dialogBox = await dialog.boundingBox();

    await expect
      .poll(async () => (await dialog.locator('input').first().boundingBox()).x - dialogBox.x)
      .toBeGreaterThanOrEqual(12);
  });
});
