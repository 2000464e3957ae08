import { render, screen } from '@testing-library/react-native';

import { ContextList } from './ContextList';

function createTurn(preview, fields = {}) {
  return { messageId: preview, role: 'user', preview, tokenCount: 5, isTrimmed: false, ...fields };
}

function renderPreview(fields) {
  const preview = {
    modelLabel: 'Claude Sonnet',
    persona: null,
    memoryItems: [],
    messages: [],
    files: [],
    tokenCount: 900,
    maxInputTokens: 1000,
    trimmedMessageCount: 0,
    ...fields,
  };
  render(<ContextList preview={preview} />);
}

test('trimmed turns and files are marked as left out', async () => {
  renderPreview({
    messages: [createTurn('Oldest', { isTrimmed: true }), createTurn('Newest')],
    files: [{ fileName: 'report.pdf', tokenCount: 800, isTrimmed: true }],
    trimmedMessageCount: 1,
  });

  expect(await screen.findByText('1 older message will be left out')).toBeOnTheScreen();
  expect(screen.getByText('report.pdf')).toBeOnTheScreen();
  expect(screen.getAllByText('Left out')).toHaveLength(2);
});

test('only the last unsaved turn is called the draft', async () => {
  renderPreview({
    messages: [
      createTurn('Merge instructions', { messageId: null }),
      createTurn('Merged reply', { role: 'assistant' }),
      createTurn('Shorter', { messageId: null }),
    ],
  });

  expect(await screen.findAllByText('Your draft')).toHaveLength(1);
});

test('an image request shows no token limit', async () => {
  renderPreview({ tokenCount: 0, maxInputTokens: 0 });

  expect(await screen.findByText(/from your description alone/)).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen();
});
