import { randomInt, randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { TEST_LOGINS } from '@/dev/seed/testLogins';

import { test } from './previewTest';
import { signInAccount } from './signInAccount';

async function registerMember(page: Page) {
  await page.getByRole('button', { name: 'Register' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Ada Lovelace');
  await page.getByRole('textbox', { name: 'E-mail' }).fill(`${randomUUID()}@example.com`);
  await page.getByRole('textbox', { name: 'Password' }).fill(randomUUID());
  await page.getByRole('textbox', { name: 'Day of birth' }).fill('10');
  await page.getByRole('textbox', { name: 'Month of birth' }).fill('12');
  await page.getByRole('textbox', { name: 'Year of birth' }).fill('1990');
  await page.getByRole('combobox', { name: 'Centre' }).selectOption({ label: 'Aurora Wellness' });
  await page.getByRole('button', { name: 'Create account' }).click();
}

async function readRegistrationCode(page: Page) {
  const codeCard = page.getByRole('img', { name: 'Your registration code' });
  return (await codeCard.textContent()).slice(-6);
}

async function linkCard(page: Page, registrationCode: string) {
  await page.getByLabel('Name or code').fill(registrationCode);
  await page.getByText(registrationCode).click();
  await page
    .getByRole('textbox', { name: 'Customer card number' })
    .fill(String(randomInt(1e11, 1e12)));
  await page.getByRole('button', { name: 'Link' }).click();
  await expect(page.getByText('Card linked')).toBeVisible();
}

test('a member registers, is linked by staff and opens the door', async ({ openPhone }) => {
  const memberPage = await openPhone('member');
  await registerMember(memberPage);
  const registrationCode = await readRegistrationCode(memberPage);

  const staffPage = await openPhone('staff');
  await signInAccount(staffPage, TEST_LOGINS.staff);
  await linkCard(staffPage, registrationCode);

  await expect(memberPage.getByRole('button', { name: 'Nearest' })).toBeVisible();
  await memberPage.evaluate('varcoDev.refreshAccessLists()');
  await memberPage.getByRole('button', { name: 'Open', exact: true }).click();

  await expect(memberPage.getByRole('alert').getByText('Opened')).toBeVisible();
});
