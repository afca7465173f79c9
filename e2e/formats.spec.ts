import { expect, test } from '@playwright/test';
import { load as loadExif } from 'exifreader';
import sharp from 'sharp';

import { renderScene } from '../dev/scenes/renderScene';
import { chooseFile, downloadFile, getButton, getVisibleText, openApp } from './support/app';

const PHOTO_SIZE = { width: 640, height: 480 };
const TILT_LABEL = 'Tilted 2.3 degrees clockwise';
const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'S', GPSLatitude: '36/1 51/1 0/1' } };

/** For each EXIF orientation from 1 to 8, how the stored pixels differ from the upright photo. */
const ORIENTATION_TRANSFORMS = [
  { rotationDeg: 0, isMirrored: false },
  { rotationDeg: 0, isMirrored: true },
  { rotationDeg: 180, isMirrored: false },
  { rotationDeg: 180, isMirrored: true },
  { rotationDeg: 270, isMirrored: true },
  { rotationDeg: 270, isMirrored: false },
  { rotationDeg: 90, isMirrored: true },
  { rotationDeg: 90, isMirrored: false },
];

const ENCODERS = {
  'a translucent PNG': (image) => image.ensureAlpha(0.8).png(),
  'a 16-bit PNG': (image) => image.toColourspace('rgb16').png(),
  'a greyscale JPEG': (image) => image.toColourspace('b-w').jpeg(),
  'a CMYK JPEG': (image) => image.toColourspace('cmyk').jpeg(),
};

const UNREADABLE_FILES = {
  'a truncated JPEG': async () => (await createImage().jpeg().toBuffer()).subarray(0, 4000),
  'an empty file': async () => Buffer.alloc(0),
  'a file that is not an image': async () => Buffer.from('Shopping list'),
};

// The tests share one page, because loading it takes longer than any of them.
let page;

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage({ reducedMotion: 'reduce' });
  await openApp(page, '/?purchased=lifetime');
});

test.afterAll(() => page.close());

function createImage(size = PHOTO_SIZE) {
  const { data } = renderScene({ kind: 'sea', angleDeg: -2.3, seed: 1, ...size });
  const rgbData = data.filter((_, index) => index % 4 !== 3);
  return sharp(rgbData, { raw: { ...size, channels: 3 } });
}

/** The name and type are the same for every format, because a decoder goes by the content. */
function chooseBytes(buffer) {
  return chooseFile(page, { name: 'photo.jpeg', mimeType: 'image/jpeg', buffer });
}

/** Returns an object URL for each path under the browser build's documents and cache directories. */
function getStoredFileUrls() {
  return page.evaluate(async () => {
    const getResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const urlsByPath = {};
    for (const databaseName of ['evenline-documents', 'evenline-cache']) {
      const database = await getResult(indexedDB.open(databaseName));
      const store = database.transaction('files').objectStore('files');
      const [paths, blobs] = await Promise.all([store.getAllKeys(), store.getAll()].map(getResult));
      paths.forEach((path, index) => (urlsByPath[path] = URL.createObjectURL(blobs[index])));
      database.close();
    }
    return urlsByPath;
  });
}

/** The error log and Home's montage are written at times of their own. */
async function listStoredPaths() {
  return Object.keys(await getStoredFileUrls()).filter((path) => !/^(logs|montage)\//.test(path));
}

async function readObjectUrl(objectUrl) {
  const readBytes = async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer());
  return Buffer.from(await page.evaluate(readBytes, objectUrl));
}

/** Saves `buffer` as an entry. Returns its badge text and the files that were stored for it. */
async function saveEntry(buffer) {
  const previousPaths = await listStoredPaths();
  await chooseBytes(buffer);
  const badge = page.getByTestId('draft-readout').getByText(/^(Tilted|Level)/);
  const label = await badge.textContent();
  await getButton(page, 'Save').click();
  await expect(page.getByTestId('draft-photo')).toHaveCount(0);

  const urlsByPath = await getStoredFileUrls();
  const addedPaths = (await listStoredPaths()).filter((path) => !previousPaths.includes(path));
  expect(addedPaths.map((path) => path.split('/')[0])).toEqual(['photos', 'thumbnails']);
  const [photo, thumbnail] = await Promise.all(
    addedPaths.map((path) => readObjectUrl(urlsByPath[path])),
  );
  return { label, photo, thumbnail };
}

/** Returns the mean absolute difference, from 0 to 255, of two images at low resolution. */
async function getMeanDifference(...images) {
  const [left, right] = await Promise.all(
    images.map((image) => image.resize(32, 24).raw().toBuffer()),
  );
  return left.reduce((sum, value, index) => sum + Math.abs(value - right[index]), 0) / left.length;
}

for (const [index, { rotationDeg, isMirrored }] of ORIENTATION_TRANSFORMS.entries()) {
  const orientation = index + 1;

  test(`EXIF orientation ${orientation} gives the upright photo and its angle`, async () => {
    const image = createImage().flop(isMirrored).rotate(rotationDeg).withMetadata({ orientation });

    const { label, photo } = await saveEntry(await image.jpeg().toBuffer());

    expect(label).toBe(TILT_LABEL);
    expect(await sharp(photo).metadata()).toMatchObject(PHOTO_SIZE);
    expect(await getMeanDifference(sharp(photo), createImage())).toBeLessThan(3);
  });
}

for (const [description, encodeImage] of Object.entries(ENCODERS)) {
  test(`${description} is measured and stored as an sRGB JPEG`, async () => {
    const { label, photo } = await saveEntry(await encodeImage(createImage()).toBuffer());

    expect(label).toBe(TILT_LABEL);
    expect(await sharp(photo).metadata()).toMatchObject({ format: 'jpeg', space: 'srgb' });
  });
}

test('a panorama is measured and stored 8192 px wide', async () => {
  const panorama = createImage({ width: 1200, height: 150 }).resize(9600);

  const { label, photo } = await saveEntry(await panorama.jpeg().toBuffer());

  expect(label).toBe(TILT_LABEL);
  expect(await sharp(photo).metadata()).toMatchObject({ width: 8192, height: 1024 });
});

for (const [description, createBytes] of Object.entries(UNREADABLE_FILES)) {
  test(`${description} gets a message and leaves no file`, async () => {
    const previousPaths = await listStoredPaths();

    await chooseBytes(await createBytes());
    await expect(getVisibleText(page, "This photo couldn't be opened")).toBeVisible();
    await getButton(page, 'Cancel').click();

    expect(await listStoredPaths()).toEqual(previousPaths);
  });
}

test('no stored or shared file holds the EXIF or GPS data of the original', async () => {
  const listMetadataGroups = (buffer) =>
    ['exif', 'gps', 'xmp'].filter((group) => group in loadExif(buffer, { expanded: true }));
  const original = await createImage().withExif(GPS_EXIF).jpeg().toBuffer();
  expect(listMetadataGroups(original)).toEqual(['exif', 'gps']);

  const { photo, thumbnail } = await saveEntry(original);
  await getButton(page, /^Latest entry/).click();
  const sharedImage = await downloadFile(page, 'Share');
  await getButton(page, 'Back').click();

  expect([photo, thumbnail, sharedImage].flatMap(listMetadataGroups)).toEqual([]);
});
