import sharp from 'sharp';

import { renderScene } from '../../../dev/scenes/renderScene';
import { computeFingerprint, findDuplicate } from './fingerprint';

const SCENE = { kind: 'sea', angleDeg: -2.3, width: 640, height: 480, seed: 1 };
const original = renderScene(SCENE);
const journal = [{ fingerprint: null }, { fingerprint: computeFingerprint(original) }];

async function copyImage({ data, width, height }, copyWidth, quality) {
  const jpegBytes = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(copyWidth)
    .jpeg({ quality })
    .toBuffer();
  const copy = await sharp(jpegBytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data: copy.data, width: copy.info.width, height: copy.info.height };
}

test.each([
  ['re-encoded', 640, 60],
  ['reduced to a thumbnail', 533, 80],
  ['halved', 320, 80],
])('a photo matches its copy that was %s', async (_description, copyWidth, quality) => {
  const copy = await copyImage(original, copyWidth, quality);

  expect(findDuplicate(computeFingerprint(copy), journal)).toBe(journal[1]);
});

test.each([
  ['other waves and clouds', { seed: 2 }],
  ['another tilt', { angleDeg: 0.5 }],
  ['a lower horizon', { horizonY: 0.53 }],
])('a shot of the same sea with %s does not match', (_description, sceneChanges) => {
  const otherShot = renderScene({ ...SCENE, ...sceneChanges });

  expect(findDuplicate(computeFingerprint(otherShot), journal)).toBeUndefined();
});

test('a photo without a fingerprint matches nothing', () => {
  expect(findDuplicate(null, journal)).toBeUndefined();
});
