import { MAX_TILT_DEG } from '@/domain/tilt/tilt';

import type { Cue, CueKind } from './cues';
import type { HorizonLine } from './horizonLine';
import { CUE_WEIGHTS } from './weights';

export type CueWeights = Record<CueKind, Record<string, number>>;

export interface Selection {
  angleDeg: number;
  confidence: number;
}

const MIN_CONFIDENCE = 0.3;
/** Cues this close confirm each other. */
const AGREEMENT_DEG = 1;

/** Returns the odds that `cue` is right, against the image having no horizon. */
function getCueOdds({ kind, features, priorLogOdds }: Cue, weights: CueWeights): number {
  let logOdds = priorLogOdds;
  for (const [name, weight] of Object.entries(weights[kind])) logOdds += weight * features[name]!;
  return Math.exp(logOdds);
}

/**
 * Returns the angle of the most probable cue, or null when there is no clear horizon. The
 * confidence is the softmax probability of that cue and of those that agree with it.
 */
export function selectCue(cues: Cue[], weights: CueWeights = CUE_WEIGHTS): Selection | null {
  const scoredCues = cues
    .map((cue) => ({ angleDeg: cue.angleDeg, odds: getCueOdds(cue, weights) }))
    .sort((first, second) => second.odds - first.odds);
  const [best] = scoredCues;
  if (!best || Math.abs(best.angleDeg) > MAX_TILT_DEG) return null;

  let agreeingOdds = 0;
  let totalOdds = 1;
  for (const { angleDeg, odds } of scoredCues) {
    if (Math.abs(angleDeg - best.angleDeg) < AGREEMENT_DEG) agreeingOdds += odds;
    totalOdds += odds;
  }
  const confidence = agreeingOdds / totalOdds;
  return confidence >= MIN_CONFIDENCE ? { angleDeg: best.angleDeg, confidence } : null;
}

/** Accidental alignments in texture stay below this coverage. */
const MIN_HINTED_COVERAGE = 0.15;

export function selectHintedLine(line: HorizonLine | null): Selection | null {
  if (!line || line.coverage < MIN_HINTED_COVERAGE) return null;
  if (Math.abs(line.angleDeg) > MAX_TILT_DEG) return null;
  return { angleDeg: line.angleDeg, confidence: Math.min(1, MIN_CONFIDENCE + line.coverage) };
}
