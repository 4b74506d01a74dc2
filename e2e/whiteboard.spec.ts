import { drawStroke, getCanvas, getInkAt, listAttachments } from './support/attachments';
import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import {
  getTranscript,
  LONG_SEGMENT_MS,
  SILENCE_FILE,
  startHuddle,
  waitForFloor,
} from './support/live';
import { getButton } from './support/locators';

test.use({ launchOptions: getLaunchOptions(SILENCE_FILE) });

test.beforeEach(({ account }) => account.buyCredits());

test('acceptance check 8: a shared drawing appears and the next advisor turn refers to it', async ({
  account,
  page,
  server,
}) => {
  const huddleId = await startHuddle(page);
  await waitForFloor(page);
  await getButton(page, 'Whiteboard').click();
  await drawStroke(page, [0.1, 0.25], [0.9, 0.25]);
  await page.getByRole('radio', { name: 'Red' }).click();
  await drawStroke(page, [0.1, 0.75], [0.9, 0.75]);
  await page.getByRole('radio', { name: 'Eraser' }).click();
  await drawStroke(page, [0.7, 0.6], [0.7, 0.9]);

  await getButton(page, 'Share to panel').click();

  await expect(getTranscript(page).getByRole('button', { name: /^Whiteboard.png/ })).toBeVisible();
  await expect(getTranscript(page).getByText('I looked at your whiteboard').first()).toBeVisible();
  expect(await listAttachments(account, huddleId)).toMatchObject([
    { kind: 'whiteboard', mimeType: 'image/png' },
  ]);
  const image = (await server.getModelRequests()).flatMap(({ images }) => images)[0]?.base64 ?? '';
  expect(await getInkAt(image, [0.4, 0.25])).toBe('dark');
  expect(await getInkAt(image, [0.4, 0.75])).toBe('red');
  expect(await getInkAt(image, [0.7, 0.75])).toBe('white');
});

test('a drawing survives leaving the screen and a reload', async ({ page }) => {
  await startHuddle(page);
  await getButton(page, 'Whiteboard').click();
  await drawStroke(page, [0.2, 0.2], [0.8, 0.8]);
  await drawStroke(page, [0.5, 0.1]);

  await getButton(page, 'Close').click();
  await getButton(page, 'Whiteboard').click();
  await expect(getCanvas(page)).toHaveAccessibleName('Drawing with 2 strokes');
  await page.reload();

  await expect(getCanvas(page)).toHaveAccessibleName('Drawing with 2 strokes');
});

test('the advisor keeps speaking while the user draws', async ({ page, server }) => {
  await server.setAudioDuration(LONG_SEGMENT_MS);
  await startHuddle(page);

  await getButton(page, 'Whiteboard').click();
  await drawStroke(page, [0.2, 0.2], [0.8, 0.8]);

  await expect(page.getByRole('main').getByText(/^\w+ is speaking$/)).toBeVisible();
});
