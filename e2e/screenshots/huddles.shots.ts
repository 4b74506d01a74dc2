import type { Page } from '@playwright/test';
import type { Huddle } from '@quintet/contracts';
import { expect, test } from '../support/fixtures';
import { attachNotes } from '../support/huddles';
import { getButton } from '../support/locators';
import {
  LONG_TITLE,
  routeJson,
  SAMPLE_HUDDLES,
  SAMPLE_PERSPECTIVES,
  SAMPLE_TURNS,
} from '../support/sampleData';
import { capture } from './capture';
import { captureWithText } from './captureWithText';

const DETAIL_PATH = `/huddles/${SAMPLE_HUDDLES[0].id}`;

async function openDetail(page: Page, overrides: Partial<Huddle> = {}) {
  const hasSummaries = (overrides.summaryStatus ?? 'ready') === 'ready';
  const perspectives = hasSummaries
    ? SAMPLE_PERSPECTIVES
    : { ...SAMPLE_PERSPECTIVES, summaries: [] };
  await routeJson(page, DETAIL_PATH, { ...SAMPLE_HUDDLES[0], status: 'ended', ...overrides });
  await routeJson(page, `${DETAIL_PATH}/turns`, { turns: SAMPLE_TURNS, nextCursor: null });
  await routeJson(page, `${DETAIL_PATH}/perspectives`, perspectives);
  await routeJson(page, `${DETAIL_PATH}/attachments`, { attachments: [] });
  await page.goto(`/app${DETAIL_PATH}`);
}

test('Home without huddles', async ({ account: _account, page, server }) => {
  await server.setFaults([{ path: '^/huddles$', hang: true }]);
  await page.goto('/app/');
  await captureWithText(page, '0 credits', 'home-loading');

  await server.setFaults([{ path: '^/huddles$', status: 500 }]);
  await page.reload();
  await captureWithText(page, 'Your huddles didn’t load', 'home-error');

  await server.setFaults([]);
  await page.reload();
  await captureWithText(page, 'No huddles yet', 'home-empty');
});

test('Home with huddles', async ({ account, context, page }) => {
  await account.buyCredits();
  await page.route('/huddles', route =>
    route.fulfill({ json: { huddles: SAMPLE_HUDDLES, nextCursor: null } })
  );
  await page.goto('/app/');
  await captureWithText(page, 'Salary talk', 'home');

  await getButton(page, `Options for ${LONG_TITLE}`).click();
  await captureWithText(page, 'Rename', 'home-options');
  await getButton(page.getByRole('dialog'), 'Delete').click();
  await captureWithText(page, 'Delete this huddle?', 'home-delete');
  await getButton(page, 'Cancel').click();

  await page.getByRole('textbox', { name: 'Search huddles' }).fill('mortgage');
  await captureWithText(page, 'No huddles match', 'home-no-results');
  await getButton(page, 'Clear search').click();

  await context.setOffline(true);
  await captureWithText(page, 'Offline', 'home-offline');
});

test('New Huddle', async ({ account, context, page, server }) => {
  await page.goto('/app/new');
  await captureWithText(page, 'You have 0 credits', 'new-huddle-no-credits');

  await page.getByRole('textbox', { name: 'Topic' }).fill('Hi');
  await getButton(page, 'Start').click();
  await captureWithText(page, 'At least 3 characters', 'new-huddle-invalid');

  await account.buyCredits();
  await page
    .getByRole('textbox', { name: 'Topic' })
    .fill('Should we drop the free tier for a 14-day trial?');
  await page.getByRole('radio', { name: 'Solve' }).click();
  await attachNotes(page);
  await captureWithText(page, 'you have 30', 'new-huddle');

  await server.setFaults([{ method: 'POST', path: '^/huddles$', status: 503 }]);
  await getButton(page, 'Start').click();
  await captureWithText(page, 'Quintet is unavailable', 'new-huddle-failed');

  await context.setOffline(true);
  await captureWithText(page, 'Reconnect to start', 'new-huddle-offline');
});

test('Huddle Detail', async ({ account: _account, context, page }) => {
  await openDetail(page);
  await captureWithText(page, 'Low conversion', 'detail-perspectives');

  await getButton(page, 'Show what Vera said').scrollIntoViewIfNeeded();
  await capture(page, 'detail-discussion-points');
  await getButton(page, 'Show what Marcus said').click();
  await captureWithText(page, 'Show earlier turns', 'detail-linked-turn');

  await page.getByRole('tab', { name: 'Transcript' }).click();
  await captureWithText(page, 'We have 400', 'detail-transcript');
  await page.getByRole('radio', { name: 'Juno' }).click();
  await captureWithText(page, 'Juno didn’t speak', 'detail-silent-advisor');

  await page.getByRole('tab', { name: 'Files' }).click();
  await capture(page, 'detail-files');

  await getButton(page, 'More options').click();
  await getButton(page, 'Rename').click();
  await captureWithText(page, 'Rename huddle', 'detail-rename');
  await getButton(page, 'Cancel').click();

  await page.getByRole('tab', { name: 'Perspectives' }).click();
  await context.setOffline(true);
  await captureWithText(page, 'Offline', 'detail-offline');
});

for (const [name, text, overrides] of [
  ['detail-long-title', 'Low conversion', { title: LONG_TITLE }],
  ['detail-writing', 'The advisors are writing', { summaryStatus: 'pending' }],
  ['detail-failed', 'couldn’t be written', { summaryStatus: 'failed' }],
  ['detail-not-ended', 'Perspectives come at the end', { status: 'paused', summaryStatus: 'none' }],
] as const) {
  test(`Huddle Detail: ${name}`, async ({ account: _account, page }) => {
    await openDetail(page, overrides);
    await page.getByRole('tab', { name: 'Perspectives' }).click();
    await captureWithText(page, text, name);
  });
}

test('Huddle Detail without a huddle', async ({ account: _account, page, server }) => {
  await page.goto(`/app${DETAIL_PATH}`);
  await captureWithText(page, 'This huddle is gone', 'detail-not-found');

  await server.setFaults([{ path: '^/huddles/', status: 500 }]);
  await page.reload();
  await captureWithText(page, 'This huddle didn’t load', 'detail-error');

  await server.setFaults([{ path: '^/huddles/', hang: true }]);
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'detail-loading');
});
