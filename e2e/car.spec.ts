import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import { listHuddles } from './support/huddles';
import { getHuddle, LONG_SEGMENT_MS, SILENCE_FILE, startHuddle, TOPIC } from './support/live';
import { getButton } from './support/locators';

const CAR_TOUCH_TARGET = 88;

test.use({ launchOptions: getLaunchOptions(SILENCE_FILE) });

test.beforeEach(({ account }) => account.buyCredits());

test('Car Audio says when there is no huddle', async ({ page }) => {
  await page.goto('/app/car');

  await expect(page.getByText('No huddle to continue')).toBeVisible();
});

test('Car Audio from Home resumes the most recently active huddle', async ({ account, page }) => {
  await account.createHuddle({ topic: 'An older topic', initialStatus: 'paused' });
  const { id } = await account.createHuddle({ topic: TOPIC, initialStatus: 'paused' });
  await page.goto('/app/');

  await getButton(page, 'Car Audio').click();
  await getButton(page, 'Resume').click();

  await expect(getButton(page, 'Talk')).toBeVisible();
  expect((await getHuddle(account, id)).status).toBe('active');
});

test('the four controls are large and on screen in portrait and in landscape', async ({ page }) => {
  await startHuddle(page);
  await getButton(page, 'Car Audio').click();

  for (const viewport of [
    { width: 320, height: 568 },
    { width: 568, height: 320 },
  ]) {
    await page.setViewportSize(viewport);
    for (const name of ['Talk', 'Pause', 'Skip advisor', 'End']) {
      await expect(getButton(page, name)).toBeInViewport({ ratio: 1 });
      const box = await getButton(page, name).boundingBox();
      expect(Math.min(box?.width ?? 0, box?.height ?? 0), name).toBeGreaterThanOrEqual(
        CAR_TOUCH_TARGET
      );
    }
  }
});

test('"Skip advisor" gives the floor to another advisor', async ({ page, server }) => {
  await server.setAudioDuration(LONG_SEGMENT_MS);
  await startHuddle(page);
  await getButton(page, 'Car Audio').click();
  const advisorName = /^(Vera|Theo|Marcus|Nadia|Juno)$/;
  const status = page.getByTestId('car-status');
  await expect(status).toHaveText(advisorName);
  const skippedName = await status.innerText();

  await getButton(page, 'Skip advisor').click();

  await expect(status.filter({ hasNotText: skippedName })).toHaveText(advisorName);
});

test('closing Car Audio returns to the running huddle', async ({ account, page }) => {
  const huddleId = await startHuddle(page);
  await getButton(page, 'Car Audio').click();

  await getButton(page, 'Close Car Audio').click();

  await expect(page.getByText('Hold to talk')).toBeVisible();
  expect((await getHuddle(account, huddleId)).status).toBe('active');
});

test('End stays in Car Audio, and offers the perspectives', async ({ page }) => {
  await startHuddle(page);
  await getButton(page, 'Car Audio').click();

  await getButton(page, 'End').click();
  await getButton(page, 'Perspectives').click();

  await expect(page.getByRole('tab', { name: 'Perspectives' })).toBeVisible();
});

test('leaving a huddle that was started from Car Audio pauses it', async ({ account, page }) => {
  await page.goto('/app/car');
  await getButton(page, 'New Huddle').click();
  await page.getByRole('textbox', { name: 'Topic' }).fill(TOPIC);
  await getButton(page, 'Start').click();

  await getButton(page, 'Pause and leave').click();

  await expect.poll(() => listHuddles(account)).toMatchObject([{ status: 'paused' }]);
  await expect(getButton(page, `Resume ${TOPIC}`)).toBeVisible();
});
