import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

/** In user-perceived characters: an emoji of several code points counts once. */
export const MAX_NOTE_LENGTH = 280;
/** One character can hold any number of combining marks. The longest emoji has 15 code units. */
export const MAX_NOTE_CODE_UNITS = 16 * MAX_NOTE_LENGTH;

/** In UTF-16 code units, as a text input reports it. */
export interface TextSelection {
  start: number;
  end: number;
}

export interface LimitedNote {
  note: string;
  /** The end of the inserted text that was kept. Null if nothing was cut. */
  cutIndex: number | null;
}

export function getNoteLength(note: string): number {
  return countGraphemes(note);
}

/** Removes NUL, at which SQLite ends a string, and lone surrogates, which UTF-8 cannot encode. */
export function removeUnstorableCharacters(text: string): string {
  // The group keeps a whole pair. With the `u` flag, Babel's output removes a neighbour too.
  return text.replace(/([\uD800-\uDBFF][\uDC00-\uDFFF])|[\0\uD800-\uDFFF]/g, '$1');
}

function getCommonPrefixLength(previousNote: string, editedNote: string): number {
  let length = 0;
  for (const character of splitGraphemes(previousNote)) {
    if (!editedNote.startsWith(character, length)) break;
    length += character.length;
  }
  return length;
}

/**
 * Returns the end of `previousNote` that the edit left in place. The texts alone show this for an
 * insertion. A replacement needs `selection`, because its end can match the old text's by chance.
 */
function getTextAfterEdit(
  previousNote: string,
  editedNote: string,
  selection: TextSelection,
): string {
  const editIndex = Math.min(getCommonPrefixLength(previousNote, editedNote), selection.start);
  const candidates = [previousNote.slice(editIndex), previousNote.slice(selection.end)];
  return candidates.find((candidate) => editedNote.endsWith(candidate)) ?? '';
}

/** Returns the longest prefix of `text` that fits in a note with `suffix`. */
function getFittingPrefix(text: string, suffix: string): string {
  let prefix = '';
  let noteLength = getNoteLength(suffix);
  for (const character of splitGraphemes(text)) {
    noteLength += 1;
    const codeUnitCount = prefix.length + character.length + suffix.length;
    if (noteLength > MAX_NOTE_LENGTH || codeUnitCount > MAX_NOTE_CODE_UNITS) break;
    prefix += character;
  }
  return prefix;
}

/**
 * Limits an edit of `previousNote`, whose `selection` it replaced. The excess is cut from the
 * inserted text, so that typing in the middle of a full note does not remove its end.
 */
export function limitNoteEdit(
  previousNote: string,
  editedText: string,
  selection: TextSelection = { start: previousNote.length, end: previousNote.length },
): LimitedNote {
  const editedNote = removeUnstorableCharacters(editedText);
  if (editedNote.length <= MAX_NOTE_CODE_UNITS && getNoteLength(editedNote) <= MAX_NOTE_LENGTH) {
    return { note: editedNote, cutIndex: null };
  }
  const suffix = getTextAfterEdit(previousNote, editedNote, selection);
  const prefix = getFittingPrefix(editedNote.slice(0, editedNote.length - suffix.length), suffix);
  return { note: prefix + suffix, cutIndex: prefix.length };
}

export function getFirstLine(note: string): string {
  const [firstLine = ''] = note.split('\n', 1);
  return firstLine;
}
