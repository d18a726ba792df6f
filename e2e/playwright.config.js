import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, CHROMIUM_PATH } from './support/environment.js';

/** The query with which the preview page loads its bundle. */
const BUNDLE_QUERY =
  'platform=web&dev=false&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&unstable_transformProfile=hermes-stable';
const PHONE_SIZES = { large: { width: 390, height: 844 }, small: { width: 320, height: 568 } };

const screenshotProjects = ['dark', 'light'].flatMap((colorScheme) =>
  Object.entries(PHONE_SIZES).map(([sizeName, viewport]) => ({
    name: `screenshots-${colorScheme}-${sizeName}`,
    testMatch: 'screenshots/*.shots.js',
    use: { colorScheme, viewport, deviceScaleFactor: 2, reducedMotion: 'reduce' },
  })),
);

export default defineConfig({
  outputDir: `../test-results/${API_PORT}`,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  use: {
    viewport: PHONE_SIZES.large,
    colorScheme: 'dark',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Without a GPU, emulating one costs more than drawing in software.
    launchOptions: {
      executablePath: CHROMIUM_PATH,
      args: ['--disable-gpu', '--disable-software-rasterizer'],
    },
  },
  projects: [{ name: 'tests', testMatch: '*.spec.js' }, ...screenshotProjects],
  webServer: [
    {
      command: '.venv/bin/python -m dev.serve_temporary',
      cwd: '../backend',
      env: { PORT: API_PORT, PUBLIC_BASE_URL: API_URL, WORKER_COUNT: '2' },
      url: `${API_URL}/health`,
      timeout: 120_000,
      stderr: 'ignore',
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
    {
      command: `npx expo start --no-dev --port ${APP_PORT}`,
      cwd: '../dev',
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      // Waiting for the bundle keeps its first build out of the first test's timeout.
      url: `http://127.0.0.1:${APP_PORT}/dev/index.bundle?${BUNDLE_QUERY}`,
      timeout: 600_000,
      reuseExistingServer: !process.env.CI,
    },
  ],
});
