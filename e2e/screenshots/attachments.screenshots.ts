import {
  attachFiles,
  createReportFiles,
  createTextFile,
  enableImageMode,
  pickFiles,
} from '../support/attachmentActions';
import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getPrompt,
  openNewChat,
  sendPrompt,
  submitPrompt,
} from '../support/chatActions';
import { test } from '../support/fixtures';
import { pressButton } from '../support/navigation';
import { failRequests, stallRequests } from '../support/networkFaults';

// Chromium's PDF viewer does not tell the page when it has drawn.
const PDF_RENDER_DELAY_MS = 3000;

const CSV_FILE = createTextFile('orders-by-region-and-month-final-version.csv');

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
});

test('uploads', async ({ page }) => {
  const { image, pdf } = await createReportFiles(page);
  await failRequests(page, '**/attachments');
  await pickFiles(page, [pdf]);
  await captureScreen(page, 'attachment-upload-failed');
  await pressButton(page, `Remove ${pdf.name}`);
  await stallRequests(page, '**/attachments');
  await pickFiles(page, [image, pdf]);
  await captureScreen(page, 'attachment-uploading');
  await pressButton(page, 'Attach');
  await captureScreen(page, 'attachment-sources');
});

test('files in a draft and on a prompt', async ({ page }) => {
  const { image, pdf } = await createReportFiles(page);
  await attachFiles(page, [CSV_FILE, pdf, image]);
  await captureScreen(page, 'attachment-draft');
  await sendPrompt(page, 'Which region should we expand in first?');
  await getPrompt(page).scrollIntoViewIfNeeded();
  await captureScreen(page, 'attachment-prompt');
});

test('a draft with the maximum file count', async ({ page }) => {
  await attachFiles(
    page,
    [1, 2, 3, 4, 5].map((week) => createTextFile(`week-${week}.txt`)),
  );
  await pressButton(page, 'Attach');
  await captureScreen(page, 'attachment-limit');
});

test('a file that is downloading', async ({ page }) => {
  await attachFiles(page, [CSV_FILE]);
  await stallRequests(page, '**/attachments/*');
  await pressButton(page, `Open ${CSV_FILE.name}`);
  await captureScreen(page, 'attachment-downloading');
});

test('a denied camera', async ({ page, getAppUrl }) => {
  await page.goto(getAppUrl({ camera: 'denied' }));
  await openNewChat(page);
  await pressButton(page, 'Attach');
  await pressButton(page, 'Take photo');
  await page.getByText('Enable camera in Settings').waitFor();
  await captureScreen(page, 'attachment-camera-denied');
});

test('viewers', async ({ page }) => {
  const { image, pdf } = await createReportFiles(page);
  await attachFiles(page, [CSV_FILE, pdf, image]);
  await page.route('**/attachments/*', (route) => route.abort());
  await pressButton(page, `Open ${pdf.name}`);
  await captureScreen(page, 'attachment-download-failed');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await captureScreen(page, 'attachment-pdf');
  await pressButton(page, 'Back');
  await pressButton(page, `Open ${CSV_FILE.name}`);
  await captureScreen(page, 'attachment-no-preview');
});

test('generated image', async ({ page }) => {
  await enableImageMode(page);
  const reply = await sendPrompt(page, 'A lighthouse on a cliff at dusk');
  await captureScreen(page, 'image-reply');
  await reply.getByRole('button', { name: /^Open / }).click();
  await captureScreen(page, 'image-viewer');
});

test('image placeholder', async ({ page }) => {
  await enableImageMode(page);
  await submitPrompt(page, 'A lighthouse on a cliff at dusk /stall');
  await captureScreen(page, 'image-placeholder');
  await getButton(page, 'Stop').click();
});
