import type { Page } from '@playwright/test';
import { getLaunchOptions } from '../support/chromium';
import { expect, test } from '../support/fixtures';
import { LONG_SEGMENT_MS, SILENCE_FILE, TOPIC } from '../support/live';
import { getButton } from '../support/locators';
import { capture } from './capture';

const LANDSCAPE_LAYOUT = {
  name: 'landscape',
  width: 844,
  height: 390,
  fontSize: '100%',
  isAudited: false,
};

test.use({ launchOptions: getLaunchOptions(SILENCE_FILE) });

async function captureWithLandscape(page: Page, name: string) {
  await capture(page, name);
  await capture(page, name, [LANDSCAPE_LAYOUT]);
}

test('Car Audio without a huddle', async ({ account: _account, page, server }) => {
  await server.setFaults([{ path: '^/huddles$', hang: true }]);
  await page.goto('/app/car');
  await expect(page.getByText('Finding your huddle')).toBeVisible();
  await captureWithLandscape(page, 'car-loading');

  await server.setFaults([{ path: '^/huddles$', status: 500 }]);
  await page.reload();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureWithLandscape(page, 'car-error');

  await server.setFaults([]);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'New Huddle')).toBeVisible();
  await captureWithLandscape(page, 'car-empty');
});

test('Car Audio', async ({ account, page, server }) => {
  await account.buyCredits();
  await account.createHuddle({ topic: TOPIC, initialStatus: 'paused' });
  await server.setAudioDuration(LONG_SEGMENT_MS);
  await page.goto('/app/car');
  await expect(getButton(page, 'Resume')).toBeVisible();
  await captureWithLandscape(page, 'car-paused');

  await getButton(page, 'Resume').click();
  await expect(page.getByTestId('car-status')).toHaveText(/^(Vera|Theo|Marcus|Nadia|Juno)$/);
  await captureWithLandscape(page, 'car-speaking');

  await getButton(page, 'Talk').click();
  await captureWithLandscape(page, 'car-listening');

  await getButton(page, 'End').click();
  await expect(getButton(page, 'Perspectives')).toBeVisible();
  await captureWithLandscape(page, 'car-ended');
});
