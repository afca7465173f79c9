import * as v from '@badrap/valita';

import { formatError } from './formatError';

function catchError(task) {
  try {
    return task();
  } catch (error) {
    return error;
  }
}

test('keeps the function and position of a Hermes frame, without its directory', () => {
  const error = new Error('failed');
  error.stack = 'Error: failed\n    at saveEntry (address at /var/App.app/main.jsbundle:1:2345)';

  expect(formatError(error)).toBe(
    'Error: failed\n  at saveEntry (address at main.jsbundle:1:2345)',
  );
});

test('lists the causes', () => {
  const error = new Error('outer', { cause: new TypeError('inner', { cause: 'root' }) });

  expect(formatError(error)).toMatch(
    /^Error: outer\n +caused by TypeError: inner\n +caused by root/,
  );
});

test('terminates for an error that is its own cause', () => {
  const error = new Error('cycle');
  error.cause = error;

  expect(formatError(error).match(/caused by/g)).toHaveLength(3);
});

test.each([
  ['a JSON error', () => JSON.parse('{"note": Anna}')],
  ['a validation error', () => v.record(v.number()).parse({ Anna: 'Anna' })],
  ['a cause', () => new Error('outer', { cause: new SyntaxError('Unexpected token: Anna') })],
  ['a message that looks like a frame', () => new Error('Received "Dinner\n    at Anna"')],
])('omits the input that %s contains', (_name, task) => {
  expect(formatError(catchError(task))).not.toContain('Anna');
});
