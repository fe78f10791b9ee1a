import { expect, type Page } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from './previewTest';
import { signInAccount } from './signInAccount';

const BADGE_DIRECTORY = 'app/screens/member/badge/';
const DEFERRED_DIRECTORIES = [
  'node_modules/react-native-chart-kit/',
  'node_modules/react-native-calendars/',
  'node_modules/expo-video/',
  'app/screens/staff/',
];

/** Reads Metro's module registry, which names its modules in a development bundle. */
function listModules(page: Page) {
  return page.evaluate(() =>
    [...globalThis.__r.getModules().values()].map(({ verboseName, isInitialized }) => ({
      path: verboseName,
      isEvaluated: isInitialized,
    })),
  );
}

// Jest evaluates every import, so only a Metro bundle shows what `inlineRequires` defers.
test('a cold start evaluates no chart, calendar, video or staff screen', async ({ openPhone }) => {
  const page = await openPhone('member');
  const nearestReaderRow = page.getByRole('button', { name: 'Nearest' });
  await signInAccount(page, TEST_LOGINS.member);
  await expect(nearestReaderRow).toBeVisible();

  await page.reload();
  await expect(nearestReaderRow).toBeVisible();

  const modules = await listModules(page);
  const evaluatedPaths = modules.filter(({ isEvaluated }) => isEvaluated).map(({ path }) => path);
  expect(evaluatedPaths).toContainEqual(expect.stringContaining(BADGE_DIRECTORY));
  for (const directory of DEFERRED_DIRECTORIES) {
    const isBundled = modules.some(({ path }) => path.includes(directory));
    expect(isBundled, `directory=${directory} is in the bundle`).toBe(true);
    expect(evaluatedPaths.filter((path) => path.includes(directory))).toEqual([]);
  }
});
