import { typesetFormula } from './typesetFormula';

test.each([
  'x^2',
  '\\begin{pmatrix} a & b \\\\ c & d \\end{pmatrix}',
  '\\begin{align} a &= b \\\\ c &= d \\end{align}',
  '\\boxed{\\text{cost\\_per\\_write} \\approx \\$5}',
  '\\begin{multline} a + b \\\\ + c \\end{multline}',
  '\\textcolor{red}{x} + {\\color{blue} \\bm{y}}',
  '\\ce{2H2 + O2 -> 2H2O}',
  '90\\degree',
  'E = mc^2 \\tag{1}',
])('gives %s a size', (tex) => {
  const formula = typesetFormula(tex, true);

  expect(formula?.svg).toMatch(/^<svg [^>]*width="[\d.]+ex" height="[\d.]+ex"/);
  expect(formula?.depth).not.toBeNaN();
});

test('returns null for invalid TeX', () => {
  expect(typesetFormula('\\frac{1', true)).toBeNull();
});
