import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, pressButton, renderJournal } from '../support/app';

const FIELD_SETS = [
  { id: 'pier', entryDate: '2026-03-05', note: 'Café on the pier', isFavorite: true },
  { id: 'fog', entryDate: '2026-03-01', note: 'Fog', angleDeg: 0 },
  { id: 'harbour', entryDate: '2025-07-14', note: 'Harbour cafe' },
];

async function searchJournal(text) {
  await renderJournal(FIELD_SETS, '/wall');
  await pressButton('Search');
  fireEvent.changeText(screen.getByLabelText('Search notes and dates'), text);
  await advanceTime(100);
}

/** Returns the note at the end of each row's label. */
function listRowNotes() {
  return screen
    .getAllByTestId('entry-row')
    .map((row) => row.props.accessibilityLabel.split('. ')[1]);
}

function listHighlights() {
  return screen.getAllByTestId('search-match').map((match) => match.props.children);
}

test('the rows are the matching entries', async () => {
  await searchJournal('CAFE');

  expect(listRowNotes()).toEqual(['Café on the pier', 'Harbour cafe']);
});

test('the matching words of a note are highlighted', async () => {
  await searchJournal('CAFE');

  expect(listHighlights()).toEqual(['Café', 'cafe']);
});

test('a month and year find their entries', async () => {
  await searchJournal('July 2025');

  expect(listRowNotes()).toEqual(['Harbour cafe']);
});

test('the matching words of a date are highlighted', async () => {
  await searchJournal('July 2025');

  expect(listHighlights()).toEqual(['July', '2025']);
});

test.each([
  ['Favourites', 'Café on the pier'],
  ['Level', 'Fog'],
])('the %s filter leaves only "%s"', async (filterName, expectedNote) => {
  await searchJournal('');
  await pressButton(filterName, 'checkbox');

  expect(listRowNotes()).toEqual([expectedNote]);
});

test('Clear filters keeps the words', async () => {
  await searchJournal('harbour');
  await pressButton('Favourites', 'checkbox');
  await pressButton('Clear filters');

  expect(listRowNotes()).toEqual(['Harbour cafe']);
});

test('it says when nothing matches', async () => {
  await searchJournal('volcano');

  expect(screen.getByText('No horizons match')).toBeVisible();
});

test("a row's layout event may arrive after a narrower search has removed the row", async () => {
  await searchJournal('');
  const cells = screen.getByTestId('entry-list').findAll((node) => node.props.index === 2);
  const { onLayout } = cells.find((cell) => cell.props.onLayout).props;
  fireEvent.changeText(screen.getByLabelText('Search notes and dates'), 'fog');
  await advanceTime(100);

  expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 96 } } })).not.toThrow();
});

test('Cancel shows every tile again', async () => {
  await searchJournal('volcano');
  await pressButton('Cancel');

  expect(screen.getAllByTestId('wall-tile')).toHaveLength(3);
});

test("a result's neighbour is the next result, and not the next day", async () => {
  await searchJournal('cafe');
  await pressButton(/Café on the pier$/);
  await pressButton('Next result');

  expect(screen).toHavePathname('/entry/harbour');
});
