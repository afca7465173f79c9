import { createHash } from 'node:crypto';

import { Skia } from '@shopify/react-native-skia';
import { screen } from '@testing-library/react-native';

import { convertToAngleDeg } from '@/domain/tilt/tilt';
import { renderWidgetImage } from '@/rendering/renderWidgetImage';
import { readPixels, renderJpeg } from '@/rendering/skiaImage';

import {
  openEntry,
  openPaywall,
  pickPhoto,
  pressButton,
  renderApp,
  renderJournal,
} from '../support/app';
import {
  createPhoto,
  getWidgetSnapshot,
  readSharedBytes,
  readStoredEntries,
} from '../support/journal';
import { createBillingServices } from '../support/scenarios';
import { createPaidServices } from '../support/testServices';

test('check 5: at the free limit the Paywall opens instead of the picker', async () => {
  const { picker } = await renderApp(await createBillingServices({ entryCount: 3 }));
  await pressButton("Today's horizon");

  expect(screen.getByText('Keep every horizon')).toBeVisible();
  expect(picker.pickPhoto).not.toHaveBeenCalled();
});

test('check 8: Share opens the Paywall for a free user', async () => {
  const { sharing } = await openEntry();
  await pressButton('Share');

  expect(screen).toHavePathname('/paywall');
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

describe('check 9: share for paid users', () => {
  const PHOTO_PATH = 'photos/first.jpg';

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

  /** On a plain blue photo, every light pixel belongs to the overlay. */
  async function sharePlainPhoto(angleDeg) {
    const services = await openEntry({ angleDeg }, createPaidServices());
    const size = { width: 640, height: 480 };
    await services.files.writeBytes(
      PHOTO_PATH,
      renderJpeg(size, 1, (canvas) => canvas.clear(Skia.Color('blue'))),
    );
    await pressButton('Share');
    return readPixels(readSharedBytes(services));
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
    const { files, sharing } = await openEntry({}, createPaidServices());
    const expectedChecksum = getChecksum(files.contents.get(PHOTO_PATH));
    await pressButton('Share');

    expect(sharing.shareFile).toHaveBeenCalled();
    expect(getChecksum(files.contents.get(PHOTO_PATH))).toBe(expectedChecksum);
  });
});

describe('check 10: purchase recognised on reopen', () => {
  beforeEach(async () => {
    const services = await renderApp();
    screen.unmount();
    services.billing.setPurchased('monthly');
    await renderApp(services);
  });

  test('Settings shows "Monthly, active"', async () => {
    await pressButton('Settings');

    expect(screen.getByText('Monthly, active')).toBeVisible();
  });

  test('Home hides the quota indicator', () => {
    expect(screen.getByRole('button', { name: "Today's horizon" })).toBeVisible();
    expect(screen.queryByText(/free entries left/)).toBeNull();
  });
});

describe('check 11: offline purchase attempt', () => {
  test('the Paywall reports billing as unavailable and shows no prices', async () => {
    await openPaywall({ state: 'offline' });

    expect(screen.getByText('Store unavailable, try again')).toBeVisible();
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  test('an entry can still be saved', async () => {
    const services = await openPaywall({ state: 'offline', entryCount: 1 });
    await pressButton('Close');
    await pressButton('Back');
    await pickPhoto(services);
    await pressButton('Save');

    expect(await readStoredEntries(services)).toHaveLength(2);
  });

  test('Try again loads the prices once billing is reachable', async () => {
    const { billing } = await openPaywall({ state: 'offline' });
    billing.setState('online');
    await pressButton('Try again');

    expect(screen.getByText('$1.99 / month')).toBeVisible();
  });
});

describe('check 12: widget', () => {
  async function saveNewEntry(services) {
    await pickPhoto(services, createPhoto({ angleDeg: -2.3 }));
    await pressButton('Save');
  }

  test("shows a saved entry's label", async () => {
    const services = await renderJournal([{ angleDeg: 4 }], '/', createPaidServices());
    await saveNewEntry(services);

    const [entry] = await readStoredEntries(services);
    expect(getWidgetSnapshot(services)).toMatchObject({
      entryId: entry.id,
      label: 'Tilted 2.3 degrees clockwise',
      locked: false,
    });
  });

  test("shows a saved entry's rendered thumbnail", async () => {
    const services = await renderJournal([{ angleDeg: 4 }], '/', createPaidServices());
    await saveNewEntry(services);

    const [{ thumbPath, angleDeg }] = await readStoredEntries(services);
    const expectedBytes = renderWidgetImage(await services.files.readBytes(thumbPath), angleDeg);
    const { images, snapshot } = services.widget.store.getState();
    expect(Buffer.compare(images.get(snapshot.imagePath), expectedBytes)).toBe(0);
  });

  test('reads "No horizon yet" for a paid user without entries', async () => {
    const services = await renderApp(createPaidServices());

    expect(getWidgetSnapshot(services).label).toBe('No horizon yet');
  });

  test('reads "Unlock with the paid plan" for a free user', async () => {
    const services = await renderJournal([{}]);

    expect(getWidgetSnapshot(services).label).toBe('Unlock with the paid plan');
  });
});
