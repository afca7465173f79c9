import type { HorizonLine } from './horizonLine';
import { type LayerFeatures, measureLayers } from './layerFeatures';
import { clamp, getRamp, toRadians } from './math';
import type { Measurements } from './measureImage';
import { measureScene, type SceneFeatures } from './sceneFeatures';
import type { Skyline } from './skyline';
import type { CUE_WEIGHTS } from './weights';

export type CueKind = keyof typeof CUE_WEIGHTS;

/** One estimate of the tilt, with the evidence by which it is weighed. */
export interface Cue {
  kind: CueKind;
  angleDeg: number;
  features: Record<string, number>;
  /** Evidence that is added to the weighted features, and is not fitted. */
  priorLogOdds: number;
}

/** Accidental alignments in foliage and fur reach about this coverage. */
const MIN_LINE_COVERAGE = 0.28;
/** Slats and ruled paper exceed this many complete straight lines; terrain does not. */
const MAX_COMPETING_COVERAGE = 4;
/** Inlier count × inlier share²: five verticals on their own, or fifty among 70% clutter. */
const MIN_ZENITH_EVIDENCE = 4.5;
/** A rough boundary steeper than this is more likely a hillside than a tilted camera. */
const MAX_ROUGH_ANGLE_DEG = 22;
/** Exact coverage that open water reaches and a hillside does not. */
const MIN_STEEP_EXACT_COVERAGE = 0.35;
/** Land meets the sky across the whole image with at least this contrast; clouds do not. */
const SKYLINE_CONTRAST = 0.1;
const MIN_SKYLINE_COVERAGE = 0.8;
/** Fine and coarse directions further apart than this describe different slopes. */
const MAX_DIRECTION_GAP_DEG = 8;
/** Typical difference between a skyline's trend and the coarse direction. */
const SKYLINE_SCATTER_DEG = 3;
/** Enough to accept a drawing of two plain regions, which has no other sign of being outdoors. */
const ISOLATED_LINE_LOG_ODDS = 8;
/** Coverages over which a line becomes complete, and over which its competitors vanish. */
const COMPLETE_COVERAGE_RANGE = [0.6, 0.9] as const;
const UNCONTESTED_COVERAGE_RANGE = [0.8, 0.2] as const;

/** Returns the cues that have the minimum evidence: at most one of each kind. */
export function createCues(measurements: Measurements): Cue[] {
  const scene = measureScene(measurements.grid, measurements.skyline);
  return [
    createLineCue(measurements, scene),
    createZenithCue(measurements, scene),
    createTerrainCue(measurements, scene),
  ].filter((cue) => cue !== null);
}

/** A straight horizon: sea, a waterline or a plain. */
function createLineCue(measurements: Measurements, scene: SceneFeatures): Cue | null {
  const { line, skyline, heightPx } = measurements;
  if (!line || line.coverage < MIN_LINE_COVERAGE) return null;
  const isSteep = Math.abs(line.angleDeg) > MAX_ROUGH_ANGLE_DEG;
  if (isSteep && line.exactCoverage < MIN_STEEP_EXACT_COVERAGE) return null;

  const cue = createCue('line', line.angleDeg, {
    ...scene,
    ...measureAtAngle(measurements, line.angleDeg),
    lineScore: line.score,
    spread: line.spread,
    smoothnessAbove: line.smoothnessAbove,
    centerOffset: getRamp(Math.abs(line.intercept), 0, heightPx / 2),
    competition: Math.sqrt(line.competingCoverage),
    skylineCoverage: getSkylineCoverage(skyline),
  });
  return { ...cue, priorLogOdds: ISOLATED_LINE_LOG_ODDS * getIsolation(line) };
}

/** Returns 1 for a complete boundary that is the only straight edge in the image. */
function getIsolation({ separation, coverage, competingCoverage }: HorizonLine): number {
  return (
    separation *
    getRamp(coverage, ...COMPLETE_COVERAGE_RANGE) *
    getRamp(competingCoverage, ...UNCONTESTED_COVERAGE_RANGE)
  );
}

/** The verticals of buildings. */
function createZenithCue(measurements: Measurements, scene: SceneFeatures): Cue | null {
  const { zenith } = measurements;
  if (!zenith || zenith.inlierCount * zenith.inlierShare ** 2 < MIN_ZENITH_EVIDENCE) return null;

  return createCue('zenith', zenith.angleDeg, {
    ...scene,
    ...measureAtAngle(measurements, zenith.angleDeg),
    logInlierCount: Math.log1p(zenith.inlierCount),
  });
}

/** The common direction of ridges, clouds and ground under a skyline. */
function createTerrainCue(measurements: Measurements, scene: SceneFeatures): Cue | null {
  const { line, skyline, orientation } = measurements;
  if (line && (line.isDominant || line.competingCoverage > MAX_COMPETING_COVERAGE)) return null;
  const angleDeg = getTerrainAngleDeg(measurements);
  if (Math.abs(angleDeg) > MAX_ROUGH_ANGLE_DEG) return null;
  if (getSkylineCoverage(skyline) < MIN_SKYLINE_COVERAGE) return null;

  const layers = measureAtAngle(measurements, angleDeg);
  const skylineGapDeg = Math.abs(skyline.angleDeg - orientation.angleDeg);
  return createCue('terrain', angleDeg, {
    ...scene,
    ...layers,
    exactLineCoverage: line?.exactCoverage ?? 0,
    skylineDisagreement: Math.log1p(skylineGapDeg / SKYLINE_SCATTER_DEG),
    // A large tilt is plausible only when every contour shares it.
    steepness: (angleDeg / MAX_ROUGH_ANGLE_DEG) ** 2 * (1 - Math.max(0, layers.contourAlignment)),
  });
}

/** The parameter type makes a weight without a feature a compile error. */
function createCue<Kind extends CueKind>(
  kind: Kind,
  angleDeg: number,
  features: Omit<(typeof CUE_WEIGHTS)[Kind], 'bias'>,
): Cue {
  return { kind, angleDeg, features: { ...features, bias: 1 }, priorLogOdds: 0 };
}

/** The mean of the fine and coarse directions. When they disagree, the skyline decides. */
function getTerrainAngleDeg({ modeAngleDeg, orientation, skyline }: Measurements): number {
  const lower = Math.min(modeAngleDeg, orientation.angleDeg);
  const upper = Math.max(modeAngleDeg, orientation.angleDeg);
  if (upper - lower < MAX_DIRECTION_GAP_DEG) return (lower + upper) / 2;
  return clamp(skyline.angleDeg, lower, upper);
}

function getSkylineCoverage({ contrasts }: Skyline): number {
  const total = contrasts.reduce((sum, value) => sum + getRamp(value, 0, SKYLINE_CONTRAST), 0);
  return total / contrasts.length;
}

function measureAtAngle(
  { grid, orientation }: Measurements,
  angleDeg: number,
): LayerFeatures & { contourAlignment: number } {
  const differenceRad = toRadians(angleDeg - orientation.angleDeg);
  return {
    ...measureLayers(grid, angleDeg),
    contourAlignment: orientation.coherence * Math.cos(2 * differenceRad),
  };
}
