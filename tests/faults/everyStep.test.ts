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

async function expectSaveAfterRelaunch(appProcess) {
  const nextProcess = await relaunchProcess(appProcess);
  await saveEntry(nextProcess.context);
  await expectNotesAfterRelaunch(nextProcess, SAVED_NOTES);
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

/**
 * Runs `action` under a fault of `kind` at each of its steps, each time on a new process from
 * `launchApp`, and then calls `checkOutcome(appProcess, error)`. Returns the steps' names.
 */
async function checkEveryStep(kind, launchApp, action, checkOutcome) {
  const stepNames = await runAtEveryStep(kind, async (fault) => {
    const appProcess = await launchApp();
    await checkOutcome(appProcess, await runWithFault(appProcess, fault, () => action(appProcess)));
    return appProcess.injector;
  });
  if (stepNames.length === 0) throw new Error(`The action has no step at which to inject ${kind}`);
  return stepNames;
}

const launchTwoEntryJournal = () => launchJournal(TWO_ENTRIES);
const saveDraft = ({ context }) => saveEntry(context);

describe('the faulted steps include', () => {
  const listSteps = (launchApp, action) =>
    checkEveryStep('failure', launchApp, action, () => undefined);

  test.each(ENTRY_ACTIONS)('the statement of $name', async ({ runAction }) => {
    const stepNames = await listSteps(launchTwoEntryJournal, (appProcess) =>
      runAction(appProcess.context, getEntries(appProcess)[0]),
    );

    expect(stepNames).toContainEqual(expect.stringMatching(/^database\.runAsync/));
  });

  test.each(DRAFT_STATES)('the commit of saving $name', async ({ launchApp }) => {
    expect(await listSteps(launchApp, saveDraft)).toContain('database.execAsync COMMIT');
  });

  test('the deletion of a discarded photo', async () => {
    const stepNames = await listSteps(launchWithDraft, ({ context }) => discardDraft(context));

    expect(stepNames).toContainEqual(expect.stringMatching(/^files\.deleteFile/));
  });

  test('the write of another photo', async () => {
    const stepNames = await listSteps(launchWithDraft, choosePhoto);

    expect(stepNames).toContainEqual(expect.stringMatching(/^files\.writeBytes/));
  });
});

describe.each(FAULT_KINDS)('%s at every step', (kind) => {
  describe.each(ENTRY_ACTIONS)('of $name', ({ runAction, completedNotes }) => {
    const runOnLatestEntry = (appProcess) =>
      runAction(appProcess.context, getEntries(appProcess)[0]);

    test('changes the entries store only if it resolves', () =>
      checkEveryStep(kind, launchTwoEntryJournal, runOnLatestEntry, (appProcess, error) =>
        expect(listNotes(getEntries(appProcess))).toEqual(error ? INITIAL_NOTES : completedNotes),
      ));

    test('changes the journal on disk only if it resolves', () =>
      checkEveryStep(kind, launchTwoEntryJournal, runOnLatestEntry, (appProcess, error) =>
        expectNotesAfterRelaunch(appProcess, error ? INITIAL_NOTES : completedNotes),
      ));
  });

  describe.each(DRAFT_STATES)('of saving $name', ({ launchApp }) => {
    test('leaves an entry only if it resolves', () =>
      checkEveryStep(kind, launchApp, saveDraft, (appProcess, error) =>
        expectNotesAfterRelaunch(appProcess, error ? INITIAL_NOTES : SAVED_NOTES),
      ));

    test('gives exactly one entry when Save is repeated after a relaunch', () =>
      checkEveryStep(kind, launchApp, saveDraft, expectSaveAfterRelaunch));
  });

  test('of discarding leaves either no draft or one with all its files', () =>
    checkEveryStep(
      kind,
      launchWithDraft,
      ({ context }) => discardDraft(context),
      (appProcess) => expectNotesAfterRelaunch(appProcess, INITIAL_NOTES),
    ));

  test('of choosing another photo leaves a draft that can be saved with its note', () =>
    checkEveryStep(kind, launchWithDraft, choosePhoto, expectSaveAfterRelaunch));
});

describe('a full disk', () => {
  describe.each(DRAFT_STATES)('at every step of saving $name', ({ launchApp }) => {
    test('rejects only with a StorageFullError', async () => {
      const errorNames = new Set();
      await checkEveryStep('diskFull', launchApp, saveDraft, (_appProcess, error) => {
        if (error) errorNames.add(error.name);
      });

      expect([...errorNames]).toEqual(['StorageFullError']);
    });

    test('lets a retry save it', () =>
      checkEveryStep('diskFull', launchApp, saveDraft, async (appProcess) => {
        await saveDraft(appProcess);
        await expectNotesAfterRelaunch(appProcess, SAVED_NOTES);
      }));
  });

  test.each(ENTRY_ACTIONS)('rejects $name with a StorageFullError', async ({ runAction }) => {
    const appProcess = await launchJournal(TWO_ENTRIES);
    const [entry] = getEntries(appProcess);
    appProcess.injector.injectFault({ kind: 'diskFull', stepPattern: /^database/ });

    await expect(runAction(appProcess.context, entry)).rejects.toThrow(StorageFullError);
  });
});
