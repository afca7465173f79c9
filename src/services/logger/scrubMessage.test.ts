import { scrubMessage } from './scrubMessage';

test.each([
  ['The file “Anna at sea.HEIC” couldn’t be opened.', 'The file [removed]'],
  ['Die Datei „Anna“ konnte nicht geöffnet werden.', 'Die Datei [removed]'],
  ['ファイル「Anna」を開けませんでした。', 'ファイル[removed]'],
  ['Expected number but received "Dear "Anna",\nhello"', 'Expected number but received [removed]'],
  ["Location 'Anna's trip' isn't readable", 'Location [removed]'],
  ['Cannot decode content://media/picker/Anna at sea', 'Cannot decode [removed]'],
  ['/storage/emulated/0/Anna (2): open failed: ENOENT', '[removed] ENOENT'],
  ['Anna: our trip (1).ZIP already exists', '[removed] already exists'],
  ['Rejected.\n→ Caused by: Anna.jpeg is truncated', 'Rejected. [removed] is truncated'],
])('scrubs %j', (message, expectedMessage) => {
  expect(scrubMessage(message)).toBe(expectedMessage);
});

test.each([
  ["Call to function 'ExpoImage.loadAsync' failed", 'Call to function ExpoImage.loadAsync failed'],
  ["Cannot read property 'id' of undefined", 'Cannot read property id of undefined'],
  ["The operation couldn't be completed", "The operation couldn't be completed"],
  ['ENOSPC: I/O error', 'ENOSPC: I/O error'],
  [
    'photos/3f2b8c1e-7a4d-4e9b-9c55-0d1e2f3a4b5c.jpg is missing',
    'photos/3f2b8c1e-7a4d-4e9b-9c55-0d1e2f3a4b5c is missing',
  ],
])('keeps the technical content of %j', (message, expectedMessage) => {
  expect(scrubMessage(message)).toBe(expectedMessage);
});
