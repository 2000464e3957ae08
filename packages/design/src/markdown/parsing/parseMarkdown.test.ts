import type { Block } from './nodes';
import { createIncrementalParser, parseMarkdown } from './parseMarkdown';
import * as tokenizer from './tokenizer';

const RICH_SOURCE = `# Choosing a database

**Start with Postgres.** It is *boring*, ~~slow~~ and \`ACID\`.[^1] See [the docs](https://example.com/a).

1. First step
   - nested **bold** item
   - another

   \`\`\`sql
   SELECT 1;
   \`\`\`
1. Second step
1. Third step

- [x] Done
- [ ] To do

> A quote
> on two lines

Costs:
| Option | Cost |
|:--|--:|
| **Postgres** | low |
| DynamoDB | high |
| SQLite | none |
| Redis | low<br>in memory |
| MySQL | low |

Inline $x^2 + y$ and \\(a_i\\), then:

$$
\\frac{a}{b}
$$

\\[ c = d \\]

Hence:
\\begin{align*}
a &= b
\\end{align*}

With \\begin{pmatrix} 1 \\end{pmatrix} inline.

---

\`\`\`python
def main():


    total = 1
    return total

\`\`\`
The end.`;

function getPrefixes(source: string, step = 1) {
  const prefixCount = Math.ceil(source.length / step);
  return Array.from({ length: prefixCount }, (_, index) => source.slice(0, (index + 1) * step));
}

function parseAsStream(source: string, step = 1) {
  const parseBlocks = createIncrementalParser();
  getPrefixes(source, step).forEach((prefix) => parseBlocks(prefix, true));
  return parseBlocks(source, false);
}

function expectPrefixesToMatchSingleParses(source: string) {
  const parseBlocks = createIncrementalParser();
  for (const prefix of getPrefixes(source)) {
    expect(parseBlocks(prefix, true)).toEqual(createIncrementalParser()(prefix, true));
  }
}

function getVisibleText(blocks: Block[]): string {
  const texts = blocks.flatMap((block) => {
    if ('children' in block) {
      return getVisibleText(block.children);
    }
    if ('code' in block) {
      return block.code;
    }
    if (!('rows' in block || 'spans' in block)) {
      return [];
    }
    const spans = 'rows' in block ? block.rows.flat(2) : block.spans;
    return spans.map((span) => (span.type === 'text' ? span.text : ''));
  });
  return texts.join('').replace(/\s/g, '');
}

describe('blocks', () => {
  test('reads a fence whose language has punctuation', () => {
    expect(parseMarkdown('```c++\nint x;\n```')).toEqual([
      { type: 'code', language: 'c++', code: 'int x;' },
    ]);
  });

  test('reads an unclosed fence as code', () => {
    expect(parseMarkdown('```js\nlet a = **b')).toEqual([
      { type: 'code', language: 'js', code: 'let a = **b' },
    ]);
  });

  test('numbers list items from the first number', () => {
    expect(parseMarkdown('3. a\n3. b')).toMatchObject([{ ordinal: 3 }, { ordinal: 4 }]);
  });

  test('reads the state of task items', () => {
    expect(parseMarkdown('- [x] a\n- [ ] b\n- c')).toMatchObject([
      { isChecked: true },
      { isChecked: false },
      { isChecked: null },
    ]);
  });

  test('reads a display formula whose lines resemble Markdown', () => {
    expect(parseMarkdown('So:\n\\[\na\n=\n- b\n\\]')[1]).toEqual({
      type: 'formula',
      tex: 'a\n=\n- b',
    });
  });

  test('reads a display formula that has a blank line', () => {
    expect(parseMarkdown('\\[\na\n\n= b\n\\]')).toEqual([{ type: 'formula', tex: 'a\n\n= b' }]);
  });

  test('reads a maths environment without delimiters', () => {
    const tex = '\\begin{align*}\na &= b\n+ c\n\\end{align*}';

    expect(parseMarkdown(`So:\n${tex}`)[1]).toEqual({ type: 'formula', tex });
  });

  test('reads an environment as part of a formula that opens on the line before', () => {
    const blocks = parseMarkdown('So $$\n\\begin{aligned}\na &= b\n\\end{aligned}\n$$');

    expect(getVisibleText(blocks)).toBe('So');
  });

  test('keeps an environment that is not maths as text', () => {
    expect(getVisibleText(parseMarkdown('\\begin{itemize}\n\\end{itemize}'))).toContain('itemize');
  });

  test.each([
    ['a<br>b<BR />c', 'a\nb\nc'],
    ['`<br>`', '<br>'],
  ])('reads the table cell %s', (cell, expectedText) => {
    const [table] = parseMarkdown(`| A |\n|-|\n| ${cell} |`);

    expect(table.rows[1][0].map((span) => span.text).join('')).toBe(expectedText);
  });

  test('keeps the text after an unclosed display formula', () => {
    expect(getVisibleText(parseMarkdown('$$ x\n\nNext'))).toBe('$$xNext');
  });

  test('keeps a footnote definition visible', () => {
    expect(getVisibleText(parseMarkdown('[^1]: Knuth'))).toContain('Knuth');
  });
});

