import {defineConfig} from '@playwright/test';

import {findChromium} from './chromium';

const port = Number(process.env.TEST_PORT ?? 5273);

export default defineConfig({
  testDir: '../test/screens',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: process.env.CI ? 2 : undefined,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: {width: 1280, height: 900},
    actionTimeout: 20_000,
    launchOptions: {executablePath: findChromium()},
    screenshot: 'only-on-failure',
  },
  // The development server, since React only warns of mistakes in that mode.
  webServer: {
    command: `npm run dev -- --port ${port} --strictPort --bypass-lock`,
    cwd: '..',
    port,
    timeout: 120_000,
  },
});
