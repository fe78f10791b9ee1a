import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { defineConfig } from '@playwright/test';

/** Differs from the port of `npm run dev`, so that both can run at once. */
const PREVIEW_PORT = 18081;
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => join(directory, command)),
  ).find(existsSync);
  if (executablePath) return executablePath;
  throw new Error(`none of ${CHROMIUM_COMMANDS.join(', ')} is on PATH; set CHROMIUM_PATH`);
}

export default defineConfig({
  testDir: 'tests/browser',
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  reporter: 'list',
  // The first page load waits for Metro to build the bundle.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? findChromium() },
  },
  webServer: {
    command: 'tsx dev/scripts/startPreview.ts',
    // With CI set, Metro watches no files, so an edit cannot reload a page during a test.
    env: { PREVIEW_PORT: String(PREVIEW_PORT), CI: 'true' },
    url: PREVIEW_URL,
    timeout: 300_000,
  },
});
