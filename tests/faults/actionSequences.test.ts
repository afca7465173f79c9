import * as fc from 'fast-check';

import { deleteAllEntries } from '@/actions/deleteAllEntries';
import { deleteEntry } from '@/actions/deleteEntry';
import { discardDraft, setDraftNote } from '@/actions/draft/editDraft';
import { editEntry } from '@/actions/editEntry';
import { runMaintenance } from '@/actions/launch/launchApp';
import { saveEntry } from '@/actions/saveEntry';

import {
  expectConsistentJournal,
  getDraft,
  getEntries,
  launchJournal,
  relaunchProcess,
  runWithFault,
} from '../support/appProcess';
import { cacheFirstDetection, choosePhoto } from '../support/draft';
import { FAULT_KINDS } from '../support/faults';
import { TWO_ENTRIES } from '../support/scenarios';

const SEED = 20270110;
const SEQUENCE_COUNT = 40;

beforeAll(cacheFirstDetection);

/** The model is a map from id to note. An action changes it only if the real action resolves. */
const ACTIONS = {
  async save({ appProcess, notesById, note }) {
    if (getDraft(appProcess)?.photo.analysis.status !== 'measured') await choosePhoto(appProcess);
    await setDraftNote(appProcess.context, note);
    const { id } = getDraft(appProcess).photo;
    if ((await saveEntry(appProcess.context)) === 'saved') notesById.set(id, note.trim());
  },
  pick: ({ appProcess }) => choosePhoto(appProcess),
  discard: ({ appProcess }) => discardDraft(appProcess.context),
  async edit({ appProcess, notesById, entry, note }) {
    if (!entry) return;
    await editEntry(appProcess.context, entry.id, { note });
    notesById.set(entry.id, note.trim());
  },
  async delete({ appProcess, notesById, entry }) {
    if (!entry) return;
    await deleteEntry(appProcess.context, entry);
    notesById.delete(entry.id);
  },
  async deleteAll({ appProcess, notesById }) {
    await deleteAllEntries(appProcess.context);
    notesById.clear();
  },
};

const faultArbitrary = fc.record({
  kind: fc.constantFrom(...FAULT_KINDS),
  // A delete has few steps, and a pick with its save has many.
  stepIndex: fc.oneof(fc.nat(4), fc.nat(30)),
});

const commandArbitrary = fc.record({
  actionName: fc.oneof(fc.constant('save'), fc.constantFrom(...Object.keys(ACTIONS))),
  entryIndex: fc.nat(),
  note: fc.string({ unit: 'grapheme' }),
  fault: fc.option(faultArbitrary, { freq: 3, nil: {} }),
  hasConcurrentMaintenance: fc.boolean(),
  isFollowedByRelaunch: fc.boolean(),
});

function indexNotes(entries) {
  return new Map(entries.map(({ id, note }) => [id, note]));
}

async function runCommand(appProcess, notesById, command) {
  const entries = getEntries(appProcess);
  const entry = entries[command.entryIndex % entries.length];
  const error = await runWithFault(appProcess, command.fault, (context) =>
    Promise.all([
      ACTIONS[command.actionName]({ appProcess, notesById, entry, note: command.note }),
      command.hasConcurrentMaintenance && runMaintenance(context),
    ]),
  );
  if (appProcess.injector.faultedStepName === null) expect(error).toBeNull();
  expect(indexNotes(getEntries(appProcess))).toEqual(notesById);
}

async function runSequence(commands) {
  let appProcess = await launchJournal(TWO_ENTRIES);
  const notesById = indexNotes(getEntries(appProcess));

  for (const [index, command] of commands.entries()) {
    await runCommand(appProcess, notesById, command);
    const isLastCommand = index === commands.length - 1;
    if (isLastCommand || command.isFollowedByRelaunch || appProcess.injector.isKilled) {
      appProcess = await relaunchProcess(appProcess);
      expect(indexNotes(await expectConsistentJournal(appProcess))).toEqual(notesById);
    }
  }
}

test('the journal matches its model through random actions, faults and relaunches', async () => {
  const commandsArbitrary = fc.array(commandArbitrary, { maxLength: 15, size: 'max' });

  await fc.assert(fc.asyncProperty(commandsArbitrary, runSequence), {
    seed: SEED,
    numRuns: SEQUENCE_COUNT,
  });
});
