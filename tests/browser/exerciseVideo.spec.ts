import { expect } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from './previewTest';
import { signInAccount } from './signInAccount';

test('a starter video plays in Exercise Detail', async ({ openPhone }) => {
  const page = await openPhone('member');
  await signInAccount(page, TEST_LOGINS.member);
  await page.getByRole('tab', { name: 'Training' }).click();
  await page.getByRole('tab', { name: 'Legs' }).click();
  await page.getByRole('button', { name: 'Back squat' }).click();

  await expect
    .poll(() => page.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0.5);
});
