import { parseSpans } from './parseSpans';

function getFormulas(source: string) {
  return parseSpans(source).flatMap((span) => (span.type === 'formula' ? [span.tex] : []));
}

describe('formulas', () => {
  test('finds two prices and two formulas in one line', () => {
    expect(parseSpans('**$1.50** or R$ 12,29; $x^2$; \\(y\\)')).toEqual([
      { type: 'text', text: '$1.50', isBold: true },
      { type: 'text', text: ' or R$ 12,29; ' },
      { type: 'formula', tex: 'x^2', isDisplay: false },
      { type: 'text', text: '; ' },
      { type: 'formula', tex: 'y', isDisplay: false },
    ]);
  });

  test.each([
    'From $5-$10 a month',
    'It costs $20 now and $30 later',
    'US$5 or CA$7',
    'Either 5$ or 10$',
    'Entre 5 $ et 10 $ par mois',
    '价格是$5，另一个是10$。',
    'Set $HOME/$USER and ${PATH}:${EXTRA}',
    'Prices: $ (cheap), $$ (moderate), $$$ (expensive)',
    'Pay $5 through `pay$`',
    'Escaped: \\$x\\$',
    'As shown in \\[1\\]',
  ])('finds no formula in %s', (source) => {
    expect(getFormulas(source)).toEqual([]);
  });

  test.each([
    ['So $2x + 1$ is odd', '2x + 1'],
    ['The $n$th term', 'n'],
    ['Padded \\( a + b \\) works', 'a + b'],
    ['Padded $ a^2 $ works', 'a^2'],
    ['设$x$为实数', 'x'],
    ['Total $\\$5 \\times n$', '\\$5 \\times n'],
    ['Hence $$E = mc^2$$.', 'E = mc^2'],
    ['Not emphasis: $a_i * b_j * c$', 'a_i * b_j * c'],
  ])('finds the formula in %s', (source, expectedTex) => {
    expect(getFormulas(source)).toEqual([expectedTex]);
  });
});

test('closes bold text after CJK punctuation', () => {
  expect(parseSpans('**注意：**正文')).toEqual([
    { type: 'text', text: '注意：', isBold: true },
    { type: 'text', text: '正文' },
  ]);
});

test('keeps HTML as text', () => {
  const source = '<b onclick="run()">bold</b>';

  expect(parseSpans(source)).toEqual([{ type: 'text', text: source }]);
});

describe('links', () => {
  test.each(['https://example.com/a', 'http://example.com/', 'mailto:team@example.com'])(
    'links to %s',
    (url) => {
      expect(parseSpans(`[label](${url})`)).toEqual([{ type: 'text', text: 'label', url }]);
    },
  );

  test.each(['javascript:run()', 'tel:5550100', 'branchlight://settings', '/relative'])(
    'does not link to %s',
    (url) => {
      expect(parseSpans(`[label](${url})`)).not.toContainEqual(
        expect.objectContaining({ url: expect.any(String) }),
      );
    },
  );

  test('does not mistake a file name for an address', () => {
    expect(parseSpans('Edit main.py')).toEqual([{ type: 'text', text: 'Edit main.py' }]);
  });

  test('turns an image into a link', () => {
    expect(parseSpans('![Chart](https://example.com/chart.png)')).toEqual([
      { type: 'text', text: 'Image: Chart', url: 'https://example.com/chart.png' },
    ]);
  });
});

test('finds citations outside code only', () => {
  expect(parseSpans('`[^1]`[^2][^3]')).toEqual([
    { type: 'text', text: '[^1]', isCode: true },
    { type: 'citation', citationNumber: 2 },
    { type: 'citation', citationNumber: 3 },
  ]);
});
