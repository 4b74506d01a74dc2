import type { Page } from '@playwright/test';
import type { User } from '@quintet/contracts';
import { confirmAction, signIn } from './support/account';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ account: _account, page }) => {
  await page.goto('/app/settings');
});

/** Counts the records in every IndexedDB store of the page's origin. */
async function countStoredRecords(page: Page): Promise<number> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  const stores = origins.flatMap(origin => origin.indexedDB ?? []).flatMap(({ stores }) => stores);
  return stores.flatMap(store => store.records).length;
}

test('a setting changes on the other device too', async ({ openDevice, page }) => {
  const otherPage = await openDevice();
  await otherPage.goto('/app/settings');
  await expect(otherPage.getByRole('switch', { name: 'Text only' })).not.toBeChecked();

  await page.getByRole('switch', { name: 'Text only' }).click();

  await expect(otherPage.getByRole('switch', { name: 'Text only' })).toBeChecked();
});

test('a refused change is shown and taken back', async ({ page, server }) => {
  await server.setFaults([{ method: 'PATCH', path: '^/me$', status: 500 }]);

  await page.getByRole('switch', { name: 'Open mic' }).click();

  await expect(page.getByText('Your change wasn’t saved')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Open mic' })).not.toBeChecked();
});

test('the voice speed is saved from the keyboard', async ({ account, page }) => {
  await page.getByRole('slider', { name: 'Advisor voice speed' }).press('ArrowRight');

  const getSpeed = async () => (await account.request<User>('GET', '/me')).settings.voiceSpeed;
  await expect.poll(getSpeed).toBe(1.1);
});

test('the voice sample plays at the chosen speed', async ({ page }) => {
  await page.getByRole('slider', { name: 'Advisor voice speed' }).press('End');
  await page.evaluate(() => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      document.body.dataset.playbackRate = String(this.playbackRate);
      return play.call(this);
    };
  });

  await page.getByRole('button', { name: 'Hear a sample' }).click();

  await expect(page.locator('body')).toHaveAttribute('data-playback-rate', '1.5');
});

test('the display name survives a reload', async ({ page }) => {
  await page.getByRole('button', { name: 'Your name' }).click();
  await page.getByRole('textbox').fill('  <b>Captain</b> ');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.reload();

  await expect(page.getByText('<b>Captain</b>', { exact: true })).toBeVisible();
});

test('signing another device out returns it to Sign-in', async ({ openDevice, page }) => {
  const otherPage = await openDevice();
  await otherPage.goto('/app/');
  await page.getByRole('button', { name: 'Signed-in devices' }).click();

  await page.getByRole('button', { name: 'Sign out Phone' }).click();

  await expect(otherPage.getByText('You have been signed out.')).toBeVisible();
});

test('Linked glasses shows a code, and confirms when glasses use it', async ({ page, server }) => {
  const codeResponse = page.waitForResponse('**/glasses/code');
  await page.getByRole('switch', { name: 'Linked glasses' }).click();
  const { code } = await (await codeResponse).json();
  await expect(page.getByText(code)).toBeVisible();

  await server.request('POST', '/glasses/link', { body: { code } });

  await expect(page.getByText('Your glasses are linked')).toBeVisible();
});

test('signing out revokes the token', async ({ account, page }) => {
  await confirmAction(page, 'Sign out');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(account.request('GET', '/me')).rejects.toThrow('401');
});

test('signing out clears what the device has stored', async ({ page }) => {
  await expect.poll(() => countStoredRecords(page)).toBeGreaterThan(0);

  await confirmAction(page, 'Sign out');

  await expect.poll(() => countStoredRecords(page)).toBe(0);
  expect(await page.evaluate(() => localStorage.getItem('quintet.token'))).toBeNull();
});

test('the deletion dialog states the credits that will be lost', async ({ account, page }) => {
  await account.buyCredits();

  await page.getByRole('button', { name: 'Delete account' }).click();

  await expect(page.getByText('You will lose your 30 credits.')).toBeVisible();
});

test('the address of a deleted account starts again with nothing', async ({
  account,
  page,
  server,
}) => {
  await account.buyCredits();
  await account.createHuddle({ topic: 'Free tier or trial?' });

  await confirmAction(page, 'Delete account');
  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await signIn(page, server);

  await expect(page.getByText('No huddles yet. Bring a topic.')).toBeVisible();
  await expect(page.getByText('0 credits', { exact: true })).toBeVisible();
});
