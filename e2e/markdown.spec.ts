import type { Locator, Page } from '@playwright/test';

import { getLatestReply, openChat } from './support/chatActions';
import { createConversation } from './support/conversationSetup';
import { expect, test as baseTest } from './support/fixtures';
import { overrideReplyContent, WIDE_TABLE } from './support/replyContent';

const VIEWPORT = { width: 320, height: 568 };
const LONG_FORMULA = `${'a_1 x^2 + '.repeat(11)}z_{final}1`;
const WIDE_MATRIX = `\\begin{pmatrix} ${'1000 & '.repeat(8)} 1 \\\\ ${'2000 & '.repeat(8)} 2 \\end{pmatrix}`;

const test = baseTest.extend<{ showReply: (markdown: string) => Promise<Locator> }>({
  showReply: async ({ page, account, openApp }, use) => {
    await use(async (markdown) => {
      await createConversation(account.apiClient, ['Markdown']);
      await overrideReplyContent(page, markdown);
      await openApp();
      await openChat(page, 'Markdown');
      return getLatestReply(page);
    });
  },
});

test.use({ viewport: VIEWPORT });

async function getRightEdge(element: Locator) {
  const { x, width } = await element.boundingBox();
  return x + width;
}

async function scrollRight(page: Page, element: Locator) {
  const { y, height } = await element.boundingBox();
  await page.mouse.move(VIEWPORT.width / 2, y + height / 2);
  await page.mouse.wheel(2000, 0);
}

for (const { name, markdown, role } of [
  { name: 'inline formula', markdown: `So $${LONG_FORMULA}$ holds.`, role: 'img' },
  { name: 'matrix', markdown: `$$${WIDE_MATRIX}$$`, role: 'img' },
  { name: 'table', markdown: WIDE_TABLE, role: 'table' },
] as const) {
  test(`a wide ${name} scrolls to its end on a narrow phone`, async ({ page, showReply }) => {
    const element = (await showReply(markdown)).getByRole(role).first();
    await expect.poll(() => getRightEdge(element)).toBeGreaterThan(VIEWPORT.width);

    await expect(async () => {
      await scrollRight(page, element);
      expect(await getRightEdge(element)).toBeLessThanOrEqual(VIEWPORT.width);
    }).toPass();
  });
}

test('an image in a reply is never fetched', async ({ page, baseURL, showReply }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  const imageUrl = `${baseURL}/chart.png`;

  const reply = await showReply(`![Chart](${imageUrl}) <img src="${imageUrl}">`);

  await expect(reply.getByRole('link', { name: 'Image: Chart' })).toBeVisible();
  expect(requestedUrls).not.toContain(imageUrl);
});
