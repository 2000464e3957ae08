import { flattenLists, type BlockTokenNode } from './buildBlocks';
import type { Block } from './nodes';

type ContainerBlock = Extract<Block, { children: Block[] }>;

/** A line inside a block from which parsing can resume. */
interface ResumePoint {
  lineIndex: number;
  /** The part of the block before that line. */
  earlierPart: Block;
  /** The text that gives the remaining lines their meaning, such as an opening fence. */
  header: string;
}

const HEADER_LINE_COUNTS: Record<string, number> = { fence: 1, table_open: 2 };
/** A block's last line may be incomplete or a closing fence. The line before it is neither. */
const REPARSED_LINE_COUNT = 2;
/** Other children can still join the block before them, as an unclosed formula does. */
const RESUMABLE_CHILD_TYPES = ['list_item_open', 'paragraph_open'];
/** Includes the spaces that set the indentation of the item's content. */
const LIST_MARKER = /^ *([-+*]|\d+[.)]) {1,4}(?=\S)/;

function truncateBlock(block: Block, bodyLineCount: number): Block {
  if (block.type === 'code') {
    return { ...block, code: block.code.split('\n', bodyLineCount).join('\n') };
  }
  return block.type === 'table'
    ? { ...block, rows: block.rows.slice(0, 1 + bodyLineCount) }
    : block;
}

function findLastLines(
  { token }: BlockTokenNode,
  block: Block,
  lines: string[],
): ResumePoint | undefined {
  const [startLine, endLine] = token.map ?? [0, 0];
  const bodyLine = startLine + (HEADER_LINE_COUNTS[token.type] ?? Infinity);
  const lineIndex = endLine - REPARSED_LINE_COUNT;
  if (lineIndex <= bodyLine) {
    return undefined;
  }
  return {
    lineIndex,
    earlierPart: truncateBlock(block, lineIndex - bodyLine),
    header: lines.slice(startLine, bodyLine).join(''),
  };
}

/** Returns lines that open `block` with one paragraph, after which any child can start. */
function buildContainerHeader(block: ContainerBlock, firstLine = ''): string | undefined {
  if (block.type === 'quote') {
    return '> placeholder\n>\n';
  }
  const marker = LIST_MARKER.exec(firstLine)?.[0];
  return marker && `${marker}placeholder\n\n`;
}

function findLastChild(
  { token, children }: BlockTokenNode,
  block: ContainerBlock,
  lines: string[],
): ResumePoint | undefined {
  const header = buildContainerHeader(block, lines[token.map?.[0] ?? 0]);
  const lastChild = flattenLists(children).slice(1).at(-1);
  if (!header || !lastChild?.token.map || !RESUMABLE_CHILD_TYPES.includes(lastChild.token.type)) {
    return undefined;
  }
  // A resumed list is numbered from its first item, so that item must state its true number.
  if (lastChild.ordinal !== undefined && lastChild.ordinal !== Number(lastChild.token.info)) {
    return undefined;
  }
  return {
    lineIndex: lastChild.token.map[0],
    earlierPart: { ...block, children: block.children.slice(0, -1) },
    header,
  };
}

/** A code block or table resumes at its last lines, and a list item or quote at its last child. */
export function findResumePoint(
  node: BlockTokenNode,
  block: Block,
  lines: string[],
): ResumePoint | undefined {
  return 'children' in block
    ? findLastChild(node, block, lines)
    : findLastLines(node, block, lines);
}
