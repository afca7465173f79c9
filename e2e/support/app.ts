import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { renderScene } from '../../dev/scenes/renderScene';

const LAUNCH_TIMEOUT_MS = 120_000;

/** Returns a JPEG for the file chooser: by default a sea tilted 2.3° clockwise. */
export async function createPhotoFile({ exif, ...sceneOptions } = {}) {
  const scene = { kind: 'sea', angleDeg: -2.3, width: 1280, height: 960, seed: 1, ...sceneOptions };
  const { data, width, height } = renderScene(scene);
  const image = sharp(data, { raw: { width, height, channels: 4 } }).jpeg({ quality: 92 });
  const buffer = await (exif ? image.withExif(exif) : image).toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Opens `url`, which may carry parameters of the browser build, and waits for the first screen. */
export async function openApp(page, url = '/') {
  // Disconnects Fast Refresh, so that an edit during a run cannot reload the page.
  await page.routeWebSocket('**/hot', () => undefined);
  await page.goto(url);
  await page.getByRole('button').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

/** Skips the screens beneath the current one, which stay mounted. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function getNoteInput(page) {
  return page.getByRole('textbox', { name: 'Note', exact: true });
}

/** Chooses `file` in the file chooser that `buttonName` opens. */
export async function chooseFile(page, file, buttonName = "Today's horizon") {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await fileChooser).setFiles(file);
}

/** Returns the bytes of the download that `buttonName` starts. */
export async function downloadFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).click();
  return readFile(await (await download).path());
}
