import type { PixelImage } from '@/domain/photo/pixelImage';
import { MIN_CONFIDENCE, MIN_MEASUREMENT_CONFIDENCE } from '@/domain/tilt/confidence';
import { MAX_TILT_DEG } from '@/domain/tilt/tilt';
import { yieldToEventLoop } from '@/utils/yieldToEventLoop';

import { estimateHintedHorizon, estimateHorizon } from './estimateHorizon';
import { getHorizonPosition } from './horizonPosition';
import { cropImage } from './image/border';
import { createSearchDisc } from './lines/hintedLine';
import { toRadians } from './math/scalar';
import { isMeasurable, measureImage } from './measureImage';
import { MODEL } from './model/model';
import { findSceneBounds } from './sceneBounds';
import type { DetectionResult, ImagePoint } from './types';

export const DETECTION_TIMEOUT_MS = 10_000;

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
 * Measures the tilt and position of the horizon in `image`, which should have its `getWorkingSize`. It never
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
    return await runStages(image, hint, async () => {
      await yieldControl();
      throwIfInterrupted();
    });
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    return { status: 'error', angleRad: null, confidence: null, message };
  }
}

async function runStages(
  image: PixelImage,
  hint: ImagePoint | undefined,
  endStage: () => Promise<void>,
): Promise<DetectionResult> {
  const bounds = findSceneBounds(image);
  if (!isMeasurable(bounds)) return createNoHorizonResult();

  const searchDisc = hint ? createSearchDisc(hint, bounds, image) : null;
  const measurements = await measureImage(cropImage(image, bounds), {
    model: MODEL,
    searchDisc,
    endStage,
  });
  const estimate = searchDisc
    ? estimateHintedHorizon(measurements, searchDisc)
    : estimateHorizon(measurements);
  if (!estimate) return createNoHorizonResult();

  const { angleDeg, confidence, horizon } = estimate;
  if (!Number.isFinite(angleDeg + confidence)) {
    throw new Error(`angleDeg ${angleDeg} and confidence ${confidence} must be finite`);
  }
  if (Math.abs(angleDeg) > MAX_TILT_DEG || confidence < MIN_CONFIDENCE)
    return createNoHorizonResult();
  return {
    status: 'ok',
    angleRad: toRadians(angleDeg),
    confidence,
    isEstimate: confidence < MIN_MEASUREMENT_CONFIDENCE,
    ...getHorizonPosition(horizon, measurements.regions, bounds, image),
    message: null,
  };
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
