import { expect, type Page } from '@playwright/test';

import { getButton } from './chatActions';

interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

// A server's first upload also starts its parser process.
export const UPLOAD_TIMEOUT_MS = 60_000;

const BAR_HEIGHTS = [120, 180, 150, 260, 330, 400];

const REPORT_HTML = `
  <body style="font: 20px sans-serif; margin: 48px; background: white">
    <h1>Orders per month</h1>
    <div style="display: flex; gap: 24px; align-items: end">
      ${BAR_HEIGHTS.map((height) => `<div style="flex: 1; height: ${height}px; background: teal"></div>`).join('')}
    </div>
  </body>`;

export function createTextFile(name: string, text = 'month,orders\nMay,330\n'): UploadFile {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

/** Renders one chart as a PDF and as a PNG. */
export async function createReportFiles(page: Page) {
  const reportPage = await page.context().newPage();
  await reportPage.setViewportSize({ width: 800, height: 600 });
  await reportPage.setContent(REPORT_HTML);
  const image = { name: 'chart.png', mimeType: 'image/png', buffer: await reportPage.screenshot() };
  const pdfBuffer = await reportPage.pdf({ printBackground: true });
  await reportPage.close();
  return { image, pdf: { name: 'Q3 report.pdf', mimeType: 'application/pdf', buffer: pdfBuffer } };
}

/** Picks `files` in the composer, without waiting for their uploads. */
export async function pickFiles(page: Page, files: UploadFile[]): Promise<void> {
  await getButton(page, 'Attach').click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose files' }).click();
  await (await fileChooser).setFiles(files);
}

export async function attachFiles(page: Page, files: UploadFile[]): Promise<void> {
  await pickFiles(page, files);
  for (const { name } of files) {
    await expect(getButton(page, `Open ${name}`)).toBeVisible({ timeout: UPLOAD_TIMEOUT_MS });
  }
}

export async function enableImageMode(page: Page): Promise<void> {
  await page.getByRole('switch', { name: 'Create an image' }).click();
}
