import type { DetectionResult, PixelImage } from './types';

export const DETECTION_TIMEOUT_MS = 10_000;

const MIN_CONFIDENCE = 0.3;
const MIN_STEP_LEVELS = 12;
const INLIER_DISTANCE_PX = 1;

export interface DetectionOptions {
  /** A `Date.now()` value. Defaults to `DETECTION_TIMEOUT_MS` from now. */
  deadlineMs?: number;
  /** Polled between stages. */
  isCancelled?: () => boolean;
  /** Awaited between stages. Defaults to `setTimeout(0)`. */
  yieldControl?: () => Promise<void>;
}

interface Point {
  x: number;
  y: number;
}

function findColumnEdges({ data, width, height }: PixelImage): Point[] {
  const points: Point[] = [];
  const steps = new Int32Array(height);
  for (let x = 0; x < width; x++) {
    let peak = 0;
    for (let y = 1; y < height - 1; y++) {
      const above = ((y - 1) * width + x) * 4;
      const below = above + width * 8;
      steps[y] =
        Math.abs(data[above]! - data[below]!) +
        Math.abs(data[above + 1]! - data[below + 1]!) +
        Math.abs(data[above + 2]! - data[below + 2]!);
      if (steps[y]! > steps[peak]!) peak = y;
    }
    if (steps[peak]! < MIN_STEP_LEVELS) continue;
    const total = steps[peak - 1]! + steps[peak]! + steps[peak + 1]!;
    points.push({ x, y: peak + (steps[peak + 1]! - steps[peak - 1]!) / total });
  }
  return points;
}

function findCollinearPoints(points: Point[]): Point[] {
  let best: Point[] = [];
  const span = points.length >> 2;
  for (let index = 0; span > 4 && index + span < points.length; index += 4) {
    const first = points[index]!;
    const second = points[index + span]!;
    const slope = (second.y - first.y) / (second.x - first.x);
    const inliers = points.filter(
      ({ x, y }) => Math.abs(y - first.y - slope * (x - first.x)) < INLIER_DISTANCE_PX,
    );
    if (inliers.length > best.length) best = inliers;
  }
  return best;
}

function fitSlope(points: Point[]): number {
  const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
  const covariance = points.reduce((sum, { x, y }) => sum + (x - meanX) * y, 0);
  return covariance / points.reduce((sum, { x }) => sum + (x - meanX) ** 2, 0);
}

/** Measures the tilt of the horizon in `image`. */
export async function detectHorizon(
  image: PixelImage,
  {
    deadlineMs = Date.now() + DETECTION_TIMEOUT_MS,
    isCancelled = (): boolean => false,
    yieldControl = (): Promise<void> => new Promise((resolve) => setTimeout(resolve, 0)),
  }: DetectionOptions = {},
): Promise<DetectionResult> {
  const points = findColumnEdges(image);
  await yieldControl();
  if (isCancelled() || Date.now() >= deadlineMs) {
    const message = isCancelled() ? 'Detection was cancelled' : 'Detection timed out';
    return { status: 'error', angleRad: null, confidence: null, message };
  }
  const inliers = findCollinearPoints(points);
  const confidence = inliers.length / image.width;
  const angleRad = -Math.atan(fitSlope(inliers));
  if (confidence < MIN_CONFIDENCE || Math.abs(angleRad) > Math.PI / 4) {
    return { status: 'none', angleRad: null, confidence: null, message: 'No clear horizon found' };
  }
  return { status: 'ok', angleRad, confidence, message: null };
}
