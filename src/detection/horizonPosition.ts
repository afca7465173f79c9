import { clamp } from './math';
import type { Measurements } from './measureImage';
import type { DetectedHorizon } from './types';

/** A line this close to the result is the horizon. */
const MAX_LINE_DIFFERENCE_DEG = 0.5;

export function findHorizonPosition(
  { line, skyline, grid, heightPx }: Measurements,
  angleDeg: number,
): Pick<DetectedHorizon, 'horizonY' | 'horizonVisibleX'> {
  const rows = [...skyline.rows].sort((first, second) => first - second);
  const horizonY =
    line && Math.abs(line.angleDeg - angleDeg) < MAX_LINE_DIFFERENCE_DEG
      ? clamp(0.5 + line.intercept / heightPx, 0, 1)
      : (rows[rows.length >> 1]! + 0.5) / grid.rowCount;
  const distances = skyline.rows.map((row) => Math.abs(row + 0.5 - horizonY * grid.rowCount));
  const openColumns = [...distances.keys()].filter(
    (column) => distances[column]! < Math.min(...distances) + 2,
  );
  return {
    horizonY,
    horizonVisibleX: (openColumns[openColumns.length >> 1]! + 0.5) / grid.columnCount,
  };
}
