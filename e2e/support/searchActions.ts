import type { Locator, Page } from '@playwright/test';

export function getSearchInput(page: Page): Locator {
  return page.getByRole('searchbox', { name: 'Search chats' });
}

export function getSearchResult(page: Page, text: string): Locator {
  return page.getByRole('button').filter({ hasText: text });
}

export function getPromptResult(page: Page, text: string): Locator {
  return getSearchResult(page, text).filter({ hasText: '· You' });
}
