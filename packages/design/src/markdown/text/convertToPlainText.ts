import type { Block, Span } from '../parsing/nodes';
import { parseMarkdown } from '../parsing/parseMarkdown';
import { formatListItem, joinBlocks } from './blockLayout';

export function getSpanText(span: Span): string {
  if (span.type === 'citation') {
    return `[^${span.citationNumber}]`;
  }
  return span.type === 'formula' ? span.tex : span.text;
}

/** Follows each link with its address, unless the link's text already is that address. */
function formatSpans(spans: Span[]): string {
  const texts = spans.map((span, index) => {
    if (span.type !== 'text' || !span.url) {
      return getSpanText(span);
    }
    const nextSpan = spans[index + 1];
    const isEndOfLink = nextSpan?.type !== 'text' || nextSpan.url !== span.url;
    const isAddress = /^https?:\/\//i.test(span.text) || span.url === `mailto:${span.text}`;
    return isEndOfLink && !isAddress ? `${span.text} (${span.url})` : span.text;
  });
  return texts.join('');
}

function formatBlock(block: Block, cellSeparator: string): string {
  const formatChild = (child: Block): string => formatBlock(child, cellSeparator);
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return formatSpans(block.spans);
    case 'code':
      return block.code;
    case 'formula':
      return block.tex;
    case 'quote':
      return joinBlocks(block.children, formatChild);
    case 'listItem':
      return formatListItem(block, '•', formatChild);
    case 'table':
      return block.rows
        .map((cells) => cells.map(formatSpans).join(cellSeparator).replaceAll('\n', ' '))
        .join('\n');
    case 'divider':
    case 'pendingFormula':
      return '';
  }
}

export function convertToPlainText(markdown: string, cellSeparator = ' | '): string {
  return joinBlocks(parseMarkdown(markdown), (block) => formatBlock(block, cellSeparator));
}
