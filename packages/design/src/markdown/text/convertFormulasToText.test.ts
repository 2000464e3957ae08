import { convertFormulasToText } from './convertFormulasToText';

test.each([
  ['A medium effect, $d = 0.5$, needs more', 'A medium effect, d = 0.5, needs more'],
  [String.raw`$$n \approx \frac{16}{d^2}$$`, 'n ≈ 16/d^2'],
  [String.raw`\(\frac{-b \pm \sqrt{b^2 - 4ac}}{2a}\)`, '(-b ± √(b^2 - 4ac))/(2a)'],
  [String.raw`$\left(1 + \alpha\right)^{n} \to \infty$`, '(1 + α)^n → ∞'],
  [String.raw`$\sin x \leq 5\,\text{kJ}$`, 'sin x ≤ 5 kJ'],
  [String.raw`$\{1, 2\}$ and $80\%$`, '{1, 2} and 80%'],
])('converts %s', (preview, expectedText) => {
  expect(convertFormulasToText(preview)).toBe(expectedText);
});

test.each([
  'Plans cost $5-$10, or R$ 12 with the…',
  'Set $HOME/$USER in __init__.py',
  String.raw`Open C:\Users &amp; <b>`,
])('leaves %s unchanged', (preview) => {
  expect(convertFormulasToText(preview)).toBe(preview);
});

test('drops a formula that the end of the preview truncates', () => {
  expect(convertFormulasToText(String.raw`It needs $$n \approx…`)).toBe('It needs …');
});
