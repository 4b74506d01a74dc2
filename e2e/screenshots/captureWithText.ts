import type { Page } from '@playwright/test';
import { expect } from '../support/fixtures';
import { capture } from './capture';

/** Captures the state once `text` is on the topmost screen. */
export async function captureWithText(page: Page, text: string, name: string) {
  await expect(page.getByText(text).last()).toBeVisible();
  await capture(page, name);
}
