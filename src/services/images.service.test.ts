import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { runWithDecodedImage } from '@/actions/photo/decodeImage';
import { encodePhoto, encodeThumbnail } from '@/actions/photo/photoFiles';
import { UnreadableImageError } from '@/domain/photo/errors';
import { scaleSize } from '@/domain/photo/photoSize';

import { createImageService } from './images.service';

jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const sourceFile = new File(Paths.cache, 'source.jpg');
const outputFile = new File(Paths.cache, 'ImageManipulator/output.jpg');
/** 200 MP. */
const SOURCE = { uri: sourceFile.uri, width: 16320, height: 12240 };
/** The markers for start of image and start of scan, some data, and the end marker. */
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xda, ...new Uint8Array(20), 0xff, 0xd9);

const images = createImageService();
const saveImage = jest.fn();
const resizeImage = jest.fn();
let nativeObjects;

function createNativeObject(members) {
  const nativeObject = { ...members, release: jest.fn() };
  nativeObjects.push(nativeObject);
  return nativeObject;
}

function assertNotReleased(nativeObject) {
  if (nativeObject.release?.mock.calls.length) throw new Error('Shared object was released');
}

function createManipulatorContext(source) {
  let { width, height } = typeof source === 'string' ? SOURCE : source;
  const context = createNativeObject({
    resize(size) {
      resizeImage(size);
      ({ width, height } = size);
    },
    async renderAsync() {
      // Rendering is asynchronous, so a release that does not await it comes first.
      await Promise.resolve();
      [source, context].forEach(assertNotReleased);
      return createNativeObject({ width, height, saveAsync: saveImage });
    },
  });
  return context;
}

async function writeOutput(bytes) {
  outputFile.create({ intermediates: true, overwrite: true });
  outputFile.write(bytes);
  return { uri: outputFile.uri };
}

function runWithSource(task) {
  return runWithDecodedImage(
    { services: { images, logger: { logError: jest.fn() } } },
    SOURCE,
    task,
  );
}

function expectAllReleasedOnce() {
  const releaseCounts = nativeObjects.map(({ release }) => release.mock.calls.length);
  expect(new Set(releaseCounts)).toEqual(new Set([1]));
}

function rejectReference() {
  throw new Error('The drawable cannot be converted to a bitmap');
}

beforeEach(() => {
  jest.clearAllMocks();
  nativeObjects = [];
  sourceFile.write(JPEG_BYTES);
  saveImage.mockImplementation(() => writeOutput(JPEG_BYTES));
  ImageManipulator.manipulate.mockImplementation(createManipulatorContext);
  Image.loadAsync.mockImplementation(async (_uri, { maxWidth }) =>
    createNativeObject(scaleSize(SOURCE, maxWidth / SOURCE.width)),
  );
});

describe('a 200 MP photo', () => {
  const encodeBoth = async (image) => [await encodePhoto(image), await encodeThumbnail(image)];

  test('is decoded once, at a quarter of its width', async () => {
    await runWithSource(encodeBoth);

    expect(Image.loadAsync.mock.calls).toEqual([[SOURCE.uri, { maxWidth: 4080, maxHeight: 4080 }]]);
    expect(ImageManipulator.manipulate).not.toHaveBeenCalledWith(SOURCE.uri);
  });

  test('is stored as a JPEG of quality 0.9 without another resize', async () => {
    expect(await runWithSource(encodePhoto)).toEqual(JPEG_BYTES);

    expect(saveImage.mock.calls).toEqual([[{ format: 'jpeg', compress: 0.9 }]]);
    expect(resizeImage).not.toHaveBeenCalled();
  });

  test('is reduced to its thumbnail by at most half in each step', async () => {
    await runWithSource(encodeThumbnail);

    expect(resizeImage.mock.calls.flat()).toEqual([
      { width: 2040, height: 1530 },
      { width: 1020, height: 765 },
      { width: 533, height: 400 },
    ]);
  });

  test('has every bitmap and context released', async () => {
    await runWithSource(encodeBoth);

    expectAllReleasedOnce();
  });

  test('leaves nothing in the caches of the decoder and the encoder', async () => {
    await runWithSource(encodeBoth);

    expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
    expect(outputFile.exists).toBe(false);
  });
});

test('a failed encode releases every native object', async () => {
  saveImage.mockRejectedValue(new Error('ENOSPC'));

  await expect(runWithSource(encodePhoto)).rejects.toThrow('ENOSPC');

  expectAllReleasedOnce();
});

test('encoder output without its end marker is rejected and deleted', async () => {
  saveImage.mockImplementation(() => writeOutput(JPEG_BYTES.slice(0, -2)));

  await expect(runWithSource(encodePhoto)).rejects.toThrow('truncated');

  expect(outputFile.exists).toBe(false);
});

test('a truncated source is unreadable although the decoder would accept it', async () => {
  sourceFile.write(JPEG_BYTES.slice(0, -2));

  await expect(runWithSource(encodePhoto)).rejects.toThrow(UnreadableImageError);
});

test('a source that the decoder rejects is unreadable', async () => {
  Image.loadAsync.mockRejectedValue(new Error('Failed to load an image'));

  await expect(runWithSource(encodePhoto)).rejects.toThrow(UnreadableImageError);
});

test('an animated image is decoded from its URI and stored within the bound', async () => {
  ImageManipulator.manipulate.mockImplementationOnce(rejectReference);

  await runWithSource(encodePhoto);

  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(SOURCE.uri);
  expect(resizeImage).toHaveBeenLastCalledWith({ width: 4080, height: 3060 });
});

test('a source that loads but cannot be rendered is released and removed from the disk cache', async () => {
  ImageManipulator.manipulate.mockImplementation(rejectReference);

  await expect(runWithSource(encodePhoto)).rejects.toThrow(UnreadableImageError);

  expectAllReleasedOnce();
  expect(Image.clearDiskCache).toHaveBeenCalledTimes(1);
});

test('clearEncoderCache deletes the output of an interrupted encode', async () => {
  await writeOutput(JPEG_BYTES);

  await images.clearEncoderCache();

  expect(outputFile.exists).toBe(false);
});
