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
const NON_ASCII_CHARACTER = /[^\0-\x7f]/gu;

/** On Hermes, a Unicode property test costs about 25 times as much as a character range. */
const foldedCharacters = new Map<string, string>();

function isOptionalMark(character: string): boolean {
  if (!MARK.test(character)) return false;
  return OPTIONAL_MARK_BLOCK.test(character) || !SYLLABLE_MARK.test(character);
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    const isIgnored = INVISIBLE_CHARACTER.test(character) || isOptionalMark(character);
    folded = isIgnored ? '' : (EQUIVALENTS[character] ?? character);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/**
 * Returns `text` without case, optional marks and compatibility forms. The result is composed
 * again, so that a Hangul or kana syllable is one character.
 */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(NON_ASCII_CHARACTER, foldCharacter)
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
