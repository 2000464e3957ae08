import { expect, type Locator, type Page } from '@playwright/test';

import { openLongPressMenu } from './longPress';

const INITIAL_SCROLL_DELAY_MS = 150;

export function getButton(scope: Page | Locator, name: string): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getPromptInput(page: Page): Locator {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

/** Rows are recycled, so their order in the document is arbitrary. Select one by its text. */
export function getPrompt(page: Page, text?: string): Locator {
  return page.getByRole('article', { name: 'Your message' }).filter({ hasText: text });
}

/** `text` must be visible, because a reply also contains the hidden text of its siblings. */
export function getReply(page: Page, text: string | RegExp): Locator {
  const visibleText = page.getByText(text).filter({ visible: true });
  return page.getByRole('article', { name: /reply$/i }).filter({ has: visibleText });
}

export function getLatestReply(page: Page): Locator {
  return page.getByRole('article', { name: 'Latest reply' });
}

export async function openNewChat(page: Page): Promise<void> {
  await getButton(page, 'New chat').first().click();
  await expect(getPromptInput(page)).toBeVisible();
}

export async function openChat(page: Page, title: string): Promise<void> {
  await page.getByRole('button', { name: title }).first().click();
  await expect(getPromptInput(page)).toBeVisible();
  await waitForInitialScroll(page);
}

/** Unlike `page.waitForTimeout`, this expires after the page's shorter timers, whatever the load. */
export async function waitForPageTimeout(page: Page, delayMs: number): Promise<void> {
  await page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), delayMs);
}

/**
 * For 100 ms after it mounts, FlashList returns to its initial row at each render, which would undo
 * the scroll of the next action.
 */
function waitForInitialScroll(page: Page): Promise<void> {
  return waitForPageTimeout(page, INITIAL_SCROLL_DELAY_MS);
}

/** Waits until the open chat has downloaded and prepended its earlier pages, which recycles rows. */
export async function waitForEarlierMessages(page: Page): Promise<void> {
  await expect(page.getByText('Earlier messages haven’t downloaded yet')).toBeHidden();
}

/** Sends `text` from the composer, without waiting for the reply. */
export async function submitPrompt(page: Page, text: string): Promise<void> {
  await getPromptInput(page).fill(text);
  await getButton(page, 'Send').click();
}

/** Waits until the reply at the end of the path has finished, and returns it. */
export async function waitForReply(page: Page): Promise<Locator> {
  const reply = getLatestReply(page);
  await expect(reply).toHaveAttribute('aria-busy', 'false', { timeout: 90_000 });
  return reply;
}

/** Sends `text` from the composer, and returns its finished reply. */
export async function sendPrompt(page: Page, text: string): Promise<Locator> {
  const response = page.waitForResponse('**/messages/stream');
  await submitPrompt(page, text);
  await response;
  return waitForReply(page);
}

/** Long-presses a prompt or a reply, and returns the sheet of its actions. */
export async function openMessageActions(message: Locator): Promise<Locator> {
  await message.waitFor();
  await waitForInitialScroll(message.page());
  return openLongPressMenu(message.getByTestId('message-text'));
}

export async function selectMessageAction(
  page: Page,
  message: Locator,
  actionName: string,
): Promise<void> {
  const action = getButton(await openMessageActions(message), actionName);
  await action.click();
  await expect(page.getByRole('dialog', { name: /^(Reply|Your message)$/ })).toBeHidden();
}

export async function branchFromMessage(page: Page, message: Locator): Promise<void> {
  await selectMessageAction(page, message, 'Branch from here');
  await expect(getButton(page, 'Cancel branch')).toBeVisible();
}
