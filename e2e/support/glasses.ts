import type { Page } from '@playwright/test';
import type { GlassesCode } from '@quintet/contracts';
import { expect, type Account } from './fixtures';

export function setGlassesLinked(account: Account, glassesLinked: boolean) {
  return account.request('PATCH', '/me', { settings: { glassesLinked } });
}

export async function submitLinkCode(page: Page, code: string) {
  await page.getByLabel('Link code').fill(code);
  await page.getByRole('button', { name: 'Link' }).click();
}

/** Opens the Glasses Status card in `page`, linked to `account`. */
export async function linkGlasses(page: Page, account: Account) {
  await setGlassesLinked(account, true);
  const { code } = await account.request<GlassesCode>('POST', '/glasses/code');
  await page.goto('/glasses');
  await submitLinkCode(page, code);
  await expect(page.getByText(/^\d+ credits?$/)).toBeVisible();
}
