import { joinBlockParts } from '../parsing/joinBlockParts';
import type { Block } from '../parsing/nodes';
import { parseMarkdown } from '../parsing/parseMarkdown';
import { serializeBlocks } from './serializeMarkdown';
import { splitSentences } from './splitSentences';

/** The smallest selectable unit: a sentence, a section of code, a table row or a whole block. */
export interface MarkdownFragment {
  id: string;
  markdown: string;
}

/** A paragraph, list item, heading, code block, formula or table. */
export interface MarkdownSegment {
  id: string;
  blockType: Block['type'];
  markdown: string;
  /** The number of list items that contain the segment. */
  listDepth: number;
  fragments: MarkdownFragment[];
}

export interface SegmentedMarkdown {
  segments: MarkdownSegment[];
  /** Returns the selected fragments as Markdown, in source order and inside their lists. */
  joinFragments: (selectedIds: ReadonlySet<string>) => string;
}

interface Leaf {
  segment: MarkdownSegment;
  /** The segment's fragments, as blocks. */
  parts: { id: string; block: Block }[];
}

/** The line break that ends a run of blank lines. */
const CODE_SECTION_BOUNDARY = /(?<=\n)\n(?=[^\n])/;

function splitBlock(block: Block): Block[] {
  if (block.type === 'paragraph') {
    return splitSentences(block.spans).map((spans) => ({ ...block, spans }));
  }
  if (block.type === 'code') {
    return block.code.split(CODE_SECTION_BOUNDARY).map((code) => ({ ...block, code }));
  }
  if (block.type === 'table') {
    const [header = [], ...bodyRows] = block.rows;
    return bodyRows.map((row) => ({ ...block, rows: [header, row] }));
  }
  return [];
}

function createLeaf(block: Block, id: string, listDepth: number): Leaf {
  const partBlocks = splitBlock(block);
  const parts = (partBlocks.length > 1 ? partBlocks : [block]).map((partBlock, index) => ({
    id: `${id}.${index}`,
    block: partBlock,
  }));
  const fragments = parts.map((part) => ({ id: part.id, markdown: serializeBlocks([part.block]) }));
  const markdown = serializeBlocks([block]);
  return { segment: { id, blockType: block.type, markdown, listDepth, fragments }, parts };
}

function collectLeaves(blocks: Block[], listDepth: number, leaves: Map<Block, Leaf>): void {
  for (const block of blocks) {
    if (block.type === 'listItem') {
      collectLeaves(block.children, listDepth + 1, leaves);
    } else if (block.type === 'quote') {
      collectLeaves(block.children, listDepth, leaves);
    } else if (block.type !== 'divider') {
      leaves.set(block, createLeaf(block, String(leaves.size), listDepth));
    }
  }
}

function selectBlocks(
  blocks: Block[],
  leaves: Map<Block, Leaf>,
  selectedIds: ReadonlySet<string>,
): Block[] {
  return blocks.flatMap((block): Block[] => {
    if (block.type === 'listItem' || block.type === 'quote') {
      const children = selectBlocks(block.children, leaves, selectedIds);
      return children[0]?.type === 'paragraph' ? [{ ...block, children }] : children;
    }

    const parts = leaves.get(block)?.parts.filter(({ id }) => selectedIds.has(id)) ?? [];
    return parts.length > 0 ? [parts.map((part) => part.block).reduce(joinBlockParts)] : [];
  });
}

/** Splits Markdown into the parts that a reader can select. */
export function segmentMarkdown(markdown: string): SegmentedMarkdown {
  const blocks = parseMarkdown(markdown);
  const leaves = new Map<Block, Leaf>();
  collectLeaves(blocks, 0, leaves);
  return {
    segments: Array.from(leaves.values(), (leaf) => leaf.segment),
    joinFragments: (selectedIds) => serializeBlocks(selectBlocks(blocks, leaves, selectedIds)),
  };
}
