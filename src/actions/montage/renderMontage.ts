import { Mutex } from 'async-mutex';

import type { Entry } from '@/domain/journal/entry';
import { type Composition, getSliceFrame, type Strip } from '@/domain/montage/composition';
import type { MontageQuality } from '@/domain/montage/montageCachePath';
import type { Rect } from '@/domain/photo/rect';
import { createMontageSurface, type MontageSurface } from '@/rendering/montage/montageSurface';
import { createTimeSlicedYield } from '@/utils/yieldToEventLoop';

import type { AppContext } from '../context';
import { logError } from '../errorLog';
import { createPhotoReaders } from './photoReaders';

const TIME_SLICE_MS = 12;

export interface RenderOptions {
  quality: MontageQuality;
  signal: AbortSignal;
  /** Receives the fraction of the photos that are drawn. */
  onProgress?: (fraction: number) => void;
}

export interface RenderedMontage {
  jpegBytes: Uint8Array;
  unreadableFileCount: number;
}

interface PhotoSlice {
  entry: Entry;
  frame: Rect;
  strip: Strip;
}

/** One render at a time bounds the memory, and makes a year fill row by row. */
const renderMutexes = new WeakMap<AppContext, Mutex>();

function listPhotoSlices({ strips }: Composition): PhotoSlice[] {
  return strips.flatMap((strip) =>
    strip.slices.flatMap((slice) =>
      slice.entry ? [{ entry: slice.entry, frame: getSliceFrame(strip, slice), strip }] : [],
    ),
  );
}

/** Returns how many of the entry's files were unreadable. If both are, the slice stays a gap. */
async function drawSlice(
  context: AppContext,
  surface: MontageSurface,
  { entry, frame, strip }: PhotoSlice,
  quality: MontageQuality,
): Promise<number> {
  let unreadableFileCount = 0;
  for (const readJpeg of createPhotoReaders(context, entry, frame, quality)) {
    try {
      await surface.drawPhoto(await readJpeg(), entry, frame, strip);
      break;
    } catch (error) {
      logError(context, 'drawMontageSlice', error);
      unreadableFileCount += 1;
    }
  }
  return unreadableFileCount;
}

async function drawAndEncode(
  context: AppContext,
  composition: Composition,
  { quality, signal, onProgress }: RenderOptions,
): Promise<RenderedMontage | null> {
  const { text, worker } = context.services;
  const slices = listPhotoSlices(composition);
  const yieldIfDue = createTimeSlicedYield(TIME_SLICE_MS);
  const surface = createMontageSurface(composition, worker.runWorklet);
  try {
    let unreadableFileCount = 0;
    for (const [index, slice] of slices.entries()) {
      unreadableFileCount += await drawSlice(context, surface, slice, quality);
      onProgress?.((index + 1) / slices.length);
      await yieldIfDue();
      if (signal.aborted) return null;
    }
    for (const caption of composition.captions) await surface.drawCaption(caption, text.layOutText);
    return { jpegBytes: await surface.encodeJpeg(), unreadableFileCount };
  } finally {
    surface.dispose();
  }
}

/** Draws `composition` with one photo in memory at a time. Resolves with null once aborted. */
export function renderMontage(
  context: AppContext,
  composition: Composition,
  options: RenderOptions,
): Promise<RenderedMontage | null> {
  const mutex = renderMutexes.get(context) ?? new Mutex();
  renderMutexes.set(context, mutex);
  return mutex.runExclusive(() =>
    options.signal.aborted ? null : drawAndEncode(context, composition, options),
  );
}
