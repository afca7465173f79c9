import { RELEASE_ENVIRONMENT, REPOSITORY_ROOT, runCommand } from './expoCli';

function readAppConfig(overrides?: Record<string, undefined>): Promise<string> {
  // A developer's .env.local would supply the values that a test unsets.
  const environment = { EXPO_NO_DOTENV: '1', ...overrides };
  return runCommand(REPOSITORY_ROOT, ['expo', 'config', '--type', 'public', '--json'], environment);
}

test.each(['EVENLINE_SUPPORT_ADDRESS', 'EVENLINE_APPLE_TEAM_ID'])(
  'fails without %s and names it',
  async (name) => {
    await expect(readAppConfig({ [name]: undefined })).rejects.toThrow(`${name} is not set`);
  },
);

test('exposes the support address to the app', async () => {
  expect(JSON.parse(await readAppConfig())).toMatchObject({
    extra: { supportAddress: RELEASE_ENVIRONMENT.EVENLINE_SUPPORT_ADDRESS },
  });
});
