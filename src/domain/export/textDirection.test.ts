import { isRightToLeft } from './textDirection';

test.each(['بحر هادئ', 'שלום sea', '🌊 7:30 بحر'])('"%s" is right to left', (text) => {
  expect(isRightToLeft(text)).toBe(true);
});

test.each(['Windy', 'Sea بحر', '海 שלום', '🌊', ''])('"%s" is left to right', (text) => {
  expect(isRightToLeft(text)).toBe(false);
});
