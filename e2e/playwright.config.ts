import { defineConfig } from '@playwright/test';

import { baseConfig } from './support/baseConfig';

export default defineConfig(baseConfig, { testIgnore: 'screenshots/**', workers: 2 });
