import { createEntry } from '../../../tests/support/createEntry';
import { searchEntries } from './search';

function isMatched(text, fields) {
  return searchEntries([createEntry(fields)], { text }).length === 1;
}

describe('notes', () => {
  test.each([
    ['CAFE', 'Café on the pier'],
    ['café', 'cafe'],
    ['tromso', 'Tromsø harbour'],
    ['istanbul', 'İSTANBUL'],
    ["didn't", 'It didn’t rain'],
    ['pier cafe', 'Café on the pier'],
    ['100%', '100% cloud'],
    ['🌊', 'Ferry 🌊'],
    ['☀\ufe0f', 'Warm ☀'],
    ['שלום', 'שלום עולם'],
    ['שלום', 'שָׁלוֹם'],
    ['بحر', 'بَحْر'],
    ['بَحْر', 'بحـــر'],
    ['افق', 'أفق'],
    ['θαλασσα', 'ΘΆΛΑΣΣΑ'],
    ['елка', 'Ёлка'],
    ['जमीन', 'ज़मीन'],
    ['นำ', 'น้ำ'],
    ['sea', 'ＳＥＡ'],
    ['fjord', 'ﬁne 𝐅𝐣𝐨𝐫𝐝'],
    ['ガラス', 'ｶﾞﾗｽ'],
    ['한', '한강'],
    ['한강', '한강'.normalize('NFD')],
    ['कल', 'कला कल'],
  ])('"%s" matches "%s"', (text, note) => {
    expect(isMatched(text, { note })).toBe(true);
  });

  test.each([
    ['하', '한강'],
    ['ㅎ', '한강'],
    ['か', 'がけ'],
    ['कल', 'कुल'],
    ['नद', 'नदी'],
    ['ดน', 'ดิน'],
  ])('"%s" does not match part of a syllable of "%s"', (text, note) => {
    expect(isMatched(text, { note })).toBe(false);
  });

  test('every word of the query must occur', () => {
    expect(isMatched('fog rain', { note: 'Fog' })).toBe(false);
  });

  test('a blank query matches an entry without a note', () => {
    expect(isMatched('  ', { note: '' })).toBe(true);
  });
});

describe('dates', () => {
  const FIELDS = { entryDate: '2025-07-04', note: 'Fog' };

  test.each([
    'July 2025',
    '2025',
    'jul',
    '4 july',
    'July 4th, 2025',
    '04',
    '2025-07',
    '2025-07-04',
    '２０２５',
    'fog july',
  ])('"%s" matches 4 July 2025', (text) => {
    expect(isMatched(text, FIELDS)).toBe(true);
  });

  test.each(['July 2024', 'June', 'ju', '1 july', '20', '2025-08', 'rain july', '.'])(
    '"%s" does not match 4 July 2025',
    (text) => {
      expect(isMatched(text, FIELDS)).toBe(false);
    },
  );
});

describe('filters', () => {
  const favorite = createEntry({ isFavorite: true });
  const level = createEntry({ angleDeg: 0 });
  const levelFavorite = createEntry({ angleDeg: 0, isFavorite: true });

  test.each([
    [{ isFavoritesOnly: true }, [favorite, levelFavorite]],
    [{ isLevelOnly: true }, [level, levelFavorite]],
    [{ isFavoritesOnly: true, isLevelOnly: true }, [levelFavorite]],
  ])('%j keeps only the entries that pass', (filters, expectedEntries) => {
    const entries = [createEntry(), favorite, level, levelFavorite];

    expect(searchEntries(entries, { text: '', ...filters })).toEqual(expectedEntries);
  });
});
