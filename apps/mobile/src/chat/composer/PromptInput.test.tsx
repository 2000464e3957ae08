import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, TextInput } from 'react-native';

import { createMessageChain, createReply } from '../../../test/conversationFixtures';
import { pressButton, renderConversation, submitPrompt } from '../../../test/renderConversation';

const MESSAGES = createMessageChain(2);

const getInput = () => screen.getByLabelText('Message');

async function restartApp({ storage, services }) {
  screen.unmount();
  await storage.close();
  await renderConversation(MESSAGES, { services });
}

test('Send is disabled while the text is blank', async () => {
  await renderConversation(MESSAGES);

  fireEvent.changeText(getInput(), ' \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a prompt appears before the server answers', async () => {
  const { streams } = await renderConversation(MESSAGES);

  await submitPrompt('And the cost?');
  await streams.takeRequest();

  expect(screen.getByText('And the cost?')).toBeVisible();
  expect(getInput()).toHaveDisplayValue('');
});

test('a prompt is sent under the active leaf, to Auto', async () => {
  const { streams } = await renderConversation(MESSAGES);

  await submitPrompt('And the cost?');

  expect((await streams.takeRequest()).body).toMatchObject({
    parentId: 'message-2',
    prompt: { content: 'And the cost?' },
    replies: [{ modelId: null }],
    startsBranch: false,
  });
});

test('after a branch switch, a prompt is sent under the new leaf', async () => {
  const sibling = createReply('sibling', 'message-1', { branchId: 'side' });
  const { streams } = await renderConversation([...MESSAGES, sibling]);
  await pressButton('Previous branch');
  await screen.findByText('Text of message-2');

  await submitPrompt('And the cost?');

  expect((await streams.takeRequest()).body).toMatchObject({ parentId: 'message-2' });
});

test('an accepted prompt is shown once', async () => {
  const { streams, acceptRequest } = await renderConversation(MESSAGES);
  await submitPrompt('And the cost?');

  await acceptRequest(await streams.takeRequest());

  await waitFor(() => expect(screen.getByRole('button', { name: 'Stop' })).toBeEnabled());
  expect(screen.getAllByText('And the cost?')).toHaveLength(1);
});

test('a refused prompt returns to the composer, before the text typed since', async () => {
  const { streams } = await renderConversation(MESSAGES);
  await submitPrompt('And the cost?');
  const request = await streams.takeRequest();
  fireEvent.changeText(getInput(), 'In euros');

  await request.refuseRequest(402, 'insufficient_credits');

  await waitFor(() => expect(getInput()).toHaveDisplayValue('And the cost?\n\nIn euros'));
  expect(screen.queryByText('And the cost?')).toBeNull();
});

test('a request whose response is lost is repeated with the same ids', async () => {
  const { streams } = await renderConversation(MESSAGES);
  await submitPrompt('And the cost?');
  const request = await streams.takeRequest();

  await request.dropConnection();

  expect((await streams.takeRequest()).body).toEqual(request.body);
});

test('a prompt that cannot be sent returns to the composer with an error', async () => {
  const { streams } = await renderConversation(MESSAGES);
  await submitPrompt('And the cost?');

  await (await streams.takeRequest()).dropConnection();
  await (await streams.takeRequest()).dropConnection();

  await waitFor(() => expect(getInput()).toHaveDisplayValue('And the cost?'));
  expect(screen.getByText(/Can’t reach Branchlight/)).toBeOnTheScreen();
});

test('a draft survives a restart', async () => {
  const app = await renderConversation(MESSAGES);
  fireEvent.changeText(getInput(), 'Half a thought');

  await restartApp(app);

  expect(getInput()).toHaveDisplayValue('Half a thought');
});

test('a prompt that was not accepted before a restart returns to the composer', async () => {
  const app = await renderConversation(MESSAGES);
  await submitPrompt('And the cost?');
  await app.streams.takeRequest();

  await restartApp(app);

  expect(getInput()).toHaveDisplayValue('And the cost?');
});

test('the composer is disabled while offline', async () => {
  const { services } = await renderConversation(MESSAGES);
  fireEvent.changeText(getInput(), 'And the cost?');

  act(() => services.network.setConnected(false));

  expect(getInput()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('hiding the keyboard blurs the input only on Android, which would reopen it on return', async () => {
  await renderConversation(MESSAGES);
  const { blur } = screen.UNSAFE_getAllByType(TextInput).at(-1).instance;
  blur.mockClear();

  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));

  expect(blur).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a prompt past the length limit is explained and cannot be sent', async () => {
  await renderConversation(MESSAGES);

  fireEvent.changeText(getInput(), 'a'.repeat(200_001));

  expect(screen.getByText('Over 200,000 characters')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the image toggle applies to one prompt', async () => {
  const { streams, acceptRequest } = await renderConversation(MESSAGES);
  fireEvent.press(screen.getByRole('switch'));
  await submitPrompt('A lighthouse at dusk');
  const request = await streams.takeRequest();

  await acceptRequest(request);

  expect(request.body.generatesImage).toBe(true);
  await waitFor(() => expect(screen.getByRole('switch')).not.toBeChecked());
});
