import path from 'node:path';

import { ROOT_DIRECTORY } from '../support/baseConfig';

/** The default size comes last, so that a test continues at it. */
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 500;

/**
 * Saves the current state at every size, as `output/screenshots/NAME-WIDTHxHEIGHT.png`.
 * `prepareState` runs at each size, for a state such as a message that disappears by itself.
 */
export async function captureState(page, name, prepareState) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await prepareState?.();
    await page.mouse.move(0, 0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    const fileName = `${name}-${viewport.width}x${viewport.height}.png`;
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'output/screenshots', fileName),
      animations: 'disabled',
    });
  }
}
