import { memoize } from '@/utils/memoize';

import { createCharacterClass } from './characterClass';

/** Characters that Unicode does not decompose, and the apostrophe that iOS keyboards type. */
const EQUIVALENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  // The Arabic tatweel only lengthens a word.
  '\u0640': '',
};

const MARK = /\p{Mark}/u;
const INVISIBLE_CHARACTER = /\p{Default_Ignorable_Code_Point}/u;
/** Vowel signs, as in Devanagari and Thai, and the voicing marks of kana. */
const SYLLABLE_MARK = /[\p{Alphabetic}\u3099\u309a]/u;
/** The general combining marks, and the scripts from Hebrew to Arabic, whose vowels are optional. */
const OPTIONAL_MARK_BLOCK = /[\u0300-\u08ff]/;

/** A cache of the lowercase characters that folding does not change: at first ASCII, Han and Hangul. */
const plainCharacters = createCharacterClass('\\x00-\\x7f\\u4e00-\\u9fff\\uac00-\\ud7a3');

function isOptionalMark(character: string): boolean {
  if (!MARK.test(character)) return false;
  return OPTIONAL_MARK_BLOCK.test(character) || !SYLLABLE_MARK.test(character);
}

/** Memoized, because a phone normalizes in a native call, and Hermes tests properties slowly. */
const foldCharacter = memoize((character) =>
  [...character.normalize('NFKD').toLowerCase()]
    .filter((part) => !INVISIBLE_CHARACTER.test(part) && !isOptionalMark(part))
    .map((part) => EQUIVALENTS[part] ?? part)
    .join('')
    .normalize('NFC'),
);

/**
 * Returns `text` without case, optional marks and compatibility forms. The result is composed, so
 * that a Hangul or kana syllable is one character.
 */
export function foldText(text: string): string {
  let result = text.toLowerCase();
  let index = plainCharacters.findRunEnd(result, 0);
  while (index < result.length) {
    const character = String.fromCodePoint(result.codePointAt(index)!);
    const replacement = foldCharacter(character);
    // One call for all occurrences: an Arabic note has dozens of the same few marks.
    if (replacement !== character) result = result.replaceAll(character, replacement);
    else plainCharacters.addCharacter(character);
    index = plainCharacters.findRunEnd(result, index + replacement.length);
  }
  return result.normalize('NFC');
}

/**
 * Returns the first index of `word` in `text` from `startIndex`, or -1. Both are folded.
 * An occurrence that is followed by a vowel sign is only part of a syllable, and is skipped.
 */
export function findWordIndex(text: string, word: string, startIndex = 0): number {
  let index = text.indexOf(word, startIndex);
  while (index >= 0 && MARK.test(text.charAt(index + word.length))) {
    index = text.indexOf(word, index + 1);
  }
  return index;
}

/** Returns the folded words of `text`. */
export function splitFoldedWords(text: string): string[] {
  return foldText(text).split(/\s+/).filter(Boolean);
}
