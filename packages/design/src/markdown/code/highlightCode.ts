import { getHighlighter } from './highlighter';

/** `scope` is a highlight.js scope name such as `keyword`, or `undefined` for unstyled text. */
interface CodeToken {
  text: string;
  scope: string | undefined;
}

/** Consecutive lines that are drawn as one text view. */
export type CodeChunk = CodeToken[];

interface HighlightedCode {
  language: string;
  chunks: CodeChunk[];
  /** The code before the last chunk. Its chunks are reused when more code is appended. */
  stableCode: string;
}

const MIN_CHUNK_LENGTH = 400;
const HTML_PART = /<span class="(?:hljs-)?([^" ]*)[^>]*>|(<\/span>)|\n|[^<\n]+/g;
const HTML_ENTITIES: Record<string, string> = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&#x27;': "'",
};

/** Returns the tokens of `code`. Each line break is a token of its own. */
function tokenizeCode(code: string, language: string): CodeToken[] {
  const highlighter = getHighlighter();
  if (!highlighter.getLanguage(language)) {
    return (code.match(/\n|[^\n]+/g) ?? []).map((text) => ({ text, scope: undefined }));
  }

  // HTML is the only public output format of highlight.js.
  const html = highlighter.highlight(code, { language, ignoreIllegals: true }).value;
  const tokens: CodeToken[] = [];
  const openScopes: string[] = [];
  for (const [part, openedScope, closingTag] of html.matchAll(HTML_PART)) {
    if (openedScope !== undefined) {
      openScopes.push(openedScope);
    } else if (closingTag !== undefined) {
      openScopes.pop();
    } else {
      const text = part.replace(/&[^;]+;/g, (entity) => HTML_ENTITIES[entity] ?? entity);
      tokens.push({ text, scope: openScopes.at(-1) });
    }
  }
  return tokens;
}

/**
 * Highlights `code`. Given `previous`, it highlights only from the start of that result's last
 * chunk. Chunks end at unscoped line breaks, so none starts inside a comment or a string.
 */
function highlightCode(
  code: string,
  language: string,
  previous?: HighlightedCode,
): HighlightedCode {
  const isContinuation =
    previous?.language === language &&
    code.slice(0, previous.stableCode.length) === previous.stableCode;
  const chunks = isContinuation ? previous.chunks.slice(0, -1) : [];
  let chunkOffset = isContinuation ? previous.stableCode.length : 0;
  let offset = chunkOffset;
  let lastChunk: CodeChunk = [];

  for (const token of tokenizeCode(code.slice(chunkOffset), language)) {
    offset += token.text.length;
    if (token.text === '\n' && !token.scope && offset - chunkOffset >= MIN_CHUNK_LENGTH) {
      chunks.push(lastChunk);
      lastChunk = [];
      chunkOffset = offset;
    } else {
      lastChunk.push(token);
    }
  }
  return { language, chunks: [...chunks, lastChunk], stableCode: code.slice(0, chunkOffset) };
}

/** Returns a highlighter that passes each result to its next call. */
export function createIncrementalHighlighter(): (code: string, language: string) => CodeChunk[] {
  let previous: HighlightedCode | undefined;
  return (code, language) => {
    previous = highlightCode(code, language, previous);
    return previous.chunks;
  };
}
