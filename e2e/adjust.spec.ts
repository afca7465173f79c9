import { expect, test } from '@playwright/test';

import { chooseFile, createPhotoFile, getButton, openApp } from './support/app';

const HORIZON_Y = 0.7;

// The tests share one page, because loading it takes longer than any of them.
let page;
let ruler;

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  ruler = page.getByRole('slider', { name: 'Tilt' });
  await openApp(page);
  await chooseFile(page, await createPhotoFile({ angleDeg: -2.3, horizonY: HORIZON_Y }));
});

test.beforeEach(() => getButton(page, 'Adjust').click());
test.afterEach(() => getButton(page, 'Close').click());
test.afterAll(() => page.close());

function expectTilt(label) {
  return expect(ruler).toHaveAttribute('aria-valuetext', label);
}

/** Presses the centre of `locator` and moves by the offset, without releasing. */
async function startDrag(locator, offsetX, offsetY) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 20 });
}

test('raising the right end turns the guide counter-clockwise', async () => {
  await startDrag(page.getByTestId('right-handle'), 0, -40);
  await page.mouse.up();

  await expectTilt(/^Tilted [67]\.\d degrees counter-clockwise$/);
});

test('the loupe shows only while an end is held', async () => {
  await startDrag(page.getByTestId('left-handle'), 0, 5);
  await expect(page.getByTestId('loupe')).toHaveCSS('opacity', '1');

  await page.mouse.up();
  await expect(page.getByTestId('loupe')).toHaveCSS('opacity', '0');
});

test('a tap on the horizon measures it again', async () => {
  await getButton(page, 'Turn the line clockwise').click({ clickCount: 3 });
  const photo = page.getByRole('slider', { name: 'Point to measure' });
  const { width, height } = await photo.boundingBox();

  await photo.click({ position: { x: width / 2, y: height * HORIZON_Y } });

  await expectTilt('Tilted 2.3 degrees clockwise');
});

test('a tap on the ruler moves to that tick', async () => {
  const { width, height } = await ruler.boundingBox();

  await ruler.click({ position: { x: width / 2 + 80, y: height / 2 } });

  await expectTilt('Tilted 3.3 degrees clockwise');
});

test('dragging the ruler to the right turns the guide counter-clockwise', async () => {
  await startDrag(ruler, 100, 0);
  await page.mouse.up();

  await expectTilt(/^Tilted 1\.\d degrees clockwise$/);
});
