import { expect, test } from '@playwright/test';

import { chooseFile, createPhotoFile, getButton, getNoteInput, openApp } from './support/app';

async function openBatch(page, photoCount, url = '/') {
  const exif = { IFD2: { DateTimeOriginal: '2025:12:19 17:30:00' } };
  const files = await Promise.all(
    Array.from({ length: photoCount }, (_, seed) =>
      createPhotoFile({ exif, seed, width: 480, height: 320 }),
    ),
  );
  await openApp(page, url);
  await chooseFile(page, files, 'Add past days');
}

test('a measured row is as tall as a row that is being measured', async ({ page, browser }) => {
  const measuringPage = await browser.newPage();
  await openBatch(measuringPage, 1, '/?decoder=hanging');
  await measuringPage.getByText('Measuring…').waitFor();
  const measuringBox = await measuringPage.getByTestId('batch-row').boundingBox();
  await measuringPage.close();

  await openBatch(page, 1);
  await getButton(page, 'Add a note').waitFor();

  const measuredBox = await page.getByTestId('batch-row').boundingBox();
  expect(measuredBox.height).toBe(measuringBox.height);
});

test("a note's field keeps the focus when it is scrolled into view", async ({ page }) => {
  await openBatch(page, 8);
  await getButton(page, 'Add a note').first().click();

  await page.getByTestId('batch-row').last().scrollIntoViewIfNeeded();
  await page.keyboard.type('First evening');

  await expect(getNoteInput(page)).toHaveValue('First evening');
});
