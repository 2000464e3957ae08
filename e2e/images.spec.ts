import { enableImageMode } from './support/attachmentActions';
import { getLatestReply, openNewChat, sendPrompt, submitPrompt } from './support/chatActions';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
});

test('the image toggle generates an image', async ({ page }) => {
  await enableImageMode(page);

  const reply = await sendPrompt(page, 'A lighthouse at dusk');

  await expect(reply.locator('img')).toBeAttached();
});

test('Auto generates an image for an image request', async ({ page }) => {
  const reply = await sendPrompt(page, 'Draw a picture of a lighthouse at dusk');

  await expect(reply.locator('img')).toBeAttached();
});

test('a placeholder shows while an image is generated', async ({ page }) => {
  await enableImageMode(page);

  await submitPrompt(page, 'A lighthouse at dusk /stall');

  await expect(getLatestReply(page)).toContainText('Creating your image…');
});
