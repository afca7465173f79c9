import { createValueLimiter, parseManifestJson } from './manifestJson';

const encodeText = (text) => new TextEncoder().encode(text);

test('characters that span two chunks are decoded whole', () => {
  const text = '海🌊'.repeat(30_000);

  expect(parseManifestJson(encodeText(JSON.stringify(text)))).toBe(text);
});

test('a syntax error does not quote the manifest, since errors are logged', () => {
  const parseInvalidJson = () => parseManifestJson(encodeText('{"note": Private}'));

  expect(parseInvalidJson).toThrow(new Error('Manifest of 17 bytes is not valid JSON'));
});

describe('createValueLimiter', () => {
  function inspectSingleByteChunks(json, maxValueCount) {
    const inspectChunk = createValueLimiter(maxValueCount);
    for (const byte of encodeText(json)) inspectChunk(Uint8Array.of(byte));
  }

  test.each(['[0,0,0,0]', '[[[[0]]]]', '[{},{}]', '["\\\\",0,0,0]'])('refuses %s at 3', (json) => {
    expect(() => inspectSingleByteChunks(json, 3)).toThrow('more than 3 values');
  });

  test('does not count the punctuation inside a string', () => {
    expect(() => inspectSingleByteChunks('["{[,\\",,,"]', 1)).not.toThrow();
  });
});
