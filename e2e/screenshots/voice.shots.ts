import { FIXED_TRANSCRIPT } from '../../test/testServer';
import { getLaunchOptions } from '../support/chromium';
import { expect, test } from '../support/fixtures';
import { SENTENCE_FILE, startHuddle, waitForFloor } from '../support/live';
import { getButton } from '../support/locators';
import { capture } from './capture';

test.use({ launchOptions: getLaunchOptions(SENTENCE_FILE) });

test('Live Huddle, the user speaks', async ({ account, page, server }) => {
  await account.buyCredits();
  await startHuddle(page);
  await waitForFloor(page);
  await server.queueTranscripts([FIXED_TRANSCRIPT, ...Array(99).fill('')]);
  await getButton(page, 'Talk').click();
  await expect(page.getByTestId('draft')).toContainText(FIXED_TRANSCRIPT);
  await capture(page, 'live-listening');

  await server.setFaults([{ method: 'POST', path: '/audio$', drop: true }]);
  await expect(page.getByText('Connection slow')).toBeVisible({ timeout: 30_000 });
  await capture(page, 'live-connection-slow');

  await page.getByTestId('draft').click();
  await capture(page, 'live-editing-draft');
});
