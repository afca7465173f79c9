import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');

type Environment = Record<string, string | undefined>;

export const RELEASE_ENVIRONMENT = {
  EVENLINE_VARIANT: undefined,
  EVENLINE_SUPPORT_ADDRESS: 'help@publisher.example',
  EVENLINE_APPLE_TEAM_ID: 'TEAM123456',
} satisfies Environment;

const CLI_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // Babel plugins read Jest's values of these two and would compile for a test run.
  JEST_WORKER_ID: undefined,
  NODE_ENV: 'production',
} as const;

const PREBUILD_INPUTS = [
  'app.config.ts',
  'assets',
  'modules',
  'package.json',
  'plugins',
  'src',
  'targets',
  'tsconfig.json',
];

/** Runs an installed package's `executable` in `projectRoot` and resolves with its standard output. */
export async function runCommand(
  projectRoot: string,
  [executable, ...commandArguments]: [string, ...string[]],
  overrides: Environment = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    path.join(REPOSITORY_ROOT, 'node_modules/.bin', executable),
    commandArguments,
    {
      cwd: projectRoot,
      env: { ...process.env, ...CLI_ENVIRONMENT, ...RELEASE_ENVIRONMENT, ...overrides },
    },
  );
  return stdout;
}

/**
 * Prebuilds a copy of the project for the enclosing suite and returns its root. Prebuild replaces
 * android/ and ios/ and can rewrite package.json, so it never runs in the repository.
 */
export function setUpPrebuild(
  platform: 'android' | 'ios' | 'all',
  overrides?: Environment,
): string {
  const projectRoot = path.join(os.tmpdir(), `evenline-prebuild-${platform}-${process.pid}`);

  beforeAll(async () => {
    for (const input of PREBUILD_INPUTS) {
      fs.cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), {
        recursive: true,
      });
    }
    fs.symlinkSync(
      path.join(REPOSITORY_ROOT, 'node_modules'),
      path.join(projectRoot, 'node_modules'),
    );
    await runCommand(
      projectRoot,
      ['expo', 'prebuild', '--no-install', '--platform', platform],
      overrides,
    );
  });
  afterAll(() => fs.rmSync(projectRoot, { recursive: true, force: true }));

  return projectRoot;
}
