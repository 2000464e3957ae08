import { captureScreen } from '../support/captureScreen';
import { openNewChat } from '../support/chatActions';
import { test } from '../support/fixtures';
import { pressButton } from '../support/navigation';

for (const microphone of ['granted', 'denied']) {
  test(`microphone ${microphone}`, async ({ page, openApp }) => {
    await openApp({ microphone });
    await openNewChat(page);
    await pressButton(page, 'Dictate');
    await captureScreen(page, `dictation-${microphone}`);
  });
}
