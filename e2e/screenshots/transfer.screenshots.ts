import type { ImportJob } from '../../apps/mobile/src/api/schema';
import { captureScreen } from '../support/captureScreen';
import { openChat } from '../support/chatActions';
import { test } from '../support/fixtures';
import { pressButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/networkFaults';
import { seedAccount } from '../support/seed';
import {
  createChatGptConversation,
  openSettingsRow,
  openShareSheet,
  pickImportFile,
} from '../support/transferActions';

// States that a small file passes too quickly, or does not reach.
const JOB_STATES: Record<string, Partial<ImportJob>> = {
  queued: { state: 'queued', progress: 0 },
  running: { state: 'running', progress: 0.42, importedCount: 512 },
  large: {
    state: 'done',
    importedCount: 1204,
    extendedCount: 12,
    messageCount: 138_412,
    placeholderCount: 317,
    skippedCount: 1873,
    skipGroups: [
      { reason: 'duplicate', count: 1840, titles: ['Green tea'] },
      { reason: 'empty', count: 30, titles: [] },
      { reason: 'malformed', count: 2, titles: ['Trip to Kyoto'] },
      { reason: 'too_large', count: 1, titles: ['Server logs from the March outage, annotated'] },
    ],
  },
  partial: { state: 'failed', errorCode: 'import_damaged', importedCount: 86, messageCount: 1410 },
};

test('Share sheet', async ({ page, context, account, openApp }) => {
  await seedAccount(account.apiClient);
  await openApp();
  await openShareSheet(page, 'Database for orders');
  await captureScreen(page, 'share');
  await context.setOffline(true);
  await captureScreen(page, 'share-offline');
});

test('Export', async ({ page, context, openApp }) => {
  await openApp();
  await openSettingsRow(page, 'Export your data');
  await captureScreen(page, 'export');
  await context.setOffline(true);
  await captureScreen(page, 'export-offline');
  await context.setOffline(false);
  await page.route('**/me/export', (route) => route.abort());
  await pressButton(page, 'Export everything');
  await captureScreen(page, 'export-failed');
});

test('Import', async ({ page, openApp }) => {
  const text = JSON.stringify([createChatGptConversation('Green tea')]);
  await openApp();
  await openSettingsRow(page, 'Import chats');
  await captureScreen(page, 'import');
  await pickImportFile(page, '%PDF-1.7', 'Q3 report.pdf');
  await page.getByText('Couldn’t import').waitFor();
  await captureScreen(page, 'import-refused');
  await pickImportFile(page, text);
  await page.getByText('Import finished').waitFor();
  await captureScreen(page, 'import-done');
  await pressButton(page, 'See your chats');
  await openChat(page, 'Green tea');
  await captureScreen(page, 'import-chat');
  await pressButton(page, 'Back');
  await openSettingsRow(page, 'Import chats');
  await pickImportFile(page, text);
  await page.getByText('Nothing new to import').waitFor();
  await captureScreen(page, 'import-repeated');
});

test('Import upload', async ({ page, context, openApp }) => {
  await openApp();
  await stallRequests(page, '**/imports');
  await openSettingsRow(page, 'Import chats');
  await captureScreen(page, 'import-loading');
  await pickImportFile(page, '[]');
  await captureScreen(page, 'import-uploading');
  await pressButton(page, 'Cancel upload');
  await page.route('**/imports', (route) => route.abort());
  await pickImportFile(page, '[]');
  await context.setOffline(true);
  await captureScreen(page, 'import-upload-failed');
});

test('Import status that fails to load', async ({ page, openApp }) => {
  await failRequests(page, '**/imports');
  await openApp();
  await openSettingsRow(page, 'Import chats');
  await page.getByText('Couldn’t load your last import').waitFor();
  await captureScreen(page, 'import-status-failed');
});

for (const [name, changes] of Object.entries(JOB_STATES)) {
  test(`Import job: ${name}`, async ({ page, account, openApp }) => {
    const form = new FormData();
    form.append('file', new Blob(['[]']), 'chatgpt-export.zip');
    const { data: job } = await account.apiClient.post('/imports', form);
    await page.route('**/imports', async (route) => {
      const json = { items: [{ ...job, ...changes }], nextCursor: null };
      await route.fulfill({ json, headers: { 'Access-Control-Allow-Origin': '*' } });
    });
    await openApp();
    await openSettingsRow(page, 'Import chats');
    await captureScreen(page, `import-${name}`);
  });
}
