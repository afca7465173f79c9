import type { Edgel } from './edgeMap';

const BIN_WIDTH_DEG = 0.4;
/** Covers ±48°, so that a direction just beyond the valid range is measured and not clamped. */
const CENTER_BIN = 120;
const BIN_COUNT = 2 * CENTER_BIN + 1;
/** Added to the total, so that a handful of edgels never has a large share. */
const PSEUDOCOUNT = 15;
/** Ridges, clouds and field boundaries scatter this far around level. */
const MODE_BANDWIDTH_DEG = 8;

/** Returns the share of `edgels` in each direction. Perspective flattens distant detail to level. */
export function createDirectionHistogram(edgels: Pick<Edgel, 'angleDeg'>[]): Float64Array {
  const counts = new Float64Array(BIN_COUNT);
  let total = PSEUDOCOUNT;
  for (const { angleDeg } of edgels) {
    const bin = Math.round(angleDeg / BIN_WIDTH_DEG) + CENTER_BIN;
    if (bin < 0 || bin >= BIN_COUNT) continue;
    counts[bin]!++;
    total++;
  }
  return counts.map((count) => count / total);
}

/** Returns the kernel-weighted share of edgels within `bandwidthDeg` of `angleDeg`. */
export function getDirectionShare(
  histogram: Float64Array,
  angleDeg: number,
  bandwidthDeg: number,
): number {
  const center = angleDeg / BIN_WIDTH_DEG + CENTER_BIN;
  const radius = bandwidthDeg / BIN_WIDTH_DEG;
  const end = Math.min(BIN_COUNT, center + radius);
  let share = 0;
  for (let bin = Math.max(0, Math.ceil(center - radius)); bin < end; bin++) {
    const distance = (bin - center) / radius;
    share += histogram[bin]! * (1 - distance * distance);
  }
  return share;
}

export function findModeAngleDeg(histogram: Float64Array): number {
  let mode = { angleDeg: 0, share: 0 };
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    const angleDeg = (bin - CENTER_BIN) * BIN_WIDTH_DEG;
    const share = getDirectionShare(histogram, angleDeg, MODE_BANDWIDTH_DEG);
    if (share > mode.share) mode = { angleDeg, share };
  }
  return mode.angleDeg;
}
