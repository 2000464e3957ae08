import createMarkdownIt, { type Env, type Token } from 'markdown-it';
import cjkFriendlyEmphasis from 'markdown-it-cjk-friendly';

import { tokenizeCitation, tokenizeFootnote } from './citationRules';
import { tokenizeBlockFormula, tokenizeInlineFormula } from './formulaRules';

// Block and inline tokenization are separate, so that the result for unchanged text can be reused.

const blockTokenizer = createMarkdownIt();
blockTokenizer.core.ruler.enableOnly(['normalize', 'block', 'strip_references']);
blockTokenizer.block.ruler.before('reference', 'footnote', tokenizeFootnote);
blockTokenizer.block.ruler.after('fence', 'formula', tokenizeBlockFormula, {
  alt: ['paragraph', 'reference', 'blockquote', 'list'],
});

const inlineTokenizer = createMarkdownIt({ linkify: true }).use(cjkFriendlyEmphasis);
inlineTokenizer.inline.ruler.before('escape', 'formula', tokenizeInlineFormula);
inlineTokenizer.inline.ruler.before('link', 'citation', tokenizeCitation);

export interface TokenNode {
  token: Token;
  children: TokenNode[];
}

/** Returns block tokens. Each `inline` token has its source in `content` and no children. */
export function tokenizeBlocks(source: string, env: Env = {}): Token[] {
  return blockTokenizer.parse(source, env);
}

export function tokenizeInline(source: string, env: Env): Token[] {
  return inlineTokenizer.parseInline(source, env)[0]?.children ?? [];
}

/** Nests the tokens between each opening token and its closing token under the opening one. */
export function buildTokenTree(tokens: Token[]): TokenNode[] {
  const roots: TokenNode[] = [];
  const openNodes: TokenNode[] = [];
  for (const token of tokens) {
    if (token.nesting === -1) {
      openNodes.pop();
      continue;
    }
    const node: TokenNode = { token, children: [] };
    (openNodes.at(-1)?.children ?? roots).push(node);
    if (token.nesting === 1) {
      openNodes.push(node);
    }
  }
  return roots;
}

/** Splits `source` into the lines that a token's `map` indexes, keeping their line ends. */
export function splitLines(source: string): string[] {
  return source.match(/[^\r\n]*(?:\r\n?|\n|$)/g) ?? [];
}
