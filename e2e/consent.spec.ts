import {
  getPromptInput,
  openNewChat,
  selectMessageAction,
  sendPrompt,
  submitPrompt,
  waitForReply,
} from './support/chatActions';
import { expect, test } from './support/fixtures';
import { pressDialogButton } from './support/navigation';

test.describe('before the first prompt', () => {
  test.use({ hasConsent: false });

  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openNewChat(page);
    await submitPrompt(page, 'Rent or buy');
  });

  test('the consent sheet names the providers', async ({ page }) => {
    for (const providerLabel of ['Anthropic', 'Google', 'OpenAI']) {
      await expect(page.getByRole('dialog')).toContainText(providerLabel);
    }
  });

  test('declining sends nothing and keeps the draft', async ({ page, account }) => {
    await pressDialogButton(page, 'Not now');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(getPromptInput(page)).toHaveValue('Rent or buy');
    expect((await account.apiClient.get('/conversations')).data.items).toEqual([]);
  });

  test('agreeing once covers later prompts', async ({ page }) => {
    await pressDialogButton(page, 'Agree and continue');
    await waitForReply(page);

    const reply = await sendPrompt(page, 'And in ten years');

    await expect(reply).toContainText('And in ten years');
  });
});

test('a reply can be reported', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
  await selectMessageAction(page, await sendPrompt(page, 'Rent or buy'), 'Report');

  await pressDialogButton(page, 'False or misleading');

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
});
