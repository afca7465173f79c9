import sharp from 'sharp';

import { inspectJpeg, isUprightJpeg, removeJpegMetadata } from './jpegStructure';

function createImage() {
  const pixels = Buffer.from(
    Array.from({ length: 64 * 48 * 3 }, (_, index) => (index * index) % 251),
  );
  return sharp(pixels, { raw: { width: 64, height: 48, channels: 3 } });
}

test.each([false, true])('reads the size of a JPEG with progressive %s', async (progressive) => {
  const bytes = await createImage().jpeg({ progressive }).toBuffer();

  expect(inspectJpeg(bytes)).toMatchObject({ width: 64, height: 48 });
});

test('a JPEG that is cut at any byte is not whole', async () => {
  const bytes = await createImage().jpeg({ progressive: true }).toBuffer();

  const wholeLengths = [...bytes.keys()].filter((length) => inspectJpeg(bytes.subarray(0, length)));

  expect(wholeLengths).toEqual([]);
});

test('a JPEG with other data written into its scan is not whole', async () => {
  const bytes = await createImage().jpeg().toBuffer();
  bytes.set([0x12, 0xff, 0x34], bytes.length - 100);

  expect(inspectJpeg(bytes)).toBeNull();
});

test.each([
  [1, true],
  [3, false],
  [6, false],
])('with orientation %i, isUprightJpeg is %s', async (orientation, expectedResult) => {
  const bytes = await createImage().withMetadata({ orientation }).jpeg().toBuffer();

  expect(isUprightJpeg(inspectJpeg(bytes))).toBe(expectedResult);
});

describe('removeJpegMetadata', () => {
  const removeMetadata = (bytes) => Buffer.from(removeJpegMetadata(inspectJpeg(bytes)));

  test('removes EXIF data and keeps the colour profile', async () => {
    const image = createImage().withIccProfile('p3');
    const expectedBytes = await image.clone().jpeg().toBuffer();
    const bytes = await image
      .withExif({ IFD0: { Make: 'Camera' } })
      .jpeg()
      .toBuffer();

    expect(removeMetadata(bytes)).toEqual(expectedBytes);
  });

  test('removes a second image after the end marker', async () => {
    const bytes = await createImage().jpeg().toBuffer();

    expect(removeMetadata(Buffer.concat([bytes, bytes]))).toEqual(bytes);
  });
});
