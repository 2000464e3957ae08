import type { Block, ColumnAlignment, ListItemNode, Span, TableNode } from './nodes';
import type { TokenNode } from './tokenizer';

type SpanParser = (source: string) => Span[];

/** A block-level token node. `ordinal` is set on the items of an ordered list. */
export type BlockTokenNode = TokenNode & { ordinal?: number };

export const TASK_MARKER = /^\[([ xX])\]\s+/;
const CODE_SPAN_OR_LINE_BREAK_TAG = /(`+).*?\1|<br ?\/?>/gi;

/** Replaces each list with its items. `firstOrdinal` continues a list that began before `nodes`. */
export function flattenLists(nodes: TokenNode[], firstOrdinal?: number): BlockTokenNode[] {
  return nodes.flatMap((node, nodeIndex) => {
    if (node.token.type === 'bullet_list_open') {
      return node.children;
    }
    if (node.token.type !== 'ordered_list_open') {
      return [node];
    }

    const continuedOrdinal = nodeIndex === 0 ? firstOrdinal : undefined;
    const startOrdinal = continuedOrdinal ?? Number(node.token.attrGet('start') ?? 1);
    return node.children.map((item, itemIndex) => ({ ...item, ordinal: startOrdinal + itemIndex }));
  });
}

function getInlineSource(node: TokenNode): string {
  return node.children[0]?.token.content ?? '';
}

/** `<br>` is the only way to break a line in a cell, so there it does not stay text. */
function getCellSource(cell: TokenNode): string {
  return getInlineSource(cell).replace(CODE_SPAN_OR_LINE_BREAK_TAG, (match) =>
    match.startsWith('`') ? match : '\n',
  );
}

function getAlignment(cell: TokenNode): ColumnAlignment {
  const style = cell.token.attrGet('style');
  if (style === 'text-align:center') {
    return 'center';
  }
  return style === 'text-align:right' ? 'right' : 'left';
}

function buildTable(node: TokenNode, parseSpans: SpanParser): TableNode {
  const rows = node.children.flatMap((section) => section.children);
  return {
    type: 'table',
    alignments: rows[0]?.children.map(getAlignment) ?? [],
    rows: rows.map((row) => row.children.map((cell) => parseSpans(getCellSource(cell)))),
  };
}

function buildChildren(nodes: TokenNode[], parseSpans: SpanParser): Block[] {
  return flattenLists(nodes).map((child) => buildBlock(child, parseSpans));
}

function buildListItem(node: BlockTokenNode, parseSpans: SpanParser): ListItemNode {
  const item = { type: 'listItem', ordinal: node.ordinal ?? null } as const;
  const [firstChild, ...otherChildren] = node.children;
  const source = firstChild?.token.type === 'paragraph_open' ? getInlineSource(firstChild) : '';
  const taskMatch = TASK_MARKER.exec(source);
  if (!taskMatch) {
    return { ...item, isChecked: null, children: buildChildren(node.children, parseSpans) };
  }

  const label: Block = { type: 'paragraph', spans: parseSpans(source.slice(taskMatch[0].length)) };
  const children = [label, ...buildChildren(otherChildren, parseSpans)];
  return { ...item, isChecked: taskMatch[1] !== ' ', children };
}

export function buildBlock(node: BlockTokenNode, parseSpans: SpanParser): Block {
  const { token } = node;
  switch (token.type) {
    case 'heading_open':
      return {
        type: 'heading',
        level: Number(token.tag.slice(1)),
        spans: parseSpans(getInlineSource(node)),
      };
    case 'fence':
    case 'code_block':
      return {
        type: 'code',
        language: token.info.trim().split(/\s/, 1)[0] ?? '',
        code: token.content.endsWith('\n') ? token.content.slice(0, -1) : token.content,
      };
    case 'display_formula':
      return { type: 'formula', tex: token.content };
    case 'pending_formula':
      return { type: 'pendingFormula' };
    case 'blockquote_open':
      return { type: 'quote', children: buildChildren(node.children, parseSpans) };
    case 'list_item_open':
      return buildListItem(node, parseSpans);
    case 'table_open':
      return buildTable(node, parseSpans);
    case 'hr':
      return { type: 'divider' };
    default:
      return { type: 'paragraph', spans: parseSpans(getInlineSource(node)) };
  }
}
