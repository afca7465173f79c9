import type { Segment } from '../edges/segments';
import { type Line, LineFit } from '../math/lineFit';
import { toDegrees, toRadians } from '../math/scalar';

/** It lies on the line x = intercept + slope × y. */
export type VerticalSegment = Pick<Segment, 'slope' | 'intercept' | 'lengthPx'>;

/** The vanishing point of the scene's verticals. */
export interface Zenith {
  /** Tilt of the horizon, which is perpendicular to the direction of the zenith. */
  angleDeg: number;
  inlierCount: number;
  /** Fraction of the segments' total length that points at the zenith. */
  inlierFraction: number;
  /** Sum of the inliers' inverse variances, in 1/rad². */
  precision: number;
  /** Mean and standard deviation of the inliers' x, as fractions of the long side. */
  centerX: number;
  spreadX: number;
  /** About the tangent of the camera's pitch. */
  convergence: number;
}

/** The longest segments propose, score and refine a zenith. The counts bound the time. */
const PROPOSAL_SEGMENT_COUNT = 20;
const SCORING_SEGMENT_COUNT = 100;
export const FIT_SEGMENT_COUNT = 300;
const FIT_ITERATION_COUNT = 6;
/** A segment's direction error: some from lens distortion, and half a pixel over its length. */
const DISTORTION_RAD = toRadians(0.35);
const ENDPOINT_ERROR_PX = 0.5;
/** Inlier tolerances, in units of a segment's direction error. */
const SCORING_TOLERANCE = 1.5;
const FIT_TOLERANCE = 2;
/** Votes grow with length over this range, so that one leaning mast cannot outvote a facade. */
const MIN_VOTING_LENGTH_PX = 8;
const MAX_VOTING_LENGTH_PX = 60;
/** Two segments closer than this fraction of the long side determine no convergence. */
const MIN_PAIR_DISTANCE = 0.05;
/** The largest tilt and, with a normal lens, the largest camera pitch. */
const MAX_TANGENT = Math.tan(toRadians(50));
/** Standard deviation of the convergence in hand-held photos. */
const CONVERGENCE_SIGMA = Math.tan(toRadians(8.5));

/**
 * Lines through one point have slopes that are linear in their intercepts. Each segment is
 * therefore a point here, and a zenith is a `Line` through those points: its intercept is the
 * tangent of the tilt, and its slope is the convergence caused by the camera's pitch.
 */
interface DualPoint {
  x: number;
  y: number;
  error: number;
  votes: number;
  lengthPx: number;
}

/** `segments` are ordered longest first. Returns null when they propose no zenith. */
export function findZenith(segments: VerticalSegment[], longSidePx: number): Zenith | null {
  const points = segments.slice(0, FIT_SEGMENT_COUNT).map(({ slope, intercept, lengthPx }) => ({
    x: intercept / longSidePx,
    y: slope,
    error: (DISTORTION_RAD + ENDPOINT_ERROR_PX / lengthPx) * (1 + slope * slope),
    votes: Math.min(lengthPx, MAX_VOTING_LENGTH_PX) - MIN_VOTING_LENGTH_PX,
    lengthPx,
  }));
  let model = selectProposal(points);
  if (!model) return null;
  for (let iteration = 0; iteration < FIT_ITERATION_COUNT; iteration++) {
    model = fitInliers(points, model);
  }

  return describeZenith(points, model);
}

function describeZenith(points: DualPoint[], model: Line): Zenith {
  const sums = { count: 0, length: 0, totalLength: 0, precision: 1, x: 0, xx: 0 };
  for (const point of points) {
    const agreement = getAgreement(point, model);
    const precision = agreement / point.error ** 2;
    sums.count += agreement;
    sums.length += agreement * point.lengthPx;
    sums.totalLength += point.lengthPx;
    sums.precision += precision;
    sums.x += precision * point.x;
    sums.xx += precision * point.x ** 2;
  }
  const centerX = sums.x / sums.precision;
  return {
    angleDeg: toDegrees(Math.atan(model.intercept)),
    inlierCount: sums.count,
    inlierFraction: sums.length / sums.totalLength,
    precision: sums.precision,
    centerX,
    spreadX: Math.sqrt(Math.max(0, sums.xx / sums.precision - centerX ** 2)),
    convergence: model.slope,
  };
}

function getAgreement({ x, y, error }: DualPoint, model: Line): number {
  const distance = (y - model.intercept - model.slope * x) / (error * SCORING_TOLERANCE);
  return distance * distance < 1 ? 1 - distance * distance : 0;
}

/** Each point proposes parallel verticals, and each pair proposes converging ones. */
function createProposals(points: DualPoint[]): Line[] {
  const proposals: Line[] = [];
  points.forEach((first, index) => {
    proposals.push({ slope: 0, intercept: first.y });
    for (const second of points.slice(0, index)) {
      if (Math.abs(first.x - second.x) < MIN_PAIR_DISTANCE) continue;
      const slope = (first.y - second.y) / (first.x - second.x);
      proposals.push({ slope, intercept: first.y - slope * first.x });
    }
  });
  return proposals.filter(
    ({ slope, intercept }) => Math.abs(slope) <= MAX_TANGENT && Math.abs(intercept) <= MAX_TANGENT,
  );
}

function selectProposal(points: DualPoint[]): Line | null {
  const voters = points.slice(0, SCORING_SEGMENT_COUNT);
  let best = null;
  let bestScore = 0;
  for (const model of createProposals(points.slice(0, PROPOSAL_SEGMENT_COUNT))) {
    let votes = 0;
    for (let index = 0; index < voters.length; index++) {
      votes += voters[index]!.votes * getAgreement(voters[index]!, model);
    }
    // The prior for an upright camera rejects the vanishing point of road markings.
    const score = votes / (1 + model.slope ** 2 + model.intercept ** 2);
    if (score <= bestScore) continue;
    bestScore = score;
    best = model;
  }
  return best;
}

function fitInliers(points: DualPoint[], model: Line): Line {
  const fit = new LineFit();
  for (const { x, y, error } of points) {
    fit.addInlier(x, y, 1 / (error * error), model, error * FIT_TOLERANCE);
  }
  return fit.getLine(1 / CONVERGENCE_SIGMA ** 2) ?? model;
}
