import { expect, type Locator, type Page } from '@playwright/test';

import { pressButton, pressDialogButton } from './navigation';

export function getConversationRow(page: Page, title: string): Locator {
  return page.getByRole('button').filter({ has: page.getByText(title, { exact: true }) });
}

export async function swipeConversationRow(page: Page, title: string): Promise<void> {
  const row = getConversationRow(page, title);
  await row.hover({ position: { x: 300, y: 30 } });
  const { y } = await row.boundingBox();
  await page.mouse.down();
  await page.mouse.move(40, y + 30, { steps: 8 });
  await page.mouse.up();
}

export async function renameConversation(
  page: Page,
  title: string,
  newTitle: string,
): Promise<void> {
  await swipeConversationRow(page, title);
  await pressButton(page, 'Rename');
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await pressDialogButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function deleteConversation(page: Page, title: string): Promise<void> {
  await swipeConversationRow(page, title);
  await pressButton(page, 'Delete');
  await pressDialogButton(page, 'Delete chat');
  await expect(page.getByRole('dialog')).toBeHidden();
}
