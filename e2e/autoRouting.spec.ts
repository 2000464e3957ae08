import { getOnlyReply } from './support/billing';
import { openNewChat, sendPrompt } from './support/chatActions';
import { expect, test } from './support/fixtures';

const CODE_PROMPT = 'write a Python function to reverse a list';

test('Auto answers a code prompt with a code-capable model, and labels the reply', async ({
  page,
  account,
  openApp,
}) => {
  await openApp();
  await openNewChat(page);

  const reply = await sendPrompt(page, CODE_PROMPT);

  const { modelId } = await getOnlyReply(account.apiClient);
  const { data: models } = await account.apiClient.get('/models');
  const model = models.items.find(({ id }: { id: string }) => id === modelId);
  expect(model.capabilities).toContain('code');
  await expect(reply.getByText(model.label, { exact: true })).toBeVisible();
  await expect(reply.getByText('Auto', { exact: true })).toBeVisible();
});

test('tapping Auto on a reply says why the model was chosen', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
  const reply = await sendPrompt(page, CODE_PROMPT);

  await reply.getByRole('button', { name: 'Why Auto chose' }).click();

  await expect(page.getByRole('dialog')).toContainText('Your prompt is about code');
});
