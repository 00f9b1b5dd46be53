import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/chromium';

const PORT = Number(process.env.E2E_PORT ?? 4173);

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  retries: process.env.CI ? 2 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
    // Only the offline tests need the service worker, which downloads the whole app for each new context.
    serviceWorkers: 'block',
  },
  webServer: { command: `sirv dist --port ${PORT} --quiet`, port: PORT },
});
