import { pickBatch } from '@/actions/pastDays/startBatch';
import { MAX_DECODE_COUNT } from '@/stores/batch.store';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { createPhoto } from './journal';

/** A small photo of its own scene, taken at noon on `day` of December 2026. */
export function createDatedPhoto(day, options = {}) {
  const takenDate = `2026-12-${String(day).padStart(2, '0')}`;
  const size = { width: 240, height: 180 };
  return createPhoto({ ...size, seed: day, takenDate, takenTime: '12:00:00', ...options });
}

export function getRows({ context }) {
  return context.stores.batch.getState().rows;
}

/** Waits until no photo of the batch is being measured or written. */
export async function waitForBatch({ context }) {
  const { decodeSemaphore } = context.stores.batch.getState();
  await decodeSemaphore.runExclusive(yieldToEventLoop, MAX_DECODE_COUNT);
  await context.journalMutex.runExclusive(yieldToEventLoop);
}

export async function chooseBatch(appProcess, photos) {
  appProcess.services.picker.selections = [photos];
  await pickBatch(appProcess.context);
  await waitForBatch(appProcess);
}
