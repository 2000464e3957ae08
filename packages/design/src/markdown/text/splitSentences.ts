import { split } from 'sentence-splitter';

import type { Span } from '../parsing/nodes';

/** Stands in for code, links and formulas, whose punctuation never ends a sentence. */
const ATOMIC_SPAN_TEXT = 'Word';

function getSplittableText(span: Span): string {
  if (span.type === 'citation') {
    return ' ';
  }
  return span.type === 'text' && !span.isCode && !span.url ? span.text : ATOMIC_SPAN_TEXT;
}

function sliceSpans(spans: Span[], startOffset: number, endOffset: number): Span[] {
  let nextOffset = 0;
  return spans.flatMap((span) => {
    const text = getSplittableText(span);
    const spanOffset = nextOffset;
    nextOffset += text.length;
    if (nextOffset <= startOffset || spanOffset >= endOffset) {
      return [];
    }
    if (span.type !== 'text' || span.text !== text) {
      return [span];
    }
    const sliceStart = Math.max(startOffset - spanOffset, 0);
    return [{ ...span, text: text.slice(sliceStart, endOffset - spanOffset) }];
  });
}

/** Splits a paragraph into sentences, each with its formatting and the whitespace after it. */
export function splitSentences(spans: Span[]): Span[][] {
  const startOffsets = split(spans.map(getSplittableText).join(''))
    .filter((node) => node.type === 'Sentence')
    .map((node) => node.range[0]);
  return startOffsets.map((startOffset, index) =>
    sliceSpans(spans, startOffset, startOffsets[index + 1] ?? Infinity),
  );
}
