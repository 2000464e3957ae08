import { mayHaveFormula } from './mayHaveFormula';

test.each(['$2x$', '$$x$$', '\\(x\\)', '\\[x\\]', '\\begin{cases}x\\end{cases}'])(
  '%s may have a formula',
  (text) => {
    expect(mayHaveFormula(text)).toBe(true);
  },
);

test('prices are not a formula', () => {
  expect(mayHaveFormula('From $5 to $10')).toBe(false);
});
