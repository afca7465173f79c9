import * as v from '@badrap/valita';

import { addFallback, allowMissing, createEnumSchema } from './schemas';

test.each([
  ['left', true],
  ['up', false],
  [undefined, false],
])('an enum of left and right, given %j, has ok %s', (value, isValid) => {
  expect(createEnumSchema(['left', 'right']).try(value).ok).toBe(isValid);
});

test.each([
  [{ count: 0 }, 0],
  [{ count: null }, null],
  [{}, null],
])('allowMissing reads the field of %j as %j', (input, count) => {
  expect(v.object({ count: allowMissing(v.number()) }).parse(input)).toEqual({ count });
});

test('allowMissing rejects an invalid field', () => {
  expect(v.object({ count: allowMissing(v.number()) }).try({ count: '1' }).ok).toBe(false);
});

test.each([
  [{ count: 0 }, 0],
  [{ count: '1' }, 7],
  [{ count: null }, 7],
  [{}, 7],
])('addFallback with 7 reads the field of %j as %j', (input, count) => {
  expect(v.object({ count: addFallback(v.number(), 7) }).parse(input)).toEqual({ count });
});
