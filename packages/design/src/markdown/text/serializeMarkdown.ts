import type { Block, Span, TableNode, TextSpan } from '../parsing/nodes';
import { formatListItem, joinBlocks } from './blockLayout';

const ALIGNMENT_MARKERS = { left: '---', center: ':-:', right: '--:' };

/** Returns a run of backticks that is longer than any in `code`. */
function createFence(code: string, minimumLength: number): string {
  const runLengths = (code.match(/`+/g) ?? []).map((run) => run.length + 1);
  return '`'.repeat(Math.max(minimumLength, ...runLengths));
}

/** Encloses `text` in `marker`, inside its outer whitespace, as emphasis requires. */
function wrapText(text: string, marker: string): string {
  return text.replace(/\S([^]*\S)?/, (content) => marker + content + marker);
}

function serializeCodeSpan(code: string): string {
  const fence = createFence(code, 1);
  return fence.length === 1 ? fence + code + fence : `${fence} ${code} ${fence}`;
}

function escapeText(text: string): string {
  return text.replace(/[\\*`]|\b_|_\b/g, '\\$&');
}

function serializeTextSpan(span: TextSpan): string {
  if (span.url === span.text) {
    return span.text;
  }

  let markdown = span.isCode ? serializeCodeSpan(span.text) : escapeText(span.text);
  if (span.isStrikethrough) {
    markdown = wrapText(markdown, '~~');
  }
  if (span.isItalic && !span.isCode) {
    markdown = wrapText(markdown, '*');
  }
  if (span.isBold && !span.isCode) {
    markdown = wrapText(markdown, '**');
  }
  return span.url ? `[${markdown}](${span.url})` : markdown;
}

function serializeSpan(span: Span): string {
  if (span.type === 'text') {
    return serializeTextSpan(span);
  }
  if (span.type === 'citation') {
    return `[^${span.citationNumber}]`;
  }
  return span.isDisplay ? `$$${span.tex}$$` : `\\(${span.tex}\\)`;
}

function serializeSpans(spans: Span[]): string {
  return spans.map(serializeSpan).join('').trim();
}

function serializeTable({ alignments, rows }: TableNode): string {
  const [header = [], ...body] = rows.map((cells) =>
    cells.map((spans) => serializeSpans(spans).replaceAll('|', '\\|').replaceAll('\n', '<br>')),
  );
  const delimiters = alignments.map((alignment) => ALIGNMENT_MARKERS[alignment]);
  return [header, delimiters, ...body].map((cells) => `| ${cells.join(' | ')} |`).join('\n');
}

function serializeBlock(block: Block): string {
  switch (block.type) {
    case 'paragraph':
      return serializeSpans(block.spans);
    case 'heading':
      return `${'#'.repeat(block.level)} ${serializeSpans(block.spans)}`;
    case 'code': {
      const fence = createFence(block.code, 3);
      return `${fence}${block.language}\n${block.code.trimEnd()}\n${fence}`;
    }
    case 'formula':
      return `$$\n${block.tex}\n$$`;
    case 'quote':
      return serializeBlocks(block.children).replace(/^/gm, '> ');
    case 'listItem':
      return formatListItem(block, '-', serializeBlock);
    case 'table':
      return serializeTable(block);
    case 'divider':
    case 'pendingFormula':
      return '';
  }
}

export function serializeBlocks(blocks: Block[]): string {
  return joinBlocks(blocks, serializeBlock);
}
