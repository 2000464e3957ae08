import {
  getButton,
  getLatestReply,
  getPromptInput,
  openChat,
  submitPrompt,
  waitForEarlierMessages,
  waitForReply,
} from './support/chatActions';
import { createConversation, getMessagePage } from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { seedAccount } from './support/seed';

async function getReplyText(page) {
  const text = await getLatestReply(page).getByTestId('message-text').textContent();
  // The streaming indicator is an icon glyph and a label at the end of the text.
  return text.replace(/.(Writing|Reconnecting|Waiting for the model)…$/u, '');
}

/** Waits until the running reply has grown by `characterCount`, and returns its text. */
async function waitForMoreText(page, characterCount) {
  await expect(page.getByText('Writing…')).toBeAttached();
  const getLength = async () => (await getReplyText(page)).length;
  const expectedLength = (await getLength()) + characterCount;
  await expect.poll(getLength).toBeGreaterThan(expectedLength);
  return getReplyText(page);
}

const INTERRUPTIONS = {
  async 'leaving the chat'(page) {
    await getButton(page, 'Back').click();
    await openChat(page, 'Which offer?');
  },
  async 'losing the network'(page) {
    await page.context().setOffline(true);
    await expect(page.getByText('Reconnecting…')).toBeVisible();
    await page.context().setOffline(false);
  },
  async 'a restart'(page) {
    await page.reload();
    await openChat(page, 'Which offer?');
  },
};

for (const [name, interruptReply] of Object.entries(INTERRUPTIONS)) {
  test(`a reply continues live after ${name}, with its text once`, async ({
    page,
    account,
    openApp,
  }) => {
    await createConversation(account.apiClient, ['Which offer?']);
    await openApp();
    await openChat(page, 'Which offer?');
    await submitPrompt(page, 'Draft an email /slow /long');
    await waitForMoreText(page, 30);

    await interruptReply(page);

    const resumedText = await waitForMoreText(page, 20);
    await getButton(page, 'Stop').click();
    await waitForReply(page);
    const storedText = await getReplyText(page);
    expect(storedText.slice(0, resumedText.length)).toBe(resumedText);
  });
}

test('replies in two chats both complete, each in its own chat', async ({
  page,
  account,
  openApp,
}) => {
  await createConversation(account.apiClient, ['Chat A']);
  await createConversation(account.apiClient, ['Chat B']);
  await openApp();
  await openChat(page, 'Chat A');
  await submitPrompt(page, 'Question for A /reason');
  await getButton(page, 'Back').click();
  await openChat(page, 'Chat B');

  await submitPrompt(page, 'Question for B');

  await expect(getLatestReply(page)).toContainText('“Question for B”');
  await getButton(page, 'Back').click();
  await openChat(page, 'Chat A');
  await expect(await waitForReply(page)).toContainText('“Question for A”');
});

test('deleting a branch elsewhere while its reply streams opens a surviving leaf', async ({
  page,
  account,
  openApp,
}) => {
  const { conversationId } = await createConversation(account.apiClient, ['Which offer?']);
  await openApp();
  await openChat(page, 'Which offer?');
  await getButton(page, 'Branch from here').click();
  await submitPrompt(page, 'And the commute? /stall-midway');
  await expect(page.getByText('Writing…')).toBeVisible();
  const { branches } = await getMessagePage(account.apiClient, conversationId);

  await account.apiClient.delete(`/branches/${branches[1].id}`);

  await expect(getLatestReply(page)).toContainText('“Which offer?”');
});

test.describe('in a chat of 2,000 messages', () => {
  const getList = (page) => page.getByLabel('Messages', { exact: true });
  const getContentHeight = (page) => getList(page).evaluate((list) => list.scrollHeight);

  async function scrollUpDuringStream(page) {
    await submitPrompt(page, 'Which offer? /long');
    await waitForMoreText(page, 1200);
    await page.mouse.move(195, 300);
    await page.mouse.wheel(0, -400);
    await expect(getButton(page, 'Jump to latest')).toBeVisible();
  }

  test.beforeEach(async ({ page, account, openApp }) => {
    await seedAccount(account.apiClient, { chats: 1, messages: 2000, branches: 1 });
    await openApp();
    await openChat(page, 'Generated chat 1');
    await waitForEarlierMessages(page);
  });

  test('the list opens at the end and draws few rows', async ({ page }) => {
    await expect.poll(() => getContentHeight(page)).toBeGreaterThan(100_000);

    await expect(getButton(getLatestReply(page), 'More actions')).toBeInViewport();
    expect(await page.getByRole('article').count()).toBeLessThan(40);
  });

  test('the list is still at its end after the merge tray appears', async ({ page }) => {
    await getButton(getLatestReply(page), 'Add to merge tray').click();
    await page.getByRole('checkbox').first().check();

    await getButton(page, 'Add to merge tray').click();

    await expect(getButton(page, '1 in merge tray')).toBeVisible();
    await expect(getButton(getLatestReply(page), 'More actions')).toBeInViewport({ ratio: 1 });
  });

  test('the list follows a stream that outgrows the screen', async ({ page }) => {
    await submitPrompt(page, 'Which offer? /long');

    await waitForMoreText(page, 1500);

    await expect(page.getByText('Writing…')).toBeInViewport();
  });

  test('scrolling up during a stream holds the position', async ({ page }) => {
    await scrollUpDuringStream(page);
    await waitForMoreText(page, 100);
    const { y } = await getLatestReply(page).boundingBox();

    await waitForMoreText(page, 400);

    expect((await getLatestReply(page).boundingBox()).y).toBe(y);
  });

  test('"Jump to latest" follows the stream again', async ({ page }) => {
    await scrollUpDuringStream(page);

    await getButton(page, 'Jump to latest').click();
    await waitForMoreText(page, 400);

    await expect(page.getByText('Writing…')).toBeInViewport();
  });

  test('typing is not interrupted while the list follows a stream', async ({ page }) => {
    await submitPrompt(page, 'Which offer? /long');
    await getPromptInput(page).fill('Next question');

    await waitForMoreText(page, 600);

    await expect(getPromptInput(page)).toBeFocused();
  });
});
