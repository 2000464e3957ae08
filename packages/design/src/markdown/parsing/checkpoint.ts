import type { BlockTokenNode } from './buildBlocks';
import { joinBlockParts } from './joinBlockParts';
import type { Block } from './nodes';
import { splitLines } from './tokenizer';

/** The part of a parse that appended text cannot change. Parsing resumes after it. */
export interface Checkpoint {
  source: string;
  blocks: Block[];
  /** The number of the next block, if it is an item of an ordered list. */
  nextOrdinal?: number;
  /** Set when `source` ends inside a code block or a table. */
  partial?: {
    block: Block;
    /** The opening fence or header rows, which give the remaining lines their meaning. */
    header: string;
  };
}

export const INITIAL_CHECKPOINT: Checkpoint = { source: '', blocks: [] };

const HEADER_LINE_COUNTS: Record<string, number> = { fence: 1, table_open: 2 };
/** A block's last line may be incomplete or a closing fence. The line before it is neither. */
const REPARSED_LINE_COUNT = 2;

/** Returns the text that must be parsed to continue from `checkpoint`. */
export function getRemainingSource(checkpoint: Checkpoint, source: string): string {
  return (checkpoint.partial?.header ?? '') + source.slice(checkpoint.source.length);
}

/** Returns the checkpoint's blocks followed by `remainingBlocks`. */
export function appendBlocks(checkpoint: Checkpoint, remainingBlocks: Block[]): Block[] {
  return checkpoint.blocks.concat(
    remainingBlocks.map((block, index) =>
      index === 0 ? joinBlockParts(checkpoint.partial?.block, block) : block,
    ),
  );
}

function truncateBlock(block: Block, bodyLineCount: number): Block {
  if (block.type === 'code') {
    return { ...block, code: block.code.split('\n', bodyLineCount).join('\n') };
  }
  return block.type === 'table'
    ? { ...block, rows: block.rows.slice(0, 1 + bodyLineCount) }
    : block;
}

/** Moves `checkpoint` to the start of the last block, or to its last lines if it has a header. */
export function advanceCheckpoint(
  checkpoint: Checkpoint,
  remaining: { source: string; blocks: Block[]; lastNode: BlockTokenNode },
): Checkpoint {
  const { token, ordinal } = remaining.lastNode;
  const [startLine, endLine] = token.map ?? [0, 0];
  const lines = splitLines(remaining.source);
  const getSourceBefore = (lineIndex: number): string =>
    checkpoint.source + lines.slice(0, lineIndex).join('').slice(checkpoint.partial?.header.length);

  const bodyLine = startLine + (HEADER_LINE_COUNTS[token.type] ?? Infinity);
  const resumeLine = endLine - REPARSED_LINE_COUNT;
  const finishedBlocks = remaining.blocks.slice(0, -1);
  const lastBlock = remaining.blocks.at(-1);
  if (lastBlock && resumeLine > bodyLine) {
    const earlierPart = finishedBlocks.length === 0 ? checkpoint.partial?.block : undefined;
    return {
      source: getSourceBefore(resumeLine),
      blocks: appendBlocks(checkpoint, finishedBlocks),
      partial: {
        block: joinBlockParts(earlierPart, truncateBlock(lastBlock, resumeLine - bodyLine)),
        header: lines.slice(startLine, bodyLine).join(''),
      },
    };
  }

  if (finishedBlocks.length === 0) {
    return checkpoint;
  }
  return {
    source: getSourceBefore(startLine),
    blocks: appendBlocks(checkpoint, finishedBlocks),
    nextOrdinal: ordinal,
  };
}
