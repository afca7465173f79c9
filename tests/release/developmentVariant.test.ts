import { parseEnv } from 'node:util';

import { REPOSITORY_ROOT, setUpPrebuild } from './expoCli';
import { readPermissions, readText } from './nativeProject';

const projectRoot = setUpPrebuild('all', {
  ...parseEnv(readText(REPOSITORY_ROOT, 'dev/development.env')),
});

test('lets Android reach Metro', async () => {
  expect((await readPermissions(projectRoot)).requested).toContain('INTERNET');
});

test('lets iOS find Metro', () => {
  expect(readText(projectRoot, 'ios/Evenline/Info.plist')).toContain('NSBonjourServices');
});

test('still removes the camera and microphone permissions', async () => {
  expect((await readPermissions(projectRoot)).removed).toEqual(
    expect.arrayContaining(['CAMERA', 'RECORD_AUDIO']),
  );
});

test.each(['android/app/src/main/AndroidManifest.xml', 'ios/Evenline/Info.plist'])(
  "registers the development launcher's scheme in %s",
  (filePath) => {
    expect(readText(projectRoot, filePath)).toContain('exp+evenline');
  },
);
