import { segmentMarkdown } from './segmentMarkdown';

const SOURCE = `## Plan

**Start with Postgres.** Add a queue later.
1. Create the table

   \`\`\`sql
   SELECT 1;
   \`\`\`
2. Load the data
   - In batches

| A | B |
| --- | --: |
| 1 | 2 |`;

function getFragments(markdown: string) {
  return segmentMarkdown(markdown).segments.flatMap((segment) => segment.fragments);
}

function joinMatchingFragments(pattern: RegExp) {
  const fragments = getFragments(SOURCE).filter((fragment) => pattern.test(fragment.markdown));
  return segmentMarkdown(SOURCE).joinFragments(new Set(fragments.map(({ id }) => id)));
}

test('makes a segment of each paragraph, list item, code block and table', () => {
  expect(segmentMarkdown(SOURCE).segments).toMatchObject([
    { markdown: '## Plan', listDepth: 0 },
    { markdown: '**Start with Postgres.** Add a queue later.', listDepth: 0 },
    { markdown: 'Create the table', listDepth: 1 },
    { markdown: '```sql\nSELECT 1;\n```', listDepth: 1 },
    { markdown: 'Load the data', listDepth: 1 },
    { markdown: 'In batches', listDepth: 2 },
    { markdown: '| A | B |\n| --- | --: |\n| 1 | 2 |', listDepth: 0 },
  ]);
});

test.each([
  ['**One. Two.** Three?', ['**One.**', '**Two.**', 'Three?']],
  ['Ask Dr. Lee, e.g. today. Pay $1.50.', ['Ask Dr. Lee, e.g. today.', 'Pay $1.50.']],
  ['Call `a. B` first. Then user_id.', ['Call `a. B` first.', 'Then user_id.']],
  ['先用数据库。再加队列。', ['先用数据库。', '再加队列。']],
])('splits %s into sentences', (markdown, expectedSentences) => {
  expect(getFragments(markdown).map((fragment) => fragment.markdown)).toEqual(expectedSentences);
});

test('joins all fragments into the source', () => {
  expect(joinMatchingFragments(/./)).toBe(SOURCE);
});

test('joins a sentence and a list item, keeping the number of the item', () => {
  expect(joinMatchingFragments(/queue|Load/)).toBe('Add a queue later.\n\n2. Load the data');
});

test('takes a code block out of a list item that is not selected', () => {
  expect(joinMatchingFragments(/SELECT/)).toBe('```sql\nSELECT 1;\n```');
});

test.each([
  ['code', '```py\na\nb\n\n\n  c\n\nd\n```', '```py\na\nb\n\n\nd\n```'],
  ['a table', '| A |\n|-|\n| 1<br>a |\n| 2 |\n| 3 |', '| A |\n| --- |\n| 1<br>a |\n| 3 |'],
])('narrows %s to its first and third fragments', (_description, markdown, expectedMarkdown) => {
  const [first, , third] = getFragments(markdown);

  const joinedMarkdown = segmentMarkdown(markdown).joinFragments(new Set([first.id, third.id]));

  expect(joinedMarkdown).toBe(expectedMarkdown);
});
