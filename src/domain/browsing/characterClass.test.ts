import { createCharacterClass, MAX_ADDED_COUNT } from './characterClass';

test.each([
  [0, 2],
  [2, 2],
  [3, 5],
  [5, 5],
])('the run of a-z in "ab-cd" from index %i ends at %i', (startIndex, expectedIndex) => {
  expect(createCharacterClass('a-z').findRunEnd('ab-cd', startIndex)).toBe(expectedIndex);
});

test('an added character continues a run', () => {
  const characterClass = createCharacterClass('a-z');
  characterClass.addCharacter('я');

  expect(characterClass.findRunEnd('aяbю', 0)).toBe(3);
});

test.each(['🌊', '\ud83c'])(
  'after adding %j, a run does not enter a surrogate pair',
  (character) => {
    const characterClass = createCharacterClass('a-z');
    characterClass.addCharacter(character);

    expect(characterClass.findRunEnd('a🌅', 0)).toBe(1);
  },
);

test('additions stop at MAX_ADDED_COUNT', () => {
  const characterClass = createCharacterClass('a-z');
  const characters = Array.from({ length: MAX_ADDED_COUNT + 1 }, (_, index) =>
    String.fromCharCode(0x4e00 + index),
  );
  for (const character of characters) characterClass.addCharacter(character);

  expect(characterClass.findRunEnd(characters.join(''), 0)).toBe(MAX_ADDED_COUNT);
});
