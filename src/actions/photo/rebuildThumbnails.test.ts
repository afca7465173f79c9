import { inspectJpeg } from '@/domain/photo/jpegStructure';

import { getEntries, launchJournal } from '../../../tests/support/appProcess';
import { writeThumbnail } from './rebuildThumbnails';

async function rewriteThumbnail() {
  const app = await launchJournal([{ photoWidth: 640, photoHeight: 480 }]);
  const [entry] = getEntries(app);
  await app.services.files.deleteFile(entry.thumbPath);
  const decodeImage = jest.spyOn(app.services.images, 'decodeImage');
  await writeThumbnail(app.context, entry);
  return { decodeImage, thumbnailBytes: await app.services.files.readBytes(entry.thumbPath) };
}

test('the photo is decoded no larger than its thumbnail', async () => {
  const { decodeImage } = await rewriteThumbnail();

  expect(decodeImage.mock.calls).toEqual([[expect.any(String), 533]]);
});

test("the thumbnail's short side is 400 px", async () => {
  const { thumbnailBytes } = await rewriteThumbnail();

  expect(inspectJpeg(thumbnailBytes)).toMatchObject({ width: 533, height: 400 });
});
