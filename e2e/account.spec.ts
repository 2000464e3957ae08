import { waitUntilStored } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { openTab, pressButton, pressDialogButton } from './support/navigation';

test('a failed sign-in says so', async ({ page, getAppUrl }) => {
  await page.goto(getAppUrl({ signIn: 'failed' }));

  await pressButton(page, 'Continue with Google');

  await expect(page.getByText('Sign-in failed, try again')).toBeVisible();
});

test('a restart keeps the user signed in', async ({ page, openApp }) => {
  await openApp();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toBeVisible();
});

test('a session that has ended returns to Sign-in', async ({ page, openApp, account }) => {
  await openApp();
  await account.apiClient.delete('/me');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
});

test.describe('Settings', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openTab(page, 'Settings');
  });

  test('signing out revokes the session', async ({ page, account }) => {
    const storedSession = await page.evaluate(() => localStorage.getItem('branchlight.session'));
    const headers = { Authorization: `Bearer ${JSON.parse(storedSession).sessionToken}` };

    await pressButton(page, 'Sign out');
    await pressDialogButton(page, 'Sign out');

    await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
    await expect(account.apiClient.get('/me', { headers })).rejects.toMatchObject({ status: 401 });
  });

  test('deleting the account signs out every device', async ({ page, account }) => {
    await pressButton(page, 'Delete account');
    await pressDialogButton(page, 'Delete account');

    await expect(page.getByRole('button', { name: 'Continue with Apple' })).toBeVisible();
    await expect(account.apiClient.get('/me')).rejects.toMatchObject({ status: 401 });
  });

  test('the chosen theme survives a restart', async ({ page }) => {
    await page.getByRole('radio', { name: 'Light' }).click();
    await waitUntilStored(page, /^light$/m);
    await openTab(page, 'Chats');

    await page.reload();

    await expect(page.getByRole('heading', { name: 'Chats', exact: true })).toHaveCSS(
      'color',
      'rgb(25, 25, 28)',
    );
  });

  test('feedback is sent', async ({ page }) => {
    await pressButton(page, 'Send feedback');
    await page.getByLabel('Your feedback').fill('The tree is useful.');

    await pressButton(page, 'Send');

    await expect(page.getByText('Feedback sent. Thank you.')).toBeVisible();
  });

  test('unsent feedback survives leaving the form', async ({ page }) => {
    await pressButton(page, 'Send feedback');
    await page.getByLabel('Your feedback').fill('Half a thought');
    await pressButton(page, 'Back');

    await pressButton(page, 'Send feedback');

    await expect(page.getByLabel('Your feedback')).toHaveValue('Half a thought');
  });
});
