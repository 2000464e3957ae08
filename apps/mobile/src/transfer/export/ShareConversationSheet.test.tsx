import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { createMessageChain, createMessagePage } from '../../../test/conversationFixtures';
import { createTestApp } from '../../../test/createTestApp';
import { ShareConversationSheet } from './ShareConversationSheet';

const page = createMessagePage(createMessageChain(2));

function OpenSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <ShareConversationSheet
      conversation={page.conversation}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    />
  );
}

async function renderSheet() {
  const app = await createTestApp();
  app.apiMock.onGet(/messages$/).reply(200, page);
  app.render(<OpenSheet />);
  await screen.findByText(/A Markdown file/);
  return app;
}

async function selectAction(name) {
  await userEvent.press(screen.getByRole('button', { name }));
}

test('a downloaded branch can be shared offline', async () => {
  const { services } = await renderSheet();
  await act(async () => services.network.setConnected(false));

  await selectAction(/Share this branch/);

  await waitFor(() =>
    expect(services.sharing.shareTextFile).toHaveBeenCalledWith({
      name: 'Database for orders.md',
      mimeType: 'text/markdown',
      text: expect.stringContaining('Text of message-2'),
    }),
  );
});

test('the branch can be copied', async () => {
  const { services } = await renderSheet();

  await selectAction(/Copy this branch/);

  await screen.findByText('Branch copied');
  expect(services.clipboard.copyText).toHaveBeenCalledWith(expect.stringContaining('## You'));
});

test('a failed export is reported', async () => {
  const { services } = await renderSheet();
  services.sharing.shareRemoteFile.mockRejectedValue(new Error('GET returned status 503'));

  await selectAction(/Export the whole chat/);

  expect(await screen.findByText('Couldn’t export')).toBeOnTheScreen();
});
