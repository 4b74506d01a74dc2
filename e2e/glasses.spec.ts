import { expect, test } from './support/fixtures';
import { linkGlasses, setGlassesLinked, submitLinkCode } from './support/glasses';
import { startHuddle } from './support/live';

const TOPIC = 'Free tier or 14-day trial?';

test.use({ viewport: { width: 640, height: 360 } });

test('a wrong link code is refused and stays in the field', async ({ page }) => {
  await page.goto('/glasses');

  await submitLinkCode(page, '0000 0000');

  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');
  await expect(page.getByLabel('Link code')).toHaveValue('0000 0000');
});

test('the link survives a reload', async ({ account, page }) => {
  await linkGlasses(page, account);

  await page.reload();

  await expect(page.getByRole('status')).toHaveText('No huddle yet');
});

test('the card follows the title, time and credits of a huddle', async ({
  account,
  page,
  server,
}) => {
  await account.buyCredits();
  await linkGlasses(page, account);

  const { id } = await account.createHuddle({ topic: TOPIC });
  await expect(page.getByRole('heading')).toHaveText(TOPIC);
  await server.advanceClock(5000);
  await account.request('POST', `/huddles/${id}/pause`);

  await expect(page.getByRole('status')).toHaveText('Paused');
  await expect(page.getByRole('timer')).toHaveText(/^0:(0[5-9]|[1-5]\d)$/);
  await expect(page.getByText('29 credits')).toBeVisible();
});

test('the card names the advisor who speaks on the phone', async ({
  account,
  openDevice,
  page,
  server,
}) => {
  await account.buyCredits();
  await server.setAudioDuration(60_000);
  await linkGlasses(page, account);
  const phone = await openDevice();

  await startHuddle(phone, TOPIC);

  await expect(page.getByRole('status')).toHaveText(/^(Vera|Theo|Marcus|Nadia|Juno)$/);
});

test('a title is shown as text, never as markup', async ({ account, page }) => {
  await account.buyCredits();
  await account.createHuddle({ topic: '<b>Bold</b> & more', initialStatus: 'paused' });

  await linkGlasses(page, account);

  await expect(page.getByRole('heading')).toHaveText('<b>Bold</b> & more');
});

test('the card is marked stale until the server answers again', async ({
  account,
  page,
  server,
}) => {
  await linkGlasses(page, account);

  await server.setFaults([{ path: '^/glasses/status$', hang: true }]);
  await expect(page.getByRole('status')).toHaveText('No signal');
  await expect(page.getByText(/^Updated 0:\d\d ago$/)).toBeVisible();

  await server.setFaults([]);
  await expect(page.getByRole('status')).toHaveText('No huddle yet');
});

test('turning the setting off unlinks the card', async ({ account, page }) => {
  await linkGlasses(page, account);

  await setGlassesLinked(account, false);

  await expect(page.getByRole('heading')).toHaveText('Glasses unlinked');
});
