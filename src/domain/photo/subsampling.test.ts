import { getDecodeBound } from './photoSize';
import { getSubsampledBound } from './subsampling';

test.each([
  ['48 MP', { width: 8064, height: 6048 }, 2],
  ['50 MP in portrait', { width: 6120, height: 8160 }, 2],
  ['200 MP', { width: 16320, height: 12240 }, 4],
])('%s is reduced by a power of two', (_description, size, expectedFactor) => {
  expect(getSubsampledBound(size)).toBe(Math.max(size.width, size.height) / expectedFactor);
});

test.each([
  ['within the limit', { width: 4032, height: 3024 }],
  ['whose half is far below the limit', { width: 5712, height: 4284 }],
  ['of unknown size', { width: -1, height: -1 }],
])('a photo %s keeps the stored limit', (_description, size) => {
  expect(getSubsampledBound(size)).toBe(getDecodeBound(size));
});
