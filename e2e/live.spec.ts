import type { User } from '@quintet/contracts';
import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import {
  allowMicrophone,
  blockAutoplay,
  denyMicrophone,
  getAdvisorRows,
  getHuddle,
  getStatus,
  getTranscript,
  listTurns,
  LONG_SEGMENT_MS,
  sendMessage,
  SILENCE_FILE,
  startHuddle,
  TOPIC,
  waitForFloor,
} from './support/live';
import { getButton } from './support/locators';

const MINUTE_MS = 60_000;

test.use({ launchOptions: getLaunchOptions(SILENCE_FILE) });

test.beforeEach(({ account }) => account.buyCredits());

test('acceptance check 6: 2 min 10 s and End leave 27 of 30 credits', async ({
  account,
  page,
  server,
}) => {
  await startHuddle(page);
  await waitForFloor(page);

  await server.advanceClock(130_000);
  await expect(page.getByRole('timer')).toContainText('28 credits left');
  await getButton(page, 'End').click();

  await expect(page.getByRole('tab', { name: 'Perspectives' })).toBeVisible();
  expect((await account.request<User>('GET', '/me')).creditBalance).toBe(27);
});

test('acceptance check 10: resuming on another device pauses the first', async ({
  openDevice,
  page,
}) => {
  await startHuddle(page);
  await waitForFloor(page);
  const otherPage = await openDevice();
  await otherPage.goto(new URL('/app/', page.url()).href);

  await otherPage.getByRole('button', { name: 'Resume here' }).click();

  await expect(page.getByText('Continued on another device')).toBeVisible();
  await expect(getButton(page, 'Talk')).toBeHidden();
  await expect(getTranscript(otherPage)).toContainText(TOPIC);
  await expect(getButton(otherPage, 'Talk')).toBeVisible();
});

test('acceptance check 12: a denied microphone gives text-only mode and a link to the settings', async ({
  page,
}) => {
  await denyMicrophone(page);
  await startHuddle(page);

  await expect(page.getByText('Microphone is off, so this huddle is text-only.')).toBeVisible();
  await sendMessage(page, 'We have 400 free users.');
  await expect(getTranscript(page)).toContainText('We have 400 free users.');
  await getButton(page, 'Settings').click();
  await expect(page.getByRole('dialog', { name: 'Allow the microphone' })).toBeVisible();
});

test('allowing the microphone brings the talk button back', async ({ page }) => {
  await denyMicrophone(page);
  await startHuddle(page);
  await getButton(page, 'Settings').click();

  await allowMicrophone(page);
  await getButton(page, 'Try again').click();

  await expect(getButton(page, 'Talk')).toBeVisible();
});

test('a second tab is another device, from which the first can take the huddle back', async ({
  context,
  page,
}) => {
  await startHuddle(page);
  const secondTab = await context.newPage();
  await secondTab.goto(page.url());
  await getButton(secondTab, 'Resume here').click();
  await expect(page.getByText('Continued on another device')).toBeVisible();

  await getButton(page, 'Resume here').click();

  await expect(secondTab.getByText('Continued on another device')).toBeVisible();
  await expect(getButton(page, 'Talk')).toBeVisible();
});

test('a reload shows the transcript and does not resume the huddle', async ({ account, page }) => {
  const huddleId = await startHuddle(page);
  await waitForFloor(page);
  await getButton(page, 'Pause').click();
  await expect.poll(async () => (await getHuddle(account, huddleId)).status).toBe('paused');

  await page.reload();

  await expect(getTranscript(page)).toContainText(TOPIC);
  await expect(getButton(page, 'Resume')).toBeVisible();
  expect((await getHuddle(account, huddleId)).status).toBe('paused');
});

test('the browser’s Back pauses the huddle', async ({ account, page }) => {
  const { id } = await account.createHuddle({ topic: TOPIC, initialStatus: 'paused' });
  await page.goto('/app/');
  await page.getByRole('button', { name: `Resume ${TOPIC}` }).click();
  await waitForFloor(page);

  await page.goBack();

  await expect
    .poll(() => getHuddle(account, id))
    .toMatchObject({ status: 'paused', pauseReason: 'user' });
});

