import { crc32, inflateRawSync } from 'node:zlib';

import { strToU8, unzipSync } from 'fflate';

import { locateDirectory, parseDirectory } from './centralDirectory';
import { encodeDirectory } from './zipHeaders';
import { createZipWriter } from './zipWriter';

const ITEMS = {
  'photos/été.jpg': Uint8Array.of(1, 2, 3),
  'journal.json': strToU8('{}'.repeat(99)),
};
const DATA_DESCRIPTOR_FLAG = 8;

async function writeZip(modifiedAt = new Date(2027, 0, 10, 9, 30, 4)) {
  const chunks = [];
  const zip = createZipWriter({ writeBytes: async (bytes) => void chunks.push(bytes) }, modifiedAt);
  await zip.addStoredItem('photos/été.jpg', ITEMS['photos/été.jpg']);
  await zip.addDeflatedItem('journal.json', ITEMS['journal.json']);
  await zip.writeCentralDirectory();
  return Buffer.concat(chunks);
}

/** Reads front to back from the local headers alone, as Java's ZipInputStream does. */
function readItemsAsStream(zipBytes) {
  const items = {};
  let rest = zipBytes;
  while (rest.toString('latin1', 0, 4) === 'PK\x03\x04') {
    expect(rest.readUInt16LE(6) & DATA_DESCRIPTOR_FLAG).toBe(0);
    const dataStart = 30 + rest.readUInt16LE(26);
    const dataEnd = dataStart + rest.readUInt32LE(18);
    const data = rest.subarray(dataStart, dataEnd);
    const bytes = rest.readUInt16LE(8) === 8 ? inflateRawSync(data) : data;
    expect([crc32(bytes), bytes.length]).toEqual([rest.readUInt32LE(14), rest.readUInt32LE(22)]);
    items[rest.toString('utf8', 30, dataStart)] = Uint8Array.from(bytes);
    rest = rest.subarray(dataEnd);
  }
  return items;
}

test('a reader of the central directory gets every item', async () => {
  expect(unzipSync(Uint8Array.from(await writeZip()))).toEqual(ITEMS);
});

test('a streaming reader gets every item', async () => {
  expect(readItemsAsStream(await writeZip())).toEqual(ITEMS);
});

test('the local header and the central directory header agree, as 7-Zip requires', async () => {
  const zipBytes = await writeZip();
  const directoryHeader = zipBytes.subarray(zipBytes.indexOf('PK\x01\x02'));

  expect(directoryHeader.subarray(6, 32)).toEqual(zipBytes.subarray(4, 30));
});

test.each([
  [2027, 2027],
  [1970, 1980],
  [2107, 2107],
  [2200, 1980],
])('a clock in %i dates the items in %i', async (clockYear, expectedYear) => {
  const zipBytes = await writeZip(new Date(clockYear, 5, 1));

  expect(1980 + (zipBytes.readUInt16LE(12) >> 9)).toBe(expectedYear);
});

test('offsets above 4 GiB are written as Zip64', () => {
  const size = 3 * 2 ** 30;
  const items = [0, size, 2 * size].map((offset) => ({
    name: 'a',
    isEncrypted: false,
    compressionMethod: 0,
    crc32: 0,
    compressedSize: size,
    size,
    offset,
  }));

  const bytes = encodeDirectory(items, 0, 3 * size);

  const location = locateDirectory(bytes, 3 * size);
  expect(location).toMatchObject({ offset: 3 * size, isZip64: true });
  expect(parseDirectory(bytes.subarray(0, location.length), location)).toEqual(items);
});
