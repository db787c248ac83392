const { defineConfig } = require('@playwright/test');
const which = require('which');
const { API_PORT, PREVIEW_URL } = require('./e2e/support/addresses');

// The headless shell has no browser interface to render, so it is tried first.
const BROWSER_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];
const executablePath =
  process.env.CHROMIUM_PATH ??
  BROWSER_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath) {
  throw new Error('Install Chromium, or set CHROMIUM_PATH to its executable.');
}

module.exports = defineConfig({
  outputDir: 'build/test-results',
  // The flows share the development clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180000,
  expect: { timeout: 20000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    // Differs from every venue's zone, so that a time shown in the phone's zone fails.
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.js' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.js',
      timeout: 600000,
    },
  ],
  webServer: {
    command: 'node scripts/startTestStack.mjs',
    env: {
      API_PORT: String(API_PORT),
      // Node's fetch fails when it reuses a connection that the server is closing.
      UVICORN_TIMEOUT_KEEP_ALIVE: '3600',
      PREVIEW_PORT: new URL(PREVIEW_URL).port,
    },
    url: PREVIEW_URL,
    timeout: 600000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10000 },
  },
});
