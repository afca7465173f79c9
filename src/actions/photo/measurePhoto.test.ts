import { DETECTION_TIMEOUT_MS } from '@/detection/detectHorizon';

import { suspendNextCall } from '../../../tests/support/faults';
import { createPhoto } from '../../../tests/support/journal';
import { createTestServices } from '../../../tests/support/testServices';
import { measurePhoto } from './measurePhoto';

let services;
let controller;

beforeEach(() => {
  jest.useFakeTimers();
  services = createTestServices();
  controller = new AbortController();
});

/** Resolves with the result once `durationMs` has passed. */
async function measureTestPhoto(photo, options = {}, durationMs = 100) {
  services.picker.selections.push(photo);
  const source = await services.picker.pickPhoto();
  const measuring = measurePhoto({ services }, source, { signal: controller.signal, ...options });
  await jest.advanceTimersByTimeAsync(durationMs);
  return measuring;
}

test('a horizon is reported with its angle and height', async () => {
  const { analysis } = await measureTestPhoto(createPhoto({ horizonY: 0.3 }));

  expect(analysis).toMatchObject({
    angleDeg: expect.closeTo(-2.3, 1),
    horizonY: expect.closeTo(0.3, 1),
  });
});

test('a truncated file is unreadable', async () => {
  const { bytes } = createPhoto();

  const { analysis } = await measureTestPhoto({ bytes: bytes.slice(0, bytes.length / 2) });

  expect(analysis.status).toBe('unreadable');
});

test('an unreadable file is not blamed on low storage', async () => {
  services.files.getAvailableBytes = async () => 1000;

  const { analysis } = await measureTestPhoto({ bytes: new TextEncoder().encode('Not an image') });

  expect(analysis.status).toBe('unreadable');
});

test('an abort gives null', async () => {
  controller.abort();

  expect(await measureTestPhoto(createPhoto())).toBeNull();
});

describe('the timeout', () => {
  test('is reported as such', async () => {
    suspendNextCall(services.images, 'decodeImage');

    const { analysis } = await measureTestPhoto(createPhoto(), {}, DETECTION_TIMEOUT_MS);

    expect(analysis.status).toBe('timeout');
  });

  test('is final although the decode ends later', async () => {
    const resumeDecode = suspendNextCall(services.images, 'decodeImage');
    const onDetected = jest.fn();
    await measureTestPhoto(createPhoto(), { onDetected }, DETECTION_TIMEOUT_MS);

    resumeDecode();
    await jest.advanceTimersByTimeAsync(100);

    expect(onDetected).not.toHaveBeenCalled();
  });

  test('does not cover the work after the result', async () => {
    const onDetected = () => new Promise((resolve) => setTimeout(resolve, DETECTION_TIMEOUT_MS));

    const { analysis } = await measureTestPhoto(
      createPhoto(),
      { onDetected },
      2 * DETECTION_TIMEOUT_MS,
    );

    expect(analysis.status).toBe('measured');
  });
});
