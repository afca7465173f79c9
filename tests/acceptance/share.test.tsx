import { createHash } from 'node:crypto';

import { Skia } from '@shopify/react-native-skia';
import { fireEvent, screen } from '@testing-library/react-native';

import { detectHorizon } from '@/detection/detectHorizon';
import { convertToAngleDeg } from '@/domain/tilt';
import { readPixels, renderJpeg } from '@/rendering/skiaImage';

import { advanceTime, pressButton, relaunchApp, renderJournal } from '../support/app';
import { createPaidServices, createTestServices } from '../support/testServices';

const PHOTO_PATH = 'photos/first.jpg';

function openEntry(services, fields = {}) {
  return renderJournal([{ id: 'first', ...fields }], '/entry/first', services);
}

async function shareEntry(fields = {}) {
  const services = await openEntry(createPaidServices(), fields);
  await pressButton('Share');
  return services;
}

function readSharedImage({ cache, sharing }) {
  const [uri] = sharing.shareFile.mock.lastCall;
  return readPixels(cache.contents.get(uri.slice(cache.rootUri.length + 1)));
}

function getChecksum(bytes) {
  return createHash('sha256').update(bytes).digest('hex');
}

function findPixels({ data, width }, isMatch) {
  const points = [];
  for (let index = 0; index < data.length / 4; index++) {
    if (isMatch(...data.subarray(index * 4, index * 4 + 3))) {
      points.push({ x: index % width, y: Math.floor(index / width) });
    }
  }
  return points;
}

function getMeanY(points, x) {
  const column = points.filter((point) => point.x === x);
  return column.reduce((sum, { y }) => sum + y, 0) / column.length;
}

test('check 8: Share opens the Paywall for a free user', async () => {
  const { sharing } = await openEntry(createTestServices());
  await pressButton('Share');

  expect(screen).toHavePathname('/paywall');
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

test('a purchase resumes the share', async () => {
  const { sharing } = await openEntry(createTestServices());
  await pressButton('Share');
  await pressButton('Start free trial');

  expect(sharing.shareFile).toHaveBeenCalledTimes(1);
});

describe('check 9: share for paid users', () => {
  /** On a plain blue photo, every light pixel belongs to the overlay. */
  async function sharePlainPhoto(angleDeg) {
    const services = await openEntry(createPaidServices(), { angleDeg });
    const size = { width: 640, height: 480 };
    await services.files.writeBytes(
      PHOTO_PATH,
      renderJpeg(size, 1, (canvas) => canvas.clear(Skia.Color('blue'))),
    );
    await pressButton('Share');
    return readSharedImage(services);
  }

  test('the line crosses the centre at the stored angle', async () => {
    const whitePoints = findPixels(
      await sharePlainPhoto(-8),
      (red, green) => red > 160 && green > 160,
    );
    const leftY = getMeanY(whitePoints, 5);
    const rightY = getMeanY(whitePoints, 634);

    expect(Math.abs(convertToAngleDeg(Math.atan2(leftY - rightY, 629)) + 8)).toBeLessThan(0.1);
    expect(Math.abs((leftY + rightY) / 2 - 239.5)).toBeLessThan(1);
  });

  test('the badge has white text on a dark plate in the bottom left corner', async () => {
    const image = await sharePlainPhoto(-2.3);
    const isInCorner = ({ x, y }) => x < 320 && y > 400;

    expect(
      findPixels(image, (_red, _green, blue) => blue < 100).filter(isInCorner).length,
    ).toBeGreaterThan(8000);
    expect(findPixels(image, (red) => red > 200).filter(isInCorner).length).toBeGreaterThan(400);
  });

  test("the stored photo's checksum is unchanged", async () => {
    const { files } = await openEntry(createPaidServices());
    const expectedChecksum = getChecksum(files.contents.get(PHOTO_PATH));
    await pressButton('Share');

    expect(getChecksum(files.contents.get(PHOTO_PATH))).toBe(expectedChecksum);
  });

  test("the image has the photo's resolution", async () => {
    const { width, height } = readSharedImage(
      await shareEntry({ photoWidth: 900, photoHeight: 1200 }),
    );

    expect([width, height]).toEqual([900, 1200]);
  });
});

test('progress shows while the image renders', async () => {
  await openEntry(createPaidServices());
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(screen.getByLabelText('Preparing the image')).toBeVisible();
  await advanceTime(500);
});

test('the next launch deletes the shared image', async () => {
  const services = await shareEntry();
  await relaunchApp(services);

  expect(services.cache.contents.size).toBe(0);
});

test('deleting the entry deletes its shared image', async () => {
  const { cache } = await shareEntry();
  await pressButton('Delete');
  await pressButton('Delete entry');

  expect(cache.contents.size).toBe(0);
});

test('a full disk shows "Not enough storage"', async () => {
  const { cache } = await openEntry(createPaidServices());
  jest.spyOn(cache, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Share');

  expect(screen.getByText('Not enough storage')).toBeOnTheScreen();
});

describe('Share straightened', () => {
  async function shareStraightened(services, angleDeg = -2.3) {
    await openEntry(services, { angleDeg });
    await pressButton('Straighten', 'switch');
    await pressButton('Share straightened');
    return services;
  }

  test('it opens the Paywall for a free user', async () => {
    await shareStraightened(createTestServices());

    expect(screen).toHavePathname('/paywall');
  });

  test.each([-2.3, 17])(
    'the detector reads the export of a %d° photo as level',
    async (angleDeg) => {
      const image = readSharedImage(await shareStraightened(createPaidServices(), angleDeg));
      const { status, angleRad } = await detectHorizon(image, {
        yieldControl: async () => undefined,
      });

      expect(status).toBe('ok');
      expect(Math.abs(convertToAngleDeg(angleRad))).toBeLessThanOrEqual(0.1);
    },
  );

  test('the crop is the largest rectangle of the same aspect ratio', async () => {
    const { width, height } = readSharedImage(await shareStraightened(createPaidServices(), 17));

    expect([width, height]).toEqual([475, 356]);
  });
});
