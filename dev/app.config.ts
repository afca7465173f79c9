// Lets this file import TypeScript modules.
import 'tsx/cjs';

import path from 'node:path';

import type { ExpoConfig } from 'expo/config';

import createAppConfig from '../app.config';

/** Only serves JavaScript. Native code is built from the repository root. */
export default function createDevConfig(): ExpoConfig {
  process.loadEnvFile(path.join(__dirname, 'development.env'));
  const { name, slug, scheme, version, userInterfaceStyle, extra } = createAppConfig();
  return {
    name,
    slug,
    scheme,
    version,
    userInterfaceStyle,
    extra,
    platforms: ['ios', 'android', 'web'],
    web: { output: 'single', favicon: '../assets/images/icon.png' },
  };
}
