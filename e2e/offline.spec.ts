import { randomUUID } from 'node:crypto';

import { getPrompt, getPromptInput, getReply, openChat } from './support/chatActions';
import {
  deleteConversation,
  getConversationRow,
  renameConversation,
} from './support/conversationListActions';
import { createConversation, createTurn } from './support/conversationSetup';
import { waitUntilStored } from './support/deviceStorage';
import { test as baseTest, expect } from './support/fixtures';
import { openTab, pressButton } from './support/navigation';

const TITLE = 'Which city should host the summit';

const test = baseTest.extend({
  conversation: [
    async ({ account }, use) => {
      const { conversationId, turns } = await createConversation(account.apiClient, [TITLE]);
      const path = `/conversations/${conversationId}`;
      await use({
        addBranch: (content) =>
          createTurn(account.apiClient, {
            conversationId,
            parentId: turns[0].replyIds[0],
            content,
          }),
        getServerTitle: async () => (await account.apiClient.get(path)).data.title,
        renameOnOtherDevice: (title) => account.apiClient.patch(path, { title }),
        deleteOnOtherDevice: () => account.apiClient.delete(path),
      });
    },
    { auto: true },
  ],

  restartWithoutServer: async ({ page, apiPort, getAppUrl }, use) => {
    await use(async (query) => {
      await page.route(`http://127.0.0.1:${apiPort}/**`, (route) => route.abort());
      await page.goto(getAppUrl(query));
    });
  },
});

function getBanner(page, text) {
  return page.getByRole('status').filter({ hasText: text });
}

async function openDownloadedApp(page, openApp) {
  await openApp();
  await waitUntilStored(page, '"conversationList"');
  await waitUntilStored(page, '"mergeJobs"');
}

test('in airplane mode a chat is readable, with a banner and a disabled composer', async ({
  page,
  openApp,
  restartWithoutServer,
}) => {
  await openDownloadedApp(page, openApp);
  await restartWithoutServer({ network: 'offline' });

  await openChat(page, TITLE);

  await expect(getReply(page, TITLE)).toBeVisible();
  await expect(getPromptInput(page)).not.toBeEditable();
  await expect(getBanner(page, 'Offline')).toBeVisible();
});

test('the tree opens any branch after a cold start offline', async ({
  page,
  openApp,
  conversation,
  restartWithoutServer,
}) => {
  await conversation.addBranch('Lisbon');
  await conversation.addBranch('Vienna');
  await openDownloadedApp(page, openApp);
  await restartWithoutServer({ network: 'offline' });
  await openChat(page, TITLE);

  await pressButton(page, 'Tree');
  await page.getByRole('button', { name: /^You.*Lisbon/ }).click();

  await expect(getPrompt(page, 'Lisbon')).toBeVisible();
});

test('memory is readable offline although its tab was never opened', async ({
  page,
  openApp,
  account,
  restartWithoutServer,
}) => {
  await account.apiClient.post('/memories', { id: randomUUID(), text: 'Travels by train' });
  await openApp();
  await waitUntilStored(page, 'Travels by train');
  await restartWithoutServer({ network: 'offline' });

  await openTab(page, 'Memory');

  await expect(page.getByText('Travels by train')).toBeVisible();
});

test('an unreachable server has its own banner over the cached chat', async ({
  page,
  openApp,
  restartWithoutServer,
}) => {
  await openDownloadedApp(page, openApp);
  await restartWithoutServer();

  await openChat(page, TITLE);

  await expect(getReply(page, TITLE)).toBeVisible();
  await expect(getBanner(page, 'Can’t reach Branchlight')).toBeVisible();
});

test('a chat that never reached this device is marked as not downloaded', async ({
  page,
  openApp,
  restartWithoutServer,
}) => {
  await page.route('**/conversations/*/messages*', (route) => route.abort());
  await openApp();
  await waitUntilStored(page, TITLE);
  await restartWithoutServer({ network: 'offline' });

  await getConversationRow(page, TITLE).click();

  await expect(page.getByText('Not downloaded yet')).toBeVisible();
});

test('a deleted chat is erased from the device', async ({ page, openApp }) => {
  await openDownloadedApp(page, openApp);

  await deleteConversation(page, TITLE);

  await waitUntilStored(page, TITLE, { isStored: false });
});

test('a chat deleted on another device is erased with its draft', async ({
  page,
  openApp,
  conversation,
}) => {
  await openDownloadedApp(page, openApp);
  await openChat(page, TITLE);
  await getPromptInput(page).fill(`Draft about ${TITLE}`);
  await waitUntilStored(page, 'Draft about');

  await conversation.deleteOnOtherDevice();
  await page.reload();

  await waitUntilStored(page, TITLE, { isStored: false });
});

test.describe('a rename made offline', () => {
  test.beforeEach(async ({ page, context, openApp }) => {
    await openDownloadedApp(page, openApp);
    await context.setOffline(true);
    await renameConversation(page, TITLE, 'Renamed offline');
  });

  test('is still shown and counted after a restart', async ({
    page,
    context,
    apiPort,
    restartWithoutServer,
  }) => {
    await waitUntilStored(page, 'Renamed offline');
    await page.route(`http://127.0.0.1:${apiPort}/**`, (route) => route.abort());
    await context.setOffline(false);

    await restartWithoutServer({ network: 'offline' });

    await expect(getConversationRow(page, 'Renamed offline')).toBeVisible();
    await expect(getBanner(page, '1 change will sync later')).toBeVisible();
  });

  test('syncs on reconnect, although the chat has a newer message', async ({
    context,
    conversation,
  }) => {
    await conversation.addBranch('Lisbon');

    await context.setOffline(false);

    await expect.poll(conversation.getServerTitle).toBe('Renamed offline');
  });

  test('loses to a later rename on another device', async ({ page, context, conversation }) => {
    await conversation.renameOnOtherDevice('Renamed later');

    await context.setOffline(false);

    await expect(getConversationRow(page, 'Renamed later')).toBeVisible();
  });

  test('is undone with a notice if another device deleted the chat', async ({
    page,
    context,
    conversation,
  }) => {
    await conversation.deleteOnOtherDevice();

    await context.setOffline(false);

    await expect(page.getByText('Couldn’t rename the chat')).toBeVisible();
    await expect(page.getByText('No chats yet')).toBeVisible();
  });
});
