import { saveEntry } from '@/actions/saveEntry';

import {
  getEntries,
  launchJournal,
  launchProcess,
  relaunchProcess,
  waitUntilIdle,
} from '../support/appProcess';
import { runImport } from '../support/backup';
import { createFormat1Services, readFormat1File, readFormat1Json } from '../support/format1';

const EXPECTED_ENTRIES = readFormat1Json('entries.json');
const STORED_VALUES = readFormat1Json('asyncStorage.json');

async function launchFormat1() {
  const appProcess = await launchProcess(await createFormat1Services());
  await waitUntilIdle(appProcess);
  return appProcess;
}

function expectFormat1Photos({ services }) {
  for (const { photoPath } of EXPECTED_ENTRIES) {
    expect(services.files.contents.get(photoPath)).toEqual(
      readFormat1File(`documents/${photoPath}`),
    );
  }
}

describe('a phone that release 1.0.0 last ran on', () => {
  test('keeps every field of every entry, also after a second launch', async () => {
    const appProcess = await relaunchProcess(await launchFormat1());

    expect(getEntries(appProcess)).toMatchObject(EXPECTED_ENTRIES);
  });

  test('keeps every photo', async () => {
    expectFormat1Photos(await launchFormat1());
  });

  test('keeps the time of its last backup', async () => {
    const { context } = await launchFormat1();

    const { lastBackupAt } = JSON.parse(STORED_VALUES.settings);
    expect(context.stores.settings.getState().settings).toMatchObject({ lastBackupAt });
  });

  test('keeps its plan', async () => {
    const { context } = await launchFormat1();

    const { entitlement } = context.stores.entitlement.getState();
    expect(entitlement).toMatchObject({ tier: 'lifetime', active: true });
  });

  test('saves its unsaved draft, with its date, note, correction and photo', async () => {
    const appProcess = await relaunchProcess(await launchFormat1());

    await saveEntry(appProcess.context);

    const [entry] = getEntries(appProcess);
    expect(entry).toMatchObject({
      entryDate: '2026-03-06',
      note: 'Not saved yet',
      angleDeg: -4.6,
      detectedAngleDeg: -5,
    });
    const { id } = JSON.parse(STORED_VALUES.draft).photo;
    expect(appProcess.services.files.contents.get(entry.photoPath)).toEqual(
      readFormat1File(`documents/draft/${id}.jpg`),
    );
  });
});

describe('a backup from release 1.0.0', () => {
  async function importFormat1() {
    const appProcess = await launchJournal();
    await runImport(appProcess, readFormat1File('backup.zip'));
    return appProcess;
  }

  test('imports every field of every entry', async () => {
    expect(getEntries(await importFormat1())).toMatchObject(EXPECTED_ENTRIES);
  });

  test('imports every photo', async () => {
    expectFormat1Photos(await importFormat1());
  });
});
