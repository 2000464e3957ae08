import { createAnswer } from '../../test/comparisonFixtures';
import { getMessagePreview } from './messageText';

test('a preview separates a heading and list items with dots', () => {
  const reply = createAnswer('GPT', { content: '## Plan\n\n- Copy the rows\n- Switch over\n' });

  expect(getMessagePreview(reply)).toBe('Plan · Copy the rows · Switch over');
});

test('a preview joins punctuated paragraphs with a space', () => {
  const reply = createAnswer('GPT', { content: 'Use Postgres.\n\nIt scales.' });

  expect(getMessagePreview(reply)).toBe('Use Postgres. It scales.');
});
