import { createEntry } from '../../../tests/support/createEntry';
import { searchEntries } from './search';

test.each([
  ['CAFE', 'Café on the pier'],
  ['café', 'cafe'],
  ['tromso', 'Tromsø harbour'],
  ["didn't", 'It didn’t rain'],
  ['pier cafe', 'Café on the pier'],
  ['100%', '100% cloud'],
  ['🌊', 'Ferry 🌊'],
  ['שלום', 'שלום עולם'],
])('"%s" matches "%s"', (query, note) => {
  const matchingEntry = createEntry({ note });

  expect(searchEntries([createEntry({ note: 'Fog' }), matchingEntry], query)).toEqual([
    matchingEntry,
  ]);
});

test('every word of the query must occur', () => {
  expect(searchEntries([createEntry({ note: 'Fog' })], 'fog rain')).toEqual([]);
});

test('a blank query matches an entry without a note', () => {
  expect(searchEntries([createEntry({ note: '' })], '  ')).toHaveLength(1);
});
