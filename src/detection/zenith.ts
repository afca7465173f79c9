import { type Line, LineFit } from './lineFit';
import { toDegrees } from './math';
import type { Segment } from './verticalSegments';

/** The vanishing point of the scene's verticals. */
export interface Zenith {
  /** Tilt of the horizon, which is perpendicular to the direction of the zenith. */
  angleDeg: number;
  inlierCount: number;
  /** Share of the segments' total length that points at the zenith. */
  inlierShare: number;
}

/** The longest segments propose, score and refine a zenith. The counts bound the time. */
const PROPOSAL_SEGMENT_COUNT = 24;
const SCORING_SEGMENT_COUNT = 150;
const FIT_SEGMENT_COUNT = 400;
const FIT_ITERATION_COUNT = 6;
/** A segment's direction error: 0.35° for lens distortion, and half a pixel over its length. */
const DISTORTION_RAD = 0.006;
const ENDPOINT_ERROR_PX = 0.5;
/** Inlier tolerances, in units of a segment's direction error. */
const SCORING_TOLERANCE = 1.5;
const FIT_TOLERANCE = 2;
/** Votes grow with length over this range, so that one leaning mast cannot outvote a facade. */
const MIN_VOTING_LENGTH_PX = 8;
const MAX_VOTING_LENGTH_PX = 60;
/** Two segments closer than this share of the long side determine no convergence. */
const MIN_PAIR_DISTANCE = 0.05;
/** Tangent of 50°: the largest tilt and, with a normal lens, the largest camera pitch. */
const MAX_TANGENT = 1.2;
/** Standard deviation of the convergence in hand-held photos: about 9° of pitch. */
const CONVERGENCE_SIGMA = 0.15;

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
export function findZenith(segments: Segment[], longSidePx: number): Zenith | null {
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

  let inlierCount = 0;
  let inlierLength = 0;
  let totalLength = 0;
  for (const point of points) {
    const weight = getAgreement(point, model);
    inlierCount += weight;
    inlierLength += weight * point.lengthPx;
    totalLength += point.lengthPx;
  }
  const angleDeg = toDegrees(Math.atan(model.intercept));
  return { angleDeg, inlierCount, inlierShare: inlierLength / totalLength };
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
    for (const point of voters) votes += point.votes * getAgreement(point, model);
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
