import type { Locator, Page } from '@playwright/test';
import type { Huddle, HuddlePage } from '@quintet/contracts';
import type { TestServer } from '../../test/testServer';
import { addDraftFiles, createTextFile } from './attachments';
import { expect, type Account } from './fixtures';
import { getButton } from './locators';

/** Matches the HTTP API and the socket, but not the web client's own files. */
const API_PATHS = '^/(huddles|credits|me|capabilities|socket\\.io)';

/** The part of a Home row that opens Huddle Detail. Its name is "TITLE, STATUS, FACTS". */
export const getHuddleRow = (page: Page, title: string) =>
  page.getByRole('button', { name: `${title}, ` });

export async function listHuddles(account: Account): Promise<Huddle[]> {
  return (await account.request<HuddlePage>('GET', '/huddles')).huddles;
}

/** Chooses the outcome in the dialog of the dev entry's billing. */
export async function buyPack(page: Page, outcome: 'Pay' | 'Fail' | 'Cancel' = 'Pay') {
  await page.getByRole('button', { name: /^Buy \d+ credits$/ }).click();
  await getButton(page.getByRole('dialog', { name: 'Test payment' }), outcome).click();
}

export async function attachNotes(page: Page) {
  await addDraftFiles(page, createTextFile('Notes.txt'));
  await expect(getButton(page, 'Remove Notes.txt')).toBeVisible();
}

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const box = (await row.boundingBox())!;
  const y = box.y + box.height / 2;
  await page.mouse.move(box.x + box.width - 10, y);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width - 170, y, { steps: 10 });
  await page.mouse.up();
}

/** Reloads the page with the server unreachable, once the offline cache holds `cachedTexts`. */
export async function reloadOffline(page: Page, server: TestServer, ...cachedTexts: string[]) {
  const readStorage = async () =>
    JSON.stringify(await page.context().storageState({ indexedDB: true }));
  for (const text of cachedTexts) await expect.poll(readStorage).toContain(text);
  await server.setFaults([{ path: API_PATHS, drop: true }]);
  await page.reload();
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
}
