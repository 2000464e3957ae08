import { screen, within } from '@testing-library/react-native';

import { createPrompt, createReply } from '../../../test/conversationFixtures';
import { pressButton, renderConversation } from '../../../test/renderConversation';

function renderReply(overrides) {
  return renderConversation([
    createPrompt('prompt', null),
    createReply('reply', 'prompt', overrides),
  ]);
}

test.each([
  ['its model', {}, 'Claude Sonnet'],
  ['that Auto chose the model', { routedAuto: true }, 'Auto'],
  ['its cost', { creditsCharged: 1 }, '1 credit'],
  ['that a key paid for it', { isKeyPaid: true, creditsCharged: 0 }, 'Your key'],
  ['that the model refused', { finishReason: 'refusal' }, 'The model declined to answer'],
  ['that the balance cut it short', { finishReason: 'credit_limit' }, 'Reply cut short'],
  ['a rate limit', { status: 'failed', errorCode: 'model_busy' }, 'Model busy, retry'],
  ['a timeout', { status: 'failed', errorCode: 'model_timeout' }, 'The model timed out'],
  [
    'the messages and files that were trimmed',
    { trimmedMessageCount: 12, trimmedAttachmentNames: ['report.pdf'] },
    'Context trimmed · 12 older messages, report.pdf left out',
  ],
])('a reply shows %s', async (_description, overrides, expectedText) => {
  await renderReply(overrides);

  expect(
    within(await screen.findByLabelText('Latest reply')).getByText(expectedText),
  ).toBeVisible();
});

test('Continue asks the same model for the rest of a reply that was cut off', async () => {
  const { streams } = await renderReply({ finishReason: 'length' });

  await pressButton('Continue');

  expect((await streams.takeRequest()).body).toMatchObject({
    parentId: 'reply',
    replies: [{ modelId: 'claude-sonnet' }],
  });
});

test('Retry generates a failed reply again under its own id', async () => {
  const { streams } = await renderReply({ status: 'failed', errorCode: 'model_busy' });

  await pressButton('Retry');

  expect((await streams.takeRequest()).url).toBe('http://127.0.0.1/messages/reply/retry');
});

test('"Switch to credits" changes the payment mode and then retries', async () => {
  const { streams, apiMock } = await renderReply({ status: 'failed', errorCode: 'invalid_key' });
  apiMock
    .onPatch('/provider-keys/anthropic', { useKey: false })
    .reply(200, { provider: 'anthropic', useKey: false });

  await pressButton('Switch to credits');

  expect((await streams.takeRequest()).url).toBe('http://127.0.0.1/messages/reply/retry');
});
