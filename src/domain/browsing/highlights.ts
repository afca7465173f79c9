import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { memoize } from '@/utils/memoize';

import { isDateTermMatched, toDateWord } from './dateSearch';
import { findWordIndex, foldText, splitFoldedWords } from './foldText';

/** The characters that a row's lines hold on the smallest phone. */
const VISIBLE_LENGTH = 52;
/** The characters of an excerpt from the start of its first match, if the note has as many. */
const LENGTH_FROM_MATCH = 24;

export interface TextSpan {
  text: string;
  isMatch: boolean;
}

/** Memoized, because a phone normalizes text through a native call. */
const foldGrapheme = memoize(foldText);

function mergeSpans(spans: TextSpan[]): TextSpan[] {
  const merged: TextSpan[] = [];
  for (const span of spans) {
    const previous = merged.at(-1);
    if (previous?.isMatch === span.isMatch) previous.text += span.text;
    else merged.push({ ...span });
  }
  return merged;
}

/** Returns one span for each user-perceived character of `text`. */
function markCharacters(text: string, words: string[]): TextSpan[] {
  const spans = [...splitGraphemes(text)].map((character) => ({ text: character, isMatch: false }));
  // Folding changes lengths, so each folded code unit points back to its character.
  const spanByFoldedIndex: TextSpan[] = [];
  let foldedText = '';
  for (const span of spans) {
    foldedText += foldGrapheme(span.text);
    while (spanByFoldedIndex.length < foldedText.length) spanByFoldedIndex.push(span);
  }

  for (const word of words) {
    let index = findWordIndex(foldedText, word);
    while (index >= 0) {
      for (const span of spanByFoldedIndex.slice(index, index + word.length)) span.isMatch = true;
      index = findWordIndex(foldedText, word, index + word.length);
    }
  }
  return spans;
}

/** Cuts a start that would push the first match out of view, at a space where there is one. */
function cutToFirstMatch(characters: TextSpan[]): TextSpan[] {
  const matchIndex = characters.findIndex(({ isMatch }) => isMatch);
  const startIndex = Math.min(matchIndex + LENGTH_FROM_MATCH, characters.length) - VISIBLE_LENGTH;
  if (startIndex <= 0) return characters;
  const spaceOffset = characters
    .slice(startIndex, matchIndex)
    .findIndex(({ text }) => text === ' ');
  return [{ text: '…', isMatch: false }, ...characters.slice(startIndex + spaceOffset + 1)];
}

/** Returns `note` on one line, from shortly before the first word of `queryText` that it holds. */
export function highlightNote(note: string, queryText: string): TextSpan[] {
  const text = note.replace(/\s+/g, ' ');
  const words = splitFoldedWords(queryText);
  if (words.length === 0) return [{ text, isMatch: false }];
  return mergeSpans(cutToFirstMatch(markCharacters(text, words)));
}

/** Marks whole terms of the formatted `dateText`, so that the day "20" does not mark the year. */
export function highlightDate(dateText: string, queryText: string): TextSpan[] {
  const dateWords = splitFoldedWords(queryText).map(toDateWord).filter(Boolean);
  const spans = dateText.split(/([\s,.]+)/).map((text) => ({
    text,
    isMatch: dateWords.some((dateWord) => isDateTermMatched(foldText(text), dateWord)),
  }));
  return mergeSpans(spans);
}
