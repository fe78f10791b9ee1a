import type { Page } from '@playwright/test';

import { TEST_PASSWORD } from '@/dev/seed/testLogins';

export async function signInAccount(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(TEST_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
}
