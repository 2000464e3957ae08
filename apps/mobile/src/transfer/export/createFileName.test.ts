import { createFileName } from './createFileName';

test.each([
  ['A/B test: which one?', 'A B test which one.md'],
  ['???', 'Chat.md'],
  ['🍵'.repeat(80), `${'🍵'.repeat(50)}.md`],
])('the title %s becomes a valid file name', (title, expected) => {
  expect(createFileName(title, 'md')).toBe(expected);
});
