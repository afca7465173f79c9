import { Skia } from '@shopify/react-native-skia';

import { detectHorizon } from '@/detection/detectHorizon';
import { convertToAngleDeg } from '@/domain/tilt/tilt';
import { readPixels, renderJpeg } from '@/rendering/skiaImage';

import { getEntries, launchJournal, launchProcess } from '../../../tests/support/appProcess';
import { readSharedBytes } from '../../../tests/support/journal';
import { createBillingServices } from '../../../tests/support/scenarios';
import { shareEntry } from './shareEntry';

const { signal } = new AbortController();

async function shareFormat(format, fields = {}) {
  const appProcess = await launchJournal([{ photoWidth: 640, photoHeight: 480, ...fields }]);
  await shareEntry(appProcess.context, getEntries(appProcess)[0], format, signal);
  return appProcess.services;
}

async function sharePixels(format, fields) {
  return readPixels(readSharedBytes(await shareFormat(format, fields)));
}

/** Shares a plain blue photo, and returns the rows that hold the badge's white label. */
async function findBadgeRows(size, horizonY) {
  const appProcess = await launchJournal([{ angleDeg: 0, horizonY, horizonVisibleX: 0.5 }]);
  const [entry] = getEntries(appProcess);
  const blueBytes = renderJpeg(size, 1, (canvas) => canvas.clear(Skia.Color('blue')));
  await appProcess.services.files.writeBytes(entry.photoPath, blueBytes);
  await shareEntry(appProcess.context, entry, 'measured', signal);

  const { data, width, height } = readPixels(readSharedBytes(appProcess.services));
  const isLabelPixel = (x, y) => data[4 * (y * width + x)] > 200;
  const rows = Array.from({ length: height }, (_, y) => y);
  const columns = Array.from({ length: width / 4 }, (_, x) => x);
  // The level line is white too, in the middle rows of the photo.
  const isLineRow = (y) => Math.abs(y - size.height / 2) < width / 200;
  return rows.filter((y) => !isLineRow(y) && columns.some((x) => isLabelPixel(x, y)));
}

test('a free user gets no image', async () => {
  const appProcess = await launchProcess(await createBillingServices({ entryCount: 1 }));

  const outcome = await shareEntry(appProcess.context, getEntries(appProcess)[0], 'plain', signal);

  expect(outcome).toBe('locked');
  expect(appProcess.services.sharing.shareFile).not.toHaveBeenCalled();
});

test('an aborted export opens no share sheet', async () => {
  const appProcess = await launchJournal([{}]);

  await shareEntry(appProcess.context, getEntries(appProcess)[0], 'measured', AbortSignal.abort());

  expect(appProcess.services.sharing.shareFile).not.toHaveBeenCalled();
});

test("the file is named by the entry's date and the format", async () => {
  const { sharing } = await shareFormat('postcard', { entryDate: '2026-10-12' });

  expect(sharing.shareFile.mock.lastCall[0]).toMatch(/\/Evenline-2026-10-12-postcard\.jpg$/);
});

test('a plain image is the stored photo, byte for byte', async () => {
  const services = await shareFormat('plain', { id: 'first' });

  expect(readSharedBytes(services)).toEqual(services.files.contents.get('photos/first.jpg'));
});

describe('a measured image', () => {
  test("has the photo's resolution", async () => {
    const { width, height } = await sharePixels('measured', { photoWidth: 300, photoHeight: 400 });

    expect([width, height]).toEqual([300, 400]);
  });

  test('has its badge at the top when the horizon is low', async () => {
    const badgeRows = await findBadgeRows({ width: 640, height: 480 }, 0.9);

    expect(badgeRows[0]).toBeLessThan(60);
  });

  test("of a panorama has a label whose letters are 7 pt tall at a phone's width", async () => {
    const badgeRows = await findBadgeRows({ width: 2400, height: 300 }, null);

    expect((badgeRows.length * 390) / 2400).toBeGreaterThanOrEqual(7);
  });

  test('of a panorama has its badge below the photo', async () => {
    const badgeRows = await findBadgeRows({ width: 2400, height: 300 }, null);

    expect(badgeRows[0]).toBeGreaterThan(300);
  });
});

describe('a straightened image', () => {
  test.each([-2.3, 17])('of a %d° photo is level for the detector', async (angleDeg) => {
    const { status, angleRad } = await detectHorizon(
      await sharePixels('straightened', { angleDeg }),
    );

    expect(status).toBe('ok');
    expect(Math.abs(convertToAngleDeg(angleRad))).toBeLessThanOrEqual(0.1);
  });

  test('is the largest rectangle of the same aspect ratio', async () => {
    const { width, height } = await sharePixels('straightened', { angleDeg: 17 });

    expect([width, height]).toEqual([475, 356]);
  });
});

describe('a postcard', () => {
  async function listTexts(fields) {
    const appProcess = await launchJournal([fields]);
    const layOutText = jest.spyOn(appProcess.services.text, 'layOutText');
    await shareEntry(appProcess.context, getEntries(appProcess)[0], 'postcard', signal);
    return layOutText.mock.calls.map(([text, { isRightToLeft }]) => ({ text, isRightToLeft }));
  }

  test('has the note, the date and the tilt', async () => {
    const texts = await listTexts({ note: 'Windy 🌊', entryDate: '2026-10-12', angleDeg: 1.9 });

    expect(texts.map(({ text }) => text)).toEqual([
      'Windy 🌊',
      'October 12, 2026',
      '1.9° counter-clockwise',
    ]);
  });

  test('sets an Arabic note from right to left', async () => {
    const [note] = await listTexts({ note: 'بحر هادئ' });

    expect(note.isRightToLeft).toBe(true);
  });

  test('grows to hold a note that wraps', async () => {
    const shortCard = await sharePixels('postcard', { note: 'Windy' });
    const longCard = await sharePixels('postcard', { note: 'Windy '.repeat(40) });

    expect(longCard.height).toBeGreaterThan(shortCard.height + 300);
  });
});
