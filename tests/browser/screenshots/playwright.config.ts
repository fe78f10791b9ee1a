import { defineConfig } from '@playwright/test';

import browserTestConfig from '../../../playwright.config';

export default defineConfig({
  testDir: 'scenarios',
  testMatch: '*.ts',
  outputDir: '../../../test-results/screenshots',
  globalSetup: './support/checkPreview.ts',
  workers: 2,
  reporter: 'list',
  timeout: browserTestConfig.timeout,
  expect: browserTestConfig.expect,
  use: {
    ...browserTestConfig.use,
    baseURL: 'http://localhost:8081',
    // Emulating a GPU costs more CPU time than drawing without one.
    launchOptions: { ...browserTestConfig.use.launchOptions, args: ['--disable-gpu'] },
    // Without animations, neither a screenshot nor a contrast check sees a half-faded element.
    contextOptions: { reducedMotion: 'reduce' },
  },
  projects: [
    { name: 'en-390', use: { locale: 'en-GB', viewport: { width: 390, height: 844 } } },
    { name: 'it-320', use: { locale: 'it-IT', viewport: { width: 320, height: 568 } } },
  ],
});
