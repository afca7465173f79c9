import fs from 'node:fs';
import path from 'node:path';

import { listPackagesBuiltFromSource, readText } from './nativeProject';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Returns the packages that have a patched file in their `sourceDirectory`. */
function listPatchedPackages(sourceDirectory: string): string[] {
  const patches = fs
    .readdirSync(path.join(ROOT_DIRECTORY, 'patches'))
    .map((name) => readText(ROOT_DIRECTORY, 'patches', name));
  const pattern = new RegExp(`^\\+\\+\\+ b/node_modules/(.+?)/${sourceDirectory}/`, 'gm');
  return Array.from(patches.join('\n').matchAll(pattern), ([, packageName]) => packageName);
}

test.each([
  { platform: 'android', sourceDirectory: 'android', binaryDirectory: 'local-maven-repo' },
  { platform: 'apple', sourceDirectory: 'ios', binaryDirectory: 'prebuilds' },
])(
  'a patched package with a binary is built from source for $platform',
  async ({ platform, sourceDirectory, binaryDirectory }) => {
    const expectedPackages = listPatchedPackages(sourceDirectory).filter((packageName) =>
      fs.existsSync(path.join(ROOT_DIRECTORY, 'node_modules', packageName, binaryDirectory)),
    );

    expect(await listPackagesBuiltFromSource(ROOT_DIRECTORY, platform)).toEqual(
      expect.arrayContaining(expectedPackages),
    );
  },
);
