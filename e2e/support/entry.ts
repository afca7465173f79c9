import { createSampleEntry } from '../../dev/samples/sampleEntries';
import { getButton, getNoteInput, openApp } from './app';

export const SAMPLE_INDEXES = {
  landscape: 0,
  levelPortrait: 2,
  estimate: 5,
  panorama: 6,
  tallPortrait: 7,
};

/** Opens the detail screen of the sample entry at `index`, in a journal that has an older one. */
export async function openSampleEntry(page, index, query = '') {
  const { id } = createSampleEntry(index, '2027-01-10');
  await openApp(page, `/entry/${id}?entryCount=${index + 2}${query}`);
}

export async function editNote(page, note) {
  await getButton(page, 'Edit note').click();
  await getNoteInput(page).fill(note);
}

export async function saveNote(page, note) {
  await editNote(page, note);
  await getButton(page, 'Save note').click();
  await getButton(page, 'Edit note').waitFor();
}
