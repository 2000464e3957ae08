import type { Env, Token } from 'markdown-it';

import type { Span, TextFormat } from './nodes';
import { buildTokenTree, tokenizeInline, type TokenNode } from './tokenizer';

function getOpenableUrl(token: Token, attributeName: string): string | undefined {
  const url = String(token.attrGet(attributeName));
  return /^(https?:\/\/|mailto:)/i.test(url) ? url : undefined;
}

function buildSpans({ token, children }: TokenNode, format: TextFormat): Span[] {
  const buildChildren = (addedFormat: TextFormat): Span[] =>
    children.flatMap((child) => buildSpans(child, { ...format, ...addedFormat }));

  switch (token.type) {
    case 'strong_open':
      return buildChildren({ isBold: true });
    case 'em_open':
      return buildChildren({ isItalic: true });
    case 's_open':
      return buildChildren({ isStrikethrough: true });
    case 'link_open':
      return buildChildren({ url: getOpenableUrl(token, 'href') });
    case 'image': {
      // An image becomes a link, because fetching it would send its URL to a third party.
      const url = format.url ?? getOpenableUrl(token, 'src');
      const text = token.content ? `Image: ${token.content}` : 'Image';
      return [{ type: 'text', text, ...format, url }];
    }
    case 'code_inline':
      return [{ type: 'text', text: token.content, ...format, isCode: true }];
    case 'inline_formula':
    case 'display_formula':
      return [{ type: 'formula', tex: token.content, isDisplay: token.type === 'display_formula' }];
    case 'citation':
      return [{ type: 'citation', citationNumber: Number(token.content) }];
    case 'softbreak':
    case 'hardbreak':
      return [{ type: 'text', text: '\n' }];
    default:
      return token.content ? [{ type: 'text', text: token.content, ...format }] : [];
  }
}

/** Parses inline Markdown into a flat list, in which each span carries its whole format. */
export function parseSpans(source: string, env: Env = {}): Span[] {
  return buildTokenTree(tokenizeInline(source, env)).flatMap((node) => buildSpans(node, {}));
}
