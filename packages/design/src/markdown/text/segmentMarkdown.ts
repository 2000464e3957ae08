import type { Block, Span } from '../parsing/nodes';
import { parseMarkdown } from '../parsing/parseMarkdown';
import { serializeBlocks, serializeSpans } from './serializeMarkdown';
import { splitSentences } from './splitSentences';

/** The smallest selectable unit: a sentence, or the whole of a block that is not a paragraph. */
export interface MarkdownFragment {
  id: string;
  markdown: string;
}

/** A paragraph, list item, heading, code block, formula or table. */
export interface MarkdownSegment {
  id: string;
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
  sentences: Span[][];
}

function createLeaf(block: Block, id: string, listDepth: number): Leaf {
  const markdown = serializeBlocks([block]);
  const sentences = block.type === 'paragraph' ? splitSentences(block.spans) : [];
  const fragmentTexts = sentences.length > 1 ? sentences.map(serializeSpans) : [markdown];
  const fragments = fragmentTexts.map((text, index) => ({ id: `${id}.${index}`, markdown: text }));
  return { segment: { id, markdown, listDepth, fragments }, sentences };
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

    const leaf = leaves.get(block);
    const selectionMask = leaf?.segment.fragments.map(({ id }) => selectedIds.has(id)) ?? [];
    if (!leaf || !selectionMask.includes(true)) {
      return [];
    }
    if (!selectionMask.includes(false)) {
      return [block];
    }
    const spans = leaf.sentences.filter((_, index) => selectionMask[index]).flat();
    return [{ type: 'paragraph', spans }];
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
