import { TASK_MARKER } from './buildBlocks';
import { hasIncompleteSyntax } from './incompleteSyntax';
import type { Block, Span, TextSpan } from './nodes';
import { parseSpans } from './parseSpans';
import { splitLines } from './tokenizer';

/** The start of the last paragraph, up to a word at which no inline syntax is open. */
export interface ParagraphPrefix {
  /** The source up to the end of the prefix. */
  source: string;
  /** The source before the paragraph's text, including any quote and list markers. */
  header: string;
  startLine: number;
  spans: Span[];
  hasLoneMarker: boolean;
}

export interface ParagraphSource {
  startLine: number;
  /** The paragraph's inline source, less any prefix. */
  text: string;
}

/** A letter after a space or CJK punctuation. Text that starts with a letter is a paragraph. */
const WORD_START = /(?<=\S )\p{L}|(?<=[。，、])\p{Lo}/gu;
/** Literal text that a later marker could pair with. Excludes `2 * 3`, `a_b`, `$5` and `a [1]`. */
const POSSIBLE_OPENER = /[`\\]|~~|\]\(|\*(?! )|(?<![a-z\d])_|\$(?!\d)|\[(?![^[\]]*\][^(:])/i;
/** TeX that remend reads as open emphasis or an open link, as in `a*b` and `[0, 1)`. */
const OPENER_IN_TEX = /\*|\[[^\]]*$/;
/** Such a row turns the line before it, which may begin in the prefix, into a table header. */
const TABLE_DELIMITER_ROW_START = /\n\s*[-:|]/;
/** As in `$5` or `~5`. It has no effect until a `POSSIBLE_CLOSER` follows. */
const LONE_MARKER = /[$~]/;
/** Excludes another amount. remend repairs a backslash differently after an unpaired `$`. */
const POSSIBLE_CLOSER = /\S[$~]|[$~]\D|\\/;

function isPlainText(span: Span | undefined): span is TextSpan {
  return span?.type === 'text' && Object.keys(span).every((key) => ['type', 'text'].includes(key));
}

function hasLiteralText(spans: Span[], pattern: RegExp): boolean {
  return spans.some((span) => span.type === 'text' && !span.isCode && pattern.test(span.text));
}

function joinSpans(start: Span[], end: Span[]): Span[] {
  const [lastSpan, nextSpan] = [start.at(-1), end[0]];
  return isPlainText(lastSpan) && isPlainText(nextSpan)
    ? start.slice(0, -1).concat({ type: 'text', text: lastSpan.text + nextSpan.text }, end.slice(1))
    : start.concat(end);
}

/** Returns the spans of `text`, or `undefined` if the text after it could change them. */
function parseClosedText(text: string): Span[] | undefined {
  const spans = parseSpans(text);
  const isClosed =
    isPlainText(spans.at(-1)) &&
    !hasLiteralText(spans, POSSIBLE_OPENER) &&
    !spans.some((span) => span.type === 'formula' && OPENER_IN_TEX.test(span.tex)) &&
    !TASK_MARKER.test(text) &&
    !hasIncompleteSyntax(text);
  return isClosed ? spans : undefined;
}

function findHeader({ startLine, text }: ParagraphSource, source: string): string | undefined {
  const lines = splitLines(source);
  const [firstLineText = ''] = text.split('\n', 1);
  const firstLine = lines[startLine] ?? '';
  const columnIndex = firstLine.lastIndexOf(firstLineText);
  return columnIndex === -1
    ? undefined
    : lines.slice(0, startLine).join('') + firstLine.slice(0, columnIndex);
}

/** Returns `prefix` extended to the paragraph's last word, or unchanged if syntax is open there. */
export function extendPrefix(
  prefix: ParagraphPrefix | undefined,
  { startLine, text }: ParagraphSource,
  source: string,
): ParagraphPrefix | undefined {
  const splitOffset = [...text.matchAll(WORD_START)].at(-1)?.index ?? 0;
  const [addedText, remainingText] = [text.slice(0, splitOffset), text.slice(splitOffset)];
  const header = prefix?.header ?? findHeader({ startLine, text }, source);
  if (!addedText || header === undefined || !source.trimEnd().endsWith(remainingText)) {
    return prefix;
  }

  const addedSpans = parseClosedText(addedText);
  if (!addedSpans) {
    return prefix;
  }
  return {
    source: source.trimEnd().slice(0, -remainingText.length),
    header,
    startLine,
    spans: joinSpans(prefix?.spans ?? [], addedSpans),
    hasLoneMarker: Boolean(prefix?.hasLoneMarker) || hasLiteralText(addedSpans, LONE_MARKER),
  };
}

/** Returns whether `paragraph` continues `prefix` and leaves its meaning unchanged. */
export function isPrefixValid(prefix: ParagraphPrefix, paragraph?: ParagraphSource): boolean {
  return (
    paragraph?.startLine === prefix.startLine &&
    !TABLE_DELIMITER_ROW_START.test(paragraph.text) &&
    !(prefix.hasLoneMarker && POSSIBLE_CLOSER.test(paragraph.text))
  );
}

/** Adds `spans` to the start of the last paragraph, which may be inside quotes and list items. */
export function prependToLastParagraph(blocks: Block[], spans: Span[]): Block[] {
  return blocks.map((block, index) => {
    if (index < blocks.length - 1) {
      return block;
    }
    if ('children' in block) {
      return { ...block, children: prependToLastParagraph(block.children, spans) };
    }
    return block.type === 'paragraph' ? { ...block, spans: joinSpans(spans, block.spans) } : block;
  });
}
