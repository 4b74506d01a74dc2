import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: require.resolve('./support/globalSetup'),
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
});
