/** Several alphabets. Each addition compiles the pattern again, and makes it slower. */
export const MAX_ADDED_COUNT = 500;
const FIRST_SURROGATE = '\ud800';

/** A set of characters that can skip a run of its members in one native call. */
export interface CharacterClass {
  /** `character` is not ASCII. It is ignored from U+D800 on, and after `MAX_ADDED_COUNT` others. */
  addCharacter(character: string): void;
  /** Returns the first index from `startIndex` that holds no member, or the length of `text`. */
  findRunEnd(text: string, startIndex: number): number;
}

/** `initialRanges` is the content of a regular expression's character class, such as `a-z`. */
export function createCharacterClass(initialRanges: string): CharacterClass {
  let addedCharacters = '';
  // Hermes matches a sticky run several times faster than it searches for the first other
  // character. The `u` flag would also slow it, so the class cannot hold a surrogate pair.
  const compilePattern = (): RegExp => new RegExp(`[${initialRanges}${addedCharacters}]*`, 'y');
  let runPattern = compilePattern();

  return {
    addCharacter(character) {
      if (character >= FIRST_SURROGATE || addedCharacters.length >= MAX_ADDED_COUNT) return;
      addedCharacters += character;
      runPattern = compilePattern();
    },
    findRunEnd(text, startIndex) {
      runPattern.lastIndex = startIndex;
      runPattern.test(text);
      return runPattern.lastIndex;
    },
  };
}
