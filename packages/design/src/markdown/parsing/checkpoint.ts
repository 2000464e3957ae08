import type { BlockTokenNode } from './buildBlocks';
import { findResumePoint, type ResumePoint } from './findResumePoint';
import { joinBlockParts } from './joinBlockParts';
import type { Block } from './nodes';
import { splitLines } from './tokenizer';

/** The part of a parse that appended text cannot change. Parsing resumes after `source`. */
export interface Checkpoint extends Omit<ResumePoint, 'lineIndex'> {
  source: string;
  /** The number of the next block, if it is an item of an ordered list. */
  nextOrdinal?: number;
}

export const INITIAL_CHECKPOINT: Checkpoint = { source: '', blocks: [], openDepth: 0, header: '' };

/** Returns the text that must be parsed to continue from `checkpoint`. */
export function getRemainingSource(checkpoint: Checkpoint, source: string): string {
  return checkpoint.header + source.slice(checkpoint.source.length);
}

function joinBlocks(earlierBlocks: Block[], laterBlocks: Block[], openDepth: number): Block[] {
  const [start, end] = [earlierBlocks.at(-1), laterBlocks[0]];
  if (openDepth === 0 || !start || !end) {
    return earlierBlocks.concat(laterBlocks);
  }
  // The first child of `end` is the header's placeholder.
  const joinedBlock =
    'children' in start && 'children' in end
      ? { ...start, children: joinBlocks(start.children, end.children.slice(1), openDepth - 1) }
      : joinBlockParts(start, end);
  return earlierBlocks.slice(0, -1).concat(joinedBlock, laterBlocks.slice(1));
}

/** Returns the checkpoint's blocks followed by `remainingBlocks`. */
export function appendBlocks(checkpoint: Checkpoint, remainingBlocks: Block[]): Block[] {
  return joinBlocks(checkpoint.blocks, remainingBlocks, checkpoint.openDepth);
}

/** Moves `checkpoint` to the start of the last block, or to a resume point inside it. */
export function advanceCheckpoint(
  checkpoint: Checkpoint,
  remaining: { source: string; blocks: Block[]; lastNode: BlockTokenNode },
): Checkpoint {
  const lines = splitLines(remaining.source);
  const resumePoint = findResumePoint(remaining.lastNode, remaining.blocks, lines);
  if (!resumePoint) {
    return checkpoint;
  }

  const { lineIndex, blocks, openDepth, header } = resumePoint;
  const addedSource = lines.slice(0, lineIndex).join('').slice(checkpoint.header.length);
  if (addedSource === '') {
    return checkpoint;
  }
  return {
    source: checkpoint.source + addedSource,
    blocks: appendBlocks(checkpoint, blocks),
    openDepth,
    header,
    nextOrdinal: remaining.lastNode.ordinal,
  };
}
