import { highlightDate, highlightNote } from './highlights';

/** Writes each match in square brackets. */
function formatSpans(spans) {
  return spans.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');
}

test.each([
  ['pier cafe', 'Café on the pier', '[Café] on the [pier]'],
  ['sea', 'Sea, ＳＥＡ', '[Sea], [ＳＥＡ]'],
  ['strasse am', 'Straße am Meer', '[Straße] [am] Meer'],
  ['بحر', 'في بَحْر', 'في [بَحْر]'],
  ['wave', '👨‍👩‍👧 wave', '👨‍👩‍👧 [wave]'],
  ['july', 'Fog', 'Fog'],
  ['', 'Fog\n\nRain', 'Fog Rain'],
])('"%s" in the note %j is shown as "%s"', (queryText, note, expectedText) => {
  expect(formatSpans(highlightNote(note, queryText))).toBe(expectedText);
});

test('a late match is shown from the start of an earlier word', () => {
  const note = 'Windy. Stayed until the light went and the tide took the last of the sand.';

  expect(formatSpans(highlightNote(note, 'sand'))).toBe(
    '…light went and the tide took the last of the [sand].',
  );
});

test.each([
  ['jul 2025', '[July] 20, [2025]'],
  ['20th', 'July [20], 2025'],
  ['fog', 'July 20, 2025'],
])('"%s" in a date is shown as "%s"', (queryText, expectedText) => {
  expect(formatSpans(highlightDate('July 20, 2025', queryText))).toBe(expectedText);
});
