import type { Page } from '@playwright/test';
import type { Credits } from '@quintet/contracts';
import { seedHuddle } from '../test/seedHuddle';
import { expect, test } from './support/fixtures';
import { buyPack, reloadOffline } from './support/huddles';
import { getButton } from './support/locators';
import { routeJson, SAMPLE_LEDGER } from './support/sampleData';

const getBalance = (page: Page) => page.getByTestId('balance');
const getHistory = (page: Page) => page.getByTestId('history-entry');

test.beforeEach(async ({ account: _account, page }) => {
  await page.goto('/app/credits');
  await expect(getBalance(page)).toHaveText('0');
});

test('acceptance check 3: the 30-credit pack gives a balance of 30 and one purchase entry', async ({
  account,
  page,
}) => {
  await buyPack(page);
  await expect(page.getByText('Your new balance is 30 credits.')).toBeVisible();
  await getButton(page, 'Done').click();

  await expect(getBalance(page)).toHaveText('30');
  await expect(getHistory(page)).toHaveText([/^30-credit pack.*\+30$/]);
  const { ledgerEntries } = await account.request<Credits>('GET', '/credits');
  expect(ledgerEntries).toMatchObject([{ reason: 'purchase', delta: 30 }]);
});

test('Buy purchases the selected pack', async ({ page }) => {
  await page.getByRole('radio', { name: /^120 credits/ }).click();

  await buyPack(page);

  await expect(page.getByRole('heading', { name: '120 credits added' })).toBeVisible();
});

for (const [outcome, message] of [
  ['Fail', 'The payment didn’t go through'],
  ['Cancel', 'Purchase cancelled'],
] as const) {
  test(`the payment outcome ${outcome} is explained and adds nothing`, async ({ page }) => {
    await buyPack(page, outcome);

    await expect(page.getByText(message)).toBeVisible();
    await expect(getBalance(page)).toHaveText('0');
  });
}

test('a payment is confirmed after a restart', async ({ page, server }) => {
  await server.setFaults([{ path: '^/credits/confirm$', hang: true }]);
  const confirmation = page.waitForRequest('/credits/confirm');
  await buyPack(page);
  await confirmation;
  await page.goto('about:blank');
  await server.setFaults([]);

  await page.goto('/app/credits');

  await expect(page.getByText('Your new balance is 30 credits.')).toBeVisible();
});

test('an unconfirmed payment stays on screen until it is credited', async ({ page, server }) => {
  await server.setFaults([{ path: '^/credits/confirm$', status: 503, count: 1 }]);
  await buyPack(page);
  await expect(page.getByText('Your payment went through')).toBeVisible();

  await getButton(page, 'Try again').click();

  await expect(page.getByText('Your new balance is 30 credits.')).toBeVisible();
});

test('Restore credits a missed payment once', async ({ page, server }) => {
  await server.setFaults([
    { path: '^/credits/confirm$', status: 400, code: 'payment_rejected', count: 1 },
  ]);
  await buyPack(page);
  await expect(page.getByText('No credits were added')).toBeVisible();

  await getButton(page, 'Restore purchases').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Restore purchases').click();

  await expect(page.getByText('All your purchases are already in your balance')).toBeVisible();
  await expect(getBalance(page)).toHaveText('30');
});

test('the history sums the usage of a huddle in one row', async ({ account, page, server }) => {
  await account.buyCredits();
  const { id } = await seedHuddle(server, account.token, { title: 'Pricing' });

  // Each stretch is shorter than the heartbeat timeout. Together they start a second minute.
  for (let index = 0; index < 5; index++) {
    await account.request('POST', `/huddles/${id}/resume`, { clientId: 'other-device' });
    await server.advanceClock(13_000);
    await account.request('POST', `/huddles/${id}/pause`, {});
  }

  await expect(getHistory(page)).toHaveText([/^Pricing.*−2$/, /^30-credit pack.*\+30$/]);
});

test('the history names refunds and deleted huddles', async ({ page }) => {
  await routeJson(page, '/credits/history', { entries: SAMPLE_LEDGER, nextCursor: null });

  await page.reload();

  await expect(getHistory(page)).toContainText([/^Salary talk.*Refund.*\+1$/, /^Deleted huddle/]);
});

test('scrolling loads older history', async ({ account, page }) => {
  await account.buyCredits('credits-300');
  await Promise.all(Array.from({ length: 55 }, () => account.buyCredits()));
  await page.reload();
  await getHistory(page).first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('300-credit pack')).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test('offline after a reload, the balance stays and Buy is disabled', async ({ page, server }) => {
  await reloadOffline(page, server, 'storePacks', 'priceMinor');

  await expect(getBalance(page)).toHaveText('0');
  await expect(getButton(page, 'Buy 30 credits')).toBeDisabled();
});

test.describe('on a server without a payment verifier', () => {
  test.use({ services: { purchases: false } });

  test('purchases are unavailable and nothing offers to buy', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Purchases are unavailable' })).toBeVisible();
    await expect(page.getByRole('button', { name: /Buy|Restore/ })).toHaveCount(0);
  });
});
