import type { BlockTokenNode } from './buildBlocks';
import { findResumePoint } from './findResumePoint';
import { joinBlockParts } from './joinBlockParts';
import type { Block } from './nodes';
import { splitLines } from './tokenizer';

/** The part of a parse that appended text cannot change. Parsing resumes after it. */
export interface Checkpoint {
  source: string;
  blocks: Block[];
  /** The number of the next block, if it is an item of an ordered list. */
  nextOrdinal?: number;
  /** Set when `source` ends inside a code block, a table, a list item or a quote. */
  partial?: {
    block: Block;
    /** Is parsed before the remaining lines. */
    header: string;
  };
}

export const INITIAL_CHECKPOINT: Checkpoint = { source: '', blocks: [] };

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

/** Moves `checkpoint` to the start of the last block, or to a resume point inside it. */
export function advanceCheckpoint(
  checkpoint: Checkpoint,
  remaining: { source: string; blocks: Block[]; lastNode: BlockTokenNode },
): Checkpoint {
  const { token, ordinal } = remaining.lastNode;
  // A formula that stays unclosed, or that text follows on its line, joins any text before it.
  const isFormula = token.type === 'pending_formula' || token.type === 'display_formula';
  if (isFormula && remaining.blocks.at(-2)?.type !== 'formula') {
    return checkpoint;
  }

  const [startLine] = token.map ?? [0];
  const lines = splitLines(remaining.source);
  const getSourceBefore = (lineIndex: number): string =>
    checkpoint.source + lines.slice(0, lineIndex).join('').slice(checkpoint.partial?.header.length);

  const finishedBlocks = remaining.blocks.slice(0, -1);
  const lastBlock = remaining.blocks.at(-1);
  const resumePoint = lastBlock && findResumePoint(remaining.lastNode, lastBlock, lines);
  if (resumePoint) {
    const { lineIndex, earlierPart, header } = resumePoint;
    const storedPart = finishedBlocks.length === 0 ? checkpoint.partial?.block : undefined;
    return {
      source: getSourceBefore(lineIndex),
      blocks: appendBlocks(checkpoint, finishedBlocks),
      nextOrdinal: ordinal,
      partial: { block: joinBlockParts(storedPart, earlierPart), header },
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
