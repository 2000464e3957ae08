import { defineConfig } from '@playwright/test';

import { findChromium, findPython, SERVER_DIRECTORY } from '../scripts/prerequisites';
import { API_PORT, PREVIEW_PORT } from './support/ports';

const SERVER_START_TIMEOUT_MS = 300_000;

export default defineConfig({
  outputDir: '../test-results',
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Chromium otherwise loads its address bar's pages for each test, which costs a CPU-second.
      args: [
        '--disable-gpu',
        '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI',
      ],
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts', fullyParallel: true },
    {
      name: 'screenshots',
      testMatch: '*.screenshots.ts',
      fullyParallel: true,
      timeout: 600_000,
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
    { name: 'benchmarks', testMatch: '*.benchmark.ts', workers: 1, timeout: 600_000 },
  ],
  webServer: [
    {
      command: 'npm run -s preview -- build --logLevel warn && npm run -s preview -- preview',
      cwd: '..',
      env: { PREVIEW_PORT: String(PREVIEW_PORT) },
      port: PREVIEW_PORT,
      timeout: SERVER_START_TIMEOUT_MS,
    },
    {
      command: `exec "${findPython()}" -m test.e2e_server --port ${API_PORT}`,
      cwd: SERVER_DIRECTORY,
      url: `http://127.0.0.1:${API_PORT}/health`,
      timeout: SERVER_START_TIMEOUT_MS,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
    },
  ],
});
