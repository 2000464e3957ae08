import { getPrompt } from './support/chatActions';
import { createConversation, createTurn } from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { openLongPressMenu } from './support/longPress';
import { pressButton, pressDialogButton } from './support/navigation';
import { getPromptResult, getSearchInput, getSearchResult } from './support/searchActions';
import { seedAccount } from './support/seed';

const TITLE = 'Which city should host the summit';
const BRANCH_PROMPT = 'Is the café in Zürich or 東京 cheaper';

/** `BRANCH_PROMPT` is several turns above the end of a branch that is not active. */
async function createBranchedConversation(apiClient) {
  const prompts = [TITLE, BRANCH_PROMPT, 'And hotels', 'And flights', 'And visas'];
  const { conversationId, turns } = await createConversation(apiClient, prompts);
  await createTurn(apiClient, { conversationId, parentId: turns[0].replyIds[0], content: 'Lima' });
}

test('a message result opens its branch at that message', async ({ page, openApp, account }) => {
  await createBranchedConversation(account.apiClient);
  await openApp();

  await getSearchInput(page).fill('ZURICH cafe 京');
  await expect(getPromptResult(page, 'Zürich')).toContainText('Main · You');
  await getPromptResult(page, 'Zürich').click();

  await expect(getPrompt(page, BRANCH_PROMPT)).toBeInViewport();
});

test('going back from a result keeps the search', async ({ page, openApp, account }) => {
  await createConversation(account.apiClient, [TITLE, 'Index user_id first']);
  await openApp();
  await getSearchInput(page).fill('user_id');
  await getPromptResult(page, 'Index user_id first').click();

  await pressButton(page, 'Back');

  await expect(getSearchInput(page)).toHaveValue('user_id');
  await expect(getPromptResult(page, 'Index user_id first')).toBeVisible();
});

test('a title beyond the loaded pages is found', async ({ page, openApp, account }) => {
  await seedAccount(account.apiClient, { chats: 60, messages: 2, branches: 1 });
  await openApp();

  await getSearchInput(page).fill('generated 57');

  await expect(getSearchResult(page, 'Generated chat 57')).toBeVisible();
});

test('scrolling loads older message results', async ({ page, openApp, account }) => {
  // Each reply quotes its prompt, so there are 24 matches.
  const prompts = Array.from({ length: 12 }, (_, index) => `Candidate ${index}.`);
  await createConversation(account.apiClient, [TITLE, ...prompts]);
  await openApp();
  await getSearchInput(page).fill('candidate');
  await getPromptResult(page, 'Candidate 11.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(getPromptResult(page, 'Candidate 0.')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('deleting a found chat removes its results', async ({ page, openApp, account }) => {
  await createConversation(account.apiClient, [TITLE]);
  await openApp();
  await getSearchInput(page).fill('summit');
  await page.getByRole('heading', { name: 'Messages' }).waitFor();

  await openLongPressMenu(getSearchResult(page, '1 branch'));
  await pressDialogButton(page, 'Delete');
  await pressDialogButton(page, 'Delete chat');

  await expect(page.getByText('No results')).toBeVisible();
});

test('an offline search covers saved titles until the connection returns', async ({
  page,
  context,
  openApp,
  account,
}) => {
  await createConversation(account.apiClient, [TITLE, 'A summit in Lisbon']);
  await openApp();
  await page.getByText(TITLE).waitFor();
  await context.setOffline(true);

  await getSearchInput(page).fill('SUMMIT');
  await expect(page.getByText('Searching saved chat titles only')).toBeVisible();
  await expect(getSearchResult(page, TITLE)).toHaveCount(1);
  await context.setOffline(false);

  await expect(getPromptResult(page, 'A summit in Lisbon')).toBeVisible();
});
