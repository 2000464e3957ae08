import { readFile } from 'node:fs/promises';

import {
  attachFiles,
  createReportFiles,
  createTextFile,
  pickFiles,
  UPLOAD_TIMEOUT_MS,
} from './support/attachmentActions';
import { getButton, getPrompt, openChat, openNewChat, sendPrompt } from './support/chatActions';
import { getLatestMessagePage } from './support/compareActions';
import { expect, test } from './support/fixtures';

const WORD_COUNT = 3000;
const LONG_TEXT_FILE = createTextFile('notes.txt', 'order '.repeat(WORD_COUNT));

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
});

test('the content of an attached file reaches the model', async ({ page, account }) => {
  await attachFiles(page, [LONG_TEXT_FILE]);

  await sendPrompt(page, 'Summarise this');

  const { items } = await getLatestMessagePage(account.apiClient);
  const reply = items.find((message) => message.role === 'assistant');
  expect(reply.tokensIn).toBeGreaterThanOrEqual(WORD_COUNT);
});

test('every compared model receives the attached file', async ({ page, account }) => {
  await getButton(page, 'Compare').click();
  await page.getByRole('textbox', { name: 'Prompt' }).fill('Summarise this');
  await attachFiles(page, [LONG_TEXT_FILE]);

  await getButton(page, 'Compare 3 models').click();

  await expect(async () => {
    const { items } = await getLatestMessagePage(account.apiClient);
    expect(items.filter((message) => message.tokensIn >= WORD_COUNT)).toHaveLength(3);
  }).toPass();
});

test('a sent PDF opens in the viewer', async ({ page }) => {
  const { pdf } = await createReportFiles(page);
  await attachFiles(page, [pdf]);
  await sendPrompt(page, 'Summarise this');

  await getButton(getPrompt(page), `Open ${pdf.name}`).click();

  await expect(page.getByTitle(pdf.name)).toBeVisible();
});

test('a shared file has its original name and content', async ({ page }) => {
  const file = createTextFile('Überblick Q3.csv');
  await attachFiles(page, [file]);
  await getButton(page, `Open ${file.name}`).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share').click(),
  ]);

  expect(download.suggestedFilename()).toBe(file.name);
  expect(await readFile(await download.path())).toEqual(file.buffer);
});

test('a failed upload succeeds on retry', async ({ page }) => {
  const json = { code: 'internal_error', message: 'Simulated failure' };
  await page.route('**/attachments', (route) => route.fulfill({ status: 500, json }), { times: 1 });
  await pickFiles(page, [createTextFile('orders.csv')]);

  await page.getByRole('button', { name: 'Retry orders.csv' }).click();

  await expect(getButton(page, 'Send')).toBeEnabled({ timeout: UPLOAD_TIMEOUT_MS });
});

test('an unsupported file is refused with the reason', async ({ page }) => {
  const buffer = Buffer.from(Array.from({ length: 4096 }, (_, index) => index % 256));

  await pickFiles(page, [{ name: 'data.bin', mimeType: 'application/octet-stream', buffer }]);

  await expect(page.getByText('That kind of file isn’t supported')).toBeVisible({
    timeout: UPLOAD_TIMEOUT_MS,
  });
  await expect(getButton(page, 'Remove data.bin')).toBeHidden();
});

test('a sixth file is refused on the device', async ({ page }) => {
  await pickFiles(
    page,
    Array.from({ length: 6 }, (_, index) => createTextFile(`${index}.csv`)),
  );

  await expect(page.getByText('A message takes up to 5 files.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Remove \d/ })).toHaveCount(5);
});

test('a sent photo opens from the cache after a restart', async ({ page }) => {
  const { image } = await createReportFiles(page);
  await attachFiles(page, [image]);
  await sendPrompt(page, 'Explain this chart');
  await expect(getPrompt(page).locator('img')).toBeAttached();
  await page.route('**/attachments/*', (route) => route.abort());

  await page.reload();
  await openChat(page, 'Explain this chart');
  await getButton(page, `Open ${image.name}`).click();

  await expect(page.getByLabel(image.name, { exact: true })).toBeVisible();
});

test('a double tap enlarges an image', async ({ page }) => {
  const { image } = await createReportFiles(page);
  await attachFiles(page, [image]);
  await getButton(page, `Open ${image.name}`).click();
  const viewerImage = page.getByLabel(image.name, { exact: true });

  await viewerImage.dblclick();

  await expect
    .poll(async () => (await viewerImage.boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});
