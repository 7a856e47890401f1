import { existsSync } from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';

import { findChromium } from '../../dev/scripts/findChromium';
import { PREVIEW_DIRECTORY, PREVIEW_PORT } from '../../dev/scripts/previewSettings';

if (!existsSync(PREVIEW_DIRECTORY)) throw new Error('Run `npm run export:preview` first');

export default defineConfig({
  outputDir: path.join(__dirname, '../../test-results', PREVIEW_PORT),
  fullyParallel: true,
  timeout: 90_000,
  reporter: 'line',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e' },
    { name: 'timings', testDir: 'timings' },
    { name: 'screenshots', testDir: 'screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npx serve "${PREVIEW_DIRECTORY}" --listen tcp://localhost:${PREVIEW_PORT} --no-clipboard --no-compression --no-request-logging`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://localhost:${PREVIEW_PORT}`,
  },
});
