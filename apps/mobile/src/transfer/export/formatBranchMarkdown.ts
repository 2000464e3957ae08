import { convertToPlainText } from '@branchlight/design/markdown';

import type { MergeJob, Message } from '../../api/schema';
import { findMergeJob } from '../../merge/findMergeJob';
import { getUncitedContent } from '../../merge/getUncitedContent';
import { getCitedExcerpts } from '../../merge/result/citedExcerpts';
import type { ConversationTree } from '../../messages/conversationTree';
import { getPath } from '../../messages/treeTraversal';

const MAX_QUOTE_LENGTH = 160;

const STATUS_NOTES: Record<Message['status'], string | null> = {
  complete: null,
  pending: '_This reply was still being written._',
  streaming: '_This reply was still being written._',
  cancelled: '_This reply was stopped._',
  failed: '_This reply failed._',
};

/** Returns the active path as a Markdown document. */
export function formatBranchMarkdown(tree: ConversationTree, title: string): string {
  const path = getPath(tree, tree.activeLeafId);
  const branch = tree.branchesById.get(path.at(-1)?.branchId ?? '');
  const blocks = [
    `# ${escapeMarkdown(title)}`,
    branch && tree.branches.length > 1 ? `Branch: ${escapeMarkdown(branch.name)}` : null,
    ...path.flatMap((message) => formatMessage(tree, message)),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

function formatMessage(tree: ConversationTree, message: Message): (string | null)[] {
  const mergeJob = findMergeJob(tree, message);
  const author = message.role === 'user' ? 'You' : (message.modelLabel ?? 'Assistant');
  const fileNames = message.attachments.map(({ fileName }) => escapeMarkdown(fileName));
  return [
    `## ${mergeJob ? 'Merged by ' : ''}${escapeMarkdown(author)}${message.routedAuto ? ' (Auto)' : ''}`,
    fileNames.length > 0 ? `Attached, not included: ${fileNames.join(', ')}` : null,
    closeCodeFence(getUncitedContent(tree, message).trimEnd()),
    STATUS_NOTES[message.status],
    ...(mergeJob ? formatMergeDetails(tree, mergeJob) : []),
  ];
}

function formatMergeDetails(tree: ConversationTree, job: MergeJob): string[] {
  const sourceLines = getCitedExcerpts(tree, job).map(({ excerptNumber, source, text }) => {
    const details = escapeMarkdown(`(${source.branchName}): “${shortenQuote(text)}”`);
    return `${excerptNumber}. **${escapeMarkdown(source.author)}** ${details}`;
  });
  return [
    job.instructions && `**Merge instructions:** ${escapeMarkdown(job.instructions)}`,
    '**Sources**',
    sourceLines.join('\n'),
  ];
}

function shortenQuote(markdown: string): string {
  const characters = Array.from(convertToPlainText(markdown).trim());
  const quote = characters.slice(0, MAX_QUOTE_LENGTH).join('');
  return characters.length > MAX_QUOTE_LENGTH ? `${quote.trimEnd()}…` : quote;
}

/** Returns `text` as one line that renders literally. */
function escapeMarkdown(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/[\\`*_[\]<~]/g, '\\$&');
}

/** A message that ends inside a code block would otherwise turn every later message into code. */
function closeCodeFence(markdown: string): string {
  let openFence: string | null = null;
  for (const [, fence = '', infoString = ''] of markdown.matchAll(/^(`{3,}|~{3,})([^`\n]*)$/gm)) {
    if (openFence === null) {
      openFence = fence;
    } else if (fence.startsWith(openFence) && infoString.trim() === '') {
      openFence = null;
    }
  }
  return openFence === null ? markdown : `${markdown}\n${openFence}`;
}
