import { MIN_CONFIDENCE } from '@/domain/tilt/confidence';

import { alignWithEdge, findHorizon, type Horizon } from './horizonPosition';
import { MAX_FAINT_ERROR_DEG, selectHintedLine } from './lines/hintedLine';
import type { SearchDisc } from './lines/houghLines';
import { measureIsolation } from './lines/isolation';
import { MIN_PRECISE_COVERAGE } from './lines/snapToLine';
import { getLineAngleDeg } from './math/lineFit';
import type { Measurements } from './measureImage';
import { MODEL } from './model/model';
import { evaluateClassifier } from './model/network';
import { measureSceneFeatures } from './regions/sceneFeatures';
import { trimSegments } from './verticals/verticalSegments';
import { findZenith } from './verticals/zenith';
import { measureConfidenceFeatures } from './voting/tiltConfidence';
import { voteOnTilt } from './voting/voteOnTilt';

export interface HorizonEstimate {
  angleDeg: number;
  confidence: number;
  horizon: Horizon;
}

/** Without a precise line or a zenith, a steeper angle is more likely a hillside than a tilt. */
const MAX_ROUGH_ANGLE_DEG = 22;
/** A zenith that this many verticals share is more precise than the votes, near their peak. */
const MIN_PRECISE_INLIER_COUNT = 40;
const MIN_PRECISE_INLIER_FRACTION = 0.6;
const MAX_ZENITH_SNAP_DEG = 0.4;

/** Returns null when the image has no edge that could be a horizon. */
export function estimateHorizon(measurements: Measurements): HorizonEstimate | null {
  const { cells, regions, lines, voters } = measurements;
  if (voters.segment.length === 0) return null;
  const vote = voteOnTilt(MODEL, lines, voters);
  const preciseDeg = findPreciseAngleDeg(vote.angleDeg, measurements);
  if (preciseDeg === null && Math.abs(vote.angleDeg) > MAX_ROUGH_ANGLE_DEG) return null;

  const features = measureConfidenceFeatures(
    vote.angleDeg,
    vote.distribution,
    voters,
    measureSceneFeatures(cells, regions),
  );
  const presence = Math.max(
    evaluateClassifier(MODEL.presence, features),
    measureIsolation(vote.angleDeg, lines),
  );
  const angleDeg = preciseDeg ?? vote.angleDeg;
  return {
    angleDeg,
    confidence: presence * evaluateClassifier(MODEL.accuracy, features),
    horizon: findHorizon(angleDeg, lines, vote.lineProbabilities, regions),
  };
}

/** Returns the angle of the line or the zenith that confirms `votedDeg`, or null if none does. */
function findPreciseAngleDeg(
  votedDeg: number,
  { lines, verticals, zenith, regions }: Measurements,
): number | null {
  if (lines.some((line) => getLineAngleDeg(line) === votedDeg)) return votedDeg;
  if (!zenith || zenith.inlierCount < MIN_PRECISE_INLIER_COUNT) return null;
  if (zenith.inlierFraction < MIN_PRECISE_INLIER_FRACTION) return null;
  const refined = findZenith(trimSegments(verticals), Math.max(regions.width, regions.height));
  return refined && Math.abs(refined.angleDeg - votedDeg) <= MAX_ZENITH_SNAP_DEG
    ? refined.angleDeg
    : null;
}

/** Returns null when no real edge crosses `disc`. The hint itself says that there is a horizon. */
export function estimateHintedHorizon(
  { cells, regions, lines, voters }: Measurements,
  disc: SearchDisc,
): HorizonEstimate | null {
  const vote = voteOnTilt(MODEL, lines, voters);
  const line = selectHintedLine(lines, vote, regions, disc);
  if (!line) return null;

  // The votes measure a faint or broken edge better than its own points do.
  const lineDeg = getLineAngleDeg(line);
  const isFaint = line.support.exactCoverage < MIN_PRECISE_COVERAGE;
  const angleDeg =
    isFaint && Math.abs(vote.angleDeg - lineDeg) <= MAX_FAINT_ERROR_DEG ? vote.angleDeg : lineDeg;
  const features = measureConfidenceFeatures(
    angleDeg,
    vote.distribution,
    voters,
    measureSceneFeatures(cells, regions),
  );
  return {
    angleDeg,
    confidence: Math.max(MIN_CONFIDENCE, evaluateClassifier(MODEL.accuracy, features)),
    horizon: alignWithEdge(angleDeg, line),
  };
}
