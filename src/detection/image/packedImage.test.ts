import { packImage } from './packedImage';

test.each([0, 1, 4])('reads pixels that start at byte offset %i', (byteOffset) => {
  const data = new Uint8Array(8).subarray(byteOffset, byteOffset + 4);
  data.set([0x11, 0x22, 0x33, 0x44]);
  expect([...packImage({ data, width: 1, height: 1 }).pixels]).toEqual([0x44332211]);
});
