import { flattenLists, type BlockTokenNode } from './buildBlocks';
import type { Block } from './nodes';

type ContainerBlock = Extract<Block, { children: Block[] }>;

/** A line from which parsing can resume. */
export interface ResumePoint {
  lineIndex: number;
  /** The blocks before that line. */
  blocks: Block[];
  /** The number of nested blocks that continue at that line: 2 for a code block in a list item. */
  openDepth: number;
  /** The source that opens those blocks again, such as a list marker and an opening fence. */
  header: string;
}

const HEADER_LINE_COUNTS: Record<string, number> = { fence: 1, table_open: 2 };
/** A block's last line may be incomplete or a closing fence. The line before it is neither. */
const REPARSED_LINE_COUNT = 2;
/** Omits quotes, because a header opens only a quote that has no container. */
const RESUMABLE_CHILD_TYPES = ['list_item_open', 'paragraph_open', 'fence', 'table_open'];
/** An indented formula under a quote's text is tokenized as a `code_block`. */
const FORMULA_TYPES = ['pending_formula', 'display_formula', 'code_block'];
/** A line up to the content of its list item, whose indentation this sets. */
const LIST_ITEM_START = /^(\s|> )*([-+*]|\d+[.)]) {1,4}(?=\S)/;
/** The first child of a container in a header. Any block can start on the line after a heading. */
const PLACEHOLDER_LINE = '# placeholder\n';

function truncateBlock(block: Block, bodyLineCount: number): Block {
  if (block.type === 'code') {
    return { ...block, code: block.code.split('\n', bodyLineCount).join('\n') };
  }
  return block.type === 'table'
    ? { ...block, rows: block.rows.slice(0, 1 + bodyLineCount) }
    : block;
}

function findPointInLeaf(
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
    blocks: [truncateBlock(block, lineIndex - bodyLine)],
    openDepth: 1,
    header: lines.slice(startLine, bodyLine).join(''),
  };
}

function isResumableChild({ token, ordinal }: BlockTokenNode): boolean {
  // A resumed list is numbered from its first item, so that item must state its true number.
  const isRenumbered = ordinal !== undefined && ordinal !== Number(token.info);
  return RESUMABLE_CHILD_TYPES.includes(token.type) && !isRenumbered;
}

function findPointInContainer(
  { token, children }: BlockTokenNode,
  block: ContainerBlock,
  lines: string[],
): ResumePoint | undefined {
  const [startLine] = token.map ?? [0];
  const marker = block.type === 'quote' ? '> ' : lines[startLine]?.match(LIST_ITEM_START)?.[0];
  const childNodes = flattenLists(children);
  const lastChild = childNodes.at(-1);
  if (!marker || !lastChild || !isResumableChild(lastChild)) {
    return undefined;
  }

  // A child on the first line must not repeat the list marker in its own header.
  const indentation = marker.replace(/[^\s>]/g, ' ');
  const childLines = lines.map((line, index) =>
    index === startLine ? line.replace(marker, indentation) : line,
  );
  const childPoint = findResumePoint(lastChild, block.children, childLines);
  return (
    childPoint && {
      lineIndex: childPoint.lineIndex,
      blocks: [{ ...block, children: childPoint.blocks }],
      openDepth: childPoint.openDepth + 1,
      header: marker + PLACEHOLDER_LINE + childPoint.header,
    }
  );
}

function findPointBeforeLastBlock(
  { token }: BlockTokenNode,
  earlierBlocks: Block[],
): ResumePoint | undefined {
  const previousBlock = earlierBlocks.at(-1);
  // A formula that stays unclosed, or that text follows on its line, joins any text before it.
  const canJoinText = FORMULA_TYPES.includes(token.type) && previousBlock?.type !== 'formula';
  if (!token.map || !previousBlock || canJoinText) {
    return undefined;
  }
  return { lineIndex: token.map[0], blocks: earlierBlocks, openDepth: 0, header: '' };
}

/** Returns a resume point inside the last of `blocks`, or else at its start. */
export function findResumePoint(
  lastNode: BlockTokenNode,
  blocks: Block[],
  lines: string[],
): ResumePoint | undefined {
  const lastBlock = blocks.at(-1);
  if (!lastBlock) {
    return undefined;
  }
  const innerPoint =
    'children' in lastBlock
      ? findPointInContainer(lastNode, lastBlock, lines)
      : findPointInLeaf(lastNode, lastBlock, lines);
  const earlierBlocks = blocks.slice(0, -1);
  return innerPoint
    ? { ...innerPoint, blocks: earlierBlocks.concat(innerPoint.blocks) }
    : findPointBeforeLastBlock(lastNode, earlierBlocks);
}
