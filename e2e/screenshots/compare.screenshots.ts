import { captureScreen } from '../support/captureScreen';
import {
  getButton,
  getLatestReply,
  openNewChat,
  selectMessageAction,
} from '../support/chatActions';
import {
  COMPARED_MODELS,
  COMPARED_PROMPT,
  createComparison,
  findDifferences,
  getColumn,
  keepAnswer,
  openComparison,
  startComparison,
} from '../support/compareActions';
import { expect, test } from '../support/fixtures';
import { pressButton, pressDialogButton } from '../support/navigation';
import { failRequests } from '../support/networkFaults';

const [firstModel, secondModel] = COMPARED_MODELS;

test.describe('a new comparison', () => {
  test.beforeEach(async ({ page, openApp }) => {
    await openApp();
    await openNewChat(page);
  });

  test('set-up', async ({ page }) => {
    await pressButton(page, 'Compare');
    await captureScreen(page, 'compare-setup-empty');
    await page.getByRole('textbox', { name: 'Prompt' }).fill(COMPARED_PROMPT);
    await pressButton(page, 'Add or change models');
    await page.getByRole('checkbox', { name: 'Claude Sonnet' }).click();
    await captureScreen(page, 'compare-setup-models');
    await pressDialogButton(page, 'Done');
    await captureScreen(page, 'compare-setup');
    await page.getByRole('textbox', { name: 'Prompt' }).fill('Orders by region. '.repeat(12_000));
    await captureScreen(page, 'compare-setup-too-long');
  });

  test('streaming and stopped', async ({ page }) => {
    await startComparison(page, `${COMPARED_PROMPT} /stall-midway`);
    await captureScreen(page, 'compare-streaming');
    await getButton(getColumn(page, firstModel.label), 'Stop').click();
    await captureScreen(page, 'compare-stopped');
    await page.getByRole('radio', { name: 'Differences' }).click();
    await captureScreen(page, 'differences-too-few-answers');
  });

  test('failed', async ({ page }) => {
    await startComparison(page, `${COMPARED_PROMPT} /rate-limit ${firstModel.id}`);
    await captureScreen(page, 'compare-failed');
  });

  test('blind', async ({ page }) => {
    await startComparison(page, COMPARED_PROMPT, true);
    await expect(page.getByRole('tab', { name: 'Ready' })).toHaveCount(3);
    await captureScreen(page, 'compare-blind');
    await page.getByRole('switch', { name: 'Blind mode' }).click();
    await captureScreen(page, 'compare-reveal-confirmation');
    await pressDialogButton(page, 'Cancel');
    await keepAnswer(page, 'Answer B');
    await captureScreen(page, 'compare-revealed');
  });
});

test.describe('a finished comparison', () => {
  test.beforeEach(async ({ page, account, openApp }) => {
    await createComparison(account.apiClient);
    await openApp();
    await openComparison(page);
  });

  test('answers', async ({ page }) => {
    await captureScreen(page, 'compare-answers');
    await pressButton(page, 'Close');
    await captureScreen(page, 'compare-card-in-chat');
    await page.getByRole('button', { name: 'Choose an answer to keep' }).click();
    await keepAnswer(page, secondModel.label);
    await captureScreen(page, 'compare-kept-in-chat');
    await selectMessageAction(page, getLatestReply(page), 'Compare models');
    await captureScreen(page, 'compare-setup-existing-prompt');
  });

  test('prompt', async ({ page }) => {
    await page.getByRole('button', { name: COMPARED_PROMPT }).click();
    await captureScreen(page, 'compare-prompt');
  });

  test('offline', async ({ page, context }) => {
    await context.setOffline(true);
    await captureScreen(page, 'compare-offline');
    await page.getByRole('radio', { name: 'Differences' }).click();
    await expect(page.getByText('Not available offline')).toBeVisible();
    await captureScreen(page, 'differences-offline');
  });

  test('differences', async ({ page }) => {
    await page.getByRole('radio', { name: 'Differences' }).click();
    await captureScreen(page, 'differences-empty');
    await findDifferences(page);
    await page.getByRole('switch', { name: 'Add the quote' }).first().click();
    await captureScreen(page, 'differences');
    await page.getByRole('button', { expanded: false }).first().click();
    await page.getByText('Each quote was checked').scrollIntoViewIfNeeded();
    await captureScreen(page, 'differences-agreement');
  });

  test('a quote that does not fit in the tray', async ({ page }) => {
    await page.route('**/differences', async (route) => {
      const response = await route.fetch();
      const report = await response.json();
      const [point] = report?.points ?? [];
      if (point) {
        point.quotes = Array.from({ length: 11 }, (_, index) => ({
          ...point.quotes[0],
          text: `Move region ${index + 1} to Postgres.`,
        }));
      }
      await route.fulfill({ response, json: report });
    });
    await findDifferences(page);
    for (let index = 0; index < 11; index += 1) {
      await page.getByRole('switch', { name: 'Add the quote' }).nth(index).click();
    }
    await captureScreen(page, 'differences-tray-full');
  });

  test('differences that fail to load', async ({ page }) => {
    await failRequests(page, '**/differences');
    await page.getByRole('radio', { name: 'Differences' }).click();
    await expect(page.getByText('Couldn’t load the differences')).toBeVisible();
    await captureScreen(page, 'differences-error');
  });

  test('differences that are outdated', async ({ page }) => {
    await page.route('**/differences', async (route) => {
      const response = await route.fetch();
      const report = await response.json();
      await route.fulfill({ response, json: report && { ...report, messageIds: [] } });
    });
    await findDifferences(page);
    await captureScreen(page, 'differences-outdated');
  });

  test('differences that fail to update', async ({ page }) => {
    await page.route('**/differences', async (route) => {
      const response = await route.fetch();
      const report = await response.json();
      const failedReport = { ...report, state: 'failed', errorCode: 'model_busy' };
      await route.fulfill({ response, json: report?.state === 'done' ? failedReport : report });
    });
    await findDifferences(page);
    await expect(page.getByText('Couldn’t update the differences')).toBeVisible();
    await captureScreen(page, 'differences-update-failed');
  });

  test('differences running and failed', async ({ page }) => {
    const report = { state: 'running', errorCode: null, points: [] };
    await page.route('**/differences', async (route) =>
      route.fulfill({ response: await route.fetch(), json: report }),
    );
    await page.getByRole('radio', { name: 'Differences' }).click();
    await captureScreen(page, 'differences-running');
    Object.assign(report, { state: 'failed', errorCode: 'model_busy' });
    await expect(page.getByText('Couldn’t find the differences')).toBeVisible();
    await captureScreen(page, 'differences-failed');
  });
});
