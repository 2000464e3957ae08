import remend from 'remend';

import { ENVIRONMENT_START } from './formulaRules';

/** Markers with no text yet: `-` could become a list item, a divider or a heading's underline. */
const MARKERS_ONLY = /^[\s\d>#*+\-=_`~|:$\\.)]*(\[[ xX]?\]?\s*)?$/;
/** A fence whose language name may be incomplete. */
const FENCE_START = /^[\s>]*(```|~~~)/;

/** A table's header row, which is a paragraph until the row under it is complete. */
const PARTIAL_TABLE = /(^|\n)\|[^\n]*$/;
const PARTIAL_CITATION = /\[\^?\d*$/;
/** The bracket that ends a link's label, while the address has not begun. */
const LINK_LABEL_END = /(?<!\[\^\d+)\]$/;
const CJK_CHARACTER = /[\u3001-\ud7af\uff00-\uffef]/.source;
/** CJK text has no space before a marker. If the marker was a closing one, remend restores it. */
const OPENING_MARKERS = new RegExp(`(?<=^|\\s|${CJK_CHARACTER})[*_~\`]+$`);
const UNCLOSED_BRACKET_FORMULA = /\\\((?![^]*\\\))[^]*$|\\\[(?![^]*\\\])[^]*$/;
const UNCLOSED_ENVIRONMENT = new RegExp(`${ENVIRONMENT_START.source}(?![^]*\\\\end\\{\\1\\})`);
const PARTIAL_TEX_COMMAND = /\\[a-z]*(\{[a-zA-Z*]*)?$/;
/** Withheld because remend's repair of them depends on the number of earlier `$` characters. */
const TRAILING_BACKSLASHES = /\\[\s\\]*$/;
const PARTIAL_LINE_BREAK_TAG = /<(b(r ?\/?)?)?$/;
const CODE_SPAN = /`[^`]+`?/.source;
const DISPLAY_FORMULA = /\$\$[^]*?\$\$/.source;
/** As in `$5-$10`, or in `$5-$` before the second amount arrives. */
const TWO_AMOUNTS = /\$\d[^$]*\$(\d|$)/.source;
/** A `$` after a space or `(` starts a formula, and does not end one. */
const INLINE_FORMULA = /\$[^\s$]([^$\n]*[^\s$(])?\$/.source;
const CODE_OR_DOLLAR_FORMULA = new RegExp(
  `${CODE_SPAN}|${DISPLAY_FORMULA}|(?!${TWO_AMOUNTS})${INLINE_FORMULA}`,
  'g',
);
/** The length limit bounds the delay when a lone `$` turns out not to open a formula. */
const UNCLOSED_DOLLAR_FORMULA = /\$\$[^]*$|\$([^\s\d][^\n]{0,80})?$/;
const MARKERS_AFTER_CJK = `(?<=${CJK_CHARACTER})[*~]+(?=[^\\s*~])`;
const MARKERS_BEFORE_CJK = `(?<=[^\\s*~\\\\])[*~]+(?=${CJK_CHARACTER})`;
/**
 * Markers that the CJK plugin pairs whatever punctuation is adjacent. The lookahead spares Hermes
 * two lookbehinds at each character that is not a marker.
 */
const CJK_EMPHASIS_MARKERS = new RegExp(
  `(?=[*~])(${MARKERS_AFTER_CJK}|${MARKERS_BEFORE_CJK})`,
  'g',
);
/** As in `5~10`. Only remend reads it as strikethrough. */
const SINGLE_TILDE = /(?<![~\\])~(?=[^~])/g;
/** A backslash that can be removed again, because it follows a Unicode noncharacter. */
const TEMPORARY_ESCAPE = '\uffff\\';
/** Needs both kinds of repair: its emphasis is closed, and its citation is withheld. */
const PROBE_TEXT = '*a [^';

/** Withholds the last line of streaming text until its block type is known. */
export function removeAmbiguousLine(source: string): string {
  const lineOffset = Math.max(source.lastIndexOf('\n'), source.lastIndexOf('\r')) + 1;
  const lastLine = source.slice(lineOffset);
  const isAmbiguous = MARKERS_ONLY.test(lastLine) || FENCE_START.test(lastLine);
  return isAmbiguous ? source.slice(0, lineOffset) : source;
}

function removeUnclosedSyntax(source: string): string {
  const maskedSource = source.replace(CODE_OR_DOLLAR_FORMULA, (match) => 'x'.repeat(match.length));
  const offsets = [
    PARTIAL_TABLE,
    PARTIAL_CITATION,
    LINK_LABEL_END,
    OPENING_MARKERS,
    UNCLOSED_BRACKET_FORMULA,
    UNCLOSED_ENVIRONMENT,
    PARTIAL_TEX_COMMAND,
    PARTIAL_LINE_BREAK_TAG,
    UNCLOSED_DOLLAR_FORMULA,
  ].map((pattern) => pattern.exec(maskedSource)?.index ?? source.length);
  const retainedSource = maskedSource.slice(0, Math.min(...offsets));
  return source.slice(0, retainedSource.replace(TRAILING_BACKSLASHES, '').length);
}

/** Closes open emphasis, code and links, and withholds syntax that has no partial rendering. */
export function completeInlineSyntax(source: string): string {
  // NUL hides the adjacent punctuation from remend. The tokenizer has replaced any in `source`.
  const paddedSource = removeUnclosedSyntax(source)
    .trimEnd()
    .replace(SINGLE_TILDE, `${TEMPORARY_ESCAPE}$&`)
    .replace(CJK_EMPHASIS_MARKERS, '\0$&\0');
  return remend(paddedSource, {
    linkMode: 'text-only',
    pendingInlineMarkers: true,
    htmlTags: false,
    katex: false,
  })
    .replaceAll('\0', '')
    .replaceAll(TEMPORARY_ESCAPE, '');
}

/** Returns whether `source` needs a repair, or changes how the text after it is repaired. */
export function hasIncompleteSyntax(source: string): boolean {
  return completeInlineSyntax(source + PROBE_TEXT) !== source + completeInlineSyntax(PROBE_TEXT);
}
