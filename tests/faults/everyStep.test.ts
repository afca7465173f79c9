import { deleteAllEntries } from '@/actions/deleteAllEntries';
import { deleteEntry } from '@/actions/deleteEntry';
import { discardDraft, setDraftNote } from '@/actions/draft/editDraft';
import { editEntry } from '@/actions/editEntry';
import { saveEntry } from '@/actions/saveEntry';
import { StorageFullError } from '@/domain/journal/errors';

import {
  expectConsistentJournal,
  getEntries,
  launchJournal,
  relaunchProcess,
  runWithFault,
} from '../support/appProcess';
import { cacheFirstDetection, choosePhoto, launchWithDraft } from '../support/draft';
import { FAULT_KINDS, runAtEveryStep } from '../support/faults';
import { listNotes } from '../support/journal';
import { TWO_ENTRIES } from '../support/scenarios';

const INITIAL_NOTES = ['First', 'Second'];
const SAVED_NOTES = ['Draft', ...INITIAL_NOTES];

beforeAll(cacheFirstDetection);

/** The background write of this draft's photo failed, so Save has to encode and write it. */
async function launchWithUnstoredDraft() {
  const appProcess = await launchJournal(TWO_ENTRIES);
  const fault = { kind: 'failure', stepPattern: /^files\.writeBytes/ };
  await runWithFault(appProcess, fault, () => choosePhoto(appProcess));
  await setDraftNote(appProcess.context, 'Draft');
  return appProcess;
}

async function expectNotesAfterRelaunch(appProcess, expectedNotes) {
  const entries = await expectConsistentJournal(await relaunchProcess(appProcess));
  expect(listNotes(entries)).toEqual(expectedNotes);
}

const ENTRY_ACTIONS = [
  {
    name: 'edit',
    runAction: (context, entry) => editEntry(context, entry.id, { note: 'Edited' }),
    completedNotes: ['Edited', 'Second'],
  },
  { name: 'delete', runAction: deleteEntry, completedNotes: ['Second'] },
  { name: 'delete all', runAction: deleteAllEntries, completedNotes: [] },
];

const DRAFT_STATES = [
  { name: 'a stored draft', launchApp: launchWithDraft },
  { name: 'an unstored draft', launchApp: launchWithUnstoredDraft },
];

describe.each(FAULT_KINDS)('%s at every step', (kind) => {
  test.each(ENTRY_ACTIONS)(
    '$name takes effect if it resolves, and otherwise changes nothing',
    async ({ runAction, completedNotes }) => {
      const stepNames = await runAtEveryStep(kind, async (fault) => {
        const appProcess = await launchJournal(TWO_ENTRIES);
        const [entry] = getEntries(appProcess);
        const error = await runWithFault(appProcess, fault, (context) => runAction(context, entry));

        const expectedNotes = error ? INITIAL_NOTES : completedNotes;
        expect(listNotes(getEntries(appProcess))).toEqual(expectedNotes);
        await expectNotesAfterRelaunch(appProcess, expectedNotes);
        return appProcess.injector;
      });

      expect(stepNames).toContainEqual(expect.stringMatching(/^database\.runAsync/));
    },
  );

  test.each(DRAFT_STATES)(
    'saving $name leaves either the entry or a draft that can be saved after a relaunch',
    async ({ launchApp }) => {
      const stepNames = await runAtEveryStep(kind, async (fault) => {
        const appProcess = await launchApp();
        const error = await runWithFault(appProcess, fault, saveEntry);
        const nextProcess = await relaunchProcess(appProcess);

        const entries = await expectConsistentJournal(nextProcess);
        expect(listNotes(entries)).toEqual(error ? INITIAL_NOTES : SAVED_NOTES);
        expect(await saveEntry(nextProcess.context)).toBe(error ? 'saved' : 'noDraft');
        await expectNotesAfterRelaunch(nextProcess, SAVED_NOTES);
        return appProcess.injector;
      });

      expect(stepNames).toContain('database.execAsync COMMIT');
    },
  );

  test('discarding leaves either no draft or one with all its files', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const appProcess = await launchWithDraft();
      await runWithFault(appProcess, fault, discardDraft);

      await expectNotesAfterRelaunch(appProcess, INITIAL_NOTES);
      return appProcess.injector;
    });

    expect(stepNames).toContainEqual(expect.stringMatching(/^files\.deleteFile/));
  });

  test('choosing another photo keeps the note, with a photo that can be saved', async () => {
    const stepNames = await runAtEveryStep(kind, async (fault) => {
      const appProcess = await launchWithDraft();
      await runWithFault(appProcess, fault, () => choosePhoto(appProcess));
      const nextProcess = await relaunchProcess(appProcess);

      expect(await saveEntry(nextProcess.context)).toBe('saved');
      await expectNotesAfterRelaunch(nextProcess, SAVED_NOTES);
      return appProcess.injector;
    });

    expect(stepNames).toContainEqual(expect.stringMatching(/^files\.writeBytes/));
  });
});

describe('a full disk', () => {
  test.each(DRAFT_STATES)(
    'at every step of saving $name is a StorageFullError, and a retry saves it',
    async ({ launchApp }) => {
      const errorNames = new Set();
      await runAtEveryStep('diskFull', async (fault) => {
        const appProcess = await launchApp();
        const error = await runWithFault(appProcess, fault, saveEntry);
        if (error) errorNames.add(error.name);

        await saveEntry(appProcess.context);
        await expectNotesAfterRelaunch(appProcess, SAVED_NOTES);
        return appProcess.injector;
      });

      expect([...errorNames]).toEqual(['StorageFullError']);
    },
  );

  test.each(ENTRY_ACTIONS)('rejects $name with a StorageFullError', async ({ runAction }) => {
    const appProcess = await launchJournal(TWO_ENTRIES);
    const [entry] = getEntries(appProcess);
    appProcess.injector.injectFault({ kind: 'diskFull', stepPattern: /^database/ });

    await expect(runAction(appProcess.context, entry)).rejects.toThrow(StorageFullError);
  });
});
