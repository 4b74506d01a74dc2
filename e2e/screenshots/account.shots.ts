import { enterCode, getWrongCode, requestCode } from '../support/account';
import { EMAIL, expect, test } from '../support/fixtures';
import { capture } from './capture';

test('Sign-in', async ({ page, server }) => {
  await page.goto('/app/');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await capture(page, 'sign-in');

  await page.getByRole('button', { name: 'Sign in' }).click();
  await capture(page, 'sign-in-invalid-email');

  await requestCode(page);
  await capture(page, 'sign-in-code');

  await enterCode(page, getWrongCode(await server.getSignInCode(EMAIL)));
  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
  await capture(page, 'sign-in-failed');
});

test('Settings and its sheets', async ({ account, page }) => {
  await account.buyCredits();
  await page.goto('/app/settings');
  await expect(page.getByRole('slider')).toBeVisible();
  await capture(page, 'settings');

  for (const [role, label, name] of [
    ['switch', 'Linked glasses', 'settings-glasses'],
    ['button', 'Your name', 'settings-name'],
    ['button', 'Sign out', 'settings-sign-out'],
    ['button', 'Delete account', 'settings-delete-account'],
  ] as const) {
    await page.getByRole(role, { name: label }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(page, name);
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await capture(page, 'settings-offline');
});

test('Settings without data', async ({ account: _account, page, server }) => {
  await server.setFaults([{ path: '^/me$', status: 500 }]);
  await page.goto('/app/settings');
  await expect(page.getByText('Couldn’t load your settings')).toBeVisible();
  await capture(page, 'settings-error');

  await server.setFaults([{ path: '^/me$', hang: true }]);
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'settings-loading');
});

test('Devices', async ({ account: _account, page, server }) => {
  await server.signIn(EMAIL, 'phone');
  await page.goto('/app/settings/devices');
  await expect(page.getByText('This device')).toBeVisible();
  await capture(page, 'devices');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await capture(page, 'devices-offline');
});

test('Devices without data', async ({ account: _account, page, server }) => {
  await server.setFaults([{ path: '^/me/devices$', status: 500 }]);
  await page.goto('/app/settings/devices');
  await expect(page.getByText('Couldn’t load your devices')).toBeVisible();
  await capture(page, 'devices-error');

  await server.setFaults([{ path: '^/me/devices$', hang: true }]);
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'devices-loading');
});

test('What we store', async ({ account: _account, page }) => {
  await page.goto('/app/settings/data');
  await expect(page.getByText('Your voice')).toBeVisible();
  await capture(page, 'data-use');
});
