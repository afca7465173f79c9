import { execFileSync } from 'node:child_process';

import { Skia } from '@shopify/react-native-skia';

import { readColorProfile, replaceColorProfile } from './colorProfile';
import { createProfileFilter } from './profileConversion';
import { decodeJpeg, readPixels, renderJpeg } from './skiaImage';

const SIZE = { width: 16, height: 16 };
const ORANGE = [240, 100, 20];

/** sharp is a native Node module, which cannot load under the React Native presets. */
function runSharp(expression, input) {
  const script = `const sharp = require('sharp'); const input = require('fs').readFileSync(0);
    ${expression}.toBuffer().then((bytes) => process.stdout.write(bytes));`;
  return new Uint8Array(execFileSync(process.execPath, ['-e', script], { input }));
}

/** Returns the first pixel in sRGB, as a colour-managed viewer shows it. */
function readDisplayedColor(jpegBytes) {
  return [...runSharp('sharp(input).raw()', jpegBytes).subarray(0, 3)];
}

function copyPhoto(photoBytes, targetProfile) {
  const paint = Skia.Paint();
  const filter = createProfileFilter(readColorProfile(photoBytes), targetProfile);
  if (filter) paint.setColorFilter(filter);
  const drawPhoto = (canvas) => canvas.drawImage(decodeJpeg(photoBytes), 0, 0, paint);
  return renderJpeg(SIZE, 1, drawPhoto, targetProfile);
}

function getMaxDifference(color, expectedColor) {
  return Math.max(...color.map((channel, index) => Math.abs(channel - expectedColor[index])));
}

const srgbPhoto = renderJpeg(SIZE, 1, (canvas) => canvas.drawColor(Skia.Color(`rgb(${ORANGE})`)));
const p3Photo = runSharp("sharp(input).withIccProfile('p3').jpeg({ quality: 100 })", srgbPhoto);
const p3Profile = readColorProfile(p3Photo);

test.each([
  ['Display P3 to Display P3', p3Photo, p3Profile],
  ['sRGB to Display P3', srgbPhoto, p3Profile],
  ['Display P3 to sRGB', p3Photo, null],
])('a colour looks the same after drawing from %s', (_name, photoBytes, targetProfile) => {
  const color = readDisplayedColor(copyPhoto(photoBytes, targetProfile));

  expect(getMaxDifference(color, ORANGE)).toBeLessThanOrEqual(4);
});

test('a Display P3 colour outside sRGB keeps its pixel value', () => {
  const greenPhoto = renderJpeg(SIZE, 1, (canvas) => canvas.drawColor(Skia.Color('#10f010')));
  const { data } = readPixels(copyPhoto(replaceColorProfile(greenPhoto, p3Profile), p3Profile));

  expect(getMaxDifference([...data.subarray(0, 3)], [16, 240, 16])).toBeLessThanOrEqual(2);
});

test('two profiles with the same primaries need no filter', () => {
  expect(createProfileFilter(p3Profile, p3Profile)).toBeNull();
});

test('a profile that spans several segments is read back whole', () => {
  const largeProfile = new Uint8Array(100_000).fill(7);
  largeProfile.set(p3Profile);

  expect(readColorProfile(replaceColorProfile(srgbPhoto, largeProfile))).toEqual(largeProfile);
});

test('a profile is found after padding between segments', () => {
  const paddedPhoto = Uint8Array.of(...p3Photo.subarray(0, 2), 0xff, ...p3Photo.subarray(2));

  expect(readColorProfile(paddedPhoto)).toEqual(p3Profile);
});

test('the profile of a greyscale photo is not offered for RGB output', () => {
  const greyProfile = p3Profile.slice();
  greyProfile.set(new TextEncoder().encode('GRAY'), 16);

  expect(readColorProfile(replaceColorProfile(srgbPhoto, greyProfile))).toBeNull();
});
