import { fireEvent, screen } from '@testing-library/react-native';

import { createAnswer, createComparisonApp } from '../../../test/comparisonFixtures';
import { CONVERSATION_ID } from '../../../test/conversationFixtures';
import { pressButton } from '../../../test/renderConversation';
import { renderRoute } from '../../../test/renderRoute';

async function renderPicker(content: string) {
  const app = await createComparisonApp([createAnswer('Alpha', { content })]);
  renderRoute(app, 'ExcerptPicker', { conversationId: CONVERSATION_ID, messageId: 'alpha' });
  await screen.findAllByRole('checkbox');
}

function getAddButton() {
  return screen.getByRole('button', { name: 'Add to merge tray' });
}

test('requires a selection', async () => {
  await renderPicker('First\n\nSecond');

  expect(getAddButton()).toBeDisabled();
});

test('selects a message of one paragraph from the start', async () => {
  await renderPicker('Only paragraph');

  expect(screen.getByRole('checkbox')).toBeChecked();
});

test('narrows a paragraph to a sentence', async () => {
  await renderPicker('Keep me. Drop me.');

  await pressButton('Pick sentences');
  fireEvent.press(screen.getByRole('checkbox', { name: /Drop me/ }));

  expect(screen.getByText('8 of 4,000 characters')).toBeOnTheScreen();
});

test('narrows code that is over the limit to a section', async () => {
  await renderPicker(`~~~\n${'a'.repeat(3000)}\n\n${'b'.repeat(3000)}\n~~~`);

  await pressButton('Pick sections');
  fireEvent.press(await screen.findByRole('checkbox', { name: /bbb/ }));

  expect(getAddButton()).toBeEnabled();
});

test('accepts 4,000 characters, counting an emoji as one', async () => {
  await renderPicker('😀'.repeat(4000));

  expect(getAddButton()).toBeEnabled();
});

test('refuses 4,001 characters and says what to do', async () => {
  await renderPicker('a'.repeat(4001));

  expect(getAddButton()).toBeDisabled();
  expect(screen.getByText(/^4,001 of 4,000 characters. Select less/)).toBeOnTheScreen();
});
