import type { StateBlock, StateInline } from 'markdown-it';

// The published TeX plugins for markdown-it read "$5-$10" and "**$1.50** or R$" as formulas.

interface Delimiter {
  open: string;
  close: string;
  isDisplay: boolean;
  /** An environment's `\begin` and `\end` are part of its TeX. */
  isEnvironment?: boolean;
}

const FORMULA_DELIMITERS: Delimiter[] = [
  { open: '$$', close: '$$', isDisplay: true },
  { open: '\\[', close: '\\]', isDisplay: true },
  { open: '\\(', close: '\\)', isDisplay: false },
  { open: '$', close: '$', isDisplay: false },
];

/** Captures the name of a maths environment. Models write these without any other delimiter. */
export const ENVIRONMENT_START =
  /\\begin\{((?:equation|eqnarray|align(?:at|ed)?|gather(?:ed)?|multline|cases|array|[pbBvV]?matrix)\*?)\}/y;

const TRAILING_OPENER = /(\$|\\\[|\\\()$/;
const TEX_SYNTAX = /[\\^_={]/;
const AMOUNT_THEN_PROSE = /^\d.*(\*\*|\s[a-z]{2}|[^\s!-~])/i;

function findDelimiter(source: string, index: number): Delimiter | undefined {
  ENVIRONMENT_START.lastIndex = index;
  const match = ENVIRONMENT_START.exec(source);
  return match
    ? { open: match[0], close: `\\end{${match[1]}}`, isDisplay: true, isEnvironment: true }
    : FORMULA_DELIMITERS.find(({ open }) => source.startsWith(open, index));
}

function getTex({ open, close, isEnvironment }: Delimiter, body: string): string {
  return isEnvironment ? open + body + close : body.trim();
}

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
  const delimiter = findDelimiter(state.src, state.pos);
  if (!delimiter) {
    return false;
  }

  const texIndex = state.pos + delimiter.open.length;
  const closeIndex = findClosingIndex(state.src, delimiter.close, texIndex);
  if (closeIndex <= texIndex || closeIndex >= state.posMax) {
    return false;
  }

  const tex = getTex(delimiter, state.src.slice(texIndex, closeIndex));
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

/** Reads a display formula that has its lines to itself. */
export function tokenizeBlockFormula(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean,
): boolean {
  const firstLine = getLineText(state, startLine);
  const delimiter = findDelimiter(firstLine, 0);
  if (!delimiter?.isDisplay) {
    return false;
  }
  // This environment is inside a formula that began on the previous line, within a paragraph.
  if (
    delimiter.isEnvironment &&
    isSilent &&
    TRAILING_OPENER.test(getLineText(state, startLine - 1))
  ) {
    return false;
  }

  let body = firstLine.slice(delimiter.open.length);
  let nextLine = startLine + 1;
  while (!body.includes(delimiter.close) && nextLine < endLine) {
    // A stray `$$` must not pair with one several paragraphs later.
    if (delimiter.open === '$$' && state.isEmpty(nextLine)) {
      break;
    }
    body += `\n${getLineText(state, nextLine)}`;
    nextLine += 1;
  }

  const [tex = '', ...trailingTexts] = body.split(delimiter.close);
  const isClosed = trailingTexts.length === 1 && trailingTexts[0] === '';
  // `endLine` can be the end of a quote, to which no more text will be appended.
  const isAtSourceEnd = state.bMarks[nextLine] === state.src.length;
  const isPending = trailingTexts.length === 0 && isAtSourceEnd && state.env.isStreaming;
  if (!isClosed && !isPending) {
    return false;
  }
  if (isSilent) {
    return true;
  }

  const token = state.push(isClosed ? 'display_formula' : 'pending_formula', '', 0);
  token.content = getTex(delimiter, tex);
  token.map = [startLine, nextLine];
  state.line = nextLine;
  return true;
}
