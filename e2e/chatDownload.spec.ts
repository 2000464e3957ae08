import type { Page } from '@playwright/test';

import { getButton, getLatestReply, openChat, waitForEarlierMessages } from './support/chatActions';
import { waitUntilStored } from './support/deviceStorage';
import { expect, test } from './support/fixtures';
import { delayRequests, holdRequests } from './support/networkFaults';
import { seedChat } from './support/seed';

const EARLIER_PAGE_URL = /messages\?.*cursor=/;
/** Exceeds the delay of a prepend, and the position correction that follows it. */
const PREPEND_DURATION_MS = 1000;
const MEASUREMENT_DELAY_MS = 1000;
/** Each prepend rounds the scroll offset to a whole pixel. */
const MAX_SHIFT = 8;

let releaseEarlierPages: () => void;

/** Records, in each frame from now on, the position of the row in the middle of the screen. */
function recordRowPositions(page: Page) {
  return page.evaluateHandle(() => {
    const positions: number[] = [];
    function recordPosition() {
      const row = document.elementFromPoint(195, 400)?.closest('[role="article"]');
      positions.push(row?.getBoundingClientRect().y ?? NaN);
      requestAnimationFrame(recordPosition);
    }
    recordPosition();
    return positions;
  });
}

/** Returns the range of a row's positions while the earlier pages are prepended one by one. */
async function measureShiftDuringDownload(page: Page): Promise<number> {
  await delayRequests(page, EARLIER_PAGE_URL, PREPEND_DURATION_MS);
  const recording = await recordRowPositions(page);
  releaseEarlierPages();
  await waitForEarlierMessages(page);
  await page.waitForTimeout(PREPEND_DURATION_MS);
  const positions = await recording.jsonValue();
  return Math.max(...positions) - Math.min(...positions);
}

/** Scrolls up, and waits until the rows that this brings into view are measured. */
async function scrollUp(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195, 300);
  await page.mouse.wheel(0, -distance);
  await expect(getButton(page, 'Jump to latest')).toBeVisible();
  await page.waitForTimeout(MEASUREMENT_DELAY_MS);
}

test.use({ hasTouch: true });

test.beforeEach(async ({ page, account, openApp }) => {
  await seedChat(account.apiClient, 2000);
  releaseEarlierPages = await holdRequests(page, EARLIER_PAGE_URL);
  await openApp();
  await openChat(page, 'Generated chat 1');
  await expect(getButton(getLatestReply(page), 'Regenerate')).toBeInViewport();
});

test('earlier messages do not move a list that is at its end', async ({ page }) => {
  expect(await measureShiftDuringDownload(page)).toBeLessThan(MAX_SHIFT);
});

test('earlier messages do not move a list that is scrolled up', async ({ page }) => {
  await scrollUp(page, 900);

  expect(await measureShiftDuringDownload(page)).toBeLessThan(MAX_SHIFT);
});

test('a press during which earlier messages arrive reaches its button', async ({ page }) => {
  await scrollUp(page, 300);
  const cdpSession = await page.context().newCDPSession(page);
  // The button must be between the header and the composer.
  const buttons = await getButton(page, 'Regenerate').all();
  const boxes = await Promise.all(buttons.map((button) => button.boundingBox()));
  const { x, y, width, height } = boxes.find((box) => box.y > 60 && box.y < 640);
  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });

  releaseEarlierPages();
  await waitUntilStored(page, '"downloadedRevisions"');
  await page.waitForTimeout(PREPEND_DURATION_MS);
  await cdpSession.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect(page.getByRole('radio', { name: /GPT-6 Luna/ })).toBeVisible();
});
