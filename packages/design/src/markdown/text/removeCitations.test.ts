import { removeCitations } from './removeCitations';

test('removes citations with the space before them', () => {
  expect(removeCitations('One. [^1] Two.[^2][^10]\n')).toBe('One. Two.\n');
});

test.each(['Use `[^1]` here', '```\n[^1]\n```', '- item\n\n  ~~~\n  [^1]\n\n  [^2]', '    [^1]'])(
  'leaves the code in %j unchanged',
  (markdown) => {
    expect(removeCitations(markdown)).toBe(markdown);
  },
);
