import { captureScreen } from '../support/captureScreen';
import {
  openNewChat,
  selectMessageAction,
  submitPrompt,
  waitForReply,
} from '../support/chatActions';
import { test } from '../support/fixtures';
import { pressDialogButton } from '../support/navigation';

test.use({ hasConsent: false });

test('Consent and Report', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
  await submitPrompt(page, 'Should we rent or buy?');
  await captureScreen(page, 'consent');
  await pressDialogButton(page, 'Agree and continue');
  await selectMessageAction(page, await waitForReply(page), 'Report');
  await captureScreen(page, 'report');
});
