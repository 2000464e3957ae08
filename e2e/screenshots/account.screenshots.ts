import { captureScreen } from '../support/captureScreen';
import { restartWithEmptyStorage } from '../support/deviceStorage';
import { test } from '../support/fixtures';
import { openTab, pressButton, pressDialogButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/networkFaults';

test('Sign-in', async ({ page, getAppUrl }) => {
  await page.goto(getAppUrl({ signIn: 'failed' }));
  await captureScreen(page, 'sign-in');
  await pressButton(page, 'Continue with Apple');
  await captureScreen(page, 'sign-in-failed');
});

test('Sign-in, pending', async ({ page, getAppUrl }) => {
  await stallRequests(page, '**/auth/signin');
  await page.goto(getAppUrl());
  await pressButton(page, 'Continue with Apple');
  await captureScreen(page, 'sign-in-pending');
});

test('Sign-in, after a session expired', async ({ page, account, openApp }) => {
  await openApp();
  await page.getByText('No chats yet').waitFor();
  await account.apiClient.delete('/me');
  await openTab(page, 'Billing');
  await page.getByText('Continue with Apple').waitFor();
  await captureScreen(page, 'sign-in-expired');
});

test('Settings, account loading and failed', async ({ page, openApp }) => {
  await openApp();
  await stallRequests(page, '**/me');
  await restartWithEmptyStorage(page);
  await openTab(page, 'Settings');
  await page.getByLabel('Loading your account').waitFor();
  await captureScreen(page, 'settings-account-loading');
  await failRequests(page, '**/me');
  await page.reload();
  await openTab(page, 'Settings');
  await page.getByText('Couldn’t load your account').waitFor();
  await captureScreen(page, 'settings-account-failed');
});

test('Settings', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
  await pressDialogButton(page, 'Cancel');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete-account');
});

test('Feedback', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Settings');
  await pressButton(page, 'Send feedback');
  await captureScreen(page, 'feedback');
  await pressButton(page, 'Send');
  await captureScreen(page, 'feedback-invalid');
  await page.getByRole('textbox', { name: 'Your feedback' }).fill('Merging saved me an hour.');
  await pressButton(page, 'Send');
  await page.getByText('Feedback sent').waitFor();
  await captureScreen(page, 'feedback-sent');
});

test('Feedback, offline', async ({ page, context, openApp }) => {
  await openApp();
  await openTab(page, 'Settings');
  await pressButton(page, 'Send feedback');
  await page.getByRole('textbox', { name: 'Your feedback' }).fill('Merging saved me an hour.');
  await context.setOffline(true);
  await captureScreen(page, 'feedback-offline');
});

test('Recovery', async ({ page, getAppUrl, consoleErrors }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = (key) => {
      throw new Error(`Storage is unavailable for ${key}`);
    };
  });
  await page.goto(getAppUrl());
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'recovery');
  // React logs the error that the boundary caught.
  consoleErrors.length = 0;
});
