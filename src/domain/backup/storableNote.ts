import { splitGraphemes } from 'unicode-segmenter/grapheme';

import {
  getNoteLength,
  MAX_NOTE_CODE_UNITS,
  MAX_NOTE_LENGTH,
  removeUnstorableCharacters,
} from '../journal/note';

const MAX_CHARACTER_CODE_UNITS = MAX_NOTE_CODE_UNITS / MAX_NOTE_LENGTH;

interface StorableNote {
  note: string;
  isShortened: boolean;
}

function isWithinLimits(note: string): boolean {
  if (note.length <= MAX_NOTE_LENGTH) return true;
  return note.length <= MAX_NOTE_CODE_UNITS && getNoteLength(note) <= MAX_NOTE_LENGTH;
}

/** Bounds `text`, which comes from outside the app, in characters and in size. */
export function toStorableNote(text: string): StorableNote {
  const note = removeUnstorableCharacters(text);
  if (isWithinLimits(note)) return { note, isShortened: false };

  const shortenedNote = [...splitGraphemes(note.slice(0, MAX_NOTE_CODE_UNITS))]
    .slice(0, MAX_NOTE_LENGTH)
    .map((character) => character.slice(0, MAX_CHARACTER_CODE_UNITS))
    .join('');
  // A cut can separate a surrogate pair.
  return { note: removeUnstorableCharacters(shortenedNote).trimEnd(), isShortened: true };
}
