import { expect, test } from '../support/fixtures';
import { buyPack } from '../support/huddles';
import { getButton } from '../support/locators';
import { routeJson, SAMPLE_LEDGER } from '../support/sampleData';
import { captureWithText } from './captureWithText';

test('Credits and a purchase', async ({ account: _account, page, server }) => {
  await page.goto('/app/get-credits');
  await captureWithText(page, '$4.99', 'credits-empty');

  await buyPack(page, 'Fail');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWithText(page, 'The payment didn’t go through', 'credits-payment-failed');

  await server.setFaults([{ path: '^/credits/confirm$', status: 503 }]);
  await buyPack(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureWithText(page, 'Your payment went through', 'credits-unconfirmed');

  await server.setFaults([]);
  await getButton(page, 'Try again').click();
  await captureWithText(page, '30 credits added', 'credits-confirmation');
});

test('Credits with a history', async ({ account, context, page }) => {
  await account.buyCredits();
  await routeJson(page, '/credits/history', { entries: SAMPLE_LEDGER, nextCursor: null });
  await page.goto('/app/credits');
  await captureWithText(page, '$4.99', 'credits');

  await context.setOffline(true);
  await captureWithText(page, 'Reconnect to buy', 'credits-offline');
});

test('Credits without packs', async ({ account: _account, page, server }) => {
  await server.setFaults([{ path: '^/credits', hang: true }]);
  await page.goto('/app/credits');
  await captureWithText(page, 'each buys a minute', 'credits-loading');

  await server.setFaults([{ path: '^/credits', status: 500 }]);
  await page.reload();
  await captureWithText(page, 'The packs didn’t load', 'credits-error');
});

test.describe(() => {
  test.use({ services: { purchases: false } });

  test('Credits without purchases', async ({ account: _account, page }) => {
    await routeJson(page, '/credits/history', { entries: SAMPLE_LEDGER, nextCursor: null });
    await page.goto('/app/credits');
    await captureWithText(page, 'Purchases are unavailable', 'credits-unavailable');
  });
});
