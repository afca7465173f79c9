import type { PixelImage } from '@/domain/photo/pixelImage';

import type { Bounds } from '../image/border';
import { STRIP_WIDTH_PX } from '../image/strips';
import { getLineAngleDeg } from '../math/lineFit';
import { findMaxIndex, getSum } from '../math/statistics';
import type { RegionMap } from '../regions/regionMap';
import type { ImagePoint } from '../types';
import { readHistogram, smoothHistogram } from '../voting/histogram';
import type { Vote } from '../voting/voteOnTilt';
import type { CandidateLine } from './candidateLines';
import type { SearchDisc } from './houghLines';

/** A fingertip's error, as a fraction of the image's long side. */
const RADIUS_FRACTION = 0.025;
/** Coverage near the hint is measured over this many radii on each side. */
const NEAR_RADIUS_COUNT = 4;
/** The coverage of a clear edge, overall and near the hint. */
const MIN_CLEAR_COVERAGE = 0.25;
const MIN_CLEAR_NEAR_COVERAGE = 0.3;
/** A faint edge counts only at the tilt and the height that the rest of the image suggests. */
const MIN_FAINT_NEAR_COVERAGE = 0.04;
export const MAX_FAINT_ERROR_DEG = 3;
const MAX_FAINT_HORIZON_OFFSET = 0.25;
/** Uncertainty of a line's angle when it is compared with the votes. */
const LINE_ERROR_DEG = 1;
/** Lets a line win whatever the votes are for. */
const PROBABILITY_FLOOR = 1e-4;
const SCORE_WEIGHTS = { logLineProbability: 0.5, logCoverage: 2, distance: -3 };

/** `hint` is a point of `image`, and the disc is relative to the part of it within `bounds`. */
export function createSearchDisc(hint: ImagePoint, bounds: Bounds, image: PixelImage): SearchDisc {
  return {
    x: hint.x * image.width - bounds.left - bounds.width / 2,
    y: hint.y * image.height - bounds.top - bounds.height / 2,
    radius: RADIUS_FRACTION * Math.max(image.width, image.height),
  };
}

/** Returns the line that the user most likely means, or null if no real edge crosses `disc`. */
export function selectHintedLine(
  lines: CandidateLine[],
  vote: Vote,
  regions: RegionMap,
  disc: SearchDisc,
): CandidateLine | null {
  const tiltProbabilities = vote.distribution.probabilities.slice();
  smoothHistogram(tiltProbabilities, LINE_ERROR_DEG);
  const isHeightPlausible =
    Math.abs(regions.getHorizonOffset(disc.x, disc.y)) <= MAX_FAINT_HORIZON_OFFSET;

  const scores = lines.map((line, index) => {
    const angleDeg = getLineAngleDeg(line);
    const distance = getDistancePx(line, disc) / disc.radius;
    const nearCoverage = getNearCoverage(line, disc);
    const isClear =
      line.support.coverage >= MIN_CLEAR_COVERAGE && nearCoverage >= MIN_CLEAR_NEAR_COVERAGE;
    const isPlausible =
      isHeightPlausible &&
      nearCoverage >= MIN_FAINT_NEAR_COVERAGE &&
      Math.abs(angleDeg - vote.angleDeg) <= MAX_FAINT_ERROR_DEG;
    if (distance > 1 || !(isClear || isPlausible)) return -Infinity;
    return (
      Math.log(readHistogram(tiltProbabilities, angleDeg) + PROBABILITY_FLOOR) +
      SCORE_WEIGHTS.logLineProbability *
        Math.log(vote.lineProbabilities[index]! + PROBABILITY_FLOOR) +
      SCORE_WEIGHTS.logCoverage * Math.log(line.support.coverage) +
      SCORE_WEIGHTS.distance * distance
    );
  });
  const best = findMaxIndex(scores);
  return Number.isFinite(scores[best]) ? lines[best]! : null;
}

function getDistancePx({ slope, intercept }: CandidateLine, { x, y }: SearchDisc): number {
  return Math.abs(intercept + slope * x - y) / Math.hypot(1, slope);
}

function getNearCoverage({ support }: CandidateLine, disc: SearchDisc): number {
  const reachPx = NEAR_RADIUS_COUNT * disc.radius;
  const nearInliers = support.inliers.filter(({ point }) => Math.abs(point.x - disc.x) <= reachPx);
  return (getSum(nearInliers.map(({ weight }) => weight)) * STRIP_WIDTH_PX) / (2 * reachPx);
}
