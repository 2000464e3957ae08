import type { StateBlock, StateInline } from 'markdown-it';

// The published TeX plugins for markdown-it read "$5-$10" and "**$1.50** or R$" as formulas.

const FORMULA_DELIMITERS = [
  { open: '$$', close: '$$', isDisplay: true },
  { open: '\\[', close: '\\]', isDisplay: true },
  { open: '\\(', close: '\\)', isDisplay: false },
  { open: '$', close: '$', isDisplay: false },
];

const TEX_SYNTAX = /[\\^_={]/;
const AMOUNT_THEN_PROSE = /^\d.*(\*\*|\s[a-z]{2}|[^\s!-~])/i;

function findClosingIndex(source: string, close: string, fromIndex: number): number {
  let index = source.indexOf(close, fromIndex);
  while (close === '$' && index !== -1 && source[index - 1] === '\\') {
    index = source.indexOf(close, index + 1);
  }
  return index;
}

/** Distinguishes `$x^2$` from prices (`R$ 5`, `$5-$10`) and shell variables (`$HOME/$USER`). */
function isDollarFormula(source: string, openIndex: number, closeIndex: number): boolean {
  const tex = source.slice(openIndex + 1, closeIndex);
  const isAfterWord = /[a-z\d]/i.test(source.charAt(openIndex - 1));
  const isBeforeWord = /^(?!th\b)[a-z\d{]/i.test(source.slice(closeIndex + 1, closeIndex + 4));
  if (isAfterWord || isBeforeWord || /[`\n]/.test(tex)) {
    return false;
  }
  if (tex !== tex.trim()) {
    return tex.startsWith(' ') && tex.endsWith(' ') && TEX_SYNTAX.test(tex);
  }
  return TEX_SYNTAX.test(tex) || !AMOUNT_THEN_PROSE.test(tex);
}

export function tokenizeInlineFormula(state: StateInline, isSilent: boolean): boolean {
  const delimiter = FORMULA_DELIMITERS.find(({ open }) => state.src.startsWith(open, state.pos));
  if (!delimiter) {
    return false;
  }

  const texIndex = state.pos + delimiter.open.length;
  const closeIndex = findClosingIndex(state.src, delimiter.close, texIndex);
  if (closeIndex <= texIndex || closeIndex >= state.posMax) {
    return false;
  }

  const tex = state.src.slice(texIndex, closeIndex).trim();
  if (delimiter.open === '$' && !isDollarFormula(state.src, state.pos, closeIndex)) {
    return false;
  }
  if (delimiter.open === '$$' && state.src.startsWith('$$$', closeIndex)) {
    return false;
  }
  // Within a sentence, `\[1\]` is a pair of escaped brackets.
  if (delimiter.open === '\\[' && !TEX_SYNTAX.test(tex)) {
    return false;
  }

  if (!isSilent) {
    state.push(delimiter.isDisplay ? 'display_formula' : 'inline_formula', '', 0).content = tex;
  }
  state.pos = closeIndex + delimiter.close.length;
  return true;
}

export function getLineText(state: StateBlock, lineIndex: number): string {
  return state.getLines(lineIndex, lineIndex + 1, state.blkIndent, false).trim();
}

/** Reads a display formula that has its lines to itself. It cannot contain a blank line. */
export function tokenizeBlockFormula(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const firstLine = getLineText(state, startLine);
  const delimiter = FORMULA_DELIMITERS.find(({ open }) => firstLine.startsWith(open));
  if (!delimiter?.isDisplay) {
    return false;
  }

  let body = firstLine.slice(delimiter.open.length);
  let nextLine = startLine + 1;
  while (!body.includes(delimiter.close) && nextLine < endLine && !state.isEmpty(nextLine)) {
    body += `\n${getLineText(state, nextLine)}`;
    nextLine += 1;
  }

  const [tex = '', ...trailingTexts] = body.split(delimiter.close);
  const isClosed = trailingTexts.length === 1 && trailingTexts[0] === '';
  const isPending = trailingTexts.length === 0 && nextLine === endLine && state.env.isStreaming;
  if (!isClosed && !isPending) {
    return false;
  }
  if (isSilent) {
    return true;
  }

  const token = state.push(isClosed ? 'display_formula' : 'pending_formula', '', 0);
  token.content = tex.trim();
  token.map = [startLine, nextLine];
  state.line = nextLine;
  return true;
}
