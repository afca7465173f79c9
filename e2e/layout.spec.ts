import { expect, test } from '@playwright/test';

import { runWithTextScale } from './screenshots/textScale';
import { chooseFile, createPhotoFile, getButton, getVisibleText, openApp } from './support/app';
import { deleteAllEntries } from './support/backup';
import { openSampleEntry, SAMPLE_INDEXES } from './support/entry';

/** Polls, because a message slides into its position. */
async function expectAbove(upperElement, lowerElement) {
  async function measureGap() {
    const upperBox = await upperElement.boundingBox();
    return (await lowerElement.boundingBox()).y - upperBox.y - upperBox.height;
  }
  await expect.poll(measureGap).toBeGreaterThan(0);
}

test('a purchase message leaves the plan visible in Settings', async ({ page }) => {
  await openApp(page, '/settings');
  await getButton(page, 'Upgrade').click();
  await getButton(page, 'Start free trial').click();

  await expectAbove(getVisibleText(page, 'Free trial, active'), page.getByRole('alert'));
});

test('the message after Delete all entries leaves the plan visible', async ({ page }) => {
  await openApp(page, '/settings?entryCount=1');
  await deleteAllEntries(page);

  await expectAbove(getVisibleText(page, 'Free'), page.getByRole('alert'));
});

test('a dialog has a divider only while its content scrolls', async ({ page }) => {
  const actions = page.getByTestId('dialog-actions');
  await openApp(page, '/wall?entryCount=400');
  await getButton(page, 'Jump to a month').click();
  await expect(actions).toHaveCSS('border-top-width', '0px');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect(actions).toHaveCSS('border-top-width', '1px');
});

test('a purchase message leaves Save visible in Preview', async ({ page }) => {
  await openApp(page, '/?entryCount=3');
  await getButton(page, "Today's horizon").click();
  await chooseFile(page, await createPhotoFile(), 'Start free trial');

  await expectAbove(page.getByRole('alert'), getButton(page, 'Save'));
});

test('a restore message leaves the purchase button visible', async ({ page }) => {
  await openApp(page, '/settings');
  await getButton(page, 'Upgrade').click();
  await getButton(page, 'Restore').click();

  await expectAbove(page.getByRole('alert'), getButton(page, 'Start free trial'));
});

test('playback is square on an upright phone', async ({ page }) => {
  await openApp(page, '/montage?entryCount=3');
  await getButton(page, /^Play \d/).click();

  const stageBox = await page.getByTestId('playback-stage').boundingBox();
  expect(stageBox).toMatchObject({ width: 390, height: 390 });
});

test("a zoomed photo's badge moves up to the header", async ({ page }) => {
  await openSampleEntry(page, SAMPLE_INDEXES.landscape);

  await page.getByRole('img', { name: 'Photo with its horizon line' }).dblclick();

  const badge = getVisibleText(page, /^Tilted/);
  await expect.poll(async () => (await badge.boundingBox()).y).toBeLessThan(100);
});

test('with 200% text, the longest month name fits the header on one line', async ({ page }) => {
  await openApp(page, '/montage?month=2025-09');
  const title = page.getByRole('heading', { name: 'September 2025' });

  await runWithTextScale(page, 2, async () => {
    const lineCount = await title.evaluate(({ firstChild }) => {
      const range = document.createRange();
      range.setStart(firstChild, 0);
      range.setEnd(firstChild, 'September'.length);
      return range.getClientRects().length;
    });
    expect(lineCount).toBe(1);
  });
});

test("the chart's axis gives both years when they differ", async ({ page }) => {
  await page.clock.setSystemTime(new Date(2027, 0, 10, 12));
  await openApp(page, '/insights?entryCount=3');

  await expect(getVisibleText(page, '10 January 2027')).toBeVisible();
});

test('in landscape, a billing message leaves the plans uncovered', async ({ page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await openApp(page, '/paywall');

  await getButton(page, 'Restore').click();

  const message = await page.getByRole('alert').boundingBox();
  const plans = await page.getByRole('radiogroup').boundingBox();
  expect(message.x + message.width).toBeLessThanOrEqual(plans.x);
});
