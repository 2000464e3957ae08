import {
  appendClosedText,
  canPairMarkers,
  EMPTY_CLOSED_TEXT,
  joinSpans,
  type ClosedText,
} from './closedText';
import type { Block, Span } from './nodes';
import { splitLines } from './tokenizer';

/**
 * The start of the last paragraph, up to a word at which no inline syntax is open. Parsing resumes
 * with `header` in place of `source`: `- one two three` is tokenized as `- three`.
 */
export interface ParagraphPrefix {
  /** The source up to the end of the prefix: `- one two `. */
  source: string;
  /** The source before the paragraph's text, including any quote and list markers: `- `. */
  header: string;
  startLine: number;
  closedText: ClosedText;
}

export interface ParagraphSource {
  startLine: number;
  /** The paragraph's inline source, less any prefix. */
  text: string;
}

/** A letter after a space or CJK punctuation. Text that starts with a letter is a paragraph. */
const WORD_START = /(?<=\S )\p{L}|(?<=[。，、])\p{Lo}/gu;
/** Such a row turns the line before it, which may begin in the prefix, into a table header. */
const TABLE_DELIMITER_ROW_START = /\n\s*[-:|]/;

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
  paragraph: ParagraphSource,
  source: string,
): ParagraphPrefix | undefined {
  const lastWordOffset = [...paragraph.text.matchAll(WORD_START)].at(-1)?.index ?? 0;
  const addedText = paragraph.text.slice(0, lastWordOffset);
  const remainingText = paragraph.text.slice(lastWordOffset);
  // `paragraph.text` omits trailing spaces, and the quote markers and indentation of each line.
  const trimmedSource = source.trimEnd();
  if (addedText === '' || !trimmedSource.endsWith(remainingText)) {
    return prefix;
  }

  const header = prefix?.header ?? findHeader(paragraph, source);
  const closedText = appendClosedText(prefix?.closedText ?? EMPTY_CLOSED_TEXT, addedText);
  if (header === undefined || !closedText) {
    return prefix;
  }
  return {
    source: trimmedSource.slice(0, -remainingText.length),
    header,
    startLine: paragraph.startLine,
    closedText,
  };
}

/** Returns whether `paragraph` continues `prefix` and leaves its meaning unchanged. */
export function isPrefixValid(prefix: ParagraphPrefix, paragraph?: ParagraphSource): boolean {
  return (
    paragraph?.startLine === prefix.startLine &&
    !TABLE_DELIMITER_ROW_START.test(paragraph.text) &&
    !canPairMarkers(prefix.closedText, paragraph.text)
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
