import { createEntry } from '../../../tests/support/createEntry';
import { countByDirection, getLean, getTypicalTilt } from './statistics';

function createEntries(anglesDeg) {
  return anglesDeg.map((angleDeg) => createEntry({ angleDeg }));
}

test('the typical tilt is the median distance from level', () => {
  expect(getTypicalTilt(createEntries([-1, 2, -3, 40]))).toBe(2.5);
});

test('a level shot is one whose badge reads Level', () => {
  expect(countByDirection(createEntries([0, -0.04, 0.05])).level).toBe(2);
});

test('six entries are too few for a lean', () => {
  expect(getLean(createEntries(Array(6).fill(-1)))).toEqual({
    type: 'tooFewEntries',
    missingCount: 1,
  });
});

test('seven clockwise entries are a lean', () => {
  expect(getLean(createEntries(Array(7).fill(-0.6)))).toEqual({
    type: 'leaning',
    direction: 'clockwise',
    typicalTiltDeg: 0.6,
  });
});

test('a majority of level shots does not hide the lean of the tilted ones', () => {
  const anglesDeg = [...Array(8).fill(0), -1, -2, -3, -1.5, -2.5, -4, -0.8];

  expect(getLean(createEntries(anglesDeg))).toEqual({
    type: 'leaning',
    direction: 'clockwise',
    typicalTiltDeg: 2,
  });
});

test('three tilted shots among level ones are neither a lean nor a balance', () => {
  expect(getLean(createEntries([0, 0, 0, 0, 0, -1, -1, -1]))).toEqual({ type: 'mostlyLevel' });
});

test('a small majority is not a lean', () => {
  expect(getLean(createEntries([-1, -1, -1, -1, -1, 1, 1, 1]))).toEqual({ type: 'balanced' });
});
