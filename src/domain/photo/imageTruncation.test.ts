import sharp from 'sharp';

import { toByteSource } from '@/utils/byteSource';

import { renderScene } from '../../../dev/scenes/renderScene';
import { isTruncatedImage } from './imageTruncation';

const { data, ...size } = renderScene({ kind: 'sea', angleDeg: 2, width: 96, height: 72, seed: 1 });

function encodeImage(format, options = {}) {
  return sharp(data, { raw: { ...size, channels: 4 } })
    .toFormat(format, options)
    .toBuffer();
}

function isTruncated(...parts) {
  return isTruncatedImage(toByteSource(Buffer.concat(parts)));
}

describe.each([
  ['JPEG', 'jpeg', {}],
  ['progressive JPEG', 'jpeg', { progressive: true }],
  ['PNG', 'png', {}],
  ['WebP', 'webp', {}],
])('a %s', (_description, format, options) => {
  test('is not truncated when it is whole', async () => {
    expect(isTruncated(await encodeImage(format, options))).toBe(false);
  });

  test.each([0, 0.02, 0.5, 0.99])('is truncated at %d of its length', async (fraction) => {
    const bytes = await encodeImage(format, options);

    expect(isTruncated(bytes.subarray(0, bytes.length * fraction))).toBe(true);
  });
});

// At 65,535 bytes the end marker spans two chunks.
test.each([1, 65_535, 200_000])('a JPEG with a trailer of %d bytes is whole', async (byteCount) => {
  expect(isTruncated(await encodeImage('jpeg'), Buffer.alloc(byteCount))).toBe(false);
});

test('a Samsung panorama without an end marker is whole', async () => {
  const jpeg = await encodeImage('jpeg');

  expect(isTruncated(jpeg.subarray(0, -2), Buffer.from('SEFH....SEFT'))).toBe(false);
});

test('the end marker of an embedded thumbnail does not hide a truncation', async () => {
  const jpeg = await encodeImage('jpeg');
  const header = Buffer.of(0xff, 0xd8, 0xff, 0xe1, 0, 0);
  header.writeUInt16BE(jpeg.length + 2, 4);

  expect(isTruncated(header, jpeg, jpeg.subarray(2, -100))).toBe(true);
});

test('another format is left to the decoder', async () => {
  expect(isTruncated(await encodeImage('gif'))).toBe(false);
});
