import { deflateSync, strToU8, Zip, zipSync } from 'fflate';

import { readZipIndex, readZipItem } from './zipReader';

const CONTENT = strToU8('Horizon '.repeat(100));
const GIBIBYTE = 2 ** 30;
/** Offsets in a central directory header. */
const FIELD_OFFSETS = { flags: 8, compressionMethod: 10, crc32: 16, size: 24, offset: 42 };

/** A `ZipInput` of a file that starts with "PK" and has `bytes` at `startOffset`. */
function createReader(bytes, startOffset = 0) {
  const getByte = (offset) => bytes[offset - startOffset] ?? [0x50, 0x4b][offset] ?? 0;
  const byteCount = startOffset + bytes.length;
  return {
    byteCount,
    readBytes: async (offset, length) =>
      new Uint8Array(Math.min(length, byteCount - offset)).map((_, index) =>
        getByte(offset + index),
      ),
  };
}

async function readOnlyItem(zipBytes, inspectChunk) {
  const file = createReader(zipBytes);
  const [item] = (await readZipIndex(file)).values();
  return readZipItem(file, item, { inspectChunk });
}

async function listOffsets(file) {
  return [...(await readZipIndex(file)).values()].map(({ offset }) => offset);
}

test('reads a zip that ends with a comment', async () => {
  const zipBytes = Buffer.concat([zipSync({ a: CONTENT }), Buffer.from('Comment')]);
  zipBytes.writeUInt16LE(7, zipBytes.length - 9);

  expect(await readOnlyItem(zipBytes)).toEqual(CONTENT);
});

test.each([
  ['flags', 1, 'unsupported'],
  ['compressionMethod', 14, 'unsupported'],
  ['crc32', 1, 'damaged'],
  ['offset', 1_000_000, 'damaged'],
  ['size', 10, 'damaged'],
  ['size', 64_000_001, 'tooLarge'],
])('an item with %s %i is refused as %s', async (field, value, problem) => {
  const zipBytes = Buffer.from(zipSync({ a: CONTENT }));
  zipBytes.writeUInt32LE(value, zipBytes.indexOf('PK\x01\x02') + FIELD_OFFSETS[field]);

  await expect(readOnlyItem(zipBytes)).rejects.toMatchObject({ problem });
});

test('a central directory above the size limit is refused', async () => {
  const zipBytes = Buffer.from(zipSync({ a: CONTENT }));
  zipBytes.writeUInt32LE(64_000_001, zipBytes.indexOf('PK\x05\x06') + 12);

  await expect(readOnlyItem(zipBytes)).rejects.toMatchObject({ problem: 'tooLarge' });
});

test('a deflate stream that ends long before its item is refused where it stalls', async () => {
  const data = Buffer.concat([deflateSync(CONTENT), Buffer.alloc(500_000)]);
  const zipBytes = Buffer.from(zipSync({ a: data }, { level: 0 }));
  zipBytes.writeUInt16LE(8, zipBytes.indexOf('PK\x01\x02') + FIELD_OFFSETS.compressionMethod);

  await expect(readOnlyItem(zipBytes)).rejects.toThrow('no output after offset 8192');
});

test('an error from inspectChunk ends the inflation', async () => {
  const zipBytes = zipSync({ a: new Uint8Array(20_000_000) });
  const inspectChunk = jest.fn(() => {
    throw new Error('Refused');
  });

  await expect(readOnlyItem(zipBytes, inspectChunk)).rejects.toThrow('Refused');
  expect(inspectChunk.mock.lastCall[0].length).toBeLessThan(10_000_000);
});

describe('above 4 GiB', () => {
  test('reads the Zip64 fields of a version 1 backup, which fflate wrote', async () => {
    const chunks = [];
    const zip = new Zip((_error, chunk) => chunks.push(chunk));
    for (const filename of ['a', 'b', 'c']) {
      const item = { filename, compression: 0, crc: 0, size: 3 * GIBIBYTE };
      zip.add(item);
      // fflate reads only the length of the data, so none is allocated.
      item.ondata(null, { length: item.size }, true);
    }
    zip.end();
    const itemLength = chunks.slice(0, 3).reduce((sum, { length }) => sum + length, 0);

    const offsets = await listOffsets(createReader(chunks.at(-1), 3 * itemLength));

    expect(offsets).toEqual([0, itemLength, 2 * itemLength]);
  });

  test('corrects the offsets that overflowed in a zip without Zip64', async () => {
    const zipBytes = Buffer.from(zipSync({ a: CONTENT, b: CONTENT }));
    zipBytes.writeUInt32LE(3 * GIBIBYTE, zipBytes.indexOf('PK\x01\x02') + FIELD_OFFSETS.offset);
    zipBytes.writeUInt32LE(GIBIBYTE, zipBytes.lastIndexOf('PK\x01\x02') + FIELD_OFFSETS.offset);

    const offsets = await listOffsets(createReader(zipBytes, 6 * GIBIBYTE));

    expect(offsets).toEqual([3 * GIBIBYTE, 5 * GIBIBYTE]);
  });
});
