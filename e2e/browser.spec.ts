import type { Page } from '@playwright/test';
import { limits } from '@quintet/contracts';
import sharp from 'sharp';
import { attachFiles, listAttachments } from './support/attachments';
import { expect, test } from './support/fixtures';
import { startHuddle } from './support/live';
import { getButton } from './support/locators';

/** Counts the wake locks that the page holds, in `document.body.dataset.wakeLockCount`. */
async function trackWakeLocks(page: Page) {
  await page.addInitScript(() => {
    let wakeLockCount = 0;
    const addToCount = (delta: number) => {
      wakeLockCount += delta;
      document.body.dataset.wakeLockCount = String(wakeLockCount);
    };
    navigator.wakeLock.request = async () => {
      addToCount(1);
      return { release: async () => addToCount(-1) } as WakeLockSentinel;
    };
  });
}

test('English text needs only the subset fonts', async ({ account: _account, page }) => {
  const fontUrls: string[] = [];
  page.on('request', request => {
    if (request.resourceType() === 'font') fontUrls.push(request.url());
  });

  await page.goto('/app/new');
  await expect(getButton(page, 'Start')).toBeVisible();
  await page.evaluate(() => document.fonts.ready);

  expect(new Set(fontUrls.map(url => /subset-(text|icons)/.exec(url)?.[0] ?? url))).toEqual(
    new Set(['subset-text', 'subset-icons'])
  );
});

test('animations run in the built client', async ({ account: _account, page }) => {
  await page.route('**/huddles*', () => undefined);
  await page.goto('/app/');
  const skeleton = page.getByRole('progressbar').first();
  const getOpacity = () => skeleton.evaluate(element => element.style.opacity);
  const firstOpacity = await getOpacity();

  await expect.poll(getOpacity).not.toBe(firstOpacity);
});

test.describe('in a huddle', () => {
  test.beforeEach(({ account }) => account.buyCredits());

  test('the screen stays awake until Pause', async ({ page }) => {
    await trackWakeLocks(page);
    await startHuddle(page);
    await expect(page.locator('body')).toHaveAttribute('data-wake-lock-count', '1');

    await getButton(page, 'Pause').click();

    await expect(page.locator('body')).toHaveAttribute('data-wake-lock-count', '0');
  });

  test('a photo above the size limit is compressed and accepted', async ({ account, page }) => {
    const pixels = { width: 3000, height: 2000, channels: 3, background: 'teal' } as const;
    const buffer = await sharp({ create: pixels }).png({ compressionLevel: 0 }).toBuffer();
    expect(buffer.length).toBeGreaterThan(limits.ImageSize.maximum);
    const huddleId = await startHuddle(page);

    await attachFiles(page, { name: 'Wall.png', mimeType: 'image/png', buffer });

    await expect
      .poll(() => listAttachments(account, huddleId))
      .toMatchObject([{ fileName: 'Wall.jpg', mimeType: 'image/jpeg' }]);
  });

  test('unplugging the microphone pauses the huddle', async ({ page }) => {
    await page.addInitScript(() => {
      const start = MediaRecorder.prototype.start;
      MediaRecorder.prototype.start = function () {
        start.call(this);
        this.stream.getTracks()[0].dispatchEvent(new Event('ended'));
      };
    });
    await startHuddle(page);

    await getButton(page, 'Talk').click();

    await expect(getButton(page, 'Resume')).toBeVisible();
  });

  test('Space activates a button that the keyboard has focused', async ({ page }) => {
    await startHuddle(page);
    await page.keyboard.press('Tab');
    await getButton(page, 'Pause').focus();

    await page.keyboard.press('Space');

    await expect(getButton(page, 'Resume')).toBeVisible();
  });

  test('Space does not click a button again that the mouse has focused', async ({ page }) => {
    await startHuddle(page);
    await getButton(page, 'Pause').hover();
    await page.mouse.down();
    await page.mouse.move(0, 400);
    await page.mouse.up();
    await expect(getButton(page, 'Pause')).toBeFocused();

    await page.keyboard.down('Space');

    await expect(page.getByTestId('live-status')).toHaveText(/Listening/);
  });
});
