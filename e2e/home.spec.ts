import { seedHuddle } from '../test/seedHuddle';
import { expect, test } from './support/fixtures';
import { getHuddleRow, listHuddles, reloadOffline, swipeLeft } from './support/huddles';
import { getButton } from './support/locators';

test('a starter opens New Huddle with its topic and goal', async ({ account: _account, page }) => {
  await page.goto('/app/');

  await getButton(page, 'Prepare me for a negotiation').click();

  await expect(page.getByRole('textbox', { name: 'Topic' })).toHaveValue(
    'Prepare me for a negotiation'
  );
  await expect(page.getByRole('radio', { name: 'Prepare' })).toBeChecked();
});

test('a failed list loads after Try again', async ({ account: _account, page, server }) => {
  await server.setFaults([{ path: '^/huddles$', status: 429 }]);
  await page.goto('/app/');
  await expect(page.getByText('Your huddles didn’t load')).toBeVisible();

  await server.setFaults([]);
  await getButton(page, 'Try again').click();

  await expect(page.getByText('No huddles yet. Bring a topic.')).toBeVisible();
});

test('scrolling loads the huddles beyond the first page', async ({ account, page }) => {
  await account.buyCredits('credits-120');
  for (let index = 0; index < 35; index++) {
    await account.createHuddle({ topic: `Topic ${index}` });
  }
  expect((await listHuddles(account)).length).toBeLessThan(35);
  await page.goto('/app/');
  await getHuddleRow(page, 'Topic 34').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getHuddleRow(page, 'Topic 0')).toBeInViewport({ timeout: 200 });
  }).toPass();
});

test.describe('with two huddles', () => {
  test.beforeEach(async ({ account, page, server }) => {
    await account.buyCredits();
    await seedHuddle(server, account.token, { title: 'Pricing', topic: 'Is a zeppelin too much?' });
    await seedHuddle(server, account.token, { title: 'Salary talk', status: 'paused' });
    await page.goto('/app/');
    await expect(getHuddleRow(page, 'Pricing')).toBeVisible();
  });

  test('rows are newest first, with their status and last activity', async ({ page }) => {
    await expect(page.getByRole('button', { name: /, (Paused|Ended), / })).toHaveText([
      'Salary talkPausedJust now · 1 min',
      'PricingEndedJust now · 1 min',
    ]);
  });

  for (const [source, query] of [
    ['title', 'pric'],
    ['transcript', 'zeppelin'],
  ]) {
    test(`search finds a huddle by its ${source}`, async ({ page }) => {
      await page.getByRole('textbox', { name: 'Search huddles' }).fill(query);

      await expect(getHuddleRow(page, 'Salary talk')).toBeHidden();
      await expect(getHuddleRow(page, 'Pricing')).toBeVisible();
    });
  }

  test('clearing a search without results brings the list back', async ({ page }) => {
    await page.getByRole('textbox', { name: 'Search huddles' }).fill('xylophone');
    await expect(page.getByText('No huddles match “xylophone”')).toBeVisible();

    await getButton(page, 'Clear search').click();

    await expect(getHuddleRow(page, 'Pricing')).toBeVisible();
  });

  test('a swipe deletes a huddle after a confirmation', async ({ account, page }) => {
    await swipeLeft(page, getHuddleRow(page, 'Pricing'));
    await getButton(page.getByRole('dialog'), 'Delete').click();

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getHuddleRow(page, 'Salary talk')).toBeVisible();
    await expect(getHuddleRow(page, 'Pricing')).toBeHidden();
    expect(await listHuddles(account)).toMatchObject([{ title: 'Salary talk' }]);
  });

  test('a cancelled swipe leaves a row that still opens', async ({ page }) => {
    await swipeLeft(page, getHuddleRow(page, 'Pricing'));
    await getButton(page.getByRole('dialog'), 'Cancel').click();

    await getHuddleRow(page, 'Pricing').click();

    await expect(page.getByRole('heading', { name: 'Pricing' })).toBeVisible();
  });

  test('the keyboard deletes a huddle without a swipe', async ({ account, page }) => {
    await getButton(page, 'Options for Pricing').press('Enter');
    await getButton(page.getByRole('dialog', { name: 'Pricing' }), 'Delete').press('Enter');
    const confirmation = page.getByRole('dialog', { name: 'Delete this huddle?' });
    await getButton(confirmation, 'Delete').press('Enter');

    await expect.poll(() => listHuddles(account)).toMatchObject([{ title: 'Salary talk' }]);
  });

  test('a failed deletion says so and keeps the row', async ({ page, server }) => {
    await server.setFaults([{ method: 'DELETE', status: 500 }]);
    await swipeLeft(page, getHuddleRow(page, 'Pricing'));
    await getButton(page.getByRole('dialog'), 'Delete').click();
    await expect(page.getByRole('alert')).toContainText('Something went wrong');

    await getButton(page.getByRole('dialog'), 'Cancel').click();

    await expect(getHuddleRow(page, 'Pricing')).toBeVisible();
  });

  test('the resume button makes the huddle active here', async ({ account, page }) => {
    await getButton(page, 'Resume Pricing').click();

    await expect(page).toHaveURL(/\/live$/);
    await expect
      .poll(async () => (await listHuddles(account))[0])
      .toMatchObject({ title: 'Pricing', status: 'active' });
  });

  test('the list and the balance follow another device', async ({ account, page }) => {
    const [salaryTalk, pricing] = await listHuddles(account);

    await account.request('DELETE', `/huddles/${salaryTalk.id}`);
    await account.request('POST', `/huddles/${pricing.id}/resume`, { clientId: 'other-device' });
    const balance = await account.buyCredits();

    await expect(getButton(page, 'Resume here: Pricing')).toBeVisible();
    await expect(getHuddleRow(page, 'Salary talk')).toBeHidden();
    await expect(getButton(page, `${balance} credits`)).toBeVisible();
  });

  test('Car Audio opens from Home with the latest huddle', async ({ account, page }) => {
    const [latestHuddle] = await listHuddles(account);

    await getButton(page, 'Car Audio').click();

    await expect(page).toHaveURL(`/app/car?huddleId=${latestHuddle.id}`);
  });

  test('offline after a reload, rows stay and Resume is disabled', async ({ page, server }) => {
    await reloadOffline(page, server, 'Salary talk');

    await expect(getHuddleRow(page, 'Salary talk')).toBeVisible();
    await expect(getButton(page, 'Resume Salary talk')).toBeDisabled();
  });

  test('offline, search finds cached titles', async ({ context, page }) => {
    await context.setOffline(true);

    await page.getByRole('textbox', { name: 'Search huddles' }).fill('SALARY');

    await expect(getHuddleRow(page, 'Pricing')).toBeHidden();
    await expect(getHuddleRow(page, 'Salary talk')).toBeVisible();
  });
});
