import type { Cue, CueKind } from './cues';
import { selectCue } from './selectCue';

const WEIGHTS = { line: { logOdds: 1 }, zenith: { logOdds: 1 }, terrain: { logOdds: 1 } };

function createCue(kind: CueKind, angleDeg: number, odds: number): Cue {
  return { kind, angleDeg, features: { logOdds: Math.log(odds) }, priorLogOdds: 0 };
}

test('a cue that disagrees lowers the confidence', () => {
  const cues = [createCue('line', 8, 3), createCue('zenith', 2, 6)];
  expect(selectCue(cues, WEIGHTS)).toEqual({ angleDeg: 2, confidence: expect.closeTo(0.6) });
});

test('a cue that agrees raises the confidence', () => {
  const cues = [createCue('line', 2.4, 3), createCue('zenith', 2, 6)];
  expect(selectCue(cues, WEIGHTS)).toEqual({ angleDeg: 2, confidence: expect.closeTo(0.9) });
});

test('accepts a confidence just above 0.3', () => {
  expect(selectCue([createCue('line', 1, 31 / 69)], WEIGHTS)?.confidence).toBeCloseTo(0.31);
});

test('refuses a confidence just below 0.3', () => {
  expect(selectCue([createCue('line', 1, 29 / 71)], WEIGHTS)).toBeNull();
});

test('refuses an angle beyond 45° instead of using a weaker cue', () => {
  expect(selectCue([createCue('line', 46, 10), createCue('zenith', -44, 9)], WEIGHTS)).toBeNull();
});
