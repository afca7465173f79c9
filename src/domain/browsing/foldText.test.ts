import { foldText } from './foldText';

const BASIC_PLANE_CHARACTERS = Array.from({ length: 0x10000 }, (_, code) =>
  String.fromCharCode(code),
);

test('every character folds as its decomposition does', () => {
  const mismatches = BASIC_PLANE_CHARACTERS.filter(
    (character) => foldText(character) !== foldText(character.normalize('NFKD')),
  );

  expect(mismatches).toEqual([]);
});

test('the only marks that remain are vowel signs and the voicing marks of kana', () => {
  const marks = foldText(BASIC_PLANE_CHARACTERS.join(' ')).match(/\p{Mark}/gu);
  const nonVowelMarks = marks.filter((mark) => !/\p{Alphabetic}/u.test(mark));

  expect(new Set(nonVowelMarks)).toEqual(new Set(['\u3099', '\u309a']));
});

test.each([
  ['Été à Orléans', 'ete a orleans'],
  ['ßøß ﬁø', 'ssoss fio'],
  ['مَطَرٌ ومَشْي', 'مطر ومشي'],
  ['𝐒𝐞𝐞 🌊 ＄＆', 'see 🌊 $&'],
])('folds each repeated and adjacent character of "%s"', (text, expectedText) => {
  expect(foldText(text)).toBe(expectedText);
});
