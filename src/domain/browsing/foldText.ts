import { memoize } from '@/utils/memoize';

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

/** Common characters that `foldCharacter` would not change. Skipping them only saves time. */
const PLAIN_RANGES = [
  '\\x00-\\x7f', // ASCII
  '\\u03b1-\\u03c1\\u03c3-\\u0482', // Greek and Cyrillic letters
  '\\u05d0-\\u05ea', // Hebrew letters
  '\\u0621-\\u063f\\u0641-\\u064a', // Arabic letters
  '\\u1100-\\u1112\\u1161-\\u11c2', // Hangul jamo
  '\\u3041-\\u3096\\u30a1-\\u30fc\\u4e00-\\u9fff', // Kana and Han
];
const FOLDABLE_CHARACTER = new RegExp(`[^${PLAIN_RANGES.join('')}]`, 'gu');

function isOptionalMark(character: string): boolean {
  if (!MARK.test(character)) return false;
  return OPTIONAL_MARK_BLOCK.test(character) || !SYLLABLE_MARK.test(character);
}

/** Memoized, because a Unicode property test is slow on Hermes. */
const foldCharacter = memoize((character) => {
  if (INVISIBLE_CHARACTER.test(character) || isOptionalMark(character)) return '';
  return EQUIVALENTS[character] ?? character;
});

/**
 * Returns `text` without case, optional marks and compatibility forms. The result is composed
 * again, so that a Hangul or kana syllable is one character.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(FOLDABLE_CHARACTER, foldCharacter)
    .normalize('NFC');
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
