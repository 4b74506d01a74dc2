import type { Page } from '@playwright/test';
import { FIXED_TRANSCRIPT } from '../test/testServer';
import { getLaunchOptions } from './support/chromium';
import { expect, test, type Account } from './support/fixtures';
import {
  getAdvisorRows,
  getHuddle,
  getStatus,
  getTranscript,
  holdTalkButton,
  listSpokenTurns,
  listTurns,
  LONG_SEGMENT_MS,
  SENTENCE_FILE,
  startHuddle,
  waitForFloor,
} from './support/live';
import { getButton } from './support/locators';

test.use({ launchOptions: getLaunchOptions(SENTENCE_FILE) });

test.beforeEach(({ account }) => account.buyCredits());

function waitForDraft(page: Page) {
  return expect(page.getByTestId('draft')).toContainText(FIXED_TRANSCRIPT);
}

test('acceptance check 5: a spoken sentence is transcribed, and 2-3 advisors reply to it and to each other', async ({
  account,
  page,
}) => {
  const huddleId = await startHuddle(page);
  await waitForFloor(page);
  const openingRowCount = await getAdvisorRows(page).count();

  await holdTalkButton(page);
  await waitForDraft(page);
  await page.mouse.up();
  await expect(getTranscript(page).getByTestId('turn-user').first()).toContainText(
    FIXED_TRANSCRIPT
  );
  await waitForFloor(page, openingRowCount + 2);
  await getButton(page, 'Pause').click();
  await expect.poll(async () => (await getHuddle(account, huddleId)).status).toBe('paused');

  const turns = await listTurns(account, huddleId);
  const replies = turns.slice(turns.findLastIndex(turn => turn.speaker === 'user') + 1);
  expect([2, 3]).toContain(replies.length);
  expect(replies[1].replyToTurnId).toBe(replies[0].id);
});

test.describe('acceptance check 7: 20 s of speech on a failing network', () => {
  /** Speaks until the device holds 20 s of audio, and returns once the turn has ended. */
  async function speakWhileFailing(page: Page) {
    await getButton(page, 'Talk').click();
    await expect(page.getByTestId('draft')).toContainText(/\b2\d s saved/, { timeout: 45_000 });
    await expect(page.getByText('Connection slow, switch to typing?')).toBeVisible();
    await getButton(page, 'Stop talking and send').click();
    await expect(getButton(page, 'Talk')).toBeEnabled();
  }

  async function expectDelivery(page: Page, account: Account, huddleId: string) {
    await expect(page.getByTestId('draft')).toBeHidden({ timeout: 45_000 });
    await expect(page.getByText('Connection slow, switch to typing?')).toBeHidden();
    await expect.poll(() => listSpokenTurns(account, huddleId)).toHaveLength(1);
    const [turn] = await listSpokenTurns(account, huddleId);
    // Each chunk holds 5 s at most, and the fake transcribes it to one sentence.
    expect(turn.text.split(FIXED_TRANSCRIPT).length - 1).toBeGreaterThanOrEqual(4);
  }

  test('is sent after refused requests', async ({ account, context, page }) => {
    const huddleId = await startHuddle(page);
    await waitForFloor(page);

    await context.setOffline(true);
    await speakWhileFailing(page);
    await context.setOffline(false);

    await expectDelivery(page, account, huddleId);
  });

  test('is sent after hanging requests', async ({ account, page, server }) => {
    const huddleId = await startHuddle(page);
    await waitForFloor(page);

    await server.setFaults([{ method: 'POST', path: '^/huddles/', hang: true }]);
    await speakWhileFailing(page);
    await server.setFaults([]);

    await expectDelivery(page, account, huddleId);
  });
});

test('the talk button stops the advisor who is speaking', async ({ page, server }) => {
  await server.setAudioDuration(LONG_SEGMENT_MS);
  await startHuddle(page);
  await expect(getStatus(page)).toContainText('is speaking');

  await holdTalkButton(page);

  await expect(getStatus(page)).toHaveText('Listening');
});

test('an edited draft is sent as edited', async ({ account, page }) => {
  const huddleId = await startHuddle(page);
  await getButton(page, 'Talk').click();
  await waitForDraft(page);

  await page.getByTestId('draft').click();
  await page.getByRole('textbox', { name: 'What you said' }).fill('Is the prize right?');
  await getButton(page, 'Send').click();

  await expect
    .poll(() => listSpokenTurns(account, huddleId))
    .toMatchObject([{ text: expect.stringMatching(/^Is the prize right\?/) }]);
});

test('holding Space talks in the wide layout', async ({ account, page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  const huddleId = await startHuddle(page);

  await page.keyboard.down('Space');
  await waitForDraft(page);
  await page.keyboard.up('Space');

  await expect.poll(() => listSpokenTurns(account, huddleId)).toHaveLength(1);
});

test('a screen reader’s activation toggles the talk button', async ({ page }) => {
  await startHuddle(page);

  await getButton(page, 'Talk').dispatchEvent('click');

  await expect(getButton(page, 'Stop talking and send')).toBeVisible();
});

test('Car Audio pauses and resumes by voice', async ({ page, server }) => {
  await startHuddle(page);
  await waitForFloor(page);
  await server.queueTranscripts(Array(20).fill('Pause.'));
  await getButton(page, 'Car Audio').click();
  await expect(getButton(page, 'Resume')).toBeVisible();

  await server.queueTranscripts(Array(20).fill('Resume.'));

  await expect(getButton(page, 'Skip advisor')).toBeVisible();
});
