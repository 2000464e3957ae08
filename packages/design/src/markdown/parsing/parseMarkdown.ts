import type { Env, Token } from 'markdown-it';

import { buildBlock, flattenLists } from './buildBlocks';
import { completeInlineSyntax, removeAmbiguousLine } from './incompleteSyntax';
import type { Block, Span } from './nodes';
import { parseSpans } from './parseSpans';
import { buildTokenTree, splitLines, tokenizeBlocks } from './tokenizer';

interface MarkdownDocument {
  blocks: Block[];
  /** The source before the last block. Appended text cannot change the blocks parsed from it. */
  stableSource: string;
  stableBlockCount: number;
  /** The number of the last block, if it is an item of an ordered list. */
  lastOrdinal: number | undefined;
  /** The spans of the last block, so that a table's finished cells are not parsed again. */
  spansBySource: Map<string, Span[]>;
  hasLinkDefinitions: boolean;
}

interface ParseOptions {
  /** Whether more text may follow, in which case half-written syntax is completed or withheld. */
  isStreaming?: boolean;
  /** The result for an earlier version of the source, whose finished blocks are reused. */
  previous?: MarkdownDocument;
}

const EMPTY_DOCUMENT: MarkdownDocument = {
  blocks: [],
  stableSource: '',
  stableBlockCount: 0,
  lastOrdinal: undefined,
  spansBySource: new Map(),
  hasLinkDefinitions: false,
};

function getReusableDocument(source: string, options: ParseOptions): MarkdownDocument {
  const { previous = EMPTY_DOCUMENT, isStreaming } = options;
  const isContinuation = source.slice(0, previous.stableSource.length) === previous.stableSource;
  // A definition such as `[1]: https://…` changes earlier blocks, so they are parsed once more.
  const hasUnresolvedLinks = previous.hasLinkDefinitions && !isStreaming;
  return isContinuation && !hasUnresolvedLinks ? previous : EMPTY_DOCUMENT;
}

function tokenizeIncompleteSource(source: string, env: Env): Token[] {
  const tokens = tokenizeBlocks(removeAmbiguousLine(source), env);
  const lastLeaf = tokens.findLast((token) => token.content !== '');
  if (lastLeaf?.type === 'inline') {
    lastLeaf.content = completeInlineSyntax(lastLeaf.content);
  }
  return tokens;
}

/** Parses `source`. Given `previous`, it parses only from the start of that result's last block. */
export function parseMarkdown(source: string, options: ParseOptions = {}): MarkdownDocument {
  const base = getReusableDocument(source, options);
  const tail = source.slice(base.stableSource.length);
  const env: Env = { isStreaming: options.isStreaming };
  const tokenize = options.isStreaming ? tokenizeIncompleteSource : tokenizeBlocks;
  const firstOrdinal = base.stableBlockCount > 0 ? base.lastOrdinal : undefined;
  const nodes = flattenLists(buildTokenTree(tokenize(tail, env)), firstOrdinal);

  const spansBySource = new Map<string, Span[]>();
  const getSpans = (inlineSource: string): Span[] => {
    const spans = base.spansBySource.get(inlineSource) ?? parseSpans(inlineSource, env);
    spansBySource.set(inlineSource, spans);
    return spans;
  };
  const tailBlocks = nodes.map((node) => buildBlock(node, getSpans));

  const lastNode = nodes.at(-1);
  const finishedLineCount = lastNode?.token.map?.[0] ?? 0;
  const finishedLines = finishedLineCount > 0 ? splitLines(tail).slice(0, finishedLineCount) : [];
  return {
    blocks: base.blocks.slice(0, base.stableBlockCount).concat(tailBlocks),
    stableSource: base.stableSource + finishedLines.join(''),
    stableBlockCount: base.stableBlockCount + Math.max(nodes.length - 1, 0),
    lastOrdinal: lastNode?.ordinal,
    spansBySource,
    hasLinkDefinitions: base.hasLinkDefinitions || env.references !== undefined,
  };
}

/** Returns a parser that passes each result to its next call. */
export function createIncrementalParser(): (source: string, isStreaming: boolean) => Block[] {
  let previous: MarkdownDocument | undefined;
  return (source, isStreaming) => {
    previous = parseMarkdown(source, { isStreaming, previous });
    return previous.blocks;
  };
}
