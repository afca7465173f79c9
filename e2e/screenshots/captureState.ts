import path from 'node:path';

import { expect, type Locator } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/baseConfig';
import { measureTextContrast, MIN_CONTRAST_RATIO } from './contrast';
import { runWithTextScale } from './textScale';

/** The default size comes last, so that a test continues at it. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 500;

async function saveScreenshot(page, fileName, subject) {
  await subject?.scrollIntoViewIfNeeded();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, 'output/screenshots', fileName),
    animations: 'disabled',
  });
}

interface CaptureOptions {
  /** Runs before each image, for a state such as a message that disappears by itself. */
  prepareState?: () => Promise<unknown>;
  /** Scrolled into view in each image. */
  subject?: Locator;
}

/**
 * Saves the current state at every size, as `output/screenshots/NAME-WIDTHxHEIGHT.png`, and with
 * 200% text, as `NAME-text200.png`. It also fails the test if a text has too little contrast.
 */
export async function captureState(page, name, { prepareState, subject }: CaptureOptions = {}) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await prepareState?.();
    await saveScreenshot(page, `${name}-${viewport.width}x${viewport.height}.png`, subject);
  }
  const contrasts = await measureTextContrast(page);
  const faintTexts = contrasts.filter(({ ratio }) => ratio < MIN_CONTRAST_RATIO);
  expect.soft(faintTexts, `Texts below ${MIN_CONTRAST_RATIO}:1 in ${name}`).toEqual([]);

  await prepareState?.();
  await runWithTextScale(page, 2, () => saveScreenshot(page, `${name}-text200.png`, subject));
}
