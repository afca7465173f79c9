import { getFirstLine, getNoteLength, limitNoteEdit } from './note';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';
const LONG_PASTE = `${'x'.repeat(360)}evening.`;

test('an emoji of several code points counts as one character', () => {
  expect(getNoteLength(`a${FAMILY_EMOJI}`)).toBe(2);
});

test('an edit within the limit is not cut', () => {
  expect(limitNoteEdit('Wind', 'Windy')).toEqual({ note: 'Windy', cutIndex: null });
});

test('a paste is cut between characters', () => {
  expect(limitNoteEdit('', FAMILY_EMOJI.repeat(300)).note).toBe(FAMILY_EMOJI.repeat(280));
});

test('typing in the middle of a full note changes nothing', () => {
  const start = 'a'.repeat(140);
  const end = 'b'.repeat(140);

  expect(limitNoteEdit(start + end, `${start}x${end}`).note).toBe(start + end);
});

test('cutIndex is the caret when a repeated letter is typed in a full note', () => {
  const { cutIndex } = limitNoteEdit('a'.repeat(280), 'a'.repeat(281), { start: 5, end: 5 });

  expect(cutIndex).toBe(5);
});

test('a paste before existing text is shortened, and the existing text is kept', () => {
  expect(limitNoteEdit('end', `${'x'.repeat(300)}end`).note).toBe(`${'x'.repeat(277)}end`);
});

test.each([
  ['the whole note', { start: 0, end: 13 }],
  ['unknown', undefined],
])('a replacing paste keeps its first 280 characters when the selection is %s', (_, selection) => {
  expect(limitNoteEdit('Good morning.', LONG_PASTE, selection).note).toBe('x'.repeat(280));
});

test('a paste over one word keeps the text after that word', () => {
  const { note } = limitNoteEdit('Good morning.', `${LONG_PASTE} morning.`, { start: 0, end: 4 });

  expect(note).toBe(`${'x'.repeat(271)} morning.`);
});

test('an autocorrection in a full note keeps the text after the caret', () => {
  const end = '海'.repeat(277);

  expect(limitNoteEdit(`teh${end}`, `there${end}`, { start: 3, end: 3 }).note).toBe(`the${end}`);
});

test('a character of 5,000 combining marks is cut', () => {
  expect(limitNoteEdit('Calm ', `Calm e${'\u0301'.repeat(5000)}`).note).toBe('Calm ');
});

test('NUL and lone surrogates are removed, and surrogate pairs are kept', () => {
  expect(limitNoteEdit('', 'a\0b\udf0ac\ud83c🌊').note).toBe('abc🌊');
});

test('getFirstLine stops at the first line break', () => {
  expect(getFirstLine('Windy\nand cold')).toBe('Windy');
});
