import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** In user-perceived characters: an emoji of several code points counts once. */
export const MAX_NOTE_LENGTH = 280;

export function getNoteLength(note: string): number {
  return countGraphemes(note);
}

/**
 * Limits an edit to `MAX_NOTE_LENGTH`. The excess is cut from the inserted text, so that typing
 * in the middle of a full note does not remove its end.
 */
export function limitNoteEdit(previousNote: string, editedNote: string): string {
  const edited = [...splitGraphemes(editedNote)];
  if (edited.length <= MAX_NOTE_LENGTH) return editedNote;

  const previous = [...splitGraphemes(previousNote)];
  let suffixLength = 0;
  while (
    suffixLength < previous.length &&
    previous.at(-1 - suffixLength) === edited.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  edited.splice(MAX_NOTE_LENGTH - suffixLength, edited.length - MAX_NOTE_LENGTH);
  return edited.join('');
}

export function getFirstLine(note: string): string {
  const [firstLine = ''] = note.split('\n', 1);
  return firstLine;
}
