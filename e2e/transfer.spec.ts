import { getLatestReply, getPrompt, openChat, sendPrompt } from './support/chatActions';
import { getConversationRow } from './support/conversationListActions';
import { expect, test } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';
import { seedAccount } from './support/seed';
import {
  createChatGptConversation,
  openSettingsRow,
  openShareSheet,
  pickImportFile,
  readSharedFile,
} from './support/transferActions';

const SAMPLE_TITLE = 'Database for orders';
const CHATGPT_EXPORT = JSON.stringify([createChatGptConversation('Green tea')]);

test('an imported chat keeps its model label and marks its missing image', async ({
  page,
  openApp,
}) => {
  await openApp();
  await openSettingsRow(page, 'Import chats');

  await pickImportFile(page, CHATGPT_EXPORT);
  await pressButton(page, 'See your chats');
  await openChat(page, 'Green tea');

  await expect(getPrompt(page)).toContainText('[Image not imported]');
  await expect(getLatestReply(page)).toContainText('GPT-5 Thinking');
});

test('an imported chat can be continued', async ({ page, openApp }) => {
  await openApp();
  await openSettingsRow(page, 'Import chats');
  await pickImportFile(page, CHATGPT_EXPORT);
  await pressButton(page, 'See your chats');
  await openChat(page, 'Green tea');

  const reply = await sendPrompt(page, 'How should I brew it?');

  await expect(reply).toContainText(/\d+ credits?/);
});

test('an import finishes after the user leaves its screen', async ({ page, openApp }) => {
  await openApp();
  await openSettingsRow(page, 'Import chats');
  const upload = new Promise<() => Promise<void>>((resolve) => {
    void page.route('**/imports', (route) =>
      route.request().method() === 'POST' ? resolve(() => route.continue()) : route.continue(),
    );
  });
  await pickImportFile(page, CHATGPT_EXPORT);
  const resumeUpload = await upload;

  await pressButton(page, 'Back');
  await openTab(page, 'Chats');
  await resumeUpload();

  await expect(getConversationRow(page, 'Green tea')).toContainText('2 branches');
});

test('importing the same file twice adds nothing', async ({ page, openApp }) => {
  await openApp();
  await openSettingsRow(page, 'Import chats');
  await pickImportFile(page, CHATGPT_EXPORT);
  await expect(page.getByText('Import finished')).toBeVisible();

  await pickImportFile(page, CHATGPT_EXPORT);

  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await expect(page.getByText('Already in your chats')).toBeVisible();
});

test('a file of another kind is refused with the cause', async ({ page, openApp }) => {
  await openApp();
  await openSettingsRow(page, 'Import chats');

  await pickImportFile(page, '%PDF-1.7', 'report.pdf');

  await expect(page.getByText('isn’t a ChatGPT, Claude or Branchlight export')).toBeVisible();
});

test('the active branch is shared as a Markdown file', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient);
  await openApp();
  await openShareSheet(page, SAMPLE_TITLE);

  const file = await readSharedFile(page, 'Share this branch');

  expect(file.name).toBe(`${SAMPLE_TITLE}.md`);
  expect(file.text).toMatch(/^# Database for orders\n\nBranch: .+\n\n## You\n/);
});

test('an exported chat is restored with all its branches', async ({ page, account, openApp }) => {
  await seedAccount(account.apiClient);
  await openApp();
  await openShareSheet(page, SAMPLE_TITLE);
  const file = await readSharedFile(page, 'Export the whole chat');
  const [{ id, branches }] = JSON.parse(file.text).conversations;
  await pressButton(page, 'Back');
  await account.apiClient.delete(`/conversations/${id}`);

  await openSettingsRow(page, 'Import chats');
  await pickImportFile(page, file.text, file.name);
  await pressButton(page, 'See your chats');

  await expect(getConversationRow(page, SAMPLE_TITLE)).toContainText(`${branches.length} branches`);
});

test('the account is exported from Settings', async ({ page, account, openApp }) => {
  const conversationIds = await seedAccount(account.apiClient);
  await openApp();
  await openSettingsRow(page, 'Export your data');

  const file = await readSharedFile(page, 'Export everything');

  expect(JSON.parse(file.text).conversations).toHaveLength(conversationIds.length);
});
