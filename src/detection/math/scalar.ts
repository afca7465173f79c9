import { clamp } from '@/utils/clamp';

/** Returns 0 at `start`, 1 at `end`, and is linear between them and constant beyond. */
export function getRamp(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

export function toDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function getSigmoid(logOdds: number): number {
  return 1 / (1 + Math.exp(-logOdds));
}

/** Returns the position of a peak relative to its middle sample: the vertex of their parabola. */
export function getPeakOffset(previous: number, peak: number, next: number): number {
  return (0.5 * (previous - next)) / (previous - 2 * peak + next);
}
