import type { Page } from '@playwright/test';
import type { TestServer } from '../../test/testServer';
import { EMAIL, expect } from './fixtures';

export async function requestCode(page: Page, email = EMAIL) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();
}

export function enterCode(page: Page, code: string) {
  return page.getByRole('textbox', { name: '6-digit code' }).fill(code);
}

export async function signIn(page: Page, server: TestServer, email = EMAIL) {
  await requestCode(page, email);
  await enterCode(page, await server.getSignInCode(email));
}

/** Returns a code that differs from `code` in its first digit. */
export function getWrongCode(code: string): string {
  return `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
}

export async function confirmAction(page: Page, label: string) {
  await page.getByRole('button', { name: label }).click();
  await page.getByRole('dialog').getByRole('button', { name: label }).click();
}
