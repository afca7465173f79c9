import { createAppContext } from '@/actions/context';
import { deleteAllEntries } from '@/actions/deleteAllEntries';
import { deleteEntry } from '@/actions/deleteEntry';
import { discardDraft, editDraftPhoto, returnToPreviousPhoto } from '@/actions/draft/editDraft';
import { pickPhoto } from '@/actions/draft/pickPhoto';
import { launchApp } from '@/actions/launch/launchApp';
import { saveEntry } from '@/actions/saveEntry';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import {
  expectConsistentJournal,
  getDraft,
  getEntries,
  launchJournal,
  relaunchProcess,
  runWithFault,
  waitUntilIdle,
} from '../support/appProcess';
import { choosePhoto, createSmallPhoto, launchWithDraft } from '../support/draft';
import { suspendNextCall } from '../support/faults';
import { listAllFiles, listNotes } from '../support/journal';
import { TWO_ENTRIES } from '../support/scenarios';

describe('a relaunch', () => {
  test('does not bring a deleted entry back as a draft', async () => {
    const appProcess = await launchWithDraft();
    jest.spyOn(appProcess.services.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
    await saveEntry(appProcess.context);
    await deleteEntry(appProcess.context, getEntries(appProcess)[0]);

    expect(getDraft(await relaunchProcess(appProcess))).toBeNull();
  });

  test('keeps the corrected angle of a photo that is not stored yet', async () => {
    const appProcess = await launchJournal(TWO_ENTRIES);
    const fault = { kind: 'failure', stepPattern: /^files\.writeBytes/ };
    await runWithFault(appProcess, fault, () => choosePhoto(appProcess));
    const { id, analysis } = getDraft(appProcess).photo;
    await editDraftPhoto(appProcess.context, id, { analysis: { ...analysis, angleDeg: 4.5 } });

    expect(getDraft(await relaunchProcess(appProcess)).photo.analysis.angleDeg).toBe(4.5);
  });

  test('repeats an unfinished analysis', async () => {
    const appProcess = await launchJournal();
    suspendNextCall(appProcess.services.images, 'decodeImage');
    appProcess.services.picker.selections.push(createSmallPhoto());
    await pickPhoto(appProcess.context, '2026-03-06');
    await yieldToEventLoop();

    expect(getDraft(await relaunchProcess(appProcess)).photo.analysis.status).toBe('measured');
  });
});

describe('a measured photo that a refused one replaced', () => {
  async function launchWithRefusedPhoto() {
    const appProcess = await launchWithDraft();
    await choosePhoto(appProcess, createSmallPhoto({ kind: 'face' }));
    return appProcess;
  }

  test('can be saved after a relaunch', async () => {
    const appProcess = await relaunchProcess(await launchWithRefusedPhoto());

    await returnToPreviousPhoto(appProcess.context);
    await saveEntry(appProcess.context);

    expect(listNotes(await expectConsistentJournal(appProcess))).toContain('Draft');
  });

  test('is deleted once another photo is measured', async () => {
    const appProcess = await launchWithRefusedPhoto();
    const { id } = getDraft(appProcess).previousPhoto;

    await choosePhoto(appProcess);

    expect(listAllFiles(appProcess.services).join()).not.toContain(id);
  });
});

test('Save writes no file', async () => {
  const appProcess = await launchWithDraft();
  appProcess.injector.injectFault({});

  expect(await saveEntry(appProcess.context)).toBe('saved');

  expect(appProcess.injector.stepNames.join()).not.toMatch(/writeBytes|moveFile|encodeJpeg/);
});

describe('a pick that outlives the activity', () => {
  async function relaunchProcessDuringPick(appProcess, pendingSelections) {
    suspendNextCall(appProcess.services.picker, 'pickPhoto');
    void pickPhoto(appProcess.context, '2026-03-06');
    await yieldToEventLoop();
    appProcess.services.picker.pendingSelections = pendingSelections;
    return relaunchProcess(appProcess);
  }

  test('becomes a draft for the day on which it began', async () => {
    const appProcess = await relaunchProcessDuringPick(await launchJournal(), [createSmallPhoto()]);

    expect(appProcess.context.stores.launch.getState().hasRestoredDraft).toBe(true);
    expect(getDraft(appProcess).entryDate).toBe('2026-03-06');
  });

  test("replaces a draft's photo and keeps its note", async () => {
    const photo = createSmallPhoto({ angleDeg: 5 });
    const appProcess = await relaunchProcessDuringPick(await launchWithDraft(), [photo]);
    await saveEntry(appProcess.context);

    const [entry] = await expectConsistentJournal(appProcess);
    expect(entry).toMatchObject({ note: 'Draft', direction: 'counterclockwise' });
  });

  test('leaves no draft if it has no result', async () => {
    expect(getDraft(await relaunchProcessDuringPick(await launchJournal(), []))).toBeNull();
  });
});

describe('during a save', () => {
  async function suspendSave() {
    const appProcess = await launchWithDraft();
    const resumeBegin = suspendNextCall(appProcess.services.database.connection, 'execAsync');
    const saving = saveEntry(appProcess.context);
    await yieldToEventLoop();
    const finishSave = () => Promise.all([resumeBegin(), saving]);
    return { appProcess, finishSave };
  }

  test('an activity that Android recreates in the same process shows the whole entry', async () => {
    const { appProcess, finishSave } = await suspendSave();
    const context = createAppContext(appProcess.context.services);

    const launching = launchApp(context);
    await yieldToEventLoop();
    await Promise.all([finishSave(), launching]);

    expect(listNotes(await expectConsistentJournal({ ...appProcess, context }))).toContain('Draft');
  });

  test('a draft that is started after Cancel outlives the save', async () => {
    const { appProcess, finishSave } = await suspendSave();
    void discardDraft(appProcess.context);
    appProcess.services.picker.selections.push(createSmallPhoto());
    await pickPhoto(appProcess.context, '2026-03-07');

    await finishSave();
    await waitUntilIdle(appProcess);

    expect(getDraft(appProcess)).toMatchObject({ entryDate: '2026-03-07' });
  });
});

test('Delete all keeps the photo of a draft whose save failed', async () => {
  const appProcess = await launchWithDraft();
  await runWithFault(appProcess, { kind: 'diskFull', stepPattern: /COMMIT/ }, saveEntry);

  await deleteAllEntries(appProcess.context);
  await saveEntry(appProcess.context);

  expect(listNotes(await expectConsistentJournal(appProcess))).toEqual(['Draft']);
});

test('a pick for another day moves an existing draft to that day', async () => {
  const appProcess = await launchWithDraft();

  await choosePhoto(appProcess, createSmallPhoto(), '2026-03-09');

  expect(getDraft(appProcess)).toMatchObject({ entryDate: '2026-03-09', note: 'Draft' });
});

describe("the picker's copy, which holds the EXIF data, is deleted", () => {
  test('once the photo is stored', async () => {
    const { services } = await launchWithDraft();

    expect([...services.cache.contents.keys()]).toEqual([]);
  });

  test('when the photo has no horizon', async () => {
    const appProcess = await launchJournal();

    await choosePhoto(appProcess, createSmallPhoto({ kind: 'face' }));

    expect([...appProcess.services.cache.contents.keys()]).toEqual([]);
  });

  test('by the next launch when the photo can never be stored', async () => {
    const appProcess = await launchJournal();
    jest.spyOn(appProcess.services.files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));
    await choosePhoto(appProcess);

    await relaunchProcess(appProcess);

    expect(listAllFiles(appProcess.services)).toEqual([]);
  });

  test('when it arrives after the draft was discarded', async () => {
    const appProcess = await launchJournal();
    const resumePick = suspendNextCall(appProcess.services.picker, 'pickPhoto');
    const choosing = choosePhoto(appProcess);
    await discardDraft(appProcess.context);

    await Promise.all([resumePick(), choosing]);

    expect(listAllFiles(appProcess.services)).toEqual([]);
  });

  test('when the file cannot be decoded', async () => {
    const appProcess = await launchJournal();

    await choosePhoto(appProcess, { bytes: new TextEncoder().encode('Not an image') });

    expect(getDraft(appProcess).photo.analysis.status).toBe('unreadable');
    expect(listAllFiles(appProcess.services)).toEqual([]);
  });

  test('when a photo without a horizon is discarded', async () => {
    const appProcess = await launchJournal();
    await choosePhoto(appProcess, createSmallPhoto({ kind: 'face' }));

    await discardDraft(appProcess.context);

    expect(listAllFiles(appProcess.services)).toEqual([]);
  });

  test('when the picker rejects after it has started to copy', async () => {
    const appProcess = await launchJournal();
    const { cache, picker } = appProcess.services;
    picker.pickPhoto.mockImplementationOnce(async () => {
      await cache.writeBytes('ImagePicker/partial.jpg', new Uint8Array(1));
      throw new Error('ENOSPC');
    });

    await expect(choosePhoto(appProcess)).rejects.toThrow('disk is full');

    expect(listAllFiles(appProcess.services)).toEqual([]);
  });
});
