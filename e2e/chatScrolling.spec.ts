import type { Page } from '@playwright/test';

import { getPrompt, openChat, waitForPageTimeout } from './support/chatActions';
import { createConversation } from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { overrideReplyContent } from './support/replyContent';
import { getNodes, openTree } from './support/treeActions';

/** Neighbouring replies differ by several screens, so the list's estimates of their height are wrong. */
const PARAGRAPH_COUNTS = [200, 8, 90, 2, 150, 8, 40, 2, 8, 120, 8, 60];
const STEP_COUNT = 14;
/** Exceeds the 100 ms for which FlashList ignores scroll events after a large offset correction. */
const STEP_DELAY_MS = 200;
/** Exceeds the time after which a list that opens at a row measures the rows above it. */
const MEASUREMENT_DELAY_MS = 1000;
/** Each offset correction rounds to a whole pixel. */
const MAX_SHIFT = 4;

/** Unlike the scroll offset, this does not change when the list measures a row above the viewport. */
function getDistanceFromEnd(page: Page): Promise<number> {
  return page
    .getByLabel('Messages', { exact: true })
    .evaluate((list) => list.scrollHeight - list.clientHeight - list.scrollTop);
}

/** Scrolls up, and returns the difference between `distance` and how far the messages moved. */
async function measureShiftOfScrollUp(page: Page, distance: number): Promise<number> {
  const previousDistance = await getDistanceFromEnd(page);
  await page.mouse.wheel(0, -distance);
  await expect.poll(() => getDistanceFromEnd(page)).not.toBe(previousDistance);
  await waitForPageTimeout(page, STEP_DELAY_MS);
  return Math.abs((await getDistanceFromEnd(page)) - previousDistance - distance);
}

test.beforeEach(async ({ page, account: { apiClient }, openApp }) => {
  const prompts = PARAGRAPH_COUNTS.map((_, index) => `Question ${index}?`);
  const { turns } = await createConversation(apiClient, prompts);
  await overrideReplyContent(page, (reply) => {
    const turnIndex = turns.findIndex(({ replyIds }) => replyIds.includes(reply.id));
    return 'One more point.\n\n'.repeat(PARAGRAPH_COUNTS[turnIndex]);
  });
  await openApp();
  await openChat(page, prompts[0]);
});

for (const distance of [500, 1500]) {
  test(`each scroll of ${distance} px moves the messages by that distance`, async ({ page }) => {
    await page.mouse.move(195, 300);
    await expect.poll(() => getDistanceFromEnd(page)).toBeLessThan(MAX_SHIFT);
    await waitForPageTimeout(page, MEASUREMENT_DELAY_MS);

    for (let index = 0; index < STEP_COUNT; index += 1) {
      expect(await measureShiftOfScrollUp(page, distance)).toBeLessThan(MAX_SHIFT);
    }
  });
}

for (const prompt of ['Question 9?', 'Question 11?']) {
  test(`the tree opens the chat at "${prompt}"`, async ({ page }) => {
    await openTree(page);

    await getNodes(page, prompt).click();

    await expect(getPrompt(page, prompt)).toBeAttached();
    await waitForPageTimeout(page, MEASUREMENT_DELAY_MS);
    await expect(getPrompt(page, prompt)).toBeInViewport();
  });
}

test('a jump to the top, as from the iOS status bar, shows the first prompt', async ({ page }) => {
  await waitForPageTimeout(page, MEASUREMENT_DELAY_MS);
  await page.mouse.move(195, 300);

  await page.mouse.wheel(0, -1_000_000);

  await expect(getPrompt(page, 'Question 0?')).toBeAttached();
  await waitForPageTimeout(page, STEP_DELAY_MS);
  await expect(getPrompt(page, 'Question 0?')).toBeInViewport();
});
