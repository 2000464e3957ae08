import type { Page } from '@playwright/test';

import { getButton, getLatestReply, openChat } from './support/chatActions';
import { createConversation } from './support/conversationSetup';
import { expect, test } from './support/fixtures';
import { overrideReplyContent } from './support/replyContent';

const SCROLL_STEP = 300;
const STEP_COUNT = 14;
/** Exceeds the 100 ms for which FlashList ignores scroll events after a large offset correction. */
const STEP_DELAY_MS = 300;
/** Each offset correction rounds to a whole pixel. */
const MAX_SHIFT = 4;

/** Returns, for each step, the distance between the top paragraph's actual and expected position. */
async function measureShiftsWhileScrollingUp(page: Page): Promise<number[]> {
  const shifts = [];
  await page.mouse.move(195, 300);
  for (let index = 0; index < STEP_COUNT; index += 1) {
    const paragraphs = await listParagraphs(page);
    const [{ text, y }] = paragraphs.filter(({ y }) => y > 100).toSorted((a, b) => a.y - b.y);
    await page.mouse.wheel(0, -SCROLL_STEP);
    await page.waitForTimeout(STEP_DELAY_MS);
    const movedParagraph = (await listParagraphs(page)).find((item) => item.text === text);
    shifts.push(Math.abs((movedParagraph?.y ?? Infinity) - y - SCROLL_STEP));
  }
  return shifts;
}

function listParagraphs(page: Page) {
  return page
    .getByText(/^Reply \d+, paragraph \d+$/)
    .evaluateAll((elements) =>
      elements.map((item) => ({ text: item.textContent, y: item.getBoundingClientRect().y })),
    );
}

for (const { name, paragraphCounts } of [
  { name: 'from a long reply to short ones', paragraphCounts: [40, 8, 8, 8, 90] },
  { name: 'from short replies to a long one', paragraphCounts: [8, 200, 20, 20, 20, 20] },
]) {
  test(`scrolling up ${name} moves the text only by the scrolled distance`, async ({
    page,
    account: { apiClient },
    openApp,
  }) => {
    const prompts = paragraphCounts.map((_, index) => `Question ${index}`);
    const { turns } = await createConversation(apiClient, prompts);
    await overrideReplyContent(page, (reply) => {
      const turnIndex = turns.findIndex(({ replyIds }) => replyIds.includes(reply.id));
      return Array.from(
        { length: paragraphCounts[turnIndex] },
        (_, index) => `Reply ${turnIndex}, paragraph ${index}`,
      ).join('\n\n');
    });
    await openApp();
    await openChat(page, prompts[0]);
    await expect(getButton(getLatestReply(page), 'Regenerate')).toBeInViewport();
    await page.waitForTimeout(STEP_DELAY_MS);

    const shifts = await measureShiftsWhileScrollingUp(page);

    expect(Math.max(...shifts)).toBeLessThan(MAX_SHIFT);
  });
}
