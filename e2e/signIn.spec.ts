import { enterCode, getWrongCode, requestCode, signIn } from './support/account';
import { EMAIL, expect, test } from './support/fixtures';

const EMPTY_STATE = 'No huddles yet. Bring a topic.';

test('acceptance check 1: signing in shows an empty Home and a balance of 0', async ({
  page,
  server,
}) => {
  await page.goto('/app/');

  await signIn(page, server);

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
  await expect(page.getByText('0 credits')).toBeVisible();
});

test('a wrong code shows the failure, and the right one then signs in', async ({
  page,
  server,
}) => {
  await page.goto('/app/');
  await requestCode(page);
  const code = await server.getSignInCode(EMAIL);

  await enterCode(page, getWrongCode(code));
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await enterCode(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});

test('an invalid address shows its error and stays in the field', async ({ page }) => {
  await page.goto('/app/');
  const field = page.getByRole('textbox', { name: 'Email address' });

  await field.fill('example.com');
  await field.press('Enter');

  await expect(page.getByText('Enter a valid email address')).toBeVisible();
  await expect(field).toHaveValue('example.com');
});

test('a new code can be requested after 30 seconds', async ({ page, server }) => {
  await page.clock.install();
  await page.goto('/app/');
  await requestCode(page);
  const resendButton = page.getByRole('button', { name: 'Send a new code' });
  await expect(resendButton).toBeDisabled();

  await page.clock.fastForward(30_000);
  await resendButton.click();
  await expect(page.getByText('A new code is on its way.')).toBeVisible();
  await enterCode(page, await server.getSignInCode(EMAIL));

  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});

test('an address opened before sign-in is shown after it', async ({ page, server }) => {
  await page.goto('/app/settings/data');

  await signIn(page, server);

  await expect(page.getByRole('heading', { name: 'What we store' })).toBeVisible();
});

test('a 401 returns to Sign-in', async ({ account: _account, page, server }) => {
  await page.goto('/app/settings');
  await server.setFaults([{ method: 'PATCH', path: '^/me$', status: 401 }]);

  await page.getByRole('switch', { name: 'Open mic' }).click();

  await expect(page.getByText('You have been signed out.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
