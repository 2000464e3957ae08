import { buildBlock, flattenLists } from './buildBlocks';
import {
  advanceCheckpoint,
  appendBlocks,
  getRemainingSource,
  INITIAL_CHECKPOINT,
} from './checkpoint';
import type { Block, Span } from './nodes';
import { prependToLastParagraph } from './paragraphPrefix';
import { parseSpans } from './parseSpans';
import { createStreamTokenizer } from './streamTokenizer';
import { buildTokenTree } from './tokenizer';

/** With `isStreaming`, more text may follow, so half-written syntax is completed or withheld. */
type IncrementalParser = (source: string, isStreaming: boolean) => Block[];

/** Returns a parser that, when its source is appended to, parses only from the last block. */
export function createIncrementalParser(): IncrementalParser {
  const tokenizeStream = createStreamTokenizer();
  let checkpoint = INITIAL_CHECKPOINT;
  // Keeps the identity of unchanged text inside the last block, such as a nested list's items.
  let spansBySource = new Map<string, Span[]>();
  let hasLinkDefinitions = false;

  return function parseBlocks(fullSource, isStreaming): Block[] {
    const isContinuation = fullSource.slice(0, checkpoint.source.length) === checkpoint.source;
    // A definition such as `[1]: https://…` changes earlier blocks, so they are parsed once more.
    if (!isContinuation || (hasLinkDefinitions && !isStreaming)) {
      checkpoint = INITIAL_CHECKPOINT;
      spansBySource.clear();
    }

    const source = getRemainingSource(checkpoint, fullSource);
    const { tokens, env, prefixSpans } = tokenizeStream(source, isStreaming);
    if (env.references && !hasLinkDefinitions) {
      // Repeats the check above, because the definition can arrive in the stream's last call.
      hasLinkDefinitions = true;
      return parseBlocks(fullSource, isStreaming);
    }

    const previousSpans = spansBySource;
    spansBySource = new Map();
    const getSpans = (inlineSource: string): Span[] => {
      const spans = previousSpans.get(inlineSource) ?? parseSpans(inlineSource, env);
      spansBySource.set(inlineSource, spans);
      return spans;
    };
    const nodes = flattenLists(buildTokenTree(tokens), checkpoint.nextOrdinal);
    const blocks = nodes.map((node) => buildBlock(node, getSpans));
    const allBlocks = appendBlocks(
      checkpoint,
      prefixSpans ? prependToLastParagraph(blocks, prefixSpans) : blocks,
    );

    const lastNode = nodes.at(-1);
    if (lastNode && isStreaming) {
      checkpoint = advanceCheckpoint(checkpoint, { source, blocks, lastNode });
    }
    return allBlocks;
  };
}

export function parseMarkdown(source: string): Block[] {
  return createIncrementalParser()(source, false);
}
