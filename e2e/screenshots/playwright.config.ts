import { defineConfig } from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '*.shots.ts',
  timeout: 600_000,
  // With reduced motion a capture never shows half a transition.
  use: { contextOptions: { reducedMotion: 'reduce' } },
});
