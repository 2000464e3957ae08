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

test('a preview writes a formula with symbols', () => {
  const reply = createAnswer('GPT', { content: 'You need $n \\approx 16$ users.' });

  expect(getMessagePreview(reply)).toBe('You need n ≈ 16 users.');
});
