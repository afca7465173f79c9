import type { Entry } from '../journal/entry';
import { isDateMatched, toDateWord } from './dateSearch';
import { findWordIndex, foldText, splitFoldedWords } from './foldText';

export interface SearchQuery {
  text: string;
  isFavoritesOnly?: boolean;
  isLevelOnly?: boolean;
}

/** An edit replaces the entry object, so a cached note is never stale. */
const foldedNotes = new WeakMap<Entry, string>();

function getFoldedNote(entry: Entry): string {
  let note = foldedNotes.get(entry);
  if (note === undefined) {
    note = foldText(entry.note);
    foldedNotes.set(entry, note);
  }
  return note;
}

function filterByWord(entries: Entry[], word: string): Entry[] {
  const dateWord = toDateWord(word);
  return entries.filter(
    (entry) =>
      findWordIndex(getFoldedNote(entry), word) >= 0 || isDateMatched(entry.entryDate, dateWord),
  );
}

/** Returns the entries that pass the filters, and have every word of `text` in their note or date. */
export function searchEntries(
  entries: Entry[],
  { text, isFavoritesOnly, isLevelOnly }: SearchQuery,
): Entry[] {
  const candidates = entries.filter(
    ({ isFavorite, direction }) =>
      (isFavorite || !isFavoritesOnly) && (direction === 'level' || !isLevelOnly),
  );
  return splitFoldedWords(text).reduce(filterByWord, candidates);
}
