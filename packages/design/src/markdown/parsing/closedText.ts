import { TASK_MARKER } from './buildBlocks';
import { hasIncompleteSyntax } from './incompleteSyntax';
import type { Span, TextSpan } from './nodes';
import { parseSpans } from './parseSpans';

/** Inline text whose spans later text cannot change, except by pairing with a literal marker. */
export interface ClosedText {
  spans: Span[];
  /** As in `$5`, which could open a formula. */
  hasLiteralDollar: boolean;
}

export const EMPTY_CLOSED_TEXT: ClosedText = {
  spans: [],
  hasLiteralDollar: false,
};

/** A marker that is open for longer, as in `*args`, is literal until its paragraph ends. */
const MAX_OPEN_LENGTH = 2000;
/** Literal text that later text could turn into syntax, and that `ClosedText` does not track. */
const POSSIBLE_OPENERS = [
  /`|~~/,
  /\*(?! )/, // Excludes `2 * 3`.
  /(?<![a-z\d])_/i, // Excludes `snake_case`.
  /\$(?!\d)/, // Excludes `$5`.
  /\[(?![^[\]]*\][^(:])/, // Excludes `[1] and`.
  /\]\(/,
];
/** TeX that remend reads as open emphasis or an open link, as in `a*b` and `[0, 1)`. */
const OPENER_IN_TEX = /\*|\[[^\]]*$/;
/** Only the first `$` can close an earlier formula, and not after a space or before a digit. */
const CLOSING_DOLLAR = /^(\\\$|[^$])*[^\s$]\$(?!\d)/;

function isPlainText(span: Span | undefined): span is TextSpan {
  return span?.type === 'text' && Object.keys(span).every((key) => ['type', 'text'].includes(key));
}

function hasLiteralText(spans: Span[], pattern: RegExp): boolean {
  return spans.some((span) => span.type === 'text' && !span.isCode && pattern.test(span.text));
}

/** Concatenates spans, and merges the plain text at the boundary as a single parse does. */
export function joinSpans(start: Span[], end: Span[]): Span[] {
  const [lastSpan, nextSpan] = [start.at(-1), end[0]];
  return isPlainText(lastSpan) && isPlainText(nextSpan)
    ? start.slice(0, -1).concat({ type: 'text', text: lastSpan.text + nextSpan.text }, end.slice(1))
    : start.concat(end);
}

function hasOpenSyntax(source: string): boolean {
  const spans = parseSpans(source);
  return (
    !isPlainText(spans.at(-1)) ||
    POSSIBLE_OPENERS.some((pattern) => hasLiteralText(spans, pattern)) ||
    spans.some((span) => span.type === 'formula' && OPENER_IN_TEX.test(span.tex)) ||
    TASK_MARKER.test(source) ||
    hasIncompleteSyntax(source)
  );
}

/** Returns `closedText` followed by `source`, or `undefined` if `source` leaves syntax open. */
export function appendClosedText(closedText: ClosedText, source: string): ClosedText | undefined {
  if (hasOpenSyntax(source.slice(-MAX_OPEN_LENGTH))) {
    return undefined;
  }
  const spans = parseSpans(source);
  // The text checked above can start inside a code span, which inverts the pairs of backticks.
  if (hasLiteralText(spans, /`/)) {
    return undefined;
  }
  return {
    spans: joinSpans(closedText.spans, spans),
    hasLiteralDollar: closedText.hasLiteralDollar || hasLiteralText(spans, /\$/),
  };
}

/** Returns whether a marker in `laterSource` could pair with a literal marker in `closedText`. */
export function canPairMarkers(closedText: ClosedText, laterSource: string): boolean {
  return closedText.hasLiteralDollar && CLOSING_DOLLAR.test(laterSource);
}
