import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  addDraftFiles,
  attachFiles,
  createImageFile,
  createPdfFile,
  createTextFile,
  drawStroke,
  getCanvas,
  transferTextFile,
  UNSUPPORTED_FILE,
  uploadFile,
} from '../support/attachments';
import { getLaunchOptions } from '../support/chromium';
import { expect, test } from '../support/fixtures';
import { getTranscript, SILENCE_FILE, startHuddle, TOPIC, waitForFloor } from '../support/live';
import { getButton } from '../support/locators';
import { capture } from './capture';

const UPLOAD_ROUTE = { method: 'POST', path: '/attachments$' } as const;
const LONG_NAME = 'Notes from the pricing workshop with the support team, second draft.txt';

const SLIDES = [
  '<h1>Q4 funnel</h1><p>Where 400 free users go, and why only 12 of them pay.</p>',
  '',
  ...['Activation', 'Retention', 'Support load', 'Referrals', 'Pricing options'].map(
    title => `<h1>${title}</h1><p>Three in ten people come back in their second week.</p>`
  ),
];

test.use({ launchOptions: getLaunchOptions(SILENCE_FILE), viewport: { width: 390, height: 844 } });

test.beforeEach(({ account }) => account.buyCredits());

async function drawFunnel(page: Page) {
  await drawStroke(page, [0.14, 0.16], [0.86, 0.16], [0.57, 0.55], [0.57, 0.68], [0.43, 0.68]);
  await drawStroke(page, [0.14, 0.16], [0.43, 0.55], [0.43, 0.68]);
  await page.getByRole('radio', { name: 'Blue' }).click();
  await drawStroke(page, [0.25, 0.3], [0.5, 0.31], [0.75, 0.3]);
  await drawStroke(page, [0.35, 0.43], [0.5, 0.44], [0.65, 0.43]);
  await page.getByRole('radio', { name: 'Green' }).click();
  await drawStroke(page, [0.66, 0.8], [0.78, 0.7], [0.85, 0.56], [0.84, 0.38], [0.79, 0.43]);
}

test('attaching in New Huddle', async ({ page }) => {
  const deck = await createPdfFile(page, 'Q4 funnel.pdf', SLIDES);
  await page.goto('/app/new');
  await page.getByRole('textbox', { name: 'Topic' }).fill(TOPIC);
  await getButton(page, 'Add an attachment').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'attach-sheet');
  await page.keyboard.press('Escape');

  await addDraftFiles(page, deck, await createImageFile('Cohorts.png'), UNSUPPORTED_FILE);
  await capture(page, 'attach-draft');

  await getButton(page, 'Start').click();
  await expect(page.getByText('File type not supported')).toBeVisible();
  await capture(page, 'attach-draft-refused');

  await transferTextFile(page, 'dragenter', 'Notes.txt');
  await expect(page.getByText('Drop to attach')).toBeVisible();
  await capture(page, 'attach-drop');
});

test('attaching in Live Huddle', async ({ page, server }) => {
  await startHuddle(page);
  await waitForFloor(page);
  await server.setFaults([
    { ...UPLOAD_ROUTE, status: 503, count: 1 },
    { ...UPLOAD_ROUTE, hang: true, count: 1 },
  ]);
  await attachFiles(page, createTextFile(LONG_NAME), await createImageFile('Cohorts.png'));
  await expect(page.getByText('Reading the file')).toBeVisible();
  await capture(page, 'attach-uploads');

  await getButton(page, 'Cancel Cohorts.png').click();
  await getButton(page, `Remove ${LONG_NAME}`).click();
  await server.holdModel();
  const notes = Array.from({ length: 9 }, (_, index) =>
    createTextFile(`Interview ${index + 1}.txt`)
  );
  await attachFiles(page, ...notes, await createImageFile('Cohorts.png'), UNSUPPORTED_FILE);
  await expect(getTranscript(page).getByText('Cohorts.png')).toBeVisible();
  await capture(page, 'attach-limit');

  await getButton(page, 'Attach').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'attach-sheet-full');
});

test('the viewer', async ({ account, page, server }) => {
  const { id: huddleId } = await account.createHuddle({ topic: TOPIC, initialStatus: 'paused' });
  const files = {
    pdf: await createPdfFile(page, 'Q4 funnel.pdf', SLIDES),
    scan: await createPdfFile(page, 'Signed offer.pdf', ['']),
    image: await createImageFile('Cohorts.png'),
    text: createTextFile(
      LONG_NAME,
      'Support takes half of the week.\n\nMost tickets are free users’.'
    ),
  };
  for (const [name, file] of Object.entries(files)) {
    const { id } = await uploadFile(page, account, huddleId, file);
    await page.goto(`/app/huddles/${huddleId}/files/${id}`, { waitUntil: 'networkidle' });
    await capture(page, `viewer-${name}`);
  }
  await getButton(page, 'Remove').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'viewer-remove');

  await page.goto(`/app/huddles/${huddleId}`);
  await page.getByRole('tab', { name: /^Files/ }).click();
  await capture(page, 'attachment-list');

  await server.setFaults([{ path: '/preview$', status: 500 }]);
  await page.getByRole('button', { name: /^Q4 funnel/ }).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'viewer-error');

  await page.getByRole('tab', { name: 'Text' }).click();
  await expect(page.getByRole('region')).toBeVisible();
  await capture(page, 'viewer-pdf-text');

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Pages' }).click();
  await expect(page.getByText('Not saved on this device')).toBeVisible();
  await capture(page, 'viewer-offline');
});

test('the viewer without its file', async ({ account, page, server }) => {
  const { id: huddleId } = await account.createHuddle({ topic: TOPIC, initialStatus: 'paused' });
  await server.setFaults([{ method: 'GET', path: '/attachments$', hang: true }]);
  await page.goto(`/app/huddles/${huddleId}/files/${randomUUID()}`);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture(page, 'viewer-loading');

  await server.setFaults([]);
  await page.reload();
  await expect(page.getByText('Attachment removed')).toBeVisible();
  await capture(page, 'viewer-removed');
});

test('Whiteboard', async ({ page, server }) => {
  await startHuddle(page);
  await waitForFloor(page);
  await getButton(page, 'Whiteboard').click();
  await expect(getCanvas(page)).toBeVisible();
  await capture(page, 'whiteboard-empty');

  await drawFunnel(page);
  await capture(page, 'whiteboard');

  await server.setFaults([{ ...UPLOAD_ROUTE, status: 503, count: 1 }]);
  await getButton(page, 'Share to panel').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'whiteboard-failed');

  await server.holdModel();
  await getButton(page, 'Share to panel').click();
  await expect(getTranscript(page).locator('img')).toBeAttached();
  await capture(page, 'whiteboard-shared');
});

test.describe('without a vision model', () => {
  test.use({ services: { vision: false } });

  test('the notices', async ({ account, page, server }) => {
    const scan = await createPdfFile(page, 'Signed offer.pdf', ['']);
    const huddleId = await startHuddle(page);
    await waitForFloor(page);
    await server.holdModel();
    await uploadFile(page, account, huddleId, scan);
    await expect(getTranscript(page).locator('img')).toBeAttached();
    await capture(page, 'no-vision-scan');

    await getButton(page, 'Attach').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(page, 'no-vision-sheet');
    await page.keyboard.press('Escape');

    await getButton(page, 'Whiteboard').click();
    await expect(getCanvas(page)).toBeVisible();
    await capture(page, 'no-vision-whiteboard');
  });
});
