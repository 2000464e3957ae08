import { getButton, getPromptInput, openNewChat } from './support/chatActions';
import { expect, test } from './support/fixtures';

test('a denied microphone shows the Settings hint and starts no recording', async ({
  page,
  openApp,
}) => {
  await openApp({ microphone: 'denied' });
  await openNewChat(page);

  await getButton(page, 'Dictate').click();

  await expect(getButton(page, 'Enable microphone in Settings')).toBeVisible();
  await expect(page.getByText('Listening…')).toBeHidden();
  await expect(getPromptInput(page)).toHaveValue('');
});

test('dictation continues the typed draft', async ({ page, openApp }) => {
  await openApp();
  await openNewChat(page);
  await getPromptInput(page).fill('One question.');

  await getButton(page, 'Dictate').click();

  await expect(getPromptInput(page)).toHaveValue(/^One question\. Should we use .* system\?$/);
});