describe('streaming', () => {
  test.each([1, 3, 17, 200])('matches a single parse after chunks of %i characters', (step) => {
    expect(parseAsStream(RICH_SOURCE, step)).toEqual(parseMarkdown(RICH_SOURCE));
  });

  test('matches a single parse with Windows line ends', () => {
    const source = RICH_SOURCE.replaceAll('\n', '\r\n');

    expect(parseAsStream(source)).toEqual(parseMarkdown(RICH_SOURCE));
  });

  test.each([
    ['numbered children', '2. Top\n   1. a\n   2. b\n   3. c\n2. Next'],
    ['children with one number', '- Top\n  1. a\n  1. b\n  1. c'],
    ['three levels', '- [x] Top\n  - a\n    - b\n    - c\n  - d\nlazy line\n\nEnd'],
    ['paragraphs and a table', '*   Top\n\n    a\n\n    | A |\n    |-|\n    | b |\n\n    c'],
  ])('matches a single parse of a list item with %s', (_name, source) => {
    expect(parseAsStream(source)).toEqual(parseMarkdown(source));
  });

  test.each([
    ['a formula that never closes', 'So:\n$$ x'],
    ['a formula that text follows on its line', 'So:\n$$x$$ holds'],
    ['a quote that ends inside a formula', '> $$ x\n\nNext'],
    ['an indented formula under a quote', '> So\n      $$ x'],
    ['a quote with several children', '> One\n>\n> 1. a\n> 2. b\n>\n> Two\nlazy line\n\n> Next'],
    ['a carriage return as a line end', 'One\r***two***'],
  ])('matches a single parse of %s', (_name, source) => {
    expect(parseAsStream(source)).toEqual(parseMarkdown(source));
  });

  test('reuses the children of a list item before its last one', () => {
    const parseBlocks = createIncrementalParser();
    const [item] = parseBlocks('- Top\n  - one\n  - tw', true);

    expect(parseBlocks('- Top\n  - one\n  - two', true)[0].children[1]).toBe(item.children[1]);
  });

  test.each([
    ['quote', '> One\n>\n> Two'],
    ['list item', '- One\n\n  Two'],
  ])('reuses the paragraphs of a %s before its last one', (_name, source) => {
    const parseBlocks = createIncrementalParser();
    const [block] = parseBlocks(source, true);

    expect(parseBlocks(`${source} more`, true)[0].children[0]).toBe(block.children[0]);
  });

  test('reuses a formula that only another formula follows', () => {
    const parseBlocks = createIncrementalParser();
    const [formula] = parseBlocks('$$ x $$\n\n$$ y', true);

    expect(parseBlocks('$$ x $$\n\n$$ y + z', true)[0]).toBe(formula);
  });

  test('never shows the syntax of half-written Markdown', () => {
    const parseBlocks = createIncrementalParser();

    for (const prefix of getPrefixes(RICH_SOURCE)) {
      expect(getVisibleText(parseBlocks(prefix, true))).not.toMatch(/[*`~#|$\\[\]^<>]/);
    }
  });

  test.each([
    ['这是**“重点”**内容', '这是“重点”内容'],
    ['**注意。**Postgres', '注意。Postgres'],
    ['**注意。**这是**重点', '注意。这是重点'],
  ])('shows no emphasis markers beside CJK punctuation in %s', (source, expectedText) => {
    expect(getVisibleText(createIncrementalParser()(source, true))).toBe(expectedText);
  });

  test.each(['*', '**', '~~', '`'])('withholds an opening %s after CJK text', (marker) => {
    expect(getVisibleText(createIncrementalParser()(`这是${marker}`, true))).toBe('这是');
  });

  test('withholds the backslash of an escape that is withheld', () => {
    expect(getVisibleText(createIncrementalParser()('Pay \\$', true))).toBe('Pay');
  });

  test.each([
    ['Plans cost $5-$10/month ($', 'Plans cost $5-$10/month ('],
    ['It is $5-$10 per unit ($\\frac{a}{', 'It is $5-$10 per unit ('],
  ])('withholds a formula that starts after a price range: %s', (source, text) => {
    expect(createIncrementalParser()(source, true)).toMatchObject([
      { spans: [{ type: 'text', text }] },
    ]);
  });

  test('shows a backslash at the end of unclosed code', () => {
    expect(getVisibleText(createIncrementalParser()('Use `\\', true))).toBe('Use\\');
  });

  test('never withdraws text that it has shown', () => {
    const parseBlocks = createIncrementalParser();
    let previousText = '';

    for (const prefix of getPrefixes(RICH_SOURCE)) {
      const text = getVisibleText(parseBlocks(prefix, true));
      expect(text.slice(0, previousText.length)).toBe(previousText);
      previousText = text;
    }
  });

  test('does not turn a paragraph into a heading when a list starts under it', () => {
    expect(createIncrementalParser()('Options:\n-', true)).toMatchObject([{ type: 'paragraph' }]);
  });

  test('reuses the blocks before the last one', () => {
    const parseBlocks = createIncrementalParser();
    const [firstItem] = parseBlocks('- one\n- tw', true);

    expect(parseBlocks('- one\n- two', true)[0]).toBe(firstItem);
  });

  test('starts again when the text is replaced', () => {
    const parseBlocks = createIncrementalParser();
    parseBlocks('1. one\n2. two', true);

    expect(parseBlocks('5. five', true)).toEqual(parseMarkdown('5. five'));
  });

  test('shows withheld text when the stream ends', () => {
    expect(getVisibleText(parseAsStream('The answer:\n\n42'))).toBe('Theanswer:42');
  });

  test('keeps the end of a paragraph that a divider follows', () => {
    expect(getVisibleText(parseAsStream('See items[0]\n\n---\n\nNext'))).toBe('Seeitems[0]Next');
  });

  test('resolves a link whose definition arrives last', () => {
    const [paragraph] = parseAsStream('[docs][1]\n\nMore\n\n[1]: https://example.com/');

    expect(paragraph).toMatchObject({ spans: [{ text: 'docs', url: 'https://example.com/' }] });
  });

  test('resolves a link whose definition arrives as the stream ends', () => {
    const source = '[docs][1]\n\nMore';
    const parseBlocks = createIncrementalParser();
    parseBlocks(source, true);

    const [paragraph] = parseBlocks(`${source}\n\n[1]: https://example.com/`, false);

    expect(paragraph).toMatchObject({ spans: [{ text: 'docs', url: 'https://example.com/' }] });
  });
});

describe('streaming a nested block', () => {
  const CODE = '```js\na\n\n  b\nc\nd\n```\nAfter';
  const TABLE = '| A |\n|-|\n| a |\n| b |\n| c |\n| d |';

  afterEach(() => jest.restoreAllMocks());

  function indentLines(text: string, indentation: string) {
    return text.replaceAll('\n', `\n${indentation}`);
  }

  test.each([
    ['code in a numbered step', `1. One\n1. Two\n   ${indentLines(CODE, '   ')}\n1. Three`],
    ['code in a nested item', `*   Top\n    *   Inner\n        ${indentLines(CODE, '        ')}`],
    ['code on the line of a list marker', `- ${indentLines(CODE, '  ')}`],
    ['code in a quoted item', `> - ${indentLines(CODE, '>   ')}`],
    ['code in a quoted item with no space', `>- ${indentLines(CODE, '>   ')}`],
    ['code that its item leaves unclosed', '- Top\n  ```\n  a\n  b\n  c\n  d\n- Next'],
    ['a table in an item', `- Top\n\n  ${indentLines(TABLE, '  ')}`],
  ])('matches a single parse at each character, with %s', (_name, source) => {
    expectPrefixesToMatchSingleParses(source);
  });

  test('does not tokenize the earlier lines of a code block again', () => {
    const source = '1. Top\n   - Inner\n     ```\n     first\n     second\n     third';
    const parseBlocks = createIncrementalParser();
    parseBlocks(source, true);
    const tokenizeBlocks = jest.spyOn(tokenizer, 'tokenizeBlocks');

    parseBlocks(`${source} line`, true);

    expect(tokenizeBlocks.mock.lastCall[0]).not.toContain('first');
  });
});

describe('streaming a long paragraph', () => {
  const WORDS = 'some more words '.repeat(15);
  const MANY_WORDS = WORDS.repeat(9);

  test.each([
    ['words', `**First** ${WORDS}`],
    ['CJK text', `**首先。**${'一个主库，就能处理订单。'.repeat(20)}`],
    ['several prices', `**First** $5 and ${WORDS}or $6, `],
    ['price ranges', `**First** $5-$10, 5~10 and ${WORDS}or $6-$`],
    ['backslashes', `**First** C:\\Data and ${WORDS}`],
    ['many words after a*b', `**First** a*b and ${MANY_WORDS}`],
    ['many words after *args', `**First** *args and ${MANY_WORDS}`],
    ['literal markers', `**First** $5, 2 * 3, snake_case, [1] and ${WORDS}`],
  ])('reuses the first span of a paragraph of %s', (_name, source) => {
    const parseBlocks = createIncrementalParser();
    parseBlocks(source, true);
    const [paragraph] = parseBlocks(`${source}a`, true);

    expect(parseBlocks(`${source}ab`, true)[0].spans[0]).toBe(paragraph.spans[0]);
  });

  test.each([
    ['inline syntax', '**A b** and `c d`, [e f](https://example.com) or $x + y$.[^1] '.repeat(6)],
    ['line breaks', `${WORDS}\n${WORDS} \n${WORDS}`],
    ['a list item in a quote', `> 1. ${WORDS}\n>    ${WORDS}\n> 2. ${WORDS}`],
    ['an asterisk in a formula', `$a*b$ ${WORDS}数*据`],
    ['price ranges and backslashes', `$5-$10, $5 ${WORDS}C:\\Data\\ and **$6**-$7 ${WORDS}`],
    ['a task', `- [x] ${WORDS}`],
    ['a footnote', `[^1]: ${WORDS}\n${WORDS}`],
    ['a following paragraph', `${WORDS}\n\n${WORDS}`],
  ])('matches a single parse at each character, with %s', (_name, source) => {
    expectPrefixesToMatchSingleParses(source);
  });

  test.each([
    ['bold', `A **${WORDS}end** b`],
    ['italics that open within a word', `A*b ${WORDS}end*s b`],
    ['code', `A \`${WORDS}end\` b`],
    ['a link', `A [${WORDS}](https://example.com) b`],
    ['a formula in brackets', `A \\(${WORDS}\\) b`],
    ['a formula that starts like a price', `A $5 = ${WORDS}x$ b`],
    ['a heading', `${WORDS}\n===\n`],
    ['a table', `A | ${WORDS}\n-|-\nb | c`],
  ])('matches a single parse when earlier text becomes %s', (_name, source) => {
    expectPrefixesToMatchSingleParses(source);
  });

  test.each(['*args', '**kwargs', '_name', '[0, 1)'])(
    'shows %s as text once it has been open for 2,000 characters',
    (text) => {
      const source = `Pass ${text} ${MANY_WORDS}`;
      const parseBlocks = createIncrementalParser();
      parseBlocks(source, true);

      expect(parseBlocks(`${source}end`, true)).toEqual(parseMarkdown(`${source}end`));
    },
  );

  test('pairs backticks if one code span is 2,000 characters before an open one', () => {
    const start = `${'Run `npm run dev` '.padEnd(2000, WORDS)} \`npm run`;
    const source = `${start} test\` and \`npm ci\` now`;
    const parseBlocks = createIncrementalParser();
    parseBlocks(start, true);

    expect(parseBlocks(source, true)).toEqual(parseMarkdown(source));
  });

  test('pairs markers that are further apart when the paragraph ends', () => {
    const start = `A *${MANY_WORDS}`;
    const source = `${start}end* b\n\nNext`;
    const parseBlocks = createIncrementalParser();
    parseBlocks(start, true);

    expect(parseBlocks(source, true)).toEqual(parseMarkdown(source));
  });

  test('starts again when the text is replaced', () => {
    const parseBlocks = createIncrementalParser();
    parseBlocks(`Old ${WORDS}`, true);

    expect(parseBlocks(`New ${WORDS}`, true)).toEqual(parseMarkdown(`New ${WORDS}`));
  });
});
