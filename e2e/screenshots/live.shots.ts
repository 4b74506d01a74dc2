import { limits } from '@quintet/contracts';
import { getLaunchOptions } from '../support/chromium';
import { expect, test } from '../support/fixtures';
import {
  blockAutoplay,
  denyMicrophone,
  getHuddle,
  getStatus,
  getTranscript,
  LONG_SEGMENT_MS,
  sendMessage,
  SILENCE_FILE,
  startHuddle,
  TOPIC,
  waitForFloor,
} from '../support/live';
import { getButton } from '../support/locators';
import { capture } from './capture';

const KEYBOARD_LAYOUT = {
  name: '320-keyboard',
  width: 320,
  height: 300,
  fontSize: '100%',
  isAudited: false,
};
const MESSAGE = 'We have 400 free users and only 12 paying. Support eats half my week.';

test.use({ launchOptions: getLaunchOptions(SILENCE_FILE) });

test.beforeEach(({ account }) => account.buyCredits());

test('Live Huddle, a round', async ({ page, server }) => {
  await server.holdModel();
  await startHuddle(page);
  await capture(page, 'live-thinking');

  await server.releaseModel();
  await waitForFloor(page);
  await capture(page, 'live-your-turn');

  await server.setAudioDuration(LONG_SEGMENT_MS);
  await sendMessage(page, MESSAGE);
  await getButton(page, 'Switch to voice').click();
  await expect(getStatus(page)).toContainText('is next');
  await capture(page, 'live-speaking');

  await getTranscript(page).hover();
  await page.mouse.wheel(0, -400);
  await capture(page, 'live-scrolled');
});

test('Live Huddle, steering', async ({ page }) => {
  await startHuddle(page);
  await waitForFloor(page);
  await getButton(page, 'Ask …').click();
  await capture(page, 'live-ask');

  await page.getByRole('radio', { name: 'Nadia' }).click();
  await getButton(page, 'Type').click();
  await page.getByRole('textbox').fill(MESSAGE);
  await capture(page, 'live-typing');
  await capture(page, 'live-typing', [KEYBOARD_LAYOUT]);

  await page.getByRole('textbox').fill('');
  await getButton(page, 'Switch to voice').click();
  await page.getByRole('button', { name: 'answers you next' }).click();
  await page.getByRole('switch', { name: 'Open mic' }).click();
  await expect(getButton(page, 'Let me finish')).toBeVisible();
  await capture(page, 'live-open-mic');

  await getButton(page, 'Let me finish').click();
  await capture(page, 'live-let-me-finish');
});

test('Live Huddle, microphone denied', async ({ page }) => {
  await denyMicrophone(page);
  await startHuddle(page);
  await waitForFloor(page);
  await capture(page, 'live-microphone-denied');

  await getButton(page, 'Settings').click();
  await capture(page, 'live-microphone-help');
});

test('Live Huddle, text only by setting, with a long title', async ({ account, page }) => {
  await account.request('PATCH', '/me', { settings: { textOnly: true } });
  await startHuddle(page, `${TOPIC} ${MESSAGE}`);
  await waitForFloor(page);
  await capture(page, 'live-text-only');
});

test('Live Huddle, no speech service', async ({ page, server }) => {
  await server.setServices({ speech: false });
  await startHuddle(page);
  await waitForFloor(page);
  await capture(page, 'live-no-speech');
});

test('Live Huddle, no voices', async ({ page, server }) => {
  await server.setFailures({ voice: true });
  await startHuddle(page);
  await expect(page.getByText('Voices are unavailable')).toBeVisible();
  await capture(page, 'live-no-voices');
});

test('Live Huddle, autoplay blocked', async ({ page }) => {
  await blockAutoplay(page);
  await startHuddle(page);
  await expect(getButton(page, 'Turn on sound')).toBeVisible();
  await capture(page, 'live-autoplay-blocked');
});

test('Live Huddle, offline', async ({ context, page }) => {
  await startHuddle(page);
  await waitForFloor(page);
  await context.setOffline(true);
  await sendMessage(page, MESSAGE);
  await expect(getStatus(page)).toHaveText('Reconnecting');
  await capture(page, 'live-reconnecting');

  await getButton(page, 'End').click();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await capture(page, 'live-paused-offline');
});

test('Live Huddle, credits', async ({ account, page, server }) => {
  await startHuddle(page);
  await waitForFloor(page);
  await server.advanceClock(29 * 60_000 - 20_000);
  await expect(page.getByText('About 1 minute left')).toBeVisible({ timeout: 30_000 });
  await capture(page, 'live-low-credit');

  await server.advanceClock(60_000);
  await expect(getButton(page, 'End and see perspectives')).toBeVisible();
  await capture(page, 'live-out-of-credits');

  await account.buyCredits();
  await expect(getButton(page, 'Resume')).toBeVisible();
  await capture(page, 'live-credits-added');
});

test('Live Huddle, each pause reason', async ({ account, page }) => {
  const huddleId = await startHuddle(page);
  await waitForFloor(page);
  await getButton(page, 'Pause').click();
  await expect.poll(async () => (await getHuddle(account, huddleId)).status).toBe('paused');
  const huddle = await getHuddle(account, huddleId);

  for (const pauseReason of limits.PauseReason.enum.filter(reason => reason !== 'out_of_credits')) {
    await page.route(
      url => url.pathname === `/huddles/${huddleId}`,
      route => route.fulfill({ json: { ...huddle, pauseReason } })
    );
    await page.reload();
    await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
    await capture(page, `live-paused-${pauseReason.replace('_', '-')}`);
  }
});

test('Live Huddle without data', async ({ account, page, server }) => {
  const { id } = await account.createHuddle({ topic: TOPIC, initialStatus: 'paused' });
  await server.setFaults([{ path: `^/huddles/${id}`, status: 500 }]);
  await page.goto(`/app/huddles/${id}/live`);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'live-error');

  await server.setFaults([{ path: `^/huddles/${id}`, hang: true }]);
  // The capture outlasts the request's timeout.
  await page.evaluate(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} })
  );
  await getButton(page, 'Try again').click();
  await capture(page, 'live-loading');
});
