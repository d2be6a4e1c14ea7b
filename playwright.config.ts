import {defineConfig} from '@playwright/test';
import which from 'which';
import {METRO_ARGUMENTS, METRO_URL} from './dev/preview/addresses';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  timeout: 120_000,
  expect: {timeout: 30_000},
  fullyParallel: true,
  reporter: 'list',
  webServer: {
    command: `node ${METRO_ARGUMENTS.join(' ')} --no-interactive`,
    url: `${METRO_URL}/preview/styles/tailwind.css`,
    reuseExistingServer: true,
    timeout: 300_000,
  },
  use: {
    viewport: {width: 360, height: 640},
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
      ],
    },
  },
  projects: [
    {name: 'tests', testMatch: '*.spec.ts'},
    {name: 'screenshots', testMatch: 'screenshots.ts'},
  ],
});
