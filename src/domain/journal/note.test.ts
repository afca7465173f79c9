import { getFirstLine, getNoteLength, limitNoteEdit } from './note';

const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test('an emoji of several code points counts as one character', () => {
  expect(getNoteLength(`a${FAMILY_EMOJI}`)).toBe(2);
});

test('a paste is cut between characters', () => {
  expect(limitNoteEdit('', FAMILY_EMOJI.repeat(300))).toBe(FAMILY_EMOJI.repeat(280));
});

test('typing in the middle of a full note changes nothing', () => {
  const start = 'a'.repeat(140);
  const end = 'b'.repeat(140);

  expect(limitNoteEdit(start + end, `${start}x${end}`)).toBe(start + end);
});

test('a paste before existing text is shortened, and the existing text is kept', () => {
  expect(limitNoteEdit('end', `${'x'.repeat(300)}end`)).toBe(`${'x'.repeat(277)}end`);
});

test('getFirstLine stops at the first line break', () => {
  expect(getFirstLine('Windy\nand cold')).toBe('Windy');
});
