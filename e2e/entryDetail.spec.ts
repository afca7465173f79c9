import { expect, test } from '@playwright/test';

import { LONG_NOTE } from './screenshots/longNote';
import {
  chooseFile,
  createPhotoFile,
  getButton,
  getNoteInput,
  getVisibleText,
  openApp,
} from './support/app';
import { editNote, openSampleEntry, SAMPLE_INDEXES, saveNote } from './support/entry';

/** Returns the point at `fractionX` of the width of `locator`, once it receives touches. */
async function getTapPoint(locator, fractionX) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * fractionX, y: y + height / 2 };
}

test.describe('note', () => {
  test.beforeEach(async ({ page }) => {
    await page.clock.install();
    await openSampleEntry(page, SAMPLE_INDEXES.landscape);
  });

  test('a paste over the whole note keeps its first 280 characters', async ({ page }) => {
    await editNote(page, 'Good morning.');
    await page.keyboard.press('ControlOrMeta+A');
    await page.keyboard.insertText(`${'x'.repeat(360)}evening.`);

    await expect(getNoteInput(page)).toHaveValue('x'.repeat(280));
  });

  test('a paste over one word keeps the text after it', async ({ page }) => {
    await editNote(page, 'Good morning.');
    await page.keyboard.press('Home');
    await page.keyboard.press('Shift+ArrowRight+ArrowRight+ArrowRight+ArrowRight');
    await page.keyboard.insertText('x'.repeat(300));

    await expect(getNoteInput(page)).toHaveValue(`${'x'.repeat(271)} morning.`);
  });

  test('the caret stays while typing inside a full note', async ({ page }) => {
    await editNote(page, LONG_NOTE);
    await getNoteInput(page).evaluate((input: HTMLTextAreaElement) =>
      input.setSelectionRange(20, 20),
    );
    await page.keyboard.type('xyz');

    await expect(getNoteInput(page)).toHaveJSProperty('selectionStart', 20);
  });

  test('a double tap on the right of Save note does not open Delete', async ({ page }) => {
    await editNote(page, 'Calm');
    const { x, y } = await getTapPoint(getButton(page, 'Save note'), 0.9);
    // With the clock paused, a slow machine cannot lengthen the interval between the taps.
    await page.clock.pauseAt(Date.now() + 60_000);
    await page.mouse.click(x, y);
    await getButton(page, 'Delete').waitFor();
    await page.mouse.click(x, y);
    await page.clock.resume();
    // A click waits for the button to be uncovered, which an open dialog would prevent.
    await getButton(page, 'Edit note').click();

    await expect(getNoteInput(page)).toHaveValue('Calm');
  });
});

test.describe('control positions', () => {
  test('at 568×320, a second tap on Straighten turns it off', async ({ page }) => {
    await page.setViewportSize({ width: 568, height: 320 });
    await openSampleEntry(page, SAMPLE_INDEXES.landscape);
    const straightenSwitch = page.getByRole('switch', { name: 'Straighten' });
    const { x, y } = await getTapPoint(straightenSwitch, 0.5);
    await page.mouse.click(x, y);
    await expect(straightenSwitch).toBeChecked();
    await page.mouse.click(x, y);

    await expect(straightenSwitch).not.toBeChecked();
  });

  test('Older keeps its position between entries with different notes', async ({ page }) => {
    await openSampleEntry(page, SAMPLE_INDEXES.landscape);
    await saveNote(page, LONG_NOTE);
    const bounds = await getButton(page, 'Older entry').boundingBox();
    await getButton(page, 'Older entry').click();
    await getVisibleText(page, 'First walk after the storm').waitFor();

    expect(await getButton(page, 'Older entry').boundingBox()).toEqual(bounds);
  });
});

test.describe('at 320×568, a portrait photo with a long note', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  test.beforeEach(async ({ page }) => {
    await openSampleEntry(page, SAMPLE_INDEXES.levelPortrait);
    await saveNote(page, LONG_NOTE);
  });

  test('the photo is as wide as the screen', async ({ page }) => {
    const photo = page.getByRole('img', { name: 'Photo with its horizon line' });

    expect((await photo.boundingBox()).width).toBeCloseTo(320, 0);
  });

  test('the note expands', async ({ page }) => {
    await getButton(page, 'Read more').click();

    await expect(page.getByTestId('entry-note')).toBeInViewport({ ratio: 0.9 });
  });
});

test.describe('date picker', () => {
  async function openDatePicker(page) {
    await page.clock.setSystemTime(new Date(2027, 0, 1, 12));
    // The first sample is dated 31 December 2026.
    await openSampleEntry(page, SAMPLE_INDEXES.landscape);
    await getButton(page, 'More').click();
    await getButton(page, 'Change date').click();
    return page.getByTestId('date-calendar');
  }

  test('choosing the current year from December shows the current month', async ({ page }) => {
    const calendar = await openDatePicker(page);
    await calendar.getByText('December 2026').click();
    await getButton(page, '2027').click();

    await expect(calendar.getByText('January 2027')).toBeVisible();
  });

  test.describe('in fa-IR', () => {
    test.use({ locale: 'fa-IR' });

    test('the month is Gregorian, like its days', async ({ page }) => {
      const calendar = await openDatePicker(page);

      await expect(calendar.getByText('دسامبر 2026')).toBeVisible();
    });
  });
});

test('a photo saved into an empty day of the week strip shows its thumbnail', async ({ page }) => {
  await openApp(page, '/?entryCount=1');
  await chooseFile(page, await createPhotoFile());
  await getButton(page, 'Save').click();

  const thumbnail = getButton(page, /^\d+ \w+ \d{4}, Tilted 2\.3/).locator('img');
  await expect(thumbnail).toHaveCSS('opacity', '1');
});
