import type { Edgel } from './edgeMap';
import type { Line } from './lineFit';
import { toRadians } from './math';

/** Half an angle step moves the end of a 640 px line by about half a distance step. */
const ANGLE_STEP_DEG = 0.4;
const DISTANCE_STEP_PX = 2;
/** Covers ±48°, so that a line just beyond the valid range is measured and not clamped. */
const CENTER_ANGLE_BIN = 120;
const ANGLE_BIN_COUNT = 2 * CENTER_ANGLE_BIN + 1;
/** An edgel votes within 6° of its own direction, which covers its uncertainty. */
const VOTE_RADIUS_BINS = 15;
/** The largest vote of a single edgel. */
const MIN_VOTES = 2;
/** Leaves room for the horizon behind the rails of a pier. */
const MAX_LINE_COUNT = 8;
/** A fingertip's error, as a share of the image's diagonal. */
const HINT_RADIUS_SHARE = 0.02;

const ANGLES_RAD = Float64Array.from({ length: ANGLE_BIN_COUNT }, (_, bin) =>
  toRadians((bin - CENTER_ANGLE_BIN) * ANGLE_STEP_DEG),
);
const SINES = ANGLES_RAD.map(Math.sin);
const COSINES = ANGLES_RAD.map(Math.cos);

interface Peak {
  votes: number;
  angleBin: number;
  distanceBin: number;
}

/** Returns the strongest coarse lines through `edgels`, strongest first. */
export function findHoughLines(
  edgels: Edgel[],
  diagonalPx: number,
  hintPx?: { x: number; y: number },
): Line[] {
  const centerBin = Math.ceil(diagonalPx / 2 / DISTANCE_STEP_PX) + 2;
  const accumulator = castVotes(edgels, centerBin);
  if (hintPx) {
    accumulator.forEach((_, index) => {
      const angleBin = index % ANGLE_BIN_COUNT;
      const distancePx = (Math.floor(index / ANGLE_BIN_COUNT) - centerBin) * DISTANCE_STEP_PX;
      const offsetPx = hintPx.y * COSINES[angleBin]! + hintPx.x * SINES[angleBin]! - distancePx;
      if (Math.abs(offsetPx) > HINT_RADIUS_SHARE * diagonalPx) accumulator[index] = 0;
    });
  }
  const peaks = Array.from({ length: 2 * centerBin }, (_, bin) => findRowPeak(accumulator, bin));
  return peaks
    .filter(
      ({ votes }, bin) =>
        votes > MIN_VOTES &&
        votes > (peaks[bin - 1]?.votes ?? 0) &&
        votes >= (peaks[bin + 1]?.votes ?? 0),
    )
    .sort((first, second) => second.votes - first.votes)
    .slice(0, MAX_LINE_COUNT)
    .map(({ angleBin, distanceBin }) => ({
      slope: -SINES[angleBin]! / COSINES[angleBin]!,
      intercept: ((distanceBin - centerBin) * DISTANCE_STEP_PX) / COSINES[angleBin]!,
    }));
}

/** Returns an accumulator with one row for each signed distance from the image centre. */
function castVotes(edgels: Edgel[], centerBin: number): Float32Array {
  const accumulator = new Float32Array(2 * centerBin * ANGLE_BIN_COUNT);
  for (const { point, angleDeg } of edgels) {
    const x = point.x / DISTANCE_STEP_PX;
    const y = point.y / DISTANCE_STEP_PX;
    const weight = point.saliency * (1 + point.skyVisibility);
    const ownBin = Math.round(angleDeg / ANGLE_STEP_DEG + CENTER_ANGLE_BIN);
    const lastBin = Math.min(ANGLE_BIN_COUNT - 1, ownBin + VOTE_RADIUS_BINS);
    for (let bin = Math.max(0, ownBin - VOTE_RADIUS_BINS); bin <= lastBin; bin++) {
      const distance = y * COSINES[bin]! + x * SINES[bin]! + centerBin;
      const distanceBin = distance | 0;
      const nextBinWeight = (distance - distanceBin) * weight;
      const index = distanceBin * ANGLE_BIN_COUNT + bin;
      accumulator[index]! += weight - nextBinWeight;
      accumulator[index + ANGLE_BIN_COUNT]! += nextBinWeight;
    }
  }
  return accumulator;
}

function findRowPeak(accumulator: Float32Array, distanceBin: number): Peak {
  const offset = distanceBin * ANGLE_BIN_COUNT;
  let votes = 0;
  let angleBin = 0;
  for (let bin = 0; bin < ANGLE_BIN_COUNT; bin++) {
    if (accumulator[offset + bin]! <= votes) continue;
    votes = accumulator[offset + bin]!;
    angleBin = bin;
  }
  return { votes, angleBin, distanceBin };
}
