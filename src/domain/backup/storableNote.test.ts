import { toStorableNote } from './storableNote';

const LONGEST_EMOJI = '👩🏻‍❤️‍💋‍👨🏼';

test.each([
  ['280 letters', 'a'.repeat(280)],
  ['280 of the longest emoji', LONGEST_EMOJI.repeat(280)],
])('a note of %s is unchanged', (_name, note) => {
  expect(toStorableNote(note)).toEqual({ note, isShortened: false });
});

test('a long note is cut between characters', () => {
  expect(toStorableNote(LONGEST_EMOJI.repeat(281))).toEqual({
    note: LONGEST_EMOJI.repeat(280),
    isShortened: true,
  });
});

test('one character with a million combining marks is bounded', () => {
  expect(toStorableNote(`a${'\u0301'.repeat(1_000_000)}`)).toEqual({
    note: `a${'\u0301'.repeat(15)}`,
    isShortened: true,
  });
});

test('a cut leaves no half of a surrogate pair', () => {
  expect(toStorableNote(`a${'🏻'.repeat(5000)}`).note).toBe(`a${'🏻'.repeat(7)}`);
});

test.each(['\0', '\ud83c'])('%j is removed, and the text after it stays', (character) => {
  expect(toStorableNote(`Sea ${character}🌊`).note).toBe('Sea 🌊');
});
