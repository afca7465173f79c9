import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { MIN_MEASUREMENT_CONFIDENCE } from './confidence';
import { createCues } from './cues';
import { findHorizonPosition } from './horizonPosition';
import { toRadians } from './math';
import { measureImage } from './measureImage';
import { selectCue, selectHintedLine } from './selectCue';
import type { DetectionResult, ImagePoint, PixelImage } from './types';

export const DETECTION_TIMEOUT_MS = 10_000;

/** Four cells: the fewest that hold sky, a skyline and ground. */
const MIN_SIDE_PX = 32;
const BYTES_PER_PIXEL = 4;

export interface DetectionOptions {
  /** A point on the horizon. Only edges through it are considered, whatever the scene shows. */
  hint?: ImagePoint;
  /** A `Date.now()` value. Defaults to `DETECTION_TIMEOUT_MS` from now. */
  deadlineMs?: number;
  /** Polled between stages. */
  isCancelled?: () => boolean;
  /**
   * Awaited between stages. Defaults to `setTimeout(0)`, since React Native's `setImmediate` is a
   * microtask and lets no touch event through.
   */
  yieldControl?: () => Promise<void>;
}

/**
 * Measures the tilt of the horizon in `image`, which should have its `getWorkingSize`. It never
 * rejects: a timeout, a cancellation and malformed pixel data all give the status `error`.
 */
export async function detectHorizon(
  image: PixelImage,
  {
    hint,
    deadlineMs = Date.now() + DETECTION_TIMEOUT_MS,
    isCancelled,
    yieldControl = yieldToEventLoop,
  }: DetectionOptions = {},
): Promise<DetectionResult> {
  function throwIfInterrupted(): void {
    if (isCancelled?.()) throw new Error('Detection was cancelled');
    if (Date.now() >= deadlineMs) throw new Error('Detection timed out');
  }

  try {
    throwIfInterrupted();
    validateImage(image);
    if (Math.min(image.width, image.height) < MIN_SIDE_PX) return createNoHorizonResult();

    const measurements = await measureImage(image, hint, async () => {
      await yieldControl();
      throwIfInterrupted();
    });
    const selection = hint
      ? selectHintedLine(measurements.line)
      : selectCue(createCues(measurements));
    if (!selection) return createNoHorizonResult();

    const { angleDeg, confidence } = selection;
    return {
      status: 'ok',
      angleRad: toRadians(angleDeg),
      confidence,
      isEstimate: confidence < MIN_MEASUREMENT_CONFIDENCE,
      ...findHorizonPosition(measurements, angleDeg),
      message: null,
    };
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    return { status: 'error', angleRad: null, confidence: null, message };
  }
}

function validateImage({ data, width, height }: PixelImage): void {
  const expectedLength = width * height * BYTES_PER_PIXEL;
  if (data.length === expectedLength) return;
  throw new Error(
    `image.data has ${data.length} bytes, expected ${expectedLength} for ${width}x${height} RGBA`,
  );
}

function createNoHorizonResult(): DetectionResult {
  return { status: 'none', angleRad: null, confidence: null, message: 'No clear horizon found' };
}
