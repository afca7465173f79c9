import { getDisplayTilt, MAX_TILT_DEG, roundAngleDeg } from './tilt';

export const CORRECTION_STEP_DEG = 0.1;

const NARROW_RANGES_DEG = [10, 25];
/** The least correction that the ruler allows on each side of the detected angle. */
const MIN_CORRECTION_DEG = 3;

/** Returns the angle at each end of the ruler. */
export function getCorrectionRange(detectedAngleDeg: number): number {
  const requiredRange = Math.abs(detectedAngleDeg) + MIN_CORRECTION_DEG;
  return NARROW_RANGES_DEG.find((range) => range >= requiredRange) ?? MAX_TILT_DEG;
}

/** Returns `angleDeg` as displayed, with its sign. */
export function getDisplayAngle(angleDeg: number): number {
  return Math.sign(angleDeg) * getDisplayTilt(angleDeg);
}

/** Moves the displayed value of `angleDeg` by `stepCount` steps, within ±`rangeDeg`. */
export function stepAngle(angleDeg: number, stepCount: number, rangeDeg: number): number {
  const steppedAngleDeg = getDisplayAngle(angleDeg) + stepCount * CORRECTION_STEP_DEG;
  return roundAngleDeg(Math.min(rangeDeg, Math.max(-rangeDeg, steppedAngleDeg)));
}
