import type { Page } from '@playwright/test';

import type { Message } from '../../apps/mobile/src/api/schema';

export const WIDE_TABLE = `| Option | Writes | Reads | Joins | Cost | Operations | Verdict |
|-|--:|--:|-|-|-|-|
| **Postgres** | 2,000 | 9,000 | Yes | Predictable | One primary and a replica | Recommended |
| DynamoDB | 40,000 | 40,000 | No | Per request | None | Revisit later |`;

/** Replaces the text of every downloaded reply, for Markdown that no sample reply contains. */
export async function overrideReplyContent(
  page: Page,
  content: string | ((reply: Message) => string),
): Promise<void> {
  const getContent = typeof content === 'string' ? () => content : content;
  await page.route('**/conversations/*/messages*', async (route) => {
    const response = await route.fetch();
    const messagePage = await response.json();
    const items = messagePage.items.map((message) =>
      message.role === 'assistant' ? { ...message, content: getContent(message) } : message,
    );
    await route.fulfill({ response, json: { ...messagePage, items } });
  });
}
