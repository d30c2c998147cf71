import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';
import { VIEWPORTS } from './e2e/support/viewports';

const port = process.env.PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Without a GPU, the page shaders run in software, and the first test also waits for the bundle.
  timeout: 360_000,
  expect: { timeout: 60_000 },
  use: {
    baseURL,
    locale: 'en-GB',
    viewport: VIEWPORTS.phone,
    actionTimeout: 60_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e', testMatch: '*.spec.ts', testIgnore: '**/e2e/screenshots/**' },
    { name: 'screenshots-en', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-de',
      testDir: 'e2e/screenshots',
      use: { deviceScaleFactor: 2, locale: 'de-DE' },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: `${baseURL}/status`,
    reuseExistingServer: true,
    timeout: 180_000,
  },
});
