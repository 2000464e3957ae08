import { randomUUID } from 'node:crypto';

import { selectModel } from './support/billing';
import { getPrompt, openChat, openNewChat, sendPrompt } from './support/chatActions';
import { createConversation } from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { openTab, pressButton, pressDialogButton } from './support/navigation';

async function createPersona(apiClient, fields = {}) {
  const persona = { id: randomUUID(), name: 'Critic', instructions: 'Find the flaw.', ...fields };
  return (await apiClient.post('/personas', persona)).data;
}

async function selectPersona(page, name) {
  await pressButton(page, 'Persona and memory');
  await page.getByRole('radio', { name }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function deletePersona(page, name) {
  await openTab(page, 'Personas');
  await pressButton(page, `Edit ${name}`);
  await pressButton(page, 'Delete persona');
  await pressDialogButton(page, 'Delete');
  await expect(page.getByText('No personas yet')).toBeVisible();
  await openTab(page, 'Chats');
}

test('a template becomes a persona', async ({ page, openApp }) => {
  await openApp();
  await openTab(page, 'Personas');

  await pressButton(page, 'Use the Researcher template');
  await pressButton(page, 'Save persona');

  await expect(page.getByRole('button', { name: 'Edit Researcher' })).toBeVisible();
});

test('the list shows an edit after it is saved', async ({ page, account, openApp }) => {
  await createPersona(account.apiClient);
  await openApp();
  await openTab(page, 'Personas');

  await pressButton(page, 'Edit Critic');
  await page.getByRole('textbox', { name: 'Name' }).fill('Reviewer');
  await pressButton(page, 'Save persona');

  await expect(page.getByRole('button', { name: 'Edit Reviewer' })).toBeVisible();
});

test('a new chat uses its persona’s default model', async ({ page, account, openApp }) => {
  const { data: models } = await account.apiClient.get('/models');
  const model = models.items.find(({ provider }) => provider === 'anthropic');
  await createPersona(account.apiClient, { defaultModelId: model.id });
  await openApp();
  await openNewChat(page);

  await selectPersona(page, 'Critic');

  await expect(await sendPrompt(page, 'Review my plan')).toContainText(model.label);
});

test('a persona without a default model keeps the selected model', async ({
  page,
  account,
  openApp,
}) => {
  const { data: models } = await account.apiClient.get('/models');
  const model = models.items.find(({ provider }) => provider === 'anthropic');
  await createPersona(account.apiClient);
  await openApp();
  await openNewChat(page);
  await selectModel(page, model.label);

  await selectPersona(page, 'Critic');

  await expect(await sendPrompt(page, 'Review my plan')).toContainText(model.label);
});

test('a persona picked in an existing chat joins its context', async ({
  page,
  account,
  openApp,
}) => {
  await createPersona(account.apiClient);
  await createConversation(account.apiClient, ['Review my plan']);
  await openApp();
  await openChat(page, 'Review my plan');

  await selectPersona(page, 'Critic');

  await pressButton(page, 'Persona and memory');
  await page.getByRole('button', { name: 'What the model sees' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Find the flaw.')).toBeVisible();
});

test('the model receives the persona’s instructions', async ({ page, account, openApp }) => {
  await createPersona(account.apiClient);
  await openApp();
  await openNewChat(page);

  await selectPersona(page, 'Critic');

  await expect(await sendPrompt(page, 'Review my plan')).toContainText('“Find the flaw.”');
});

test('deleting a persona leaves its chats intact', async ({ page, account, openApp }) => {
  const persona = await createPersona(account.apiClient);
  const { conversationId } = await createConversation(account.apiClient, ['Review my plan']);
  await account.apiClient.patch(`/conversations/${conversationId}`, { personaId: persona.id });
  await openApp();

  await deletePersona(page, 'Critic');

  await expect(page.getByText('Critic')).toBeHidden();
  await openChat(page, 'Review my plan');
  await expect(getPrompt(page, 'Review my plan')).toBeVisible();
});

test('an unsent chat can be sent after its persona is deleted', async ({
  page,
  account,
  openApp,
}) => {
  await createPersona(account.apiClient);
  await openApp();
  await openNewChat(page);
  await selectPersona(page, 'Critic');
  await pressButton(page, 'Back');

  await deletePersona(page, 'Critic');

  await openNewChat(page);
  await expect(await sendPrompt(page, 'Review my plan')).toBeVisible();
});

test('a narrow phone has the persona in the chat’s menu', async ({ page, account, openApp }) => {
  await createPersona(account.apiClient);
  await createConversation(account.apiClient, ['Review my plan']);
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp();
  await openChat(page, 'Review my plan');

  await pressButton(page, 'Chat options');
  await pressDialogButton(page, 'Persona and memory');

  await expect(page.getByRole('radio', { name: 'Critic' })).toBeVisible();
});
