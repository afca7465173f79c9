import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
/** Expo CLI reads its port from the same variable. */
const SERVER_URL = `http://localhost:${process.env.RCT_METRO_PORT ?? 8081}`;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(
      `CHROMIUM_PATH is not set, and PATH has none of ${CHROMIUM_COMMANDS.join(', ')}`,
    );
  }
  return executablePath;
}

/** Runs Chromium at phone size against `npm run dev`, which it starts unless it is running. */
export const baseConfig = defineConfig({
  outputDir: path.join(ROOT_DIRECTORY, 'output/playwright'),
  reporter: 'list',
  // The first request of a run builds the bundle.
  timeout: 300_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: SERVER_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev',
    cwd: ROOT_DIRECTORY,
    url: `${SERVER_URL}/status`,
    reuseExistingServer: true,
    timeout: 120_000,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
