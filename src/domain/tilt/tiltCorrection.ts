import { clamp } from '@/utils/clamp';

import { getDisplayTilt, MAX_TILT_DEG, roundAngleDeg } from './tilt';

export const CORRECTION_STEP_DEG = 0.1;

/** The fields of an entry that the user can correct. */
export interface HorizonLine {
  angleDeg: number;
  horizonY: number | null;
  horizonVisibleX: number | null;
}

export interface MeasuredLine extends HorizonLine {
  detectedAngleDeg: number;
  confidence: number;
}

/** Returns `angleDeg` as displayed, with its sign. */
export function getDisplayAngle(angleDeg: number): number {
  return Math.sign(angleDeg) * getDisplayTilt(angleDeg);
}

export function limitAngle(angleDeg: number): number {
  return roundAngleDeg(clamp(angleDeg, -MAX_TILT_DEG, MAX_TILT_DEG));
}

/** Moves the displayed value of `angleDeg` by `stepCount` steps. */
export function stepAngle(angleDeg: number, stepCount: number): number {
  return limitAngle(getDisplayAngle(angleDeg) + stepCount * CORRECTION_STEP_DEG);
}

/** Limits `fraction` to 0 to 1, and to few enough digits that SQLite's JSON output keeps them. */
export function roundFraction(fraction: number): number {
  return Number(clamp(fraction, 0, 1).toFixed(4));
}

/** An angle that reads the same as the detected one is not a correction, and gives that angle. */
export function correctLine<Line extends MeasuredLine>(
  line: Line,
  correction: Partial<HorizonLine>,
): Line {
  const corrected = { ...line, ...correction };
  const isUnchanged =
    getDisplayAngle(corrected.angleDeg) === getDisplayAngle(line.detectedAngleDeg);
  return isUnchanged ? { ...corrected, angleDeg: line.detectedAngleDeg } : corrected;
}
