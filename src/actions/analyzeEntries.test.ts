import { getEntries, launchProcess, relaunchProcess } from '../../tests/support/appProcess';
import { suspendNextCall } from '../../tests/support/faults';
import { createPhoto, readStoredEntries, seedEntries } from '../../tests/support/journal';
import { createTestServices } from '../../tests/support/testServices';
import { analyzeEntries, startEntryAnalysis } from './analyzeEntries';
import { deleteEntry } from './deleteEntry';
import { editEntry } from './editEntry';

const LOW_HORIZON_FIELDS = { photoWidth: 480, photoHeight: 360, angleDeg: -2.3 };

async function launchWithLowHorizon(fields = {}) {
  const services = createTestServices();
  const [entry] = await seedEntries(services, [{ ...LOW_HORIZON_FIELDS, ...fields }]);
  await services.files.writeBytes(entry.thumbPath, createPhoto({ horizonY: 0.75 }).bytes);
  return { ...(await launchProcess(services)), entry };
}

describe('analyzeEntries', () => {
  test('fills in the position and the fingerprint, and changes nothing else', async () => {
    const { context, services, entry } = await launchWithLowHorizon({ detectedAngleDeg: 4 });

    await analyzeEntries(context, [entry]);

    expect(await readStoredEntries(services)).toEqual([
      {
        ...entry,
        horizonY: expect.closeTo(0.75, 1),
        horizonVisibleX: expect.any(Number),
        fingerprint: expect.stringMatching(/^[0-9a-f]{64}$/),
      },
    ]);
  });

  test('keeps an edit that is made meanwhile', async () => {
    const { context, services, entry } = await launchWithLowHorizon();
    const resumeDecode = suspendNextCall(services.images, 'decodeImage');
    const analyzing = analyzeEntries(context, [entry]);
    const edit = { note: 'Edited', angleDeg: 1, horizonY: 0.2 };
    await editEntry(context, entry.id, edit);

    await Promise.all([resumeDecode(), analyzing]);

    expect(await readStoredEntries(services)).toMatchObject([
      { ...edit, fingerprint: expect.any(String) },
    ]);
  });

  test('does not bring back an entry that is deleted meanwhile', async () => {
    const appProcess = await launchWithLowHorizon();
    const { context, services, entry } = appProcess;
    const resumeClearing = suspendNextCall(services.images, 'clearDecoderCache');
    const analyzing = analyzeEntries(context, [entry]);
    await deleteEntry(context, entry);

    await Promise.all([resumeClearing(), analyzing]);

    expect(getEntries(appProcess)).toEqual([]);
  });
});

describe('startEntryAnalysis', () => {
  async function launchWithEntries(entryCount) {
    const services = createTestServices();
    await seedEntries(services, new Array(entryCount).fill({}));
    return launchProcess(services);
  }

  async function runAnalysis({ context }, durationMs, runDuringAnalysis = () => undefined) {
    jest.useFakeTimers();
    const stopAnalysis = startEntryAnalysis(context);
    await jest.advanceTimersByTimeAsync(durationMs);
    await runDuringAnalysis();
    stopAnalysis();
    await jest.runAllTimersAsync();
    jest.useRealTimers();
  }

  function countAnalyzedEntries(appProcess) {
    return getEntries(appProcess).filter(({ fingerprint }) => fingerprint).length;
  }

  test('resumes after a relaunch with the entries that remain', async () => {
    const firstProcess = await launchWithEntries(10);
    await runAnalysis(firstProcess, 3000);
    const appProcess = await relaunchProcess(firstProcess);
    const decodeImage = jest.spyOn(appProcess.services.images, 'decodeImage');

    await runAnalysis(appProcess, 10_000);

    expect([decodeImage.mock.calls.length, countAnalyzedEntries(appProcess)]).toEqual([2, 10]);
  });

  test('continues past an unreadable thumbnail', async () => {
    const appProcess = await launchWithEntries(10);
    appProcess.services.files.contents.delete(getEntries(appProcess)[0].thumbPath);

    await runAnalysis(appProcess, 10_000);

    expect(countAnalyzedEntries(appProcess)).toBe(9);
  });

  test('analyzes entries that arrive later, as an import adds them', async () => {
    const appProcess = await launchWithEntries(0);

    await runAnalysis(appProcess, 10_000, async () => {
      const entries = await seedEntries(appProcess.services, [{}]);
      appProcess.context.stores.entries.getState().setEntries(entries);
      await jest.advanceTimersByTimeAsync(10_000);
    });

    expect(countAnalyzedEntries(appProcess)).toBe(1);
  });
});
