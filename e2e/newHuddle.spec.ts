import type { Page } from '@playwright/test';
import type { AttachmentList } from '@quintet/contracts';
import { expect, test } from './support/fixtures';
import { attachNotes, buyPack, listHuddles } from './support/huddles';
import { getButton } from './support/locators';

const TOPIC = 'Should we drop the free tier?';

const getTopicField = (page: Page) => page.getByRole('textbox', { name: 'Topic' });

test.beforeEach(async ({ account: _account, page }) => {
  await page.goto('/app/new');
  await expect(page.getByText('You have 0 credits')).toBeVisible();
});

test('acceptance check 2: Start without credits leads to Credits and creates no huddle', async ({
  account,
  page,
}) => {
  await getTopicField(page).fill(TOPIC);

  await getButton(page, 'Start').click();

  await expect(page.getByRole('heading', { name: 'Credits', exact: true })).toBeVisible();
  expect(await listHuddles(account)).toEqual([]);
});

test('acceptance check 4: a topic of 2 characters shows the field error', async ({ page }) => {
  await getTopicField(page).fill('Hi');

  await getButton(page, 'Start').click();

  await expect(getTopicField(page)).toHaveAccessibleDescription('At least 3 characters');
});

test('the draft survives the purchase and then starts', async ({ account, page }) => {
  await getTopicField(page).fill(TOPIC);
  await page.getByRole('radio', { name: 'Solve' }).click();
  await getButton(page, 'Start').click();
  await buyPack(page);
  await getButton(page, 'Continue').click();

  await getButton(page, 'Start').click();

  await expect(page).toHaveURL(/\/live$/);
  expect(await listHuddles(account)).toMatchObject([
    { topic: TOPIC, goal: 'solve', status: 'active' },
  ]);
});

test('the draft survives closing New Huddle', async ({ page }) => {
  await getTopicField(page).fill(TOPIC);
  await getButton(page, 'Close').click();

  await getButton(page, 'New Huddle').click();

  await expect(getTopicField(page)).toHaveValue(TOPIC);
});

test('offline, Start is disabled', async ({ context, page }) => {
  await context.setOffline(true);

  await expect(getButton(page, 'Start')).toBeDisabled();
});

test.describe('with credits', () => {
  test.beforeEach(async ({ account, page }) => {
    await account.buyCredits();
    await expect(page.getByText('you have 30')).toBeVisible();
    await getTopicField(page).fill(TOPIC);
  });

  test('500 emoji count as 500 characters and start a huddle', async ({ page }) => {
    await getTopicField(page).fill('🙂'.repeat(500));
    await expect(page.getByText('500 / 500')).toBeVisible();

    await getButton(page, 'Start').click();

    await expect(page).toHaveURL(/\/live$/);
  });

  test('Start after a lost response creates no second huddle', async ({ account, page }) => {
    await page.route('/huddles', route => route.fetch().then(() => route.abort()), { times: 1 });
    await getButton(page, 'Start').click();
    await expect(page.getByRole('alert')).toContainText('Can’t reach Quintet');

    await getButton(page, 'Start').click();

    await expect(page).toHaveURL(/\/live$/);
    expect(await listHuddles(account)).toHaveLength(1);
  });

  test('a 402 from the server leads to Credits', async ({ page, server }) => {
    await server.setFaults([{ method: 'POST', path: '^/huddles$', status: 402 }]);

    await getButton(page, 'Start').click();

    await expect(page).toHaveURL(/\/get-credits$/);
  });

  test('a failed upload costs nothing, and Start retries it', async ({ account, page, server }) => {
    await attachNotes(page);
    await server.setFaults([{ method: 'POST', path: '/attachments$', status: 507 }]);
    await getButton(page, 'Start').click();
    await expect(page.getByText('Notes.txt didn’t upload')).toBeVisible();
    expect(await listHuddles(account)).toMatchObject([{ status: 'paused', secondsUsed: 0 }]);

    await server.setFaults([]);
    await getButton(page, 'Start').click();

    await expect(page).toHaveURL(/\/live$/);
    const huddles = await listHuddles(account);
    expect(huddles).toMatchObject([{ status: 'active' }]);
    const path = `/huddles/${huddles[0].id}/attachments`;
    const { attachments } = await account.request<AttachmentList>('GET', path);
    expect(attachments).toMatchObject([{ fileName: 'Notes.txt' }]);
  });
});
