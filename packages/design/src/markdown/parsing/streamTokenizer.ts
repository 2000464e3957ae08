import type { Env, Token } from 'markdown-it';

import { completeInlineSyntax, removeAmbiguousLine } from './incompleteSyntax';
import type { Span } from './nodes';
import {
  extendPrefix,
  isPrefixValid,
  type ParagraphPrefix,
  type ParagraphSource,
} from './paragraphPrefix';
import { tokenizeBlocks } from './tokenizer';

interface TokenizedSource {
  tokens: Token[];
  env: Env;
  /** The start of the last paragraph, if `tokens` omits it. */
  prefixSpans?: Span[];
}

type StreamTokenizer = (source: string, isStreaming: boolean) => TokenizedSource;

/** The number of characters between attempts to extend the prefix, each of which costs a parse. */
const PREFIX_INTERVAL = 100;

function tokenizeIncompleteSource(
  source: string,
): TokenizedSource & { lastParagraph?: ParagraphSource } {
  const env: Env = { isStreaming: true };
  const tokens = tokenizeBlocks(source, env);
  // Text is complete once another block starts, even an empty one. Table cells have no `map`.
  const leafIndex = tokens.findLastIndex((token) => token.content !== '' || token.map !== null);
  const lastLeaf = tokens[leafIndex];
  if (lastLeaf?.type !== 'inline') {
    return { tokens, env };
  }

  const { content: text, map } = lastLeaf;
  lastLeaf.content = completeInlineSyntax(text);
  // A footnote, which has no `map`, ends with its line. A link definition can change any text.
  const canHavePrefix = tokens[leafIndex - 1]?.type === 'paragraph_open' && map && !env.references;
  return { tokens, env, lastParagraph: canHavePrefix ? { startLine: map[0], text } : undefined };
}

/**
 * Returns a tokenizer that skips the start of a paragraph while text is appended to it. When the
 * paragraph or the stream ends, it tokenizes the whole paragraph once more.
 */
export function createStreamTokenizer(): StreamTokenizer {
  let prefix: ParagraphPrefix | undefined;
  let attemptedIntervalIndex = 0;

  function tokenizeAfterPrefix(source: string): TokenizedSource {
    if (source.slice(0, prefix?.source.length) !== prefix?.source) {
      prefix = undefined;
    }
    const { tokens, env, lastParagraph } = tokenizeIncompleteSource(
      prefix ? prefix.header + source.slice(prefix.source.length) : source,
    );
    if (prefix && !isPrefixValid(prefix, lastParagraph)) {
      prefix = undefined;
      return tokenizeAfterPrefix(source);
    }

    const prefixSpans = prefix?.closedText.spans;
    const intervalIndex = Math.floor(source.length / PREFIX_INTERVAL);
    if (lastParagraph && intervalIndex !== attemptedIntervalIndex) {
      attemptedIntervalIndex = intervalIndex;
      prefix = extendPrefix(prefix, lastParagraph, source);
    }
    return { tokens, env, prefixSpans };
  }

  return (source, isStreaming) => {
    if (isStreaming) {
      return tokenizeAfterPrefix(removeAmbiguousLine(source));
    }
    const env: Env = {};
    return { tokens: tokenizeBlocks(source, env), env };
  };
}
