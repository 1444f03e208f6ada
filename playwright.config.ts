import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const PORT = 8471;
const PREVIEW_DIRECTORY = 'dist';

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.capture.ts', fullyParallel: true },
  ],
  webServer: {
    command: `expo export --platform web --output-dir ${PREVIEW_DIRECTORY} dev && serve dev/${PREVIEW_DIRECTORY} --no-clipboard --listen tcp://127.0.0.1:${PORT}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: `http://127.0.0.1:${PORT}`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
