import {
  addDraftFiles,
  attachFiles,
  createImageFile,
  createPdfFile,
  createTextFile,
  listAttachments,
  transferTextFile,
  UNSUPPORTED_FILE,
  uploadFile,
} from './support/attachments';
import { getLaunchOptions } from './support/chromium';
import { expect, test } from './support/fixtures';
import {
  getTranscript,
  sendMessage,
  SILENCE_FILE,
  startHuddle,
  TOPIC,
  waitForFloor,
} from './support/live';
import { getButton } from './support/locators';

const LIMIT_MESSAGE = 'A huddle can have up to 10 attachments';
const UPLOAD_ROUTE = { method: 'POST', path: '/attachments$' } as const;

test.use({ launchOptions: getLaunchOptions(SILENCE_FILE) });

test.beforeEach(({ account }) => account.buyCredits());

test('acceptance check 9: an 11th attachment is refused with the limit message', async ({
  account,
  page,
}) => {
  const huddleId = await startHuddle(page);
  const files = Array.from({ length: 11 }, (_, index) => createTextFile(`Note ${index + 1}.txt`));

  await attachFiles(page, ...files);

  await expect(page.getByRole('alert')).toContainText(LIMIT_MESSAGE);
  await expect
    .poll(async () => (await listAttachments(account, huddleId)).map(({ fileName }) => fileName))
    .toEqual(files.slice(0, 10).map(({ name }) => name));
});

test('a fact on page 180 of 200 reaches the model when the user asks about it', async ({
  account,
  page,
  server,
}) => {
  const fact = 'The warehouse lease ends in March.';
  const slides = Array.from({ length: 200 }, (_, index) =>
    index === 179 ? fact : `Section ${index + 1} reviews the revenue of the company.`
  );
  const report = await createPdfFile(page, 'Report.pdf', slides);
  await uploadFile(page, account, await startHuddle(page), report);
  await expect(getTranscript(page).getByText('PDF · 200 pages')).toBeVisible();

  await sendMessage(page, 'Does the company have a lease that affects revenue?');

  await expect
    .poll(
      async () => (await server.getModelRequests()).find(({ user }) => user.includes(fact))?.user
    )
    .toMatch(/page\W+180/i);
});

test('files chosen in New Huddle reach the opening round', async ({ page, server }) => {
  await page.goto('/app/new');
  await page.getByRole('textbox', { name: 'Topic' }).fill(TOPIC);
  await addDraftFiles(page, createTextFile('Notes.txt'), await createImageFile('Funnel.png'));

  await getButton(page, 'Start').click();
  await waitForFloor(page);

  const request = (await server.getModelRequests()).find(({ kind }) => kind === 'turn');
  expect(request?.user).toContain('We have 400 free users.');
  expect(request?.images).toHaveLength(1);
});

test('an unsupported file is refused with a hint about slides', async ({ page }) => {
  await startHuddle(page);

  await attachFiles(page, UNSUPPORTED_FILE);

  await expect(page.getByRole('alert')).toContainText('File type not supported');
  await expect(page.getByRole('alert')).toContainText('Export slides as PDF');
});

test('a failed upload can be retried', async ({ page, server }) => {
  await startHuddle(page);
  await server.setFaults([{ ...UPLOAD_ROUTE, status: 503, count: 1 }]);
  await attachFiles(page, createTextFile('Notes.txt'));

  await getButton(page, 'Retry Notes.txt').click();

  await expect(getTranscript(page).getByText('Text · 1 KB')).toBeVisible();
});

test('cancelling an upload lets the next file through', async ({ account, page, server }) => {
  const huddleId = await startHuddle(page);
  await server.setFaults([{ ...UPLOAD_ROUTE, hang: true, count: 1 }]);
  await attachFiles(page, createTextFile('First.txt'), createTextFile('Second.txt'));
  await expect(page.getByText('Reading the file')).toBeVisible();

  await getButton(page, 'Cancel First.txt').click();

  await expect(getTranscript(page).getByText('Second.txt', { exact: true })).toBeVisible();
  expect(await listAttachments(account, huddleId)).toHaveLength(1);
});

for (const type of ['drop', 'paste'] as const) {
  test(`a ${type} attaches the file`, async ({ page }) => {
    await startHuddle(page);

    await transferTextFile(page, type, 'Notes.txt');

    await expect(getTranscript(page).getByText('Notes.txt', { exact: true })).toBeVisible();
  });
}

test('the viewer shows a PDF’s pages and its text', async ({ account, page }) => {
  const { id: huddleId } = await account.createHuddle({ topic: TOPIC, initialStatus: 'paused' });
  const deck = await createPdfFile(page, 'Deck.pdf', ['Efficient growth', 'Our team']);
  await uploadFile(page, account, huddleId, deck);
  await page.goto(`/app/huddles/${huddleId}`);
  await page.getByRole('tab', { name: /^Files/ }).click();
  await page.getByRole('button', { name: /^Deck.pdf/ }).click();

  await getButton(page, 'Next page').click();
  await expect(page.getByRole('img', { name: 'Page 2 of 2' })).toBeVisible();
  await page.getByRole('tab', { name: 'Text' }).click();

  await expect(page.getByRole('region')).toHaveText('Page 1Efficient growthPage 2Our team');
});

test('a drag turns the page, unless the page is zoomed', async ({ account, page }) => {
  const { id: huddleId } = await account.createHuddle({ topic: TOPIC, initialStatus: 'paused' });
  const deck = await createPdfFile(page, 'Deck.pdf', ['One', 'Two', 'Three']);
  const { id } = await uploadFile(page, account, huddleId, deck);
  await page.goto(`/app/huddles/${huddleId}/files/${id}`);
  const picture = page.getByRole('img', { name: /^Page \d of 3/ });
  async function dragLeft() {
    await picture.hover();
    await page.mouse.down();
    await page.mouse.move(40, 400, { steps: 8 });
    await page.mouse.up();
  }

  await dragLeft();
  await expect(picture).toHaveAccessibleName('Page 2 of 3');
  await getButton(page, 'Zoom in').click();
  await dragLeft();

  await expect(getButton(page, 'Zoom out')).toBeVisible();
  await expect(picture).toHaveAccessibleName('Page 2 of 3');
});

test('the viewer downloads the file under its name', async ({ account, page }) => {
  const { id: huddleId } = await account.createHuddle({ topic: TOPIC, initialStatus: 'paused' });
  const { id } = await uploadFile(page, account, huddleId, createTextFile('Café plan.txt'));
  await page.goto(`/app/huddles/${huddleId}/files/${id}`);
  const download = page.waitForEvent('download');

  await getButton(page, 'Share or save').click();

  expect((await download).suggestedFilename()).toBe('Café plan.txt');
});

test.describe('without a vision model', () => {
  test.use({ services: { vision: false } });

  test('a scanned PDF is marked as unreadable, and the model gets no image', async ({
    account,
    page,
    server,
  }) => {
    const scan = await createPdfFile(page, 'Scan.pdf', ['']);
    await uploadFile(page, account, await startHuddle(page), scan);

    await expect(getTranscript(page).getByText('This PDF has no readable text')).toBeVisible();
    await expect(getTranscript(page).getByText('I cannot see your').first()).toBeVisible();
    expect((await server.getModelRequests()).flatMap(({ images }) => images)).toEqual([]);
  });
});
