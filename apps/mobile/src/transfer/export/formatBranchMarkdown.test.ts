import { createPrompt, createReply, createTree } from '../../../test/conversationFixtures';
import { formatBranchMarkdown } from './formatBranchMarkdown';

const prompt = createPrompt('prompt', null, { content: 'Which database?' });

test('only the active branch is included, with its model label', () => {
  const tree = createTree([
    prompt,
    createReply('first', 'prompt', { content: 'SQLite.' }),
    createReply('second', 'prompt', { content: '**PostgreSQL**.', branchId: 'b' }),
  ]);

  expect(formatBranchMarkdown(tree, 'Orders').split('\n\n')).toEqual([
    '# Orders',
    'Branch: Branch b',
    '## You',
    'Which database?',
    '## Claude Sonnet',
    '**PostgreSQL**.\n',
  ]);
});

test('a merged reply lists its sources in place of citation markers', () => {
  const job = {
    resultMessageId: 'merged',
    sourceMessageIds: ['first', 'deleted'],
    excerpts: ['Use **SQLite**.', 'Keep backups.'],
    instructions: '',
  };
  const merged = createReply('merged', 'prompt', { content: 'SQLite [^1].', branchId: 'merge' });
  const tree = createTree([prompt, createReply('first', 'prompt'), merged], { mergeJobs: [job] });

  const markdown = formatBranchMarkdown({ ...tree, isComplete: true }, 'Orders');

  expect(markdown.split('\n\n').slice(-4)).toEqual([
    '## Merged by Claude Sonnet',
    'SQLite.',
    '**Sources**',
    '1. **Claude Sonnet** (Branch main): “Use SQLite.”\n2. **Source** (Deleted): “Keep backups.”\n',
  ]);
});

test('attachments are listed by name', () => {
  const tree = createTree([{ ...prompt, attachments: [{ fileName: 'q3_orders.csv' }] }]);

  expect(formatBranchMarkdown(tree, 'Orders')).toContain('Attached, not included: q3\\_orders.csv');
});

test('a reply that was stopped inside a code block closes it', () => {
  const reply = createReply('reply', 'prompt', { content: '```sql\nSELECT', status: 'cancelled' });

  expect(formatBranchMarkdown(createTree([prompt, reply]), 'Orders')).toContain(
    '```sql\nSELECT\n```\n\n_This reply was stopped._',
  );
});
