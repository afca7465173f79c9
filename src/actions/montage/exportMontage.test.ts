import { detectHorizon } from '@/detection/detectHorizon';
import { getWorkingSize } from '@/detection/workingSize';
import { convertToAngleDeg, formatTiltLabel } from '@/domain/tilt/tilt';
import { decodeJpeg, readPixels, renderJpeg, runAndDispose } from '@/rendering/skiaImage';

import { createRandomGenerator } from '../../../dev/scenes/random';
import { readSharedBytes } from '../../../tests/support/journal';
import {
  launchAppContext,
  NEVER_ABORTED,
  writeMatchingScenes,
} from '../../../tests/support/montage';
import { createTestServices } from '../../../tests/support/testServices';
import { reconcileEntitlement } from '../billing/reconcileEntitlement';
import { exportMontage } from './exportMontage';

const MONTH = '2026-03';

async function launchPaidJournal(fieldSets) {
  const context = await launchAppContext(fieldSets);
  await reconcileEntitlement(context);
  return context;
}

function readSize(jpegBytes) {
  return runAndDispose(decodeJpeg(jpegBytes), (image) => ({
    width: image.width(),
    height: image.height(),
  }));
}

function readWorkingCopy(jpegBytes) {
  const size = getWorkingSize(readSize(jpegBytes));
  return runAndDispose(decodeJpeg(jpegBytes), (image) =>
    readPixels(
      renderJpeg(size, 0.95, (canvas) => {
        canvas.scale(size.width / image.width(), size.height / image.height());
        canvas.drawImageCubic(image, 0, 0, 1 / 3, 1 / 3);
      }),
    ),
  );
}

test.each([
  ['poster', 'Evenline-2026-poster.jpg', { width: 3000, height: 4000 }],
  ['panorama', 'Evenline-2026-03-panorama.jpg', { width: 3840, height: 1280 }],
  ['wallpaper', 'Evenline-2026-03-wallpaper.jpg', { width: 1440, height: 3120 }],
])('the %s is shared as %s', async (format, fileName, size) => {
  const context = await launchPaidJournal([{}]);
  await exportMontage(context, format, MONTH, { signal: NEVER_ABORTED });
  expect(context.services.sharing.shareFile).toHaveBeenCalledWith(expect.stringMatching(fileName));
  expect(readSize(readSharedBytes(context.services))).toEqual(size);
});

test('the detector reads an exported month of tilted photos as level', async () => {
  const getRandom = createRandomGenerator(3);
  const context = await launchPaidJournal(
    Array.from({ length: 10 }, (_, index) => ({
      entryDate: `${MONTH}-${10 + 2 * index}`,
      photoWidth: 480,
      photoHeight: 360,
      angleDeg: getRandom(1, 12),
      horizonY: getRandom(0.3, 0.7),
      horizonVisibleX: getRandom(0.2, 0.8),
    })),
  );
  await writeMatchingScenes(context);
  await exportMontage(context, 'panorama', MONTH, { signal: NEVER_ABORTED });

  const result = await detectHorizon(readWorkingCopy(readSharedBytes(context.services)));
  expect(result.status).toBe('ok');
  expect(formatTiltLabel(convertToAngleDeg(result.angleRad))).toBe('Level');
});

test('a free plan exports nothing', async () => {
  const context = await launchAppContext([{}], createTestServices());
  expect(await exportMontage(context, 'poster', MONTH, { signal: NEVER_ABORTED })).toBe('locked');
  expect(context.services.cache.contents.size).toBe(0);
});

test('a cancelled export opens no share sheet', async () => {
  const context = await launchPaidJournal([{}]);
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };
  expect(await exportMontage(context, 'panorama', MONTH, options)).toBe('cancelled');
  expect(context.services.sharing.shareFile).not.toHaveBeenCalled();
});