test('the huddle stays active behind the Whiteboard', async ({ account, page }) => {
  const huddleId = await startHuddle(page);
  const { epoch } = await getHuddle(account, huddleId);

  await getButton(page, 'Whiteboard').click();
  await expect(page.getByRole('heading', { name: 'Whiteboard' })).toBeVisible();
  await page.goBack();

  await expect(getButton(page, 'Talk')).toBeVisible();
  expect(await getHuddle(account, huddleId)).toMatchObject({ status: 'active', epoch });
});

test('the last credit brings a warning, then a pause that leads to Credits', async ({
  page,
  server,
}) => {
  await startHuddle(page);
  await waitForFloor(page);

  await server.advanceClock(29 * MINUTE_MS);
  await expect(page.getByText('About 1 minute left')).toBeVisible();
  await server.advanceClock(MINUTE_MS);
  await expect(page.getByRole('heading', { name: 'Out of credits' })).toBeVisible();
  await getButton(page, 'Get credits').click();

  await expect(page.getByRole('button', { name: 'Buy 30 credits' })).toBeVisible();
});

test('tapping an advisor makes that advisor answer next', async ({ account, page }) => {
  const huddleId = await startHuddle(page);
  await waitForFloor(page);

  await getButton(page, 'Ask Juno').click();
  await sendMessage(page, 'What am I missing?');

  await expect
    .poll(async () => {
      const turns = await listTurns(account, huddleId);
      return turns[turns.findLastIndex(turn => turn.askedAdvisorId === 'explorer') + 1];
    })
    .toMatchObject({ speaker: 'explorer' });
});

test('Skip gives the floor to the next advisor', async ({ page, server }) => {
  await server.setAudioDuration(LONG_SEGMENT_MS);
  await startHuddle(page);
  await expect(getStatus(page)).toContainText('is next');
  const nextName = /(\w+) is next/.exec(await getStatus(page).innerText())?.[1];

  await getButton(page, 'Skip').click();

  await expect(getStatus(page)).toContainText(`${nextName} is speaking`);
});

test.describe('a transcript that is scrolled up', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test.beforeEach(async ({ page }) => {
    await startHuddle(page);
    await waitForFloor(page);
    await getButton(page, 'Keep going').click();
    await waitForFloor(page, 4);
    await getTranscript(page).press('PageUp');
    await expect(getAdvisorRows(page).first()).not.toBeInViewport();
  });

  test('returns to the newest line with "Jump to latest"', async ({ page }) => {
    await getButton(page, 'Jump to latest').click();

    await expect(getAdvisorRows(page).first()).toBeInViewport();
  });

  test('follows again when the user sends a message', async ({ page }) => {
    await sendMessage(page, 'One more thing');

    await expect(getButton(page, 'Jump to latest')).toBeHidden();
  });
});

test('typed text survives leaving the huddle', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await startHuddle(page);
  const field = page.getByRole('textbox', { name: 'Message the panel' });
  await field.fill('One more thing');

  await getButton(page, 'Pause and leave').click();
  await page.getByRole('button', { name: `Resume ${TOPIC}` }).click();

  await expect(field).toHaveValue('One more thing');
});

test('the panel plays after the user lifts the browser’s autoplay block', async ({ page }) => {
  await blockAutoplay(page);
  await startHuddle(page);

  await getButton(page, 'Turn on sound').click();

  await waitForFloor(page);
  await expect(getButton(page, 'Turn on sound')).toBeHidden();
});

test('the keyboard alone pauses and resumes a huddle', async ({ page }) => {
  await startHuddle(page);
  await getButton(page, 'Pause and leave').focus();

  await page.keyboard.press('Tab');
  await expect(getButton(page, 'Pause')).toHaveCSS('outline-style', 'solid');
  await page.keyboard.press('Space');
  await getButton(page, 'Resume').press('Enter');

  await expect(getButton(page, 'Talk')).toBeVisible();
});
