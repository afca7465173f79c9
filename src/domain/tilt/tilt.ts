export const DIRECTIONS = ['level', 'clockwise', 'counterclockwise'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const MAX_TILT_DEG = 45;

/** Rounds to the stored precision of two decimals, half away from zero. Never returns -0. */
export function roundAngleDeg(angleDeg: number): number {
  const magnitude = Math.round(Math.abs(angleDeg) * 100) / 100;
  return angleDeg < 0 && magnitude > 0 ? -magnitude : magnitude;
}

export function convertToAngleDeg(angleRad: number): number {
  return roundAngleDeg((angleRad * 180) / Math.PI);
}

/** Returns `|angleDeg|` to one decimal. Integer hundredths keep 1.15 from rounding down. */
export function getDisplayTilt(angleDeg: number): number {
  const hundredths = Math.round(Math.abs(angleDeg) * 100);
  return Math.round(hundredths / 10) / 10;
}

/** A positive `angleDeg` means that the horizon's right end is higher. */
export function getDirection(angleDeg: number): Direction {
  if (getDisplayTilt(angleDeg) === 0) return 'level';
  return angleDeg < 0 ? 'clockwise' : 'counterclockwise';
}

export function formatDirection(direction: Direction): string {
  return direction === 'counterclockwise' ? 'counter-clockwise' : direction;
}

/** Returns "Level" or, for example, "Tilted 2.3 degrees clockwise". */
export function formatTiltLabel(angleDeg: number): string {
  const direction = getDirection(angleDeg);
  if (direction === 'level') return 'Level';
  return `Tilted ${getDisplayTilt(angleDeg).toFixed(1)} degrees ${formatDirection(direction)}`;
}

/** Returns the unsigned angle, for example "2.3°". */
export function formatDegrees(angleDeg: number): string {
  return `${getDisplayTilt(angleDeg).toFixed(1)}°`;
}

/** Returns "level" or, for example, "2.3° clockwise". */
export function formatDegreesAndDirection(angleDeg: number): string {
  const direction = getDirection(angleDeg);
  return direction === 'level'
    ? direction
    : `${formatDegrees(angleDeg)} ${formatDirection(direction)}`;
}

/** Returns "Level" or, for example, "2.3°". */
export function formatShortTiltLabel(angleDeg: number): string {
  return getDirection(angleDeg) === 'level' ? 'Level' : formatDegrees(angleDeg);
}
