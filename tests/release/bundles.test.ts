import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';

import { REPOSITORY_ROOT, runCommand } from './expoCli';
import { readText } from './nativeProject';

type Platform = 'android' | 'ios';

interface PlatformMetadata {
  bundle: string;
  assets: { path: string; ext: string }[];
}

const EXPORT_DIRECTORY = path.join(REPOSITORY_ROOT, 'output/export');
const MAX_BUNDLE_BYTES = 6_000_000;

// The Hermes compiler is not published for Arm Linux.
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const EXPECTED_FONTS = [
  '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf',
  '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
];

function readMetadata(platform: Platform): PlatformMetadata {
  const { fileMetadata } = JSON.parse(readText(EXPORT_DIRECTORY, 'metadata.json')) as {
    fileMetadata: Record<Platform, PlatformMetadata>;
  };
  return fileMetadata[platform];
}

/** The paths in `sources` start with "/" at the repository root. */
function readSourceMap(platform: Platform): { sources: string[]; sourcesContent: string[] } {
  return JSON.parse(readText(EXPORT_DIRECTORY, `${readMetadata(platform).bundle}.map`));
}

/** An exported asset is named by the MD5 hash of its content. */
function getExportedPath(modulePath: string): string {
  const content = fs.readFileSync(path.join(REPOSITORY_ROOT, 'node_modules', modulePath));
  return `assets/${createHash('md5').update(content).digest('hex')}`;
}

// Metro caches under TMPDIR, and its keys do not cover a patch to a Babel plugin's data.
const cacheDirectory = fs.mkdtempSync(path.join(tmpdir(), 'evenline-export-'));

afterAll(() => fs.rmSync(cacheDirectory, { recursive: true, force: true }));

beforeAll(async () => {
  await runCommand(
    REPOSITORY_ROOT,
    [
      'expo',
      'export',
      '--platform=android',
      '--platform=ios',
      '--source-maps',
      `--max-workers=${availableParallelism()}`,
      `--output-dir=${EXPORT_DIRECTORY}`,
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    { TMPDIR: cacheDirectory },
  );
});

describe.each<Platform>(['android', 'ios'])('the %s production bundle', (platform) => {
  test('contains the production entry, the routes and the billing module', () => {
    expect(readSourceMap(platform).sources).toEqual(
      expect.arrayContaining(['/index.tsx', '/app/index.tsx', '/modules/native-billing/index.ts']),
    );
  });

  test('contains nothing from dev/ and no test code', () => {
    const forbiddenPattern = /^\/(dev|tests|e2e|benchmarks)\/|evenline-dev|\.test\.tsx?$/;

    expect(
      readSourceMap(platform).sources.filter((source) => forbiddenPattern.test(source)),
    ).toEqual([]);
  });

  test("contains NativeWind's compiled styles", () => {
    const { sources, sourcesContent } = readSourceMap(platform);
    const index = sources.findIndex((source) =>
      source.endsWith(`css-interop/.cache/${platform}.js`),
    );

    expect(sourcesContent[index]).toContain('bg-background');
  });

  test('is at most 6 MB', () => {
    const { size } = fs.statSync(path.join(EXPORT_DIRECTORY, readMetadata(platform).bundle));

    expect(size).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  test.each([
    'react-native-paper/lib/module/index.js',
    'gifted-charts-core/dist/LineChart/index.js',
    'valibot/dist/index.mjs',
  ])('omits the unused %s', (modulePath) => {
    expect(readSourceMap(platform).sources).not.toContain(`/node_modules/${modulePath}`);
  });

  test('ships only the three Inter weights and one icon set', () => {
    const fonts = readMetadata(platform).assets.filter(({ ext }) => ['ttf', 'otf'].includes(ext));

    expect(fonts.map((font) => font.path).sort()).toEqual(
      EXPECTED_FONTS.map(getExportedPath).sort(),
    );
  });
});
